#pragma once

#include "effect/Effect.h"
#include "effect/analysis/InputHistory.h"
#include "effect/hold/LayerMerger.h"
#include "effect/hold/PartialBank.h"
#include "effect/hold/Smear.h"
#include "effect/sculpt/Motion.h"
#include "effect/sculpt/Sparkle.h"
#include "effect/sculpt/Warp.h"
#include "effect/synthesis/Blur.h"
#include "effect/synthesis/Synthesizer.h"
#include "effect/synthesis/ToneGainCache.h"
#include "effect/synthesis/VoiceAllocator.h"

namespace nilas {

struct FadeTimes {
  float inSeconds = 0.0f;
  float outSeconds = 0.0f;
};

/// The wet signal up to the reverb: the layers and Smear, sculpted and resynthesised.
class SpectralPath {
 public:
  /// `lookaheadFrames` is the delay that the limiter adds to the wet signal.
  SpectralPath(double sampleRate, std::uint32_t seed, int lookaheadFrames, InputHistory& history);
  void reset();

  /// New partials continue the phase that the input had at `tapPosition`.
  void setHold(const HoldSnapshot& hold, std::int64_t tapPosition, FadeTimes fades);
  bool isHoldSounding() const { return !bank_.isEmpty(); }
  void holdSmear(const Capture& capture, std::int64_t tapPosition);
  Smear& getSmear() { return smear_; }
  VoiceAllocator& getVoiceAllocator() { return voiceAllocator_; }

  /// Call after each chunk that is appended to the history.
  void renderChunk(const Parameters& parameters, StereoChunk& wet);
  void readSpectrum(DisplaySpectrum& spectrum);

 private:
  void renderFrame(const Parameters& parameters);
  void updateLayers(const Parameters& parameters, const Tone& tone);
  void updateSmear(const Parameters& parameters, const Tone& tone);
  void sculpt(PartialSet& partials, const Parameters& parameters, const Tone& tone);
  void analyzeInput();
  double getFramesSinceTap(std::int64_t tapPosition) const;
  double getNowSeconds() const;

  double sampleRate_;
  std::uint32_t seed_;
  int lookaheadFrames_;
  InputHistory& history_;
  std::int64_t lastFramePosition_ = 0;
  StereoFft inputFft_{kFrameSize};
  SplitSpectrum inputSpectrum_;
  const SplitSpectrum silentSpectrum_{};

  LayerMerger merger_;
  PartialBank bank_;
  Smear smear_;
  Warp warp_;
  Sparkle sparkle_;
  Blur blur_;
  VoiceAllocator voiceAllocator_;
  Motion motion_;
  ToneGainCache toneGains_;
  Synthesizer synthesizer_;

  /// The layers as sculpted with `sculptedParameters_`. A steady hold is not sculpted again.
  PartialSet layerPartials_;
  Parameters sculptedParameters_;
  PartialSet smearPartials_;
  PartialModulation modulation_;
};

}  // namespace nilas
