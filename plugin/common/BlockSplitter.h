#pragma once

#include <array>
#include <cstdint>
#include <optional>

#include "common/AudioBlock.h"
#include "common/HostedEffect.h"

namespace nilas {

/// The order in which triggers act within one frame: Clear with Freeze starts a new stack.
inline constexpr std::array kTriggerIds{ParameterId::undo, ParameterId::clear, ParameterId::freeze};

/// Processes one host block in consecutive ranges, so that each event applies at its own frame.
class BlockSplitter {
 public:
  BlockSplitter(HostedEffect& effect, const AudioBlock& block) : effect_(effect), block_(block) {}

  /// Processes the frames before `frame` that are not processed yet.
  void processUntil(std::int64_t frame);
  void processRemainder();

  /// Hosts list the changes of one frame in any order, so a trigger waits for the others.
  void setParameter(ParameterId id, float value);
  void handleMidi(std::uint8_t status, std::uint8_t data1, std::uint8_t data2);

 private:
  void applyPendingTrigger(ParameterId id);
  void applyPendingTriggers();

  HostedEffect& effect_;
  AudioBlock block_;
  int nextFrame_ = 0;
  std::array<std::optional<float>, kParameterCount> pendingTriggerValues_;
};

}  // namespace nilas
