#pragma once

#include <array>

#include "effect/dsp/StereoChunk.h"
#include "effect/dsp/StereoFft.h"

namespace nilas {

/// A running power spectrum of the input, decimated to about 8 kHz so that the window (64 ms), the
/// hop (11 ms) and the cost hardly depend on the sample rate.
class OnsetSpectrum {
 public:
  static constexpr int kWindowSize = 512;
  static constexpr int kPowerBinCount = kWindowSize / 2;
  /// The mean of both channels, where a full-scale sine peaks at 1.
  using Powers = std::array<float, kPowerBinCount>;

  explicit OnsetSpectrum(double sampleRate);
  void reset();
  double getHopSeconds() const { return hopSeconds_; }
  /// Returns true if `input` completed a hop, and then `getPowers` is new.
  bool process(const StereoChunk& input);
  const Powers& getPowers() const { return powers_; }

 private:
  /// Each sample is stored twice, a window apart, so the latest window is always contiguous.
  using Ring = std::array<float, kWindowSize + kWindowSize>;

  void decimate(const StereoChunk& input);

  StereoFft fft_{kWindowSize};
  int decimationFactor_;
  int chunksPerHop_;
  double hopSeconds_;

  int summedFrameCount_ = 0;
  float leftSum_ = 0.0f;
  float rightSum_ = 0.0f;
  Ring leftRing_{};
  Ring rightRing_{};
  int ringIndex_ = 0;
  int chunkCountInHop_ = 0;

  std::array<StereoBin, kPowerBinCount> bins_{};
  Powers powers_{};
};

}  // namespace nilas
