#include "effect/analysis/CaptureAnalyzer.h"

#include <algorithm>
#include <cmath>
#include <numeric>

namespace nilas {
namespace {

/// Above this bin, near 2.8 kHz, the last frame alone separates neighbouring semitones.
constexpr int kLookbackEndBin = 120;

/// 341 down to 64 ms at 48 kHz. The weights follow the inverse cube of the length, which gave the
/// least wrong-note energy on recordings. Only low notes need the longest window.
constexpr std::array<LookbackWindow::Settings, 5> kWindowSettings{{
    {8.0f, 40, 0.3f},
    {4.0f, kLookbackEndBin, 1.0f},
    {3.0f, kLookbackEndBin, 2.4f},
    {2.0f, kLookbackEndBin, 8.0f},
    {1.5f, kLookbackEndBin, 19.0f},
}};

/// Under this error a window has predicted how its partials beat, so its levels can be trusted.
constexpr float kSteadyError = 0.015f;
/// A sine at −90 dBFS in both channels.
constexpr float kSilencePower = 2e-9f;
constexpr float kLowestPartialHz = 12.0f;

/// kFrameSize at 44.1 and 48 kHz, and about the same duration at other rates.
int getScaledFrameSize(double sampleRate) {
  const auto exponent = std::lround(std::log2(kFrameSize * sampleRate / 48000.0));
  return 1 << std::max(6L, exponent);
}

}  // namespace

CaptureAnalyzer::CaptureAnalyzer(double sampleRate)
    : frameFft_(getScaledFrameSize(sampleRate)),
      binCount_(std::min(frameFft_.getSize() / 2, kUsedBinCount)),
      binWidthHz_(static_cast<float>(sampleRate / frameFft_.getSize())) {
  windows_.reserve(kWindowSettings.size());
  for (const auto& settings : kWindowSettings) windows_.emplace_back(frameFft_.getSize(), settings);
  // Peaks are at least two bins apart in each window, which bounds their total below this.
  candidates_.reserve(2 * static_cast<std::size_t>(kUsedBinCount));
}

int CaptureAnalyzer::getLongestWindowSize(double sampleRate) {
  return getScaledFrameSize(sampleRate) * static_cast<int>(kWindowSettings.front().frameCount);
}

void CaptureAnalyzer::runStep(int stepIndex, InputHistory& history, std::int64_t tapPosition) {
  if (stepIndex == 0) {
    analyzeWindow(0, history, tapPosition);
  } else if (stepIndex == 1) {
    analyzeWindow(1, history, tapPosition);
    analyzeWindow(2, history, tapPosition);
  } else {
    analyzeWindow(3, history, tapPosition);
    analyzeWindow(4, history, tapPosition);
    analyzeFrame(history, tapPosition);
    selectCandidates();
    shareFramePower();
    writeCapture();
  }
}

void CaptureAnalyzer::analyzeWindow(int windowIndex, InputHistory& history,
                                    std::int64_t tapPosition) {
  LookbackWindow& window = windows_[windowIndex];
  window.computeSpectrum(history, tapPosition, windowSpectrum_);
  // Only the longest window tells an offset from a low note.
  if (windowIndex == 0) offset_ = windowSpectrum_[0];
  removeOffset(windowSpectrum_);
  window.fitSinusoids(fitter_, windowSpectrum_);
}

void CaptureAnalyzer::analyzeFrame(InputHistory& history, std::int64_t tapPosition) {
  const InputHistory::Window window = history.getWindow(tapPosition, frameFft_.getSize());
  frameFft_.analyze(window.left, window.right, frame_.first(binCount_));
  removeOffset(frame_);
  for (int bin = 0; bin < binCount_; ++bin) framePower_[bin] = computePower(frame_[bin]);
}

void CaptureAnalyzer::removeOffset(PaddedBins<StereoBin>& spectrum) const {
  // A sound that stopped abruptly looks like an offset to the longest window, but not to this one.
  if (computePower(spectrum[0] - offset_) >= computePower(spectrum[0])) return;
  spectrum[0] -= offset_;
  spectrum[1] -= 0.5f * offset_;
}

void CaptureAnalyzer::selectCandidates() {
  candidates_.clear();
  const std::span<const float> power = framePower_.first(binCount_);
  if (std::accumulate(power.begin(), power.end(), 0.0f) < kSilencePower * kHannLobePower) return;

  const float minPower = std::ranges::max(power) * kPartialPowerFloor;
  forEachPeakRegion(power.data(), binCount_, [&](const PeakRegion& region) {
    if (region.power < minPower) return;
    if (region.peakBin < kLookbackEndBin) {
      selectFromWindows(region);
    } else {
      selectFromFrame(region);
    }
  });
}

void CaptureAnalyzer::selectFromWindows(const PeakRegion& region) {
  std::span<const Sinusoid> bestSinusoids;
  LookbackWindow::Match bestMatch{.error = INFINITY, .weightedError = INFINITY, .gain = 1.0f};
  for (const LookbackWindow& window : windows_) {
    if (!window.covers(region)) continue;
    const LookbackWindow::Match match = window.matchRegion(frame_, region);
    if (match.weightedError < bestMatch.weightedError) {
      bestMatch = match;
      bestSinusoids = window.getSinusoids(region);
    }
  }
  const bool isSteady = bestMatch.error < kSteadyError;
  const float gain = isSteady ? bestMatch.gain : 1.0f;
  for (const Sinusoid& sinusoid : bestSinusoids) {
    candidates_.push_back({{sinusoid.amplitude * gain, sinusoid.bin}, isSteady});
  }
}

void CaptureAnalyzer::selectFromFrame(const PeakRegion& region) {
  const StereoBin* peak = &frame_[region.peakBin];
  const float gain = std::sqrt(region.power / (kHannLobePower * framePower_[region.peakBin]));
  const float bin = static_cast<float>(region.peakBin) + estimateBinOffset(peak);
  candidates_.push_back({{*peak * gain, bin}, true});
}

/// Divides each bin's power among the partials that reach it, in proportion to their own.
void CaptureAnalyzer::shareFramePower() {
  constexpr int kLobeWidth = 4;
  modelPower_.clear();
  for (const auto& [sinusoid, isLevelFinal] : candidates_) {
    const HannLobe<kLobeWidth> lobe(sinusoid.bin);
    const auto weights = simd::load<simd::Float4>(lobe.weights.data());
    float* model = &modelPower_[lobe.firstBin];
    simd::store(model, simd::load<simd::Float4>(model) +
                           weights * weights * computePower(sinusoid.amplitude));
  }
  for (auto& [sinusoid, isLevelFinal] : candidates_) {
    if (isLevelFinal) continue;
    const HannLobe<kLobeWidth> lobe(sinusoid.bin);
    const auto weights = simd::load<simd::Float4>(lobe.weights.data());
    const auto frame = simd::load<simd::Float4>(&framePower_[lobe.firstBin]);
    const auto model = simd::load<simd::Float4>(&modelPower_[lobe.firstBin]);
    const float powerGain = simd::sumLanes(weights * weights * frame / (model + 1e-24f));
    sinusoid.amplitude *= std::sqrt(powerGain / kHannLobePower);
  }
}

void CaptureAnalyzer::writeCapture() {
  float maxPower = 0.0f;
  for (const Candidate& candidate : candidates_) {
    maxPower = std::max(maxPower, computePower(candidate.sinusoid.amplitude));
  }
  capture_.clear();
  for (const Candidate& candidate : candidates_) {
    const auto& [amplitude, bin] = candidate.sinusoid;
    const float frequencyHz = bin * binWidthHz_;
    if (frequencyHz >= kLowestPartialHz &&
        computePower(amplitude) > maxPower * kPartialPowerFloor) {
      // The tap is half a frame after the frame's centre.
      capture_.append(frequencyHz, rotate(amplitude, 0.5f * bin));
    }
  }
}

}  // namespace nilas
