#include "effect/hold/Smear.h"

namespace nilas {
namespace {

float getInputWeight(float blur) {
  return 0.02f + 0.2f * (1.0f - blur);
}

}  // namespace

Smear::Smear(double sampleRate, int leadFrames) : buffer_(sampleRate) {
  leadClock_.advance(leadFrames);
}

void Smear::reset() {
  buffer_.reset();
  isHeld_ = false;
}

void Smear::hold(const Capture& capture, double elapsedFrames) {
  if (buffer_.isSilent()) {
    // The mode and the press arrived together, as they can from automation.
    heldPartials_ = capture;
  } else {
    buffer_.convertToPartials(capture, heldPartials_);
  }
  isHeld_ = !heldPartials_.isEmpty();
  voice_.clock = {};
  voice_.clock.advance(elapsedFrames);
}

void Smear::copyHoldFrom(const Smear& other) {
  isHeld_ = other.isHeld_;
  heldPartials_ = other.heldPartials_;
}

void Smear::advance(const SplitSpectrum& input, const Parameters& parameters,
                    PartialSet& partials) {
  partials.count = 0;
  const bool isSmearMode = parameters.getMode() == Mode::smear;
  if (!isHeld_ && !isSmearMode && buffer_.isSilent()) return;

  voice_.ratio = convertSemitonesToRatio(parameters.get(ParameterId::pitchSemitones));
  if (isHeld_) {
    voice_.clock.advance(static_cast<double>(voice_.ratio) * kHopSize);
    copyHeldPartials(partials);
    return;
  }
  voice_.clock = leadClock_;
  buffer_.update(input, getInputWeight(isSmearMode ? parameters.get(ParameterId::blur) : 0.0f));
  if (!buffer_.isSilent()) buffer_.copyTo(partials, voice_.ratio);
}

void Smear::copyHeldPartials(PartialSet& partials) const {
  partials.holdsBins = false;
  for (const Partial& partial : heldPartials_.getPartials()) {
    partials.append(partial.frequencyHz, partial.amplitude, 0.0f);
  }
  partials.finish();
}

}  // namespace nilas
