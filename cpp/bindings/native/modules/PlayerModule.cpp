#include "bindings/native/modules/PlayerModule.h"

#include <cstring>
#include <utility>

#include "bindings/native/decoding/BlockDecoder.h"
#include "bindings/native/decoding/SongAnalysis.h"
#include "bindings/native/encoding/FileExport.h"

namespace nilas {
namespace {

/// Half the Player's snapshot interval.
constexpr std::chrono::milliseconds kSnapshotPollInterval{8};

PcmEncoding parsePcmEncoding(const std::string& name) {
  if (name == "float") return PcmEncoding::floatingPoint;
  return name == "unsigned" ? PcmEncoding::unsignedInteger : PcmEncoding::signedInteger;
}

PcmLayout convertPcmLayout(const spec::PcmLayout& pcm) {
  return {.format = {pcm.sampleRate, pcm.channelCount},
          .frameCount = static_cast<std::int64_t>(pcm.frameCount),
          .dataOffset = static_cast<std::int64_t>(pcm.dataOffset),
          .bytesPerSample = pcm.bytesPerSample,
          .encoding = parsePcmEncoding(pcm.encoding),
          .littleEndian = pcm.littleEndian};
}

FlacLayout convertFlacLayout(const spec::FlacLayout& flac) {
  return {.format = {flac.sampleRate, flac.channelCount},
          .header = {flac.header.begin(), flac.header.end()},
          .dataOffset = static_cast<std::int64_t>(flac.dataOffset),
          .maxBlockSize = flac.maxBlockSize,
          .maxFrameSize = flac.maxFrameSize};
}

SongFile convertSongFile(const spec::SongFile& file) {
  return {file.path, file.container,
          file.pcm ? std::optional(convertPcmLayout(*file.pcm)) : std::nullopt,
          file.flac ? std::optional(convertFlacLayout(*file.flac)) : std::nullopt};
}

template <typename Snapshot>
void copyToArrayBuffer(jsi::Runtime& runtime, const Snapshot& snapshot, jsi::Object object) {
  if (!object.isArrayBuffer(runtime)) throw std::invalid_argument("buffer is not an ArrayBuffer");
  const jsi::ArrayBuffer buffer = std::move(object).getArrayBuffer(runtime);
  if (buffer.size(runtime) != sizeof(snapshot)) {
    throw std::invalid_argument("buffer must have " + std::to_string(sizeof(snapshot)) + " bytes");
  }
  std::memcpy(buffer.data(runtime), &snapshot, sizeof(snapshot));
}

}  // namespace

PlayerModule::PlayerModule(const std::shared_ptr<react::CallInvoker>& jsInvoker)
    : NativeNilasPlayerCxxSpec(jsInvoker), tasks_(jsInvoker) {}

PlayerModule::~PlayerModule() {
  exportCancelled_ = true;
}

void PlayerModule::createPlayer(jsi::Runtime& /*runtime*/, double sampleRate) {
  if (devicePlayer_) throw std::logic_error("createPlayer was called twice");
  devicePlayer_ = std::make_shared<DevicePlayer>(sampleRate);
  const auto emitFailure = [this](std::uint32_t generation, const std::string& cause) {
    const spec::StreamFailure failure{static_cast<double>(generation), cause};
    tasks_.postToJsThread([this, failure] { emitOnStreamFailed(failure); });
  };
  songStreamer_.emplace(devicePlayer_->getPlayer(), sampleRate, emitFailure);
}

jsi::Object PlayerModule::openOutput(jsi::Runtime& runtime, jsi::Object context) {
  output_.emplace(runtime, context, getDevicePlayer());
  snapshotThread_.emplace(kSnapshotPollInterval, [this] {
    announceSnapshot();
    return true;
  });
  return output_->createNodeHostObject(runtime);
}

void PlayerModule::closeOutput(jsi::Runtime& /*runtime*/) {
  snapshotThread_.reset();
  output_.reset();
}

bool PlayerModule::pushCommand(jsi::Runtime& /*runtime*/, int type, double first, double second,
                               double third) {
  return getPlayer().pushCommand({static_cast<CommandType>(type), first, second, third});
}

void PlayerModule::renderSilently(jsi::Runtime& /*runtime*/) {
  getDevicePlayer()->renderSilently();
  announceSnapshot();
}

void PlayerModule::readStatus(jsi::Runtime& runtime, jsi::Object buffer) {
  copyToArrayBuffer(runtime, getPlayer().readSnapshot().status, std::move(buffer));
}

void PlayerModule::readSpectrum(jsi::Runtime& runtime, jsi::Object buffer) {
  copyToArrayBuffer(runtime, getPlayer().readSnapshot().spectrum, std::move(buffer));
}

react::AsyncPromise<spec::SongProbe> PlayerModule::probeSong(jsi::Runtime& runtime,
                                                             const spec::SongFile& file) {
  return tasks_.runTask<spec::SongProbe>(runtime, [song = convertSongFile(file)] {
    try {
      const auto [format, durationSec] = describeSong(song);
      return spec::SongProbe{durationSec, format.sampleRate, format.channelCount, std::nullopt};
    } catch (const UnsupportedFormatError& error) {
      return spec::SongProbe{.unsupportedFormat = error.what()};
    } catch (const NoAudioStreamError&) {
      return spec::SongProbe{};
    }
  });
}

react::AsyncPromise<spec::DecodedExtent> PlayerModule::scanSong(jsi::Runtime& runtime,
                                                                const spec::SongFile& file) {
  return tasks_.runTask<spec::DecodedExtent>(runtime, [this, song = convertSongFile(file)] {
    const auto [durationSec, gaps] = scanSongFile(song, tasks_.getShutdownFlag());
    spec::DecodedExtent extent{durationSec, {}};
    for (const SongGap& gap : gaps) extent.gaps.push_back({gap.startSec, gap.endSec});
    return extent;
  });
}

void PlayerModule::streamSong(jsi::Runtime& /*runtime*/, const spec::SongFile& file,
                              double generation, double startSec) {
  songStreamer_.value().start(
      {convertSongFile(file), static_cast<std::uint32_t>(generation), startSec});
}

react::AsyncPromise<std::vector<float>> PlayerModule::readWaveform(jsi::Runtime& runtime,
                                                                   const spec::SongFile& file,
                                                                   double durationSec,
                                                                   int barCount) {
  return tasks_.runTask<std::vector<float>>(runtime, [this, file, durationSec, barCount] {
    return measureWaveform(convertSongFile(file), durationSec, barCount, tasks_.getShutdownFlag());
  });
}

react::AsyncPromise<std::string> PlayerModule::renderExport(jsi::Runtime& runtime,
                                                            const spec::FileExport& request) {
  const HoldSnapshot& hold = getPlayer().readHold(static_cast<HoldKind>(request.holdKind));
  const FileExport fileExport{
      .path = request.path,
      .encoding = request.format == "m4a256" ? ExportEncoding::m4a : ExportEncoding::wav,
      .plan = request.plan,
      .hold = std::make_shared<HoldSnapshot>(hold),
      .song = request.song ? std::optional(convertSongFile(*request.song)) : std::nullopt};
  const auto emitProgress = [this](double progress) {
    tasks_.postToJsThread([this, progress] { emitOnExportProgress(progress); });
  };

  exportCancelled_ = false;
  return tasks_.runTask<std::string>(runtime, [this, fileExport, emitProgress]() -> std::string {
    try {
      return renderFileExport(fileExport, exportCancelled_, emitProgress) ? "done" : "cancelled";
    } catch (const WriteError&) {
      return "writeFailed";
    }
  });
}

void PlayerModule::cancelExport(jsi::Runtime& /*runtime*/) {
  exportCancelled_ = true;
}

void PlayerModule::startRecording(jsi::Runtime& /*runtime*/, const std::string& path) {
  if (recording_) throw std::logic_error("startRecording was called during a recording");
  const auto emitFailure = [this](const std::string& cause) {
    tasks_.postToJsThread([this, cause] { emitOnRecordingFailed(cause); });
  };
  const auto sampleRate = static_cast<int>(getDevicePlayer()->getSampleRate());
  recording_ = std::make_unique<RecordingWriter>(getPlayer().getRecordingTap(), path, sampleRate,
                                                 emitFailure);
}

react::AsyncPromise<> PlayerModule::stopRecording(jsi::Runtime& runtime) {
  return tasks_.runTask<>(runtime, [recording = std::move(recording_)] {
    if (recording) recording->finish();
  });
}

react::AsyncPromise<double> PlayerModule::repairRecording(jsi::Runtime& runtime,
                                                          const std::string& path) {
  return tasks_.runTask<double>(runtime, [path] { return repairWavFile(path); });
}

const std::shared_ptr<DevicePlayer>& PlayerModule::getDevicePlayer() const {
  if (!devicePlayer_) throw std::logic_error("createPlayer has not been called");
  return devicePlayer_;
}

void PlayerModule::announceSnapshot() {
  if (!devicePlayer_->consumeSnapshotSignal()) return;
  songStreamer_.value().requestRefill();
  // At most one event waits for a busy JavaScript thread, since it reads the latest snapshot.
  if (snapshotEventPending_.exchange(true)) return;
  tasks_.postToJsThread([this] {
    snapshotEventPending_ = false;
    emitOnSnapshot();
  });
}

}  // namespace nilas
