#pragma once

#include <atomic>

#include "player/Player.h"

namespace nilas {

/// The Player, processed by the audio thread while an output is open and by the control thread
/// while none is. It outlives every output, so closing the device keeps the hold.
class DevicePlayer {
 public:
  explicit DevicePlayer(double sampleRate) : player_(sampleRate), sampleRate_(sampleRate) {}

  Player& getPlayer() { return player_; }
  double getSampleRate() const { return sampleRate_; }

  /// Audio thread. Replaces the microphone's samples with the output.
  void renderInPlace(float* left, float* right, int frameCount);
  /// Control thread. Processes enough silence for queued commands to show in the snapshot, and
  /// discards the output.
  void renderSilently();
  /// Any thread. Whether `renderInPlace` has published a snapshot since the last call.
  bool consumeSnapshotSignal() { return snapshotPublished_.exchange(false); }

 private:
  Player player_;
  double sampleRate_;
  /// A lock that no thread waits for. It guards against an output that opens or closes late.
  std::atomic_flag processing_;
  std::atomic<bool> snapshotPublished_{false};
};

}  // namespace nilas
