#include "effect/output/Diffuser.h"

#include "effect/dsp/Simd.h"
#include "effect/output/PrimeDelay.h"

namespace nilas {
namespace {

/// With this feedback the longest allpass rings for 0.15 s, half of the shortest decay.
constexpr float kFeedback = 0.62f;
constexpr std::array<std::array<double, kChannelCount>, Diffuser::kStageCount> kAllpassSeconds{{
    {0.00289, 0.00353},
    {0.00521, 0.00437},
    {0.00613, 0.00739},
    {0.01031, 0.00877},
}};

/// The two ends of an allpass's delay line in the current chunk.
struct DelayTaps {
  const float* output;
  float* input;
};

template <typename V>
NILAS_INLINE inline V runAllpass(V input, const DelayTaps& taps, int frame) {
  const V delayed = simd::load<V>(taps.output + frame);
  const V recirculated = input + kFeedback * delayed;
  simd::store(taps.input + frame, recirculated);
  return delayed - kFeedback * recirculated;
}

}  // namespace

Diffuser::Diffuser(double sampleRate) {
  for (int stage = 0; stage < kStageCount; ++stage) {
    for (int channel = 0; channel < kChannelCount; ++channel) {
      Allpass& allpass = stages_[stage][channel];
      allpass.delayFrames =
          findPrimeDelayFrames(kAllpassSeconds[stage][channel], sampleRate, kChunkSize);
      allpass.line.prepare(allpass.delayFrames);
    }
  }
}

void Diffuser::reset() {
  for (auto& stage : stages_) {
    for (Allpass& allpass : stage) allpass.line.reset();
  }
}

void Diffuser::process(StereoChunk& chunk) {
  simd::vectorize([&]<typename V>() NILAS_INLINE {
    std::array<std::array<DelayTaps, kChannelCount>, kStageCount> taps;
    for (int stage = 0; stage < kStageCount; ++stage) {
      for (int channel = 0; channel < kChannelCount; ++channel) {
        auto& [line, delayFrames] = stages_[stage][channel];
        taps[stage][channel] = {line.getReadPointer(delayFrames), line.getWritePointer()};
      }
    }
    for (int frame = 0; frame < kChunkSize; frame += simd::kLaneCount<V>) {
      V left = simd::load<V>(&chunk.left[frame]);
      V right = simd::load<V>(&chunk.right[frame]);
      for (const auto& [leftTaps, rightTaps] : taps) {
        const V first = runAllpass(left, leftTaps, frame);
        const V second = runAllpass(right, rightTaps, frame);
        left = first + second;
        right = first - second;
      }
      simd::store(&chunk.left[frame], left);
      simd::store(&chunk.right[frame], right);
    }
  });
  for (auto& stage : stages_) {
    for (Allpass& allpass : stage) allpass.line.advance();
  }
}

}  // namespace nilas
