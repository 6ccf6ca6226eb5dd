#pragma once

#include "effect/Effect.h"
#include "effect/threading/SpscQueue.h"
#include "effect/threading/TripleBuffer.h"
#include "player/Command.h"
#include "player/GestureLog.h"
#include "player/HoldPublisher.h"
#include "player/RecordingTap.h"
#include "player/SourceSelector.h"
#include "player/dsp/Fade.h"
#include "player/dsp/Levels.h"
#include "player/microphone/DryMixer.h"
#include "player/microphone/FeedbackGuard.h"

namespace nilas {

struct PlayerSnapshot {
  PlayerStatus status;
  DisplaySpectrum spectrum;
};

/// The standalone app's audio: a source, the effect, the microphone monitor and the recording tap.
///
/// Each method names the one thread that may call it, and none of them waits. Only the constructor
/// allocates. Too large for a stack.
class Player {
 public:
  explicit Player(double sampleRate);

  /// Control thread. Returns false if the queue is full.
  [[nodiscard]] bool pushCommand(const Command& command);
  /// Control thread. The reference stays valid until the next call.
  const PlayerSnapshot& readSnapshot();
  /// Control thread, also while the audio thread is suspended. Valid until the next call.
  const HoldSnapshot& readHold(HoldKind kind);

  /// Decoder thread. Returns false if the queue is full.
  [[nodiscard]] bool pushSongChunk(const SongChunk& chunk);

  RecordingTap& getRecordingTap();

  /// Audio thread. `inputs` holds the microphone's channels, or none while it is closed. Outputs
  /// may alias inputs. Returns true if it published a snapshot, about 60 times a second.
  bool process(const float* const* inputs, int inputChannelCount, float* outputLeft,
               float* outputRight, int frameCount);

 private:
  void applyCommand(const Command& command);
  void renderChunk(const InputChannels& inputs, StereoChunk& output, int frameCount);
  void publishSnapshot();

  SpscQueue<Command, 1024> commands_;
  SourceSelector sources_;
  Effect effect_;
  FeedbackGuard feedbackGuard_;
  DryMixer monitorMixer_;
  DryMixer recordingMixer_;
  RecordingTap recordingTap_;
  Fade outputFade_;
  bool monitor_ = false;

  PeakFollower inputMeter_;
  PeakFollower outputMeter_;
  GestureLog gestureLog_;
  HoldPublisher holds_;
  TripleBuffer<PlayerSnapshot> snapshots_;
  int snapshotIntervalFrames_;
  int framesSinceSnapshot_ = 0;
};

}  // namespace nilas
