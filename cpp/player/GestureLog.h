#pragma once

#include <array>
#include <cstdint>
#include <optional>

#include "effect/Effect.h"
#include "effect/SustainPedal.h"
#include "player/Command.h"
#include "player/SourceSelector.h"

namespace nilas {

/// Records the gestures made during a song, each at the exact position where the effect applied it.
class GestureLog {
 public:
  GestureLog(const Effect& effect, const SourceSelector& sources)
      : effect_(effect), sources_(sources) {}

  /// Call before the effect applies `command`.
  void observeCommand(const Command& command);
  void writeStatus(PlayerStatus& status) const;

 private:
  void observeMidi(const Command& command);
  void observePress(FreezeControl control);
  void observeRelease();
  /// Empty unless a pass through a song is under way.
  std::optional<GestureRecord> createRecord(GestureAction action) const;
  void appendRecord(const std::optional<GestureRecord>& record);

  const Effect& effect_;
  const SourceSelector& sources_;
  std::array<GestureRecord, kGestureLogSize> records_{};
  std::uint32_t recordCount_ = 0;

  /// A pad press over a hold, which counts only if it is released before a Clear.
  std::optional<GestureRecord> deferredFreeze_;
  /// A Smear or momentary press that has not been released.
  std::optional<GestureRecord> openPress_;
  SustainPedal sustainPedal_;
};

}  // namespace nilas
