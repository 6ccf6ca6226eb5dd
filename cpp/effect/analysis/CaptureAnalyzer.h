#pragma once

#include <cstdint>
#include <vector>

#include "effect/HoldSnapshot.h"
#include "effect/analysis/LookbackWindow.h"

namespace nilas {

/// Turns the input before a tap into partials.
///
/// The last frame says what is sounding and how loud, but it is too short to separate low notes.
/// Longer windows separate them, but may reach back into an earlier note. So each peak of the last
/// frame takes its partials from the window that predicts that peak best.
///
/// The work is split into steps of similar cost, one for each chunk of audio.
class CaptureAnalyzer {
 public:
  static constexpr int kStepCount = 3;

  explicit CaptureAnalyzer(double sampleRate);

  static int getLongestWindowSize(double sampleRate);

  void runStep(int stepIndex, InputHistory& history, std::int64_t tapPosition);
  /// Complete after the last step. Empty if the input was silent.
  const Capture& getCapture() const { return capture_; }

 private:
  struct Candidate {
    Sinusoid sinusoid;
    bool isLevelFinal;
  };

  void analyzeWindow(int windowIndex, InputHistory& history, std::int64_t tapPosition);
  void analyzeFrame(InputHistory& history, std::int64_t tapPosition);
  void removeOffset(PaddedBins<StereoBin>& spectrum) const;
  void selectCandidates();
  void selectFromWindows(const PeakRegion& region);
  void selectFromFrame(const PeakRegion& region);
  void shareFramePower();
  void writeCapture();

  StereoFft frameFft_;
  int binCount_;
  float binWidthHz_;
  std::vector<LookbackWindow> windows_;
  SinusoidFitter fitter_;
  /// The input's DC offset, as it appears in bin 0.
  StereoBin offset_{};
  PaddedBins<StereoBin> windowSpectrum_;
  PaddedBins<StereoBin> frame_;
  PaddedBins<float> framePower_;
  PaddedBins<float> modelPower_;
  std::vector<Candidate> candidates_;
  Capture capture_;
};

}  // namespace nilas
