#pragma once

#include "effect/Parameters.h"
#include "effect/hold/SmearBuffer.h"
#include "effect/synthesis/Voice.h"

namespace nilas {

/// Smear mode's source: the running spectrum, or while the pad is pressed its partials, held still.
class Smear {
 public:
  /// `leadFrames` is how much later than the dry signal the wet signal leaves the effect. Phases
  /// are advanced by it, so a steady tone adds to its dry self instead of cancelling it.
  Smear(double sampleRate, int leadFrames);
  void reset();

  bool isHeld() const { return isHeld_; }
  /// The phases of `capture` refer to `elapsedFrames` before the centre of the last frame.
  void hold(const Capture& capture, double elapsedFrames);
  void release() { isHeld_ = false; }
  /// Takes over the hold of a Smear at another sample rate.
  void copyHoldFrom(const Smear& other);

  /// Moves on by one hop. `input` is silent outside Smear mode, so the spectrum dies away.
  void advance(const SplitSpectrum& input, const Parameters& parameters, PartialSet& partials);
  std::span<const Voice> getVoices() const { return {&voice_, 1}; }

 private:
  void copyHeldPartials(PartialSet& partials) const;

  VoiceClock leadClock_;
  SmearBuffer buffer_;
  bool isHeld_ = false;
  Capture heldPartials_;
  Voice voice_;
};

}  // namespace nilas
