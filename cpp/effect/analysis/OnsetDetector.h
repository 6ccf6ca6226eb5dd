#pragma once

#include <cstdint>
#include <vector>

#include "effect/analysis/OnsetSpectrum.h"
#include "effect/dsp/StereoChunk.h"

namespace nilas {

/// Decides when Auto Freeze captures: once per note or strummed chord, just after its attack.
///
/// An attack is a set of bins that rise well above their own recent maximum. That finds a new chord
/// that is no louder than the last, and ignores beating, vibrato and noise, which only revisit
/// earlier levels.
class OnsetDetector {
 public:
  /// Hops before the current one, both inclusive.
  struct HopRange {
    int newest;
    int oldest;
  };

  explicit OnsetDetector(double sampleRate);
  void reset();
  /// Returns true if a capture should be taken now. `sensitivity` is 0 to 1.
  bool process(const StereoChunk& input, float sensitivity);

 private:
  using Powers = OnsetSpectrum::Powers;

  enum class State : std::uint8_t { idle, attack, swell };

  void startAttack();
  State getNextState() const;
  const Powers& getPastPowers(int hopsAgo) const;
  float countRisingBins(HopRange range) const;
  bool isSwelling() const;
  bool hasNewNote(float minPower) const;

  OnsetSpectrum spectrum_;
  /// A ring of the latest spectra.
  std::vector<Powers> history_;
  int newestIndex_ = 0;

  State state_ = State::idle;
  /// False in a fast passage, where waiting for a swell would miss the next note.
  bool canSwell_ = false;
  double secondsSinceAttack_ = 0.0;
  double secondsSinceRise_ = 0.0;
  Powers powersBeforeAttack_{};
};

}  // namespace nilas
