#include <algorithm>
#include <string_view>
#include <utility>

#include "bindings/native/decoding/DecoderBackends.h"
#include "bindings/native/decoding/FfmpegCodec.h"

namespace nilas {
namespace {

using ffmpeg::checkResult;
using ffmpeg::takeOwnership;

/// Decoded and dropped before a seek's target, to fill AAC's overlap and MP3's bit reservoir.
constexpr std::int64_t kPrerollFrameCount = 12000;
/// Concatenated MP3 files have tags between their frames.
constexpr std::array<std::string_view, 4> kTagSignatures{"ID3", "TAG", "APETAGEX", "LYRICSBEGIN"};

ffmpeg::Pointer<AVFormatContext> openContainer(const std::string& path, const char* demuxerName) {
  AVFormatContext* context = nullptr;
  checkResult(
      avformat_open_input(&context, path.c_str(), av_find_input_format(demuxerName), nullptr),
      "open the song");
  auto container = takeOwnership(context);
  checkResult(avformat_find_stream_info(context, nullptr), "read the song's streams");
  return container;
}

AVStream* findAudioStream(AVFormatContext& container) {
  const std::span streams(container.streams, container.nb_streams);
  const auto isVideo = [](const AVStream* stream) {
    return stream->codecpar->codec_type == AVMEDIA_TYPE_VIDEO;
  };
  if (!streams.empty() && std::all_of(streams.begin(), streams.end(), isVideo)) {
    throw NoAudioStreamError("The file holds only video");
  }
  return streams[checkResult(
      av_find_best_stream(&container, AVMEDIA_TYPE_AUDIO, -1, -1, nullptr, 0),
      "find an audio stream")];
}

/// FFmpeg's MP3 parser puts whatever precedes a frame into that frame's packet.
bool startsWithMp3Frame(const AVPacket& packet) {
  return packet.size >= 2 && packet.data[0] == 0xFF && (packet.data[1] & 0xE6U) == 0xE2;
}

bool startsWithTag(const AVPacket& packet) {
  const std::string_view bytes(reinterpret_cast<const char*>(packet.data), packet.size);
  return std::any_of(kTagSignatures.begin(), kTagSignatures.end(),
                     [bytes](std::string_view signature) { return bytes.starts_with(signature); });
}

/// Calls FFmpeg directly: react-native-audio-api's wrapper seeks only to a packet, up to 93 ms off.
class FfmpegDecoder final : public BlockDecoder {
 public:
  FfmpegDecoder(std::string path, const char* demuxerName)
      : path_(std::move(path)),
        demuxerName_(demuxerName),
        container_(openContainer(path_, demuxerName)),
        stream_(findAudioStream(*container_)),
        codec_(*stream_->codecpar, stream_->time_base),
        frameTimeBase_{1, stream_->codecpar->sample_rate},
        startTimestamp_(stream_->start_time == AV_NOPTS_VALUE ? 0 : stream_->start_time) {}

  SongFormat getFormat() const override { return codec_.getFormat(); }

  std::int64_t countFrames() override {
    const std::int64_t duration = hasReliableDuration()
                                      ? stream_->duration
                                      : FfmpegDecoder(path_, demuxerName_).sumPacketDurations();
    return av_rescale_q(duration, stream_->time_base, frameTimeBase_);
  }

  void seekToFrame(std::int64_t frameIndex) override {
    if (frameIndex <= kPrerollFrameCount) return;
    const std::int64_t timestamp =
        startTimestamp_ +
        av_rescale_q(frameIndex - kPrerollFrameCount, frameTimeBase_, stream_->time_base);
    if (isMp3File()) {
      // av_seek_frame reads through the file too, but would count junk as audio.
      while (readPacket() && packet_->pts < timestamp) continue;
    } else {
      checkResult(av_seek_frame(container_.get(), stream_->index, timestamp, AVSEEK_FLAG_BACKWARD),
                  "seek in the song");
    }
    codec_.flush();
  }

  DecodedBlock decodeBlock() override {
    const AVFrame* frame = codec_.receiveFrame();
    for (; frame == nullptr; frame = codec_.receiveFrame()) {
      if (!readPacket()) return {};
      if (!codec_.sendPacket(*packet_)) hasSkippedDamage_ = true;
    }
    const std::int64_t frameIndex = av_rescale_q(frame->best_effort_timestamp - startTimestamp_,
                                                 stream_->time_base, frameTimeBase_);
    return {frameIndex, codec_.convertFrame(), std::exchange(hasSkippedDamage_, false)};
  }

 private:
  bool isMp3File() const { return std::string_view(demuxerName_) == "mp3"; }

  bool hasReliableDuration() const {
    // FFmpeg guesses the length of an MP3 without a Xing header from the first frames' bit rate.
    const bool isGuess = container_->duration_estimation_method == AVFMT_DURATION_FROM_BITRATE;
    const double durationSec = static_cast<double>(stream_->duration) * av_q2d(stream_->time_base);
    const double byteCount = durationSec * static_cast<double>(stream_->codecpar->bit_rate) / 8;
    const bool isTruncated = byteCount > static_cast<double>(avio_size(container_->pb));
    return durationSec > 0 && !isGuess && !isTruncated;
  }

  /// Returns false at the end of the readable data, so a truncated file plays as far as it goes.
  bool demuxPacket() {
    do {
      av_packet_unref(packet_.get());
      const int result = av_read_frame(container_.get(), packet_.get());
      if (result == AVERROR_EOF || result == AVERROR_INVALIDDATA) return false;
      checkResult(result, "read the song");
    } while (packet_->stream_index != stream_->index);
    return true;
  }

  /// Drops what is not a frame from an MP3, and the time that the demuxer has counted for it.
  bool readPacket() {
    for (bool isInTag = false; demuxPacket();) {
      if (!isMp3File() || startsWithMp3Frame(*packet_)) {
        packet_->pts -= droppedDuration_;
        packet_->dts = packet_->pts;
        return true;
      }
      droppedDuration_ += packet_->duration;
      isInTag = isInTag || startsWithTag(*packet_);
      if (!isInTag) hasSkippedDamage_ = true;
    }
    return false;
  }

  std::int64_t sumPacketDurations() {
    std::int64_t duration = 0;
    while (readPacket()) duration += packet_->duration;
    return duration;
  }

  std::string path_;
  const char* demuxerName_;
  ffmpeg::Pointer<AVFormatContext> container_;
  AVStream* stream_;
  FfmpegCodec codec_;
  AVRational frameTimeBase_;
  std::int64_t startTimestamp_;
  std::int64_t droppedDuration_ = 0;
  bool hasSkippedDamage_ = false;
  ffmpeg::Pointer<AVPacket> packet_ = takeOwnership(av_packet_alloc());
};

}  // namespace

std::unique_ptr<BlockDecoder> openFfmpegDecoder(const std::string& path, const char* demuxerName) {
  return std::make_unique<FfmpegDecoder>(path, demuxerName);
}

}  // namespace nilas
