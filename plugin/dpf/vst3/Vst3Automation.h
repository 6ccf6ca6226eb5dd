#pragma once

#include <array>
#include <cstdint>
#include <optional>

#include "effect/Parameters.h"
#include "travesty/audio_processor.h"

namespace nilas {

struct AutomationPoint {
  ParameterId id;
  std::int32_t frame;
  double normalizedValue;
};

/// Merges the per-parameter queues of one VST3 block into one sequence, without allocating.
class Vst3Automation {
 public:
  /// `changes` may be null.
  explicit Vst3Automation(v3_param_changes** changes);

  /// Returns the points in time order. Within one frame, triggers follow the other parameters.
  std::optional<AutomationPoint> readNextPoint();

 private:
  struct Cursor {
    v3_param_value_queue** queue;
    std::int32_t nextIndex;
    AutomationPoint point;

    /// Loads the queue's next point. Returns false at its end.
    bool advance();
  };

  /// The first `cursorCount_` items each hold an unread point.
  std::array<Cursor, kParameterCount> cursors_;
  int cursorCount_ = 0;
};

}  // namespace nilas
