#pragma once

#include <atomic>
#include <memory>
#include <optional>
#include <string>
#include <vector>

#include "bindings/native/encoding/RecordingWriter.h"
#include "bindings/native/modules/BackgroundTasks.h"
#include "bindings/native/modules/PlayerModuleTypes.h"
#include "bindings/native/playback/AudioApiOutput.h"
#include "bindings/native/playback/DevicePlayer.h"
#include "bindings/native/playback/SongStreamer.h"
#include "bindings/native/threading/PeriodicThread.h"

namespace nilas {

/// Implements src/audio/native/specs/NativeNilasPlayer.ts, which documents each method. The
/// JavaScript thread is the Player's control thread.
class PlayerModule final : public react::NativeNilasPlayerCxxSpec<PlayerModule> {
 public:
  explicit PlayerModule(const std::shared_ptr<react::CallInvoker>& jsInvoker);
  /// Cancels the export, closes the output and joins every thread.
  ~PlayerModule() override;
  PlayerModule(const PlayerModule&) = delete;
  PlayerModule& operator=(const PlayerModule&) = delete;

  void createPlayer(jsi::Runtime& runtime, double sampleRate);
  jsi::Object openOutput(jsi::Runtime& runtime, jsi::Object context);
  void closeOutput(jsi::Runtime& runtime);
  bool pushCommand(jsi::Runtime& runtime, int type, double first, double second, double third);
  void renderSilently(jsi::Runtime& runtime);
  void readStatus(jsi::Runtime& runtime, jsi::Object buffer);
  void readSpectrum(jsi::Runtime& runtime, jsi::Object buffer);

  react::AsyncPromise<spec::SongProbe> probeSong(jsi::Runtime& runtime, const spec::SongFile& file);
  react::AsyncPromise<spec::DecodedExtent> scanSong(jsi::Runtime& runtime,
                                                    const spec::SongFile& file);
  void streamSong(jsi::Runtime& runtime, const spec::SongFile& file, double generation,
                  double startSec);
  react::AsyncPromise<std::vector<float>> readWaveform(jsi::Runtime& runtime,
                                                       const spec::SongFile& file,
                                                       double durationSec, int barCount);

  react::AsyncPromise<std::string> renderExport(jsi::Runtime& runtime,
                                                const spec::FileExport& request);
  void cancelExport(jsi::Runtime& runtime);

  void startRecording(jsi::Runtime& runtime, const std::string& path);
  react::AsyncPromise<> stopRecording(jsi::Runtime& runtime);
  react::AsyncPromise<double> repairRecording(jsi::Runtime& runtime, const std::string& path);

 private:
  /// Throws before `createPlayer`.
  const std::shared_ptr<DevicePlayer>& getDevicePlayer() const;
  Player& getPlayer() const { return getDevicePlayer()->getPlayer(); }
  /// Any thread but the audio thread. Refills the song queue and emits `onSnapshot`.
  void announceSnapshot();

  // Members are destroyed from the last to the first, so each thread ends before what it uses.
  std::shared_ptr<DevicePlayer> devicePlayer_;
  std::atomic<bool> snapshotEventPending_{false};
  CancellationFlag exportCancelled_{false};
  BackgroundTasks tasks_;
  std::optional<SongStreamer> songStreamer_;
  std::unique_ptr<RecordingWriter> recording_;
  std::optional<AudioApiOutput> output_;
  std::optional<PeriodicThread> snapshotThread_;
};

}  // namespace nilas
