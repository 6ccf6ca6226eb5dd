#pragma once

#include <span>
#include <vector>

#include "effect/analysis/InputHistory.h"
#include "effect/analysis/PeakRegion.h"
#include "effect/analysis/SinusoidFitter.h"
#include "effect/dsp/StereoFft.h"

namespace nilas {

/// One reading of the input before a tap: the sinusoids in a window longer than the last frame, and
/// the last frame that they predict.
class LookbackWindow {
 public:
  struct Settings {
    /// The window's length, in lengths of the last frame.
    float frameCount;
    /// It covers the last frame's bins below this one.
    int endBin;
    /// A shorter window fits the last frame more easily by chance, so its error counts for more.
    float errorWeight;
  };

  struct Match {
    /// 1 − the correlation of prediction and frame.
    float error;
    float weightedError;
    /// The gain that gives the prediction the frame's power.
    float gain;
  };

  LookbackWindow(int frameSize, const Settings& settings);

  bool covers(const PeakRegion& region) const { return region.peakBin < settings_.endBin; }

  void computeSpectrum(InputHistory& history, std::int64_t tapPosition,
                       PaddedBins<StereoBin>& spectrum);
  void fitSinusoids(SinusoidFitter& fitter, PaddedBins<StereoBin>& spectrum);

  Match matchRegion(const PaddedBins<StereoBin>& frame, const PeakRegion& region) const;
  /// Bins and phases are those of the last frame.
  std::span<const Sinusoid> getSinusoids(const PeakRegion& region) const;

 private:
  Settings settings_;
  /// High rates are decimated to about 48 kHz, so that a capture still fits their short deadlines.
  int decimation_;
  StereoFft fft_;
  int binCount_;
  std::vector<float> decimatedLeft_;
  std::vector<float> decimatedRight_;
  std::vector<Sinusoid> sinusoids_;
  PaddedBins<StereoBin> prediction_;
};

}  // namespace nilas
