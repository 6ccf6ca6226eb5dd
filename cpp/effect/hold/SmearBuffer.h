#pragma once

#include "effect/HoldSnapshot.h"
#include "effect/dsp/PaddedBins.h"
#include "effect/dsp/PartialSet.h"

namespace nilas {

/// Smear's running spectrum: in each hop, held = held × (1 − weight) + input × weight.
///
/// A bin takes the input's phase while the input is at least half its held magnitude. Otherwise it
/// runs on at the frequency that it had two hops before the input left, since the frames in which a
/// note ends no longer show its pitch.
class SmearBuffer {
 public:
  explicit SmearBuffer(double sampleRate);
  void reset();

  bool isSilent() const { return isSilent_; }
  void update(const SplitSpectrum& input, float weight);
  /// Writes the bins, with phases that advance at `ratio` times their frequency. Call once a hop.
  void copyTo(PartialSet& bins, float ratio);
  /// Gives the partials of `capture` the held levels, and adds the held peaks that it lacks.
  void convertToPartials(const Capture& capture, Capture& result);

 private:
  void trackFrequencies(const SplitSpectrum& input);
  void advancePhases();
  void blendInput(const SplitSpectrum& input, float weight);
  void advancePitchPhases(float ratio);

  float binWidthHz_;
  int binCount_;
  bool isSilent_ = true;
  bool isTransposed_ = false;
  SplitSpectrum held_;
  PaddedBins<float> power_;
  /// Each bin's distance to its partial, in bins: smoothed, and as it was one and two hops earlier.
  std::array<PaddedBins<float>, 3> offsets_;
  /// The frequency, in bins, at which each bin sounds in this hop.
  PaddedBins<float> frequencyBins_;
  PaddedBins<float> pitchTurns_;
  PaddedBins<float> previousPitchTurns_;
};

}  // namespace nilas
