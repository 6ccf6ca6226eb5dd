#include "player/export/WavEncoding.h"

#include <algorithm>
#include <bit>
#include <cmath>
#include <cstring>

#include "effect/dsp/StereoChunk.h"
#include "player/dsp/Levels.h"

namespace nilas {
namespace {

using Tag = std::array<char, 4>;

constexpr int kBytesPerFrame = kChannelCount * kWavBytesPerSample;
constexpr int kChunkHeaderSize = 8;
constexpr float kFullScale = 0x1p23f;

/// The JUNK chunk reserves the room that RF64 needs for its ds64 chunk (EBU Tech 3306).
struct __attribute__((packed)) HeaderFields {
  Tag riffTag{'R', 'I', 'F', 'F'};
  std::uint32_t riffSize = kWavHeaderSize - kChunkHeaderSize;
  Tag waveTag{'W', 'A', 'V', 'E'};

  Tag ds64Tag{'J', 'U', 'N', 'K'};
  std::uint32_t ds64Size = 28;
  std::uint64_t riffSize64 = 0;
  std::uint64_t dataSize64 = 0;
  std::uint64_t frameCount64 = 0;
  std::uint32_t tableLength = 0;

  Tag formatTag{'f', 'm', 't', ' '};
  std::uint32_t formatSize = 16;
  std::uint16_t pcmFormatCode = 1;
  std::uint16_t channelCount = kChannelCount;
  std::uint32_t sampleRate = 0;
  std::uint32_t bytesPerSecond = 0;
  std::uint16_t bytesPerFrame = kBytesPerFrame;
  std::uint16_t bitsPerSample = 8 * kWavBytesPerSample;

  Tag dataTag{'d', 'a', 't', 'a'};
  std::uint32_t dataSize = 0;
};

static_assert(std::endian::native == std::endian::little, "WAV fields are copied in host order");

}  // namespace

WavHeader createWavHeader(int sampleRate) {
  HeaderFields fields;
  fields.sampleRate = sampleRate;
  fields.bytesPerSecond = sampleRate * kBytesPerFrame;
  return std::bit_cast<WavHeader>(fields);
}

void encodeWavSamples(std::span<const float> interleaved, std::uint8_t* bytes) {
  for (const float sample : interleaved) {
    const float scaled =
        std::clamp(silenceInvalidSample(sample) * kFullScale, -kFullScale, kFullScale - 1.0f);
    const auto value = static_cast<std::int32_t>(std::rint(scaled));
    std::memcpy(bytes, &value, kWavBytesPerSample);
    bytes += kWavBytesPerSample;
  }
}

double finalizeWavHeader(WavHeader& header, std::uint64_t fileByteCount) {
  auto fields = std::bit_cast<HeaderFields>(header);
  if (fileByteCount < kWavHeaderSize || fields.sampleRate == 0) return 0.0;

  const std::uint64_t frameCount = (fileByteCount - kWavHeaderSize) / kBytesPerFrame;
  const std::uint64_t dataSize = frameCount * kBytesPerFrame;
  const std::uint64_t riffSize = dataSize + kWavHeaderSize - kChunkHeaderSize;
  if (riffSize < UINT32_MAX) {
    fields.riffSize = static_cast<std::uint32_t>(riffSize);
    fields.dataSize = static_cast<std::uint32_t>(dataSize);
  } else {
    fields.riffTag = {'R', 'F', '6', '4'};
    fields.ds64Tag = {'d', 's', '6', '4'};
    fields.riffSize = UINT32_MAX;
    fields.dataSize = UINT32_MAX;
    fields.riffSize64 = riffSize;
    fields.dataSize64 = dataSize;
    fields.frameCount64 = frameCount;
  }
  header = std::bit_cast<WavHeader>(fields);
  return static_cast<double>(frameCount) / fields.sampleRate;
}

}  // namespace nilas
