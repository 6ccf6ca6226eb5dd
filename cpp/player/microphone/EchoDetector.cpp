#include "player/microphone/EchoDetector.h"

#include <audioapi/libs/pffft/pffft.h>

#include <algorithm>
#include <cmath>
#include <numbers>
#include <span>

#include "effect/generated/ParameterTable.h"

namespace nilas {
namespace {

constexpr double kAnalysisRateHz = 8000.0;
/// Averages over about half a second.
constexpr float kAveragingWeight = 0.12f;
constexpr float kHannMeanSquare = 0.375f;
/// Bins 100 dB down do not count: a digital tone's rounding error repeats like an echo.
constexpr float kRelativeFloor = 1e-10f;
constexpr float kMinBinPower = 1e-12f;
/// Keeps an average that decays in digital silence from becoming denormal.
constexpr std::complex<float> kDenormalGuard{1e-15f, 1e-15f};

void normalizeMagnitudes(std::span<std::complex<float>> spectrum) {
  float totalPower = 0.0f;
  for (const std::complex<float> bin : spectrum) totalPower += std::norm(bin);
  const float floorPower = std::max(kRelativeFloor * totalPower, kMinBinPower);
  for (std::complex<float>& bin : spectrum) bin /= std::sqrt(std::norm(bin) + floorPower);
}

}  // namespace

EchoDetector::EchoDetector(double sampleRate, float minEchoEnergy)
    : fft_(pffft_new_setup(kWindowSize, PFFFT_REAL), pffft_destroy_setup),
      decimation_(static_cast<int>(std::ceil(sampleRate / kAnalysisRateHz))),
      minEchoEnergy_(minEchoEnergy) {
  for (int index = 0; index < kWindowSize; ++index) {
    window_[index] =
        static_cast<float>(std::pow(std::sin(std::numbers::pi * index / kWindowSize), 2));
  }
}

void EchoDetector::process(const StereoChunk& input, const StereoChunk& output, int frameCount) {
  for (int frame = 0; frame < frameCount; ++frame) {
    const int index = kWindowSize - kStepSize + state_.stepFrameCount / decimation_;
    state_.input[index] += input.left[frame] + input.right[frame];
    state_.output[index] += output.left[frame] + output.right[frame];
    if (++state_.stepFrameCount == kStepSize * decimation_) {
      state_.stepFrameCount = 0;
      updateCrossSpectra();
      state_.hasEcho = measureEchoEnergy() > minEchoEnergy_;
    }
  }
}

void EchoDetector::updateCrossSpectra() {
  std::shift_right(state_.outputSpectra.begin(), state_.outputSpectra.end(), 1);
  consumeFrame(state_.output, state_.outputSpectra.front());
  consumeFrame(state_.input, inputSpectrum_);
  state_.inputFloorRms = measureFloorRms(inputSpectrum_);
  normalizeMagnitudes(state_.outputSpectra.front());
  normalizeMagnitudes(inputSpectrum_);
  for (int partition = 0; partition < kPartitionCount; ++partition) {
    const Spectrum& outputSpectrum = state_.outputSpectra[partition];
    Spectrum& average = state_.crossSpectra[partition];
    // Bin 0, where pffft packs DC and Nyquist, stays zero.
    for (int bin = 1; bin < kWindowSize / 2; ++bin) {
      const std::complex<float> product = inputSpectrum_[bin] * std::conj(outputSpectrum[bin]);
      average[bin] += kAveragingWeight * (product + kDenormalGuard - average[bin]);
    }
  }
}

void EchoDetector::consumeFrame(Frame& frame, Spectrum& spectrum) {
  for (int index = 0; index < kWindowSize; ++index) samples_[index] = window_[index] * frame[index];
  pffft_transform_ordered(fft_.get(), samples_.data(), reinterpret_cast<float*>(spectrum.data()),
                          fftScratch_.data(), PFFFT_FORWARD);
  std::fill(std::shift_left(frame.begin(), frame.end(), kStepSize), frame.end(), 0.0f);
}

float EchoDetector::measureFloorRms(const Spectrum& spectrum) {
  const auto powers = std::span(samples_).first(spectrum.size());
  std::ranges::transform(spectrum, powers.begin(), [](auto bin) { return std::norm(bin); });
  const auto median = powers.begin() + std::ssize(powers) / 2;
  std::ranges::nth_element(powers, median);
  // A sample of a frame is the sum of both channels over `decimation_` frames.
  return std::sqrt(*median / (kHannMeanSquare * kWindowSize)) /
         static_cast<float>(kChannelCount * decimation_);
}

float EchoDetector::measureEchoEnergy() {
  std::array<float, std::size_t{kPartitionCount} * kBucketsPerPartition> energies{};
  for (int partition = 0; partition < kPartitionCount; ++partition) {
    pffft_transform_ordered(fft_.get(),
                            reinterpret_cast<const float*>(state_.crossSpectra[partition].data()),
                            samples_.data(), fftScratch_.data(), PFFFT_BACKWARD);
    for (int index = 0; index < kStepSize; ++index) {
      const float correlation =
          samples_[(kWindowSize - kStepSize / 2 + index) % kWindowSize] / kWindowSize;
      energies[partition * kBucketsPerPartition + index / kLagsPerBucket] +=
          correlation * correlation;
    }
  }

  // A periodic waveform also has peaks, but at negative lags too, where no echo can be. Those are
  // read only as far as the effect's latency, at which the output is a copy of the input.
  const auto negativeLags = std::span(energies).first(kBucketsPerPartition / 2);
  // The bucket at lag 0 holds the monitored input.
  const auto positiveLags = std::span(energies).subspan(negativeLags.size() + 1);
  const int negativeCount =
      std::clamp(kLatencySamples / decimation_ / kLagsPerBucket - 1, 1, kBucketsPerPartition / 2);
  const float periodicEnergy = std::ranges::max(negativeLags.last(negativeCount));
  return std::ranges::max(positiveLags) - 2.0f * periodicEnergy;
}

}  // namespace nilas
