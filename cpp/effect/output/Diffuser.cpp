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

template <typename V>
NILAS_INLINE inline V runAllpass(const float* input, const float* delayOutput, float* delayInput) {
  const V delayed = simd::load<V>(delayOutput);
  const V recirculated = simd::load<V>(input) + kFeedback * delayed;
  simd::store(delayInput, recirculated);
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
    float* left = chunk.left.data();
    float* right = chunk.right.data();
    for (auto& [leftAllpass, rightAllpass] : stages_) {
      const float* leftRead = leftAllpass.line.getReadPointer(leftAllpass.delayFrames);
      const float* rightRead = rightAllpass.line.getReadPointer(rightAllpass.delayFrames);
      float* leftWrite = leftAllpass.line.getWritePointer();
      float* rightWrite = rightAllpass.line.getWritePointer();
      for (int frame = 0; frame < kChunkSize; frame += simd::kLaneCount<V>) {
        const V first = runAllpass<V>(left + frame, leftRead + frame, leftWrite + frame);
        const V second = runAllpass<V>(right + frame, rightRead + frame, rightWrite + frame);
        simd::store(left + frame, first + second);
        simd::store(right + frame, first - second);
      }
      leftAllpass.line.advance();
      rightAllpass.line.advance();
    }
  });
}

}  // namespace nilas
