#pragma once

#include <array>
#include <span>

#include "effect/dsp/PaddedBins.h"
#include "effect/dsp/StereoChunk.h"
#include "effect/dsp/StereoFft.h"
#include "effect/sculpt/Motion.h"
#include "effect/synthesis/Voice.h"

namespace nilas {

/// Sums all voices into one spectrum, and turns it into sound with one inverse FFT for each hop.
class Synthesizer {
 public:
  explicit Synthesizer(double sampleRate);
  void reset();

  /// The frame being built, or between frames the last one.
  PaddedBins<StereoBin>& getSpectrum() { return spectrum_; }

  /// Adds as many of `partials` as there are `toneGains`, transposed by `voice`.
  void addVoice(const PartialSet& partials, const PartialModulation& modulation, const Voice& voice,
                std::span<const float> toneGains);
  /// Overlap-adds the spectrum as a frame that begins with the next chunk.
  void finishFrame();
  void readChunk(StereoChunk& chunk);

 private:
  static constexpr int kLobeWidth = 4;
  /// The lobe table's steps within one bin. Rounding to a step adds sidebands near −88 dB.
  static constexpr int kLobeStepCount = 256;
  /// Partials are transposed and added in batches that stay in the first-level cache.
  static constexpr int kBatchSize = 128;

  /// Each bin's weight, repeated for the components of a StereoBin.
  using Lobe = std::array<simd::Float4, kLobeWidth>;

  /// Fills the batch with one partial for each of `toneGains`, from `beginIndex` on.
  void transposeBatch(const PartialSet& partials, const PartialModulation& modulation,
                      const Voice& voice, int beginIndex, std::span<const float> toneGains);
  void addBatchAsLobes(int count);
  void addBatchAsBins(int count, const float* sourceBins, float ratio);

  float stepPerHz_;
  float binsPerHz_;
  float highestFrequencyHz_;
  alignas(64) std::array<Lobe, kLobeStepCount> lobes_{};
  std::array<StereoBin, kBatchSize> batchAmplitudes_{};
  /// Frequencies in lobe steps.
  std::array<std::uint32_t, kBatchSize> batchPositions_{};
  PaddedBins<StereoBin> spectrum_;
  StereoFft fft_{kFrameSize};
  alignas(32) std::array<float, kFrameSize> leftSum_{};
  alignas(32) std::array<float, kFrameSize> rightSum_{};
  int readIndex_ = 0;
};

}  // namespace nilas
