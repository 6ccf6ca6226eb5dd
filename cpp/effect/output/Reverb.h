#pragma once

#include "effect/Parameters.h"
#include "effect/dsp/StereoChunk.h"
#include "effect/output/Diffuser.h"
#include "effect/output/FeedbackDelayNetwork.h"
#include "effect/output/OnePoleLowpass.h"
#include "effect/output/Ramp.h"
#include "effect/output/TailLeveler.h"

namespace nilas {

/// Reverb, Size and Damp. A steady input keeps its level at every Reverb and Size setting.
class Reverb {
 public:
  explicit Reverb(double sampleRate);
  void reset();
  void process(StereoChunk& wet, const Parameters& parameters);

 private:
  void updateDecay(const Parameters& parameters);
  void updateGains(float amount);
  void mixTail(StereoChunk& wet) const;

  float sampleRate_;
  OnePoleLowpass lowpass_;
  Diffuser diffuser_;
  FeedbackDelayNetwork network_;
  TailLeveler leveler_;
  StereoChunk tail_;

  ChunkRamp size_;
  ChunkRamp damp_;
  ChunkRamp amount_;
  /// Closes at Reverb 0, so that the network can ring out and stop.
  ChunkRamp sendGate_;
  float unitySendGain_ = 0.0f;
  float directAmount_ = 1.0f;
  float tailAmount_ = 0.0f;
  /// These follow the values above, and interpolate within one chunk.
  ChunkRamp sendGain_;
  ChunkRamp directGain_;
  ChunkRamp tailGain_;
  bool isFirstChunk_ = true;

  /// Counts down while the send and the tail are silent. At 0 the network stops running.
  int remainingTailFrames_ = 0;
};

}  // namespace nilas
