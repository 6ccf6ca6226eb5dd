// The Player, for src/audio/web/wasm/WasmPlayer.ts.

#include <cstddef>
#include <vector>

#include "bindings/wasm/WasmExport.h"
#include "player/Player.h"

namespace nilas {

/// A Player and the channel buffers that it processes in place.
struct PlayerHandle {
  PlayerHandle(double sampleRate, std::size_t channelCount, std::size_t maxFrameCount)
      : player(sampleRate), samples(channelCount * maxFrameCount) {
    for (std::size_t channel = 0; channel < channelCount; ++channel) {
      channels.push_back(&samples[channel * maxFrameCount]);
    }
  }

  Player player;
  std::vector<float> samples;
  std::vector<float*> channels;
};

/// Scratch memory for the arguments and results of one call. Its address changes when it grows.
NILAS_EXPORT(reserveTransferBuffer) std::byte* reserveTransferBuffer(std::size_t byteCount) {
  static std::vector<std::byte> buffer;
  if (buffer.size() < byteCount) buffer.resize(byteCount);
  return buffer.data();
}

NILAS_EXPORT(getHoldByteCount) int getHoldByteCount() {
  return sizeof(HoldSnapshot);
}

NILAS_EXPORT(getRecordingCapacity) int getRecordingCapacity() {
  return RecordingTap::kCapacity;
}

NILAS_EXPORT(createPlayer)
PlayerHandle* createPlayer(double sampleRate, std::size_t channelCount, std::size_t maxFrameCount) {
  return new PlayerHandle(sampleRate, channelCount, maxFrameCount);
}

NILAS_EXPORT(playerGetChannel) float* playerGetChannel(PlayerHandle* handle, int channel) {
  return handle->channels[channel];
}

NILAS_EXPORT(playerProcess)
bool playerProcess(PlayerHandle* handle, int inputChannelCount, int frameCount) {
  const std::vector<float*>& channels = handle->channels;
  return handle->player.process(channels.data(), inputChannelCount, channels[0], channels[1],
                                frameCount);
}

NILAS_EXPORT(playerPushCommand)
bool playerPushCommand(PlayerHandle* handle, CommandType type, double first, double second,
                       double third) {
  return handle->player.pushCommand({type, first, second, third});
}

NILAS_EXPORT(playerPushSongChunk)
bool playerPushSongChunk(PlayerHandle* handle, const SongChunk* chunk) {
  return handle->player.pushSongChunk(*chunk);
}

NILAS_EXPORT(playerReadStatus) const PlayerStatus* playerReadStatus(PlayerHandle* handle) {
  return &handle->player.readSnapshot().status;
}

NILAS_EXPORT(playerReadLiveSpectrum) const float* playerReadLiveSpectrum(PlayerHandle* handle) {
  return handle->player.readSnapshot().spectrum.live.data();
}

NILAS_EXPORT(playerReadHeldSpectrum) const float* playerReadHeldSpectrum(PlayerHandle* handle) {
  return handle->player.readSnapshot().spectrum.held.data();
}

NILAS_EXPORT(playerReadHold)
const HoldSnapshot* playerReadHold(PlayerHandle* handle, HoldKind kind) {
  return &handle->player.readHold(kind);
}

NILAS_EXPORT(playerStartRecording) void playerStartRecording(PlayerHandle* handle) {
  handle->player.getRecordingTap().start();
}

NILAS_EXPORT(playerStopRecording) void playerStopRecording(PlayerHandle* handle) {
  handle->player.getRecordingTap().stop();
}

NILAS_EXPORT(playerReadRecording)
int playerReadRecording(PlayerHandle* handle, float* samples, int maxFrameCount) {
  return handle->player.getRecordingTap().read(samples, maxFrameCount);
}

NILAS_EXPORT(playerHasRecordingOverflowed) bool playerHasRecordingOverflowed(PlayerHandle* handle) {
  return handle->player.getRecordingTap().hasOverflowed();
}

}  // namespace nilas
