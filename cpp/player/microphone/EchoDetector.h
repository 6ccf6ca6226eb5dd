#pragma once

#include <array>
#include <complex>
#include <memory>

#include "effect/dsp/StereoChunk.h"

struct PFFFT_Setup;

namespace nilas {

/// Detects that the microphone hears the output, up to 350 ms late.
///
/// It uses the cross-correlation with phase transform (GCC-PHAT). All frequencies weigh the same,
/// so the room's noise floor decides as much as the notes do. An acoustic path gives a sharp peak
/// at its delay, and a loud or sustained note does not.
class EchoDetector {
 public:
  /// `minEchoEnergy` is the share of the whitened input that must be one delayed copy of the
  /// output.
  EchoDetector(double sampleRate, float minEchoEnergy);

  void reset() { std::construct_at(&state_); }
  void process(const StereoChunk& input, const StereoChunk& output, int frameCount);
  bool hasEcho() const { return state_.hasEcho; }
  /// The RMS level of what lies between the input's partials, by its median bin.
  float getInputFloorRms() const { return state_.inputFloorRms; }

 private:
  /// In samples at the analysis rate of about 8 kHz.
  static constexpr int kWindowSize = 2048;
  static constexpr int kStepSize = 512;
  /// Partition n covers the lags within half a step of n steps.
  static constexpr int kPartitionCount = 6;
  /// A speaker spreads its impulse over about this many lags.
  static constexpr int kLagsPerBucket = 16;
  static constexpr int kBucketsPerPartition = kStepSize / kLagsPerBucket;

  // pffft needs 16-byte alignment.
  struct alignas(16) Frame : std::array<float, kWindowSize> {};
  struct alignas(16) Spectrum : std::array<std::complex<float>, kWindowSize / 2> {};

  struct State {
    Frame input{};
    Frame output{};
    /// The latest first.
    std::array<Spectrum, kPartitionCount> outputSpectra{};
    std::array<Spectrum, kPartitionCount> crossSpectra{};
    int stepFrameCount = 0;
    float inputFloorRms = 0.0f;
    bool hasEcho = false;
  };

  void updateCrossSpectra();
  /// Writes the spectrum of `frame`, and shifts the frame by one step.
  void consumeFrame(Frame& frame, Spectrum& spectrum);
  float measureFloorRms(const Spectrum& spectrum);
  float measureEchoEnergy();

  std::unique_ptr<PFFFT_Setup, void (*)(PFFFT_Setup*)> fft_;
  int decimation_;
  float minEchoEnergy_;
  Frame window_{};
  Frame samples_{};
  Frame fftScratch_{};
  Spectrum inputSpectrum_{};
  State state_;
};

}  // namespace nilas
