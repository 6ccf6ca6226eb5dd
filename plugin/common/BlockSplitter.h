#pragma once

#include <algorithm>
#include <cstdint>

#include "common/AudioBlock.h"
#include "common/HostedEffect.h"

namespace nilas {

/// Processes one host block in consecutive ranges, so that each event applies at its own frame.
class BlockSplitter {
 public:
  BlockSplitter(HostedEffect& effect, const AudioBlock& block) : effect_(effect), block_(block) {}

  /// Processes the frames before `frame` that are not processed yet.
  void processUntil(std::int64_t frame) {
    const auto endFrame = static_cast<int>(std::min<std::int64_t>(frame, block_.frameCount));
    if (endFrame <= nextFrame_) return;
    effect_.process(block_.getRange(nextFrame_, endFrame));
    nextFrame_ = endFrame;
  }

  void processRemainder() { processUntil(block_.frameCount); }

 private:
  HostedEffect& effect_;
  AudioBlock block_;
  int nextFrame_ = 0;
};

}  // namespace nilas
