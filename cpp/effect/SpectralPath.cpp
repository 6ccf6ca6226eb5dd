#include "effect/SpectralPath.h"

#include "effect/sculpt/Spread.h"

namespace nilas {

SpectralPath::SpectralPath(double sampleRate, std::uint32_t seed, int lookaheadFrames,
                           InputHistory& history)
    : sampleRate_(sampleRate),
      seed_(seed),
      lookaheadFrames_(lookaheadFrames),
      history_(history),
      bank_(sampleRate),
      smear_(sampleRate, lookaheadFrames),
      blur_(sampleRate, seed),
      voiceAllocator_(sampleRate),
      motion_(sampleRate, seed),
      toneGains_(sampleRate),
      synthesizer_(sampleRate) {}

void SpectralPath::reset() {
  bank_.reset();
  smear_.reset();
  blur_.reset();
  voiceAllocator_ = VoiceAllocator(sampleRate_);
  motion_ = Motion(sampleRate_, seed_);
  synthesizer_.reset();
  layerPartials_.count = 0;
  lastFramePosition_ = 0;
}

void SpectralPath::renderChunk(const Parameters& parameters, StereoChunk& wet) {
  if (history_.getPosition() % kHopSize == 0) renderFrame(parameters);
  synthesizer_.readChunk(wet);
}

void SpectralPath::renderFrame(const Parameters& parameters) {
  lastFramePosition_ = history_.getPosition();
  const Tone tone(parameters);
  updateLayers(parameters, tone);
  updateSmear(parameters, tone);
  const std::array sources{
      VoicedPartials{layerPartials_, voiceAllocator_.advance(parameters, getNowSeconds())},
      VoicedPartials{smearPartials_, smear_.getVoices()}};
  motion_.advance(parameters.get(ParameterId::motion));

  if (layerPartials_.count == 0 && smearPartials_.count == 0) {
    synthesizer_.getSpectrum().clear();
    blur_.requestUpdate();
    return;
  }
  blur_.advance(sources, parameters.get(ParameterId::blur), motion_, tone);
  blur_.writeNoise(synthesizer_.getSpectrum());
  int voiceIndex = 0;
  for (const auto& [partials, voices] : sources) {
    if (partials.count == 0) continue;
    motion_.modulate(partials, modulation_);
    for (Voice voice : voices) {
      voice.gain *= blur_.getTonalGain();
      const auto toneGains = toneGains_.getGains(voiceIndex++, partials, voice.ratio, tone);
      synthesizer_.addVoice(partials, modulation_, voice, toneGains);
    }
  }
  synthesizer_.finishFrame();
}

void SpectralPath::updateLayers(const Parameters& parameters, const Tone& tone) {
  const bool hasFaded = bank_.advance();
  if (!hasFaded && parameters == sculptedParameters_) return;
  sculptedParameters_ = parameters;
  bank_.copyTo(layerPartials_);
  sculpt(layerPartials_, parameters, tone);
}

void SpectralPath::updateSmear(const Parameters& parameters, const Tone& tone) {
  const bool isListening = parameters.getMode() == Mode::smear && !smear_.isHeld();
  if (isListening) analyzeInput();
  smear_.advance(isListening ? inputSpectrum_ : silentSpectrum_, parameters, smearPartials_);
  sculpt(smearPartials_, parameters, tone);
}

/// Spread only turns phases, so it can run here, ahead of the stages that change in every hop.
void SpectralPath::sculpt(PartialSet& partials, const Parameters& parameters, const Tone& tone) {
  if (partials.count == 0) return;
  warp_.apply(partials, parameters.get(ParameterId::warp));
  sparkle_.apply(partials, parameters.get(ParameterId::sparkle), tone);
  applySpread(partials, parameters.get(ParameterId::spread));
  blur_.markSourcesChanging();
  toneGains_.invalidate();
}

void SpectralPath::setHold(const HoldSnapshot& hold, std::int64_t tapPosition, FadeTimes fades) {
  const VoiceClock nowClock = voiceAllocator_.getDroneClock();
  VoiceClock tapClock = nowClock;
  tapClock.advance(-getFramesSinceTap(tapPosition));
  bank_.setTargets(merger_.merge(hold), {fades.inSeconds, fades.outSeconds, tapClock, nowClock,
                                         static_cast<float>(getNowSeconds())});
  blur_.requestUpdate();
}

void SpectralPath::holdSmear(const Capture& capture, std::int64_t tapPosition) {
  smear_.hold(capture, getFramesSinceTap(tapPosition));
}

void SpectralPath::readSpectrum(DisplaySpectrum& spectrum) {
  analyzeInput();
  const PaddedBins<StereoBin>& heldSpectrum = synthesizer_.getSpectrum();
  simd::vectorize([&]<typename V>() NILAS_INLINE {
    for (int bin = 0; bin < kUsedBinCount; bin += simd::kLaneCount<V>) {
      const V livePower = inputSpectrum_.load<V>(bin).getPower();
      const V heldPower = StereoLanes<V>::loadBins(&heldSpectrum[bin]).getPower();
      simd::store(&spectrum.live[bin], simd::sqrt(livePower * (1.0f / kChannelCount)));
      simd::store(&spectrum.held[bin], simd::sqrt(heldPower * (1.0f / kChannelCount)));
    }
  });
  spectrum.live.back() = 0.0f;
  spectrum.held.back() = 0.0f;
}

void SpectralPath::analyzeInput() {
  const InputHistory::Window window = history_.getWindow(history_.getPosition(), kFrameSize);
  inputFft_.analyze(window.left, window.right, inputSpectrum_);
}

/// From the tap to the input that leaves the effect together with the last frame's centre.
double SpectralPath::getFramesSinceTap(std::int64_t tapPosition) const {
  const std::int64_t centerPosition = lastFramePosition_ - kFrameSize / 2 + lookaheadFrames_;
  return static_cast<double>(centerPosition - tapPosition);
}

double SpectralPath::getNowSeconds() const {
  return static_cast<double>(history_.getPosition()) / sampleRate_;
}

}  // namespace nilas
