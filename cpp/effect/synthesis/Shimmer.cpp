#include "effect/synthesis/Shimmer.h"

#include <algorithm>
#include <cmath>

#include "effect/dsp/SimdMath.h"

namespace nilas {
namespace {

constexpr float kGenerationSeconds = 0.5f;
constexpr float kSwellSeconds = 2.3f;
/// The first generation sits 4 dB under the hold.
constexpr float kSendGain = 0.63f;
constexpr float kMaxSwellDepth = 0.8f;
constexpr float kMinGain = 1e-4f;

float getRatio(Interval interval) {
  switch (interval) {
    case Interval::fifth:
      return 1.5f;
    case Interval::octFifth:
      return 3.0f;
    case Interval::twoOct:
      return 4.0f;
    case Interval::oct:
      break;
  }
  return 2.0f;
}

}  // namespace

std::span<const Shimmer::Generation> Shimmer::computeGenerations(const Parameters& parameters,
                                                                 double nowSeconds) {
  if (parameters.getMode() != Mode::shimmer) {
    startSeconds_ = nowSeconds;
    return {};
  }
  const float intervalRatio = getRatio(parameters.getInterval());
  const float regen = parameters.get(ParameterId::regen);
  // Without feedback there is nothing to climb through, so Regen 0 is one steady voice.
  const float swellDepth = kMaxSwellDepth * std::min(1.0f, 2.0f * regen);
  const double elapsedSeconds = nowSeconds - startSeconds_;
  const double swellCount = elapsedSeconds / kSwellSeconds;
  const auto swellTurns = static_cast<float>(swellCount - std::floor(swellCount));

  int count = 0;
  Generation pass{intervalRatio, kSendGain, 0.0f};
  while (count < kMaxGenerationCount && pass.gain > kMinGain &&
         pass.delaySeconds < elapsedSeconds) {
    const float wave = simd::computeSine(swellTurns - pass.delaySeconds / kSwellSeconds);
    const float swell = 1.0f - swellDepth * 0.5f * (1.0f - wave);
    const auto ageSeconds = static_cast<float>(elapsedSeconds - pass.delaySeconds);
    const float entry = std::min(1.0f, ageSeconds / kGenerationSeconds);
    generations_[count++] = {pass.ratio, pass.gain * swell * entry, pass.delaySeconds};
    pass = {pass.ratio * intervalRatio, pass.gain * regen, pass.delaySeconds + kGenerationSeconds};
  }
  return std::span(generations_).first(count);
}

}  // namespace nilas
