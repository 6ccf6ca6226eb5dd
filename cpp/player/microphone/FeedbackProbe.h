#pragma once

#include <cstdint>

#include "player/microphone/RunawayDetector.h"

namespace nilas {

/// Tells feedback from a crescendo, which levels alone cannot. It holds the output a little lower
/// for a moment and then restores it. Only an input that hears the output follows both steps.
class FeedbackProbe {
 public:
  enum class Result : std::uint8_t { pending, feedback, noFeedback };

  explicit FeedbackProbe(const LoopLevels& levels);

  Result update(float inputDb, float elapsedSec);
  /// The level that the caller must keep the output to.
  float getOutputCeilingDb() const;
  float getHighestInputDb() const { return highestInputDb_; }

 private:
  float startOutputDb_;
  float highestInputDb_;
  float loweredInputDb_ = 0.0f;
  float stepSec_ = 0.0f;
  bool isLowering_ = true;
};

}  // namespace nilas
