#include <algorithm>
#include <bit>
#include <limits>
#include <vector>

#include "bindings/native/decoding/DecoderBackends.h"
#include "bindings/native/decoding/FfmpegCodec.h"
#include "bindings/native/files/File.h"

namespace nilas {
namespace {

constexpr std::size_t kCodedNumberOffset = 4;
/// About as many blocks as a bisection decodes. A shorter distance is decoded through.
constexpr std::int64_t kBisectionBlockCount = 16;
constexpr std::size_t kSearchWindowSize = 16384;

FfmpegCodec openFlacCodec(const FlacLayout& layout) {
  const auto parameters = ffmpeg::takeOwnership(avcodec_parameters_alloc());
  parameters->codec_type = AVMEDIA_TYPE_AUDIO;
  parameters->codec_id = AV_CODEC_ID_FLAC;
  parameters->extradata =
      static_cast<std::uint8_t*>(av_mallocz(layout.header.size() + AV_INPUT_BUFFER_PADDING_SIZE));
  if (parameters->extradata == nullptr) throw std::bad_alloc();
  std::copy(layout.header.begin(), layout.header.end(), parameters->extradata);
  parameters->extradata_size = static_cast<int>(layout.header.size());
  parameters->sample_rate = static_cast<int>(layout.format.sampleRate);
  av_channel_layout_default(&parameters->ch_layout, layout.format.channelCount);
  return {*parameters, {1, parameters->sample_rate}};
}

bool isSyncCode(std::uint8_t first, std::uint8_t second) {
  return first == 0xFF && (second & 0xFEU) == 0xF8;
}

/// The index of the first sample of an intact FLAC frame. RFC 9639, section 9.1.5.
std::int64_t parseSampleIndex(std::span<const std::uint8_t> frame, int maxBlockSize) {
  const int byteCount = std::max(std::countl_one(frame[kCodedNumberOffset]), 1);
  std::int64_t number = frame[kCodedNumberOffset] & (0xFFU >> static_cast<unsigned>(byteCount));
  for (const std::uint8_t byte : frame.subspan(kCodedNumberOffset + 1, byteCount - 1)) {
    number = number * 64 + (byte & 63U);
  }
  const bool hasVariableBlockSize = (frame[1] & 1U) != 0;
  return hasVariableBlockSize ? number : number * maxBlockSize;
}

/// The phones' FFmpeg has no FLAC demuxer, and miniaudio hides damage and rescans the file to seek.
/// This offers every sync code to the codec, which accepts only a frame with correct checksums.
class FlacDecoder final : public BlockDecoder {
 public:
  FlacDecoder(const std::string& path, const FlacLayout& layout)
      : file_(path, File::Access::read),
        byteCount_(file_.getByteCount()),
        layout_(layout),
        codec_(openFlacCodec(layout)),
        offset_(layout.dataOffset) {
    // Not 0 in an excerpt that was cut without encoding it again.
    originSampleIndex_ = decodeFrameBefore(offset_ + 1).frameIndex;
    offset_ = layout.dataOffset;
  }

  SongFormat getFormat() const override { return layout_.format; }

  std::int64_t countFrames() override {
    seekToFrame(std::numeric_limits<std::int64_t>::max());
    return getEndFrameIndex(decodeBlock());
  }

  void seekToFrame(std::int64_t frameIndex) override {
    if (frameIndex < nextFrameIndex_ + kBisectionBlockCount * layout_.maxBlockSize) return;
    std::int64_t low = layout_.dataOffset;
    for (std::int64_t high = byteCount_; high - low > 1;) {
      const std::int64_t middle = low + (high - low) / 2;
      offset_ = middle;
      const DecodedBlock block = decodeFrameBefore(high);
      if (!block.samples.empty() && block.frameIndex <= frameIndex) {
        low = middle;
      } else {
        high = middle;
      }
    }
    offset_ = low;
    nextFrameIndex_ = frameIndex;
  }

  DecodedBlock decodeBlock() override {
    DecodedBlock block = decodeFrameBefore(byteCount_);
    block.followsDamage = block.frameIndex > nextFrameIndex_;
    nextFrameIndex_ = getEndFrameIndex(block);
    return block;
  }

 private:
  /// The first intact frame that starts from `offset_` and before `endOffset`.
  DecodedBlock decodeFrameBefore(std::int64_t endOffset) {
    while (skipToSyncCode(endOffset)) {
      bytes_.resize(layout_.maxFrameSize);
      bytes_.resize(file_.read(offset_, bytes_));
      offset_ += 1;
      packet_->data = bytes_.data();
      packet_->size = static_cast<int>(bytes_.size());
      // The packet runs on past the frame, whose size is unknown.
      codec_.flush();
      if (codec_.sendPacket(*packet_) && codec_.receiveFrame() != nullptr) {
        return {parseSampleIndex(bytes_, layout_.maxBlockSize) - originSampleIndex_,
                codec_.convertFrame()};
      }
    }
    return {};
  }

  bool skipToSyncCode(std::int64_t endOffset) {
    while (offset_ < endOffset) {
      bytes_.resize(kSearchWindowSize);
      bytes_.resize(file_.read(offset_, bytes_));
      if (bytes_.size() < 2) return false;
      const auto syncCode = std::adjacent_find(bytes_.begin(), bytes_.end(), isSyncCode);
      if (syncCode != bytes_.end()) {
        offset_ += syncCode - bytes_.begin();
        return offset_ < endOffset;
      }
      offset_ += std::ssize(bytes_) - 1;
    }
    return false;
  }

  File file_;
  std::int64_t byteCount_;
  FlacLayout layout_;
  FfmpegCodec codec_;
  ffmpeg::Pointer<AVPacket> packet_ = ffmpeg::takeOwnership(av_packet_alloc());
  std::vector<std::uint8_t> bytes_;
  std::int64_t offset_;
  std::int64_t originSampleIndex_ = 0;
  std::int64_t nextFrameIndex_ = 0;
};

}  // namespace

std::unique_ptr<BlockDecoder> openFlacDecoder(const std::string& path, const FlacLayout& layout) {
  return std::make_unique<FlacDecoder>(path, layout);
}

}  // namespace nilas
