#include "effect/output/OnePoleLowpass.h"

#include <cmath>

namespace nilas {
namespace {

/// DC offsets that keep this filter and the stages after it clear of denormals, which wasm cannot
/// flush. They differ so that neither the sum nor the difference of the channels cancels them.
constexpr float kLeftOffset = 1e-14f;
constexpr float kRightOffset = 4e-15f;

}  // namespace

void OnePoleLowpass::reset() {
  previousLeft_ = previousRight_ = 0.0f;
}

void OnePoleLowpass::configure(float radiansPerFrame, float relativePower) {
  // Solves 1 / relativePower = 1 + 4 pole sin^2(radiansPerFrame / 2) / (1 - pole)^2 for the pole.
  const float ratio = std::sin(0.5f * radiansPerFrame) / std::sqrt(1.0f / relativePower - 1.0f);
  const float poleRoot = std::sqrt(ratio * ratio + 1.0f) - ratio;
  const float pole = poleRoot * poleRoot;

  float polePower = 1.0f;
  for (int lane = 0; lane < simd::kMaxLaneCount; ++lane) {
    paddedImpulseResponse_[simd::kMaxLaneCount + lane] = (1.0f - pole) * polePower;
    polePower *= pole;
    polePowers_[lane] = polePower;
  }
}

void OnePoleLowpass::process(const StereoChunk& input, const ChunkRamp& outputGain,
                             StereoChunk& output) {
  simd::vectorize([&]<typename V>() NILAS_INLINE {
    constexpr int kLaneCount = simd::kLaneCount<V>;
    std::array<V, kLaneCount> responses;
    for (int lane = 0; lane < kLaneCount; ++lane) {
      responses[lane] = simd::load<V>(&paddedImpulseResponse_[simd::kMaxLaneCount - lane]);
    }
    const V polePowers = simd::load<V>(polePowers_.data());
    VectorRamp<V> gains(outputGain);
    float previousLeft = previousLeft_;
    float previousRight = previousRight_;

    for (int frame = 0; frame < kChunkSize; frame += kLaneCount) {
      V left = simd::broadcast<V>(kLeftOffset);
      V right = simd::broadcast<V>(kRightOffset);
      for (int lane = 0; lane < kLaneCount; ++lane) {
        left += responses[lane] * input.left[frame + lane];
        right += responses[lane] * input.right[frame + lane];
      }
      left += polePowers * previousLeft;
      right += polePowers * previousRight;
      const V gain = gains.takeNext();
      simd::store(&output.left[frame], gain * left + kLeftOffset);
      simd::store(&output.right[frame], gain * right + kRightOffset);
      previousLeft = left[kLaneCount - 1];
      previousRight = right[kLaneCount - 1];
    }
    previousLeft_ = previousLeft;
    previousRight_ = previousRight;
  });
}

}  // namespace nilas
