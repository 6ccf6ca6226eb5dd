#pragma once

#include <cstdint>
#include <deque>
#include <span>

#include "player/Command.h"

namespace nilas {

struct TimedCommand {
  /// Negative for the commands that precede the hold.
  std::int64_t frameIndex = 0;
  Command command;
};

/// What to render, in frames at kExportSampleRate.
struct ExportPlan {
  Source source = Source::demo;
  std::int64_t sourceFrameCount = 0;
  std::int64_t fileFrameCount = 0;
  /// The length of the fade that ends the file.
  std::int64_t fadeFrameCount = 0;
  /// In time order.
  std::deque<TimedCommand> commands;
};

/// src/audio/player/protocol.ts gives the layout of `values`.
ExportPlan decodeExportPlan(std::span<const double> values);

}  // namespace nilas
