#pragma once

#include <span>
#include <vector>

#include "effect/HoldSnapshot.h"
#include "effect/synthesis/Voice.h"

namespace nilas {

/// The partials that sound, each on its way to a target level. A partial that is in both the old
/// hold and the new keeps its phase, so a re-tap can neither cancel nor double it.
class PartialBank {
 public:
  struct Transition {
    float fadeInSeconds;
    float fadeOutSeconds;
    /// The drone's clock at the tap, to which the new partials' phases refer, and now.
    VoiceClock tapClock;
    VoiceClock nowClock;
    float nowSeconds;
  };

  explicit PartialBank(double sampleRate);
  void reset();

  bool isEmpty() const { return entries_.empty(); }
  /// `targets` is in ascending frequency. Sounding partials that are not among them fade out.
  void setTargets(std::span<const Partial> targets, const Transition& transition);
  /// Moves the fades on by one hop. Returns whether anything changed.
  bool advance();
  void copyTo(PartialSet& partials) const;

 private:
  struct Entry {
    StereoBin origin;
    StereoBin target;
    float frequencyHz;
    float startSeconds;
    /// From 0 to 1.
    float progress;
    float progressPerHop;
    /// Bends the fade: positive for a fade-in, negative for a fade-out, and 0 for a straight line.
    float curvature;
    /// The highest power from now on. Set only while choosing entries to drop.
    float peakPower = 0.0f;

    bool isFadingOut() const { return curvature < 0.0f; }
    StereoBin getAmplitude() const;
  };

  Entry createFadeIn(const Partial& partial, const Transition& transition) const;
  Entry createFadeOut(const Entry& entry, const Transition& transition) const;
  Entry createContinuation(const Entry& entry, const Partial& partial,
                           const Transition& transition) const;
  float getProgressPerHop(float fadeSeconds) const;
  float computeTurns(float frequencyHz, VoiceClock clock) const;
  void dropQuietestEntries();

  float hopSeconds_;
  float stepPerHz_;
  float highestFrequencyHz_;
  bool isFading_ = false;
  std::vector<Entry> entries_;
  std::vector<Entry> previousEntries_;
  std::vector<float> powers_;
};

}  // namespace nilas
