#pragma once

#include <array>
#include <atomic>
#include <cstdint>
#include <mutex>
#include <string>

#include "common/AudioBlock.h"
#include "common/HostState.h"
#include "common/MpscQueue.h"
#include "effect/Effect.h"
#include "effect/threading/TripleBuffer.h"

namespace nilas {

/// The effect as a plugin host drives it, independent of any plugin framework.
class HostedEffect {
 public:
  explicit HostedEffect(double sampleRate);

  // Any thread, lock-free.

  /// A live change. A rising edge of Freeze, Clear or Undo acts once, with the parameters that were
  /// set before it, even if it falls again before the next block. Freeze's falling edge releases.
  void setParameter(ParameterId id, float value);
  /// A change from stored data: a trigger takes `value` without firing.
  void restoreParameter(ParameterId id, float value);
  float getParameter(ParameterId id) const;
  Parameters getParameters() const;
  double getSampleRate() const { return sampleRate_.load(); }
  /// A host's reset: the next block discards buffered input and ends all notes. The hold survives,
  /// unless Clear on Start is on.
  void restart() { isRestartPending_.store(true); }

  // Any thread but the audio thread. None of these fires a trigger or changes the hold.

  HostState saveState() const;
  void restoreState(const HostState& state);
  std::string getPresetId() const;
  /// Also withdraws a state error that no editor has shown, since the preset supersedes it.
  void setPresetId(std::string presetId);
  /// Logs that the host's state was refused and keeps that for the editor, because many hosts
  /// ignore a failed load.
  void reportStateError();

  /// Restarts the effect. A new `sampleRate` keeps the hold's pitch and allocates, so processing
  /// must have stopped. An unchanged rate is safe on any thread: Ardour reactivates on its audio
  /// thread.
  void activate(double sampleRate);

  // Audio thread. For sample accuracy, split a block at its events with a BlockSplitter.

  /// Call before each block. With Clear on Start on, a starting transport resets the effect.
  void setTransportPlaying(bool isPlaying);
  void handleMidi(std::uint8_t status, std::uint8_t data1, std::uint8_t data2);
  void process(const AudioBlock& block);

  // The editor's thread. A returned reference stays valid until the next call of that function.

  const EffectStatus& readStatus() { return status_.readLatest(); }
  /// Returns the latest spectrum and requests the next, so it is computed only while it is polled.
  const DisplaySpectrum& readSpectrum();
  /// Returns true once after `reportStateError`.
  bool takeStateError() { return hasStateError_.exchange(false); }

 private:
  struct TriggerEdge {
    ParameterId id{};
    bool isRising = false;
    Parameters parameters;
  };

  static constexpr std::size_t kMaxPendingEdgeCount = 64;

  void applyPendingStart();
  void applyPendingChanges();
  void applyParameters(const Parameters& parameters);
  void applyEdge(const TriggerEdge& edge);
  void setFreezePressed(bool isPressed);
  void resetEffect();
  void discardBufferedAudio();
  void processToMono(const AudioBlock& block);
  void publishSnapshots();

  // Shared between threads.
  std::array<std::atomic<float>, kParameterCount> values_;
  MpscQueue<TriggerEdge, kMaxPendingEdgeCount> pendingEdges_;
  std::atomic<bool> hasPendingChanges_{false};
  std::atomic<bool> isRestartPending_{false};
  std::atomic<double> sampleRate_;
  TripleBuffer<EffectStatus> status_;
  TripleBuffer<DisplaySpectrum> spectrum_;
  std::atomic<bool> isSpectrumRequested_{false};
  std::atomic<bool> hasStateError_{false};
  mutable std::mutex presetIdMutex_;
  std::string presetId_;

  // Owned by the audio thread.
  Effect effect_;
  bool isFreezePressed_ = false;
  bool isTransportPlaying_ = false;
  bool isTransportStarting_ = false;
};

}  // namespace nilas
