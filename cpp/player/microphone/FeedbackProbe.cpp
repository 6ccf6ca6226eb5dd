#include "player/microphone/FeedbackProbe.h"

#include <algorithm>

namespace nilas {
namespace {

/// Outlasts the round trip through a Bluetooth speaker.
constexpr float kStepSeconds = 0.35f;
constexpr float kStepDb = 4.0f;
constexpr float kMinResponseDb = 2.0f;
/// A larger fall is the end of a note.
constexpr float kMaxResponseDb = 10.0f;
/// Above a full-scale sine. An input that clips this hard cannot follow a step.
constexpr float kClippedInputDb = -2.5f;

}  // namespace

FeedbackProbe::FeedbackProbe(const LoopLevels& levels)
    : startOutputDb_(levels.outputDb), highestInputDb_(levels.inputDb) {}

FeedbackProbe::Result FeedbackProbe::update(float inputDb, float elapsedSec) {
  highestInputDb_ = std::max(highestInputDb_, inputDb);
  stepSec_ += elapsedSec;
  if (stepSec_ < kStepSeconds) return Result::pending;
  if (inputDb > kClippedInputDb) return Result::feedback;

  const float responseDb = isLowering_ ? highestInputDb_ - inputDb : inputDb - loweredInputDb_;
  if (responseDb < kMinResponseDb || responseDb > kMaxResponseDb) return Result::noFeedback;
  if (!isLowering_) return Result::feedback;
  isLowering_ = false;
  loweredInputDb_ = inputDb;
  stepSec_ = 0.0f;
  return Result::pending;
}

float FeedbackProbe::getOutputCeilingDb() const {
  return isLowering_ ? startOutputDb_ - kStepDb : startOutputDb_;
}

}  // namespace nilas
