#include <algorithm>
#include <bit>
#include <utility>
#include <vector>

#include "bindings/native/decoding/DecoderBackends.h"
#include "bindings/native/files/File.h"

namespace nilas {
namespace {

constexpr int kMaxPcmChannelCount = 256;
constexpr int kMaxBytesPerSample = 8;

class PcmDecoder final : public BlockDecoder {
 public:
  PcmDecoder(const std::string& path, const PcmLayout& layout)
      : file_(path, File::Access::read),
        layout_(layout),
        bytesPerFrame_(std::int64_t{layout.bytesPerSample} * layout.format.channelCount) {}

  SongFormat getFormat() const override { return layout_.format; }
  std::int64_t countFrames() override { return layout_.frameCount; }
  void seekToFrame(std::int64_t frameIndex) override { frameIndex_ = frameIndex; }

  DecodedBlock decodeBlock() override {
    const std::int64_t remainingFrameCount = layout_.frameCount - frameIndex_;
    bytes_.resize(std::clamp<std::int64_t>(remainingFrameCount, 0, kBlockFrameCount) *
                  bytesPerFrame_);
    const std::size_t byteCount =
        file_.read(layout_.dataOffset + frameIndex_ * bytesPerFrame_, bytes_);
    const std::int64_t frameCount = static_cast<std::int64_t>(byteCount) / bytesPerFrame_;

    samples_.resize(frameCount * layout_.format.channelCount);
    for (std::size_t index = 0; index < samples_.size(); ++index) {
      samples_[index] = convertSample(loadSampleBits(&bytes_[index * layout_.bytesPerSample]));
    }
    return {std::exchange(frameIndex_, frameIndex_ + frameCount), samples_};
  }

 private:
  /// Aligns the sample with the most significant bit, so that all widths share one scale.
  std::uint64_t loadSampleBits(const std::uint8_t* bytes) const {
    std::uint64_t bits = 0;
    for (int significance = 0; significance < layout_.bytesPerSample; ++significance) {
      const int index =
          layout_.littleEndian ? significance : layout_.bytesPerSample - 1 - significance;
      bits = (bits >> 8U) | (std::uint64_t{bytes[index]} << 56U);
    }
    return bits;
  }

  float convertSample(std::uint64_t bits) const {
    auto highBits = static_cast<std::uint32_t>(bits >> 32U);
    if (layout_.encoding == PcmEncoding::floatingPoint) {
      return layout_.bytesPerSample == sizeof(double)
                 ? static_cast<float>(std::bit_cast<double>(bits))
                 : std::bit_cast<float>(highBits);
    }
    if (layout_.encoding == PcmEncoding::unsignedInteger) highBits ^= 1U << 31U;
    return static_cast<float>(static_cast<std::int32_t>(highBits)) * 0x1p-31f;
  }

  File file_;
  PcmLayout layout_;
  std::int64_t bytesPerFrame_;
  std::int64_t frameIndex_ = 0;
  std::vector<std::uint8_t> bytes_;
  std::vector<float> samples_;
};

}  // namespace

std::unique_ptr<BlockDecoder> openPcmDecoder(const std::string& path, const PcmLayout& layout) {
  const int channelCount = layout.format.channelCount;
  if (channelCount < 1 || channelCount > kMaxPcmChannelCount || layout.bytesPerSample < 1 ||
      layout.bytesPerSample > kMaxBytesPerSample) {
    throw std::runtime_error("channelCount or bytesPerSample is out of range in " + path);
  }
  return std::make_unique<PcmDecoder>(path, layout);
}

}  // namespace nilas
