#pragma once

#include <cstdint>
#include <span>

#include "common/BlockSplitter.h"

namespace nilas {

/// One call of an Audio Unit's render block. Apply its events in order, then call `finish`.
/// Times are on the host's sample clock. A late event applies at once.
class RenderCycle {
 public:
  RenderCycle(HostedEffect& effect, const AudioBlock& block, std::int64_t startSampleTime)
      : splitter_(effect, block), startSampleTime_(startSampleTime) {}

  void applyParameterEvent(std::int64_t sampleTime, std::uint64_t address, float value);
  void applyMidiEvent(std::int64_t sampleTime, std::span<const std::uint8_t> message);
  void finish() { splitter_.processRemainder(); }

 private:
  void processUntil(std::int64_t sampleTime);

  BlockSplitter splitter_;
  std::int64_t startSampleTime_;
};

}  // namespace nilas
