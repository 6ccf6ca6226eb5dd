#include "common/BlockSplitter.h"

#include <algorithm>
#include <iterator>

namespace nilas {

static_assert(std::ranges::count(kParameterTable, ParameterKind::trigger, &ParameterInfo::kind) ==
              std::ssize(kTriggerIds));

void BlockSplitter::processUntil(std::int64_t frame) {
  const auto endFrame = static_cast<int>(std::min<std::int64_t>(frame, block_.frameCount));
  if (endFrame <= nextFrame_) return;
  applyPendingTriggers();
  effect_.process(block_.getRange(nextFrame_, endFrame));
  nextFrame_ = endFrame;
}

void BlockSplitter::processRemainder() {
  applyPendingTriggers();
  processUntil(block_.frameCount);
}

void BlockSplitter::setParameter(ParameterId id, float value) {
  if (getParameterInfo(id).kind != ParameterKind::trigger) {
    effect_.setParameter(id, value);
    return;
  }
  // A press and a release on one frame are both edges.
  applyPendingTrigger(id);
  pendingTriggerValues_[static_cast<int>(id)] = value;
}

void BlockSplitter::handleMidi(std::uint8_t status, std::uint8_t data1, std::uint8_t data2) {
  applyPendingTriggers();
  effect_.handleMidi(status, data1, data2);
}

void BlockSplitter::applyPendingTrigger(ParameterId id) {
  std::optional<float>& value = pendingTriggerValues_[static_cast<int>(id)];
  if (value) effect_.setParameter(id, *value);
  value.reset();
}

void BlockSplitter::applyPendingTriggers() {
  for (const ParameterId id : kTriggerIds) applyPendingTrigger(id);
}

}  // namespace nilas
