#pragma once

#include <array>

#include "effect/dsp/PaddedBins.h"
#include "effect/dsp/StereoChunk.h"
#include "effect/dsp/StereoFft.h"
#include "effect/sculpt/Motion.h"
#include "effect/sculpt/Tone.h"
#include "effect/synthesis/Voice.h"

namespace nilas {

/// Sums all voices into one spectrum, and turns it into sound with one inverse FFT for each hop.
class Synthesizer {
 public:
  explicit Synthesizer(double sampleRate);
  void reset();

  /// The frame being built, or between frames the last one.
  PaddedBins<StereoBin>& getSpectrum() { return spectrum_; }

  /// Adds `partials` with their `modulation`, transposed by `voice` and filtered by `tone`.
  void addVoice(const PartialSet& partials, const PartialModulation& modulation, const Voice& voice,
                const Tone& tone);
  /// Overlap-adds the spectrum as a frame that begins with the next chunk.
  void finishFrame();
  void readChunk(StereoChunk& chunk);

 private:
  static constexpr int kLobeWidth = 4;
  /// The lobe table's steps within one bin. Rounding to a step adds sidebands near −88 dB.
  static constexpr int kLobeStepCount = 256;
  /// Partials are transposed and added in batches that stay in the first-level cache.
  static constexpr int kBatchSize = 128;

  /// Fills the batch from `beginIndex` on, and returns its size. Stops at the top of the spectrum.
  int transposeBatch(const PartialSet& partials, const PartialModulation& modulation,
                     const Voice& voice, const Tone& tone, int beginIndex);
  void addBatchAsLobes(int count);
  void addBatchAsBins(int count, const float* sourceBins, float ratio);

  float stepPerHz_;
  float binsPerHz_;
  float highestFrequencyHz_;
  std::array<simd::Float4, kLobeStepCount> lobes_{};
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
