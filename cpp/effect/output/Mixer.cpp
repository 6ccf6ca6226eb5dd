#include "effect/output/Mixer.h"

#include "effect/output/ChunkKernels.h"

namespace nilas {
namespace {

constexpr double kRampSeconds = 0.03;

/// A host's decaying tail can hold denormals, which are slow to multiply.
template <typename V>
NILAS_INLINE inline V loadWithoutDenormals(const float* source) {
  constexpr float kMinMagnitude = 1e-30f;
  const V samples = simd::load<V>(source);
  return simd::abs(samples) < kMinMagnitude ? V{} : samples;
}

}  // namespace

void Mixer::prepare(double sampleRate) {
  for (ChunkRamp* gain : {&dryGain_, &midGain_, &sideGain_}) {
    gain->prepare(kRampSeconds, sampleRate);
  }
}

void Mixer::reset() {
  for (ChunkRamp* gain : {&dryGain_, &midGain_, &sideGain_}) gain->reset();
}

void Mixer::process(const float* dryLeft, const float* dryRight, const StereoChunk& wet,
                    const Parameters& parameters, StereoChunk& sum) {
  const bool isBypassed = parameters.isOn(ParameterId::bypass);
  const float wetGain = isBypassed ? 0.0f : parameters.getWetGain();
  dryGain_.advance(isBypassed ? 1.0f : parameters.getDryGain());
  midGain_.advance(0.5f * wetGain);
  sideGain_.advance(0.5f * wetGain * parameters.get(ParameterId::width));

  if (dryGain_.isConstantAt(1.0f) && midGain_.isConstantAt(0.0f) && sideGain_.isConstantAt(0.0f)) {
    copyChunk(dryLeft, sum.left.data());
    copyChunk(dryRight, sum.right.data());
    return;
  }

  simd::vectorize([&, dryLeft, dryRight]<typename V>() NILAS_INLINE {
    VectorRamp<V> dryGains(dryGain_);
    VectorRamp<V> midGains(midGain_);
    VectorRamp<V> sideGains(sideGain_);
    for (int frame = 0; frame < kChunkSize; frame += simd::kLaneCount<V>) {
      const V wetLeft = simd::load<V>(&wet.left[frame]);
      const V wetRight = simd::load<V>(&wet.right[frame]);
      const V mid = (wetLeft + wetRight) * midGains.takeNext();
      const V side = (wetLeft - wetRight) * sideGains.takeNext();
      const V dryGain = dryGains.takeNext();
      const V left = loadWithoutDenormals<V>(dryLeft + frame) * dryGain + (mid + side);
      const V right = loadWithoutDenormals<V>(dryRight + frame) * dryGain + (mid - side);
      simd::store(&sum.left[frame], left);
      simd::store(&sum.right[frame], right);
    }
  });
}

}  // namespace nilas
