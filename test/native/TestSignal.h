#pragma once

#include <span>
#include <vector>

#include "effect/dsp/Random.h"

namespace nilas::test {

inline constexpr int kSampleRate = 48000;
inline constexpr float kToneAmplitude = 0.1f;

struct StereoSignal {
  std::vector<float> left;
  std::vector<float> right;

  int getFrameCount() const { return static_cast<int>(left.size()); }
  bool operator==(const StereoSignal&) const = default;
};

/// A sine whose phase continues from one call to the next.
class ToneGenerator {
 public:
  explicit ToneGenerator(double frequencyHz, double sampleRate = kSampleRate);
  StereoSignal generate(double seconds);
  double getCyclesPerFrame() const { return cyclesPerFrame_; }

 private:
  double sampleRate_;
  double cyclesPerFrame_;
  double phaseTurns_ = 0.0;
};

struct ToneFit {
  /// Relative to kToneAmplitude.
  double levelDb;
  /// The share of the power that is not the tone.
  double residualDb;
};

StereoSignal generateSilence(int frameCount);
StereoSignal generateNoise(int frameCount, float amplitude, Random& random);
int drawInteger(Random& random, int minimum, int maximum);

/// The largest magnitude, or infinity if any sample is not finite.
float measurePeak(const StereoSignal& signal);
/// Fits the generator's sine to the second half of `samples`.
ToneFit fitTone(std::span<const float> samples, const ToneGenerator& tone);

}  // namespace nilas::test
