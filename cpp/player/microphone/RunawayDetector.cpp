#include "player/microphone/RunawayDetector.h"

#include <algorithm>

namespace nilas {
namespace {

constexpr float kLoudOutputDb = -16.0f;
constexpr float kTrustMarginDb = 3.0f;

/// An attack gets kAttackLeadDb ahead of a level that rises at kFastestFeedbackDbPerSec.
constexpr float kFastestFeedbackDbPerSec = 400.0f;
constexpr float kAttackLeadDb = 10.0f;
constexpr float kAttackSeconds = 0.05f;

constexpr float kTrustDecayDbPerSec = 2.0f;

}  // namespace

void RunawayDetector::update(const LoopLevels& levels, float elapsedSec) {
  slewLimitedDb_ = std::min(levels.inputDb, slewLimitedDb_ + kFastestFeedbackDbPerSec * elapsedSec);
  if (levels.inputDb > slewLimitedDb_ + kAttackLeadDb) {
    slewLimitedDb_ = levels.inputDb;
    remainingAttackSec_ = kAttackSeconds;
  }
  if (remainingAttackSec_ > 0.0f) {
    remainingAttackSec_ -= elapsedSec;
    trustLevel(levels.inputDb);
  }
  // A sustained note stays trusted, except at full scale, where a howl is just as steady.
  if (levels.inputDb < trustedDb_ || levels.isOutputAtFullScale) {
    trustedDb_ -= kTrustDecayDbPerSec * elapsedSec;
  }
}

bool RunawayDetector::isSuspicious(const LoopLevels& levels) const {
  return levels.outputDb > kLoudOutputDb && levels.inputDb > trustedDb_ + kTrustMarginDb;
}

void RunawayDetector::trustLevel(float inputDb) {
  trustedDb_ = std::max(trustedDb_, inputDb);
}

}  // namespace nilas
