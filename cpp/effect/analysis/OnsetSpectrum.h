#pragma once

#include <audioapi/libs/pffft/pffft.h>

#include <array>
#include <memory>

#include "effect/dsp/StereoChunk.h"

namespace nilas {

/// A running power spectrum of the input, decimated to about 8 kHz so that the window (64 ms), the
/// hop (11 ms) and the cost hardly depend on the sample rate.
class OnsetSpectrum {
 public:
  static constexpr int kWindowSize = 512;
  static constexpr int kPowerBinCount = kWindowSize / 2;
  /// The mean of both channels, where a full-scale sine peaks at 1.
  using Powers = std::array<float, kPowerBinCount>;

  void prepare(double sampleRate);
  void reset();
  double getHopSeconds() const { return hopSeconds_; }
  /// Returns true if `input` completed a hop, and then `getPowers` is new.
  bool process(const StereoChunk& input);
  const Powers& getPowers() const { return powers_; }

 private:
  using Frame = std::array<float, kWindowSize>;

  void decimate(const StereoChunk& input);
  void addPowers(const Frame& ring);

  std::unique_ptr<PFFFT_Setup, decltype(&pffft_destroy_setup)> fft_{nullptr, pffft_destroy_setup};
  int decimationFactor_ = 1;
  int chunksPerHop_ = 1;
  double hopSeconds_ = 0.0;
  Frame window_{};

  int summedFrameCount_ = 0;
  float leftSum_ = 0.0f;
  float rightSum_ = 0.0f;
  Frame leftRing_{};
  Frame rightRing_{};
  int ringIndex_ = 0;
  int chunkCountInHop_ = 0;

  alignas(32) Frame frame_{};
  Powers powers_{};
};

}  // namespace nilas
