#pragma once

#include <array>
#include <cstdint>

#include "effect/Effect.h"
#include "effect/threading/TripleBuffer.h"
#include "player/Command.h"

namespace nilas {

/// Keeps the holds that an export can start from readable without the audio thread's help.
class HoldPublisher {
 public:
  /// Control thread. The reference stays valid until the next call.
  const HoldSnapshot& readHold(HoldKind kind) {
    return (kind == HoldKind::current ? current_ : marked_).readLatest();
  }

  /// Audio thread, like the methods below. Applies `markPassHold` and `loadSong`.
  void applyCommand(const Command& command);
  /// Saves the hold if `passIndex` has changed.
  void followPass(std::uint32_t passIndex, const Effect& effect);
  void publishCurrentHold(const Effect& effect);

 private:
  TripleBuffer<HoldSnapshot> current_;
  TripleBuffer<HoldSnapshot> marked_;
  /// The previous pass is kept too, since a tap just before the loop point is marked after it.
  std::array<HoldSnapshot, 2> passHolds_{};
  std::uint32_t passIndex_ = 0;
};

}  // namespace nilas
