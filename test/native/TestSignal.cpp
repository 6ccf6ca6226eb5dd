#include "TestSignal.h"

#include <algorithm>
#include <cmath>
#include <complex>
#include <limits>
#include <numbers>

namespace nilas::test {

ToneGenerator::ToneGenerator(double frequencyHz, double sampleRate)
    : sampleRate_(sampleRate), cyclesPerFrame_(frequencyHz / sampleRate) {}

StereoSignal ToneGenerator::generate(double seconds) {
  std::vector<float> samples(std::lround(seconds * sampleRate_));
  for (float& sample : samples) {
    sample = kToneAmplitude * static_cast<float>(std::sin(2.0 * std::numbers::pi * phaseTurns_));
    phaseTurns_ += cyclesPerFrame_;
    if (phaseTurns_ >= 1.0) phaseTurns_ -= 1.0;
  }
  return {samples, samples};
}

StereoSignal generateSilence(int frameCount) {
  return {std::vector<float>(frameCount), std::vector<float>(frameCount)};
}

StereoSignal generateNoise(int frameCount, float amplitude, Random& random) {
  StereoSignal noise = generateSilence(frameCount);
  for (int frame = 0; frame < frameCount; ++frame) {
    noise.left[frame] = amplitude * random.drawBetween(-1.0f, 1.0f);
    noise.right[frame] = amplitude * random.drawBetween(-1.0f, 1.0f);
  }
  return noise;
}

int drawInteger(Random& random, int minimum, int maximum) {
  return minimum + static_cast<int>(random.drawBits() % (maximum - minimum + 1));
}

float measurePeak(const StereoSignal& signal) {
  float peak = 0.0f;
  for (const std::vector<float>* channel : {&signal.left, &signal.right}) {
    for (const float sample : *channel) {
      if (std::isnan(sample)) return std::numeric_limits<float>::infinity();
      peak = std::max(peak, std::abs(sample));
    }
  }
  return peak;
}

ToneFit fitTone(std::span<const float> samples, const ToneGenerator& tone) {
  const std::span<const float> tail = samples.last(samples.size() / 2);
  const std::complex<double> step =
      std::polar(1.0, 2.0 * std::numbers::pi * tone.getCyclesPerFrame());
  std::complex<double> projection = 0.0;
  double energy = 0.0;
  for (const double sample : tail) {
    projection = projection * step + sample;
    energy += sample * sample;
  }
  const auto frameCount = static_cast<double>(tail.size());
  const double amplitude = 2.0 * std::abs(projection) / frameCount;
  const double toneEnergy = 0.5 * amplitude * amplitude * frameCount;
  return {.levelDb = 20.0 * std::log10(amplitude / kToneAmplitude),
          .residualDb = 10.0 * std::log10(std::abs(1.0 - toneEnergy / energy))};
}

}  // namespace nilas::test
