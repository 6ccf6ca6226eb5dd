#include <algorithm>
#include <utility>

#include "bindings/native/Ffmpeg.h"
#include "bindings/native/decoding/DecoderBackends.h"

namespace nilas {
namespace {

using ffmpeg::checkResult;
using ffmpeg::takeOwnership;

constexpr std::array kPhoneCodecs{AV_CODEC_ID_AAC, AV_CODEC_ID_ALAC, AV_CODEC_ID_FLAC,
                                  AV_CODEC_ID_MP3};
/// Decoded and dropped before a seek's target, to fill AAC's overlap and MP3's bit reservoir.
constexpr std::int64_t kPrerollFrameCount = 12000;

/// Calls FFmpeg directly: react-native-audio-api's wrapper seeks only to a packet, up to 93 ms off.
class FfmpegDecoder final : public SongDecoder {
 public:
  FfmpegDecoder(std::string path, const char* demuxerName)
      : path_(std::move(path)), demuxerName_(demuxerName) {
    openStream();
    openCodec();
  }

  SongFormat getFormat() const override {
    return {static_cast<double>(frameTimeBase_.den), channelCount_};
  }

  std::int64_t countFrames() override {
    // FFmpeg guesses the length of an MP3 without a Xing header from the first frames' bit rate.
    const bool hasExactDuration = stream_->duration > 0 && container_->duration_estimation_method !=
                                                               AVFMT_DURATION_FROM_BITRATE;
    const std::int64_t duration = hasExactDuration
                                      ? stream_->duration
                                      : FfmpegDecoder(path_, demuxerName_).sumPacketDurations();
    return av_rescale_q(duration, stream_->time_base, frameTimeBase_);
  }

  void skipToFrame(std::int64_t frameIndex) override {
    firstFrameIndex_ = frameIndex;
    if (frameIndex <= kPrerollFrameCount) return;
    const std::int64_t timestamp =
        startTimestamp_ +
        av_rescale_q(frameIndex - kPrerollFrameCount, frameTimeBase_, stream_->time_base);
    checkResult(av_seek_frame(container_.get(), stream_->index, timestamp, AVSEEK_FLAG_BACKWARD),
                "seek in the song");
    avcodec_flush_buffers(codec_.get());
  }

  std::span<const float> readBlock() override {
    while (decodeFrame()) {
      const std::int64_t frameIndex = av_rescale_q(
          decoded_->best_effort_timestamp - startTimestamp_, stream_->time_base, frameTimeBase_);
      const std::size_t skippedSampleCount =
          std::clamp<std::int64_t>(firstFrameIndex_ - frameIndex, 0, decoded_->nb_samples) *
          channelCount_;
      const std::span<const float> samples = convertFrame();
      if (skippedSampleCount < samples.size()) return samples.subspan(skippedSampleCount);
    }
    return {};
  }

 private:
  void openStream() {
    AVFormatContext* container = nullptr;
    checkResult(
        avformat_open_input(&container, path_.c_str(), av_find_input_format(demuxerName_), nullptr),
        "open the song");
    container_ = takeOwnership(container);
    checkResult(avformat_find_stream_info(container, nullptr), "read the song's streams");
    stream_ = container->streams[checkResult(
        av_find_best_stream(container, AVMEDIA_TYPE_AUDIO, -1, -1, nullptr, 0),
        "find an audio stream")];
    if (stream_->start_time != AV_NOPTS_VALUE) startTimestamp_ = stream_->start_time;
  }

  void openCodec() {
    const AVCodecID codecId = stream_->codecpar->codec_id;
    if (std::find(kPhoneCodecs.begin(), kPhoneCodecs.end(), codecId) == kPhoneCodecs.end()) {
      throw UnsupportedCodecError(avcodec_get_name(codecId));
    }
    const AVCodec* decoder = avcodec_find_decoder(codecId);
    codec_ = takeOwnership(avcodec_alloc_context3(decoder));
    checkResult(avcodec_parameters_to_context(codec_.get(), stream_->codecpar),
                "configure the decoder");
    // With this, trimming the encoder's delay from a frame also advances its timestamp.
    codec_->pkt_timebase = stream_->time_base;
    checkResult(avcodec_open2(codec_.get(), decoder, nullptr), "open the decoder");

    frameTimeBase_ = {1, stream_->codecpar->sample_rate};
    channelCount_ = stream_->codecpar->ch_layout.nb_channels;
    if (channelCount_ < 1) throw std::runtime_error("No audio channel in " + path_);
  }

  /// Returns false at the end of the readable data, so a truncated file plays as far as it goes.
  bool readPacket() {
    do {
      av_packet_unref(packet_.get());
      const int result = av_read_frame(container_.get(), packet_.get());
      if (result == AVERROR_EOF || result == AVERROR_INVALIDDATA) return false;
      checkResult(result, "read the song");
    } while (packet_->stream_index != stream_->index);
    return true;
  }

  std::int64_t sumPacketDurations() {
    std::int64_t duration = 0;
    while (readPacket()) duration += packet_->duration;
    return duration;
  }

  /// Returns false at the end of the song. A damaged packet yields no frame and is passed over.
  bool decodeFrame() {
    while (avcodec_receive_frame(codec_.get(), decoded_.get()) != 0) {
      if (!readPacket()) return false;
      avcodec_send_packet(codec_.get(), packet_.get());
    }
    return true;
  }

  std::span<const float> convertFrame() {
    av_frame_unref(converted_.get());
    converted_->format = AV_SAMPLE_FMT_FLT;
    converted_->sample_rate = frameTimeBase_.den;
    av_channel_layout_default(&converted_->ch_layout, channelCount_);

    int result = swr_convert_frame(converter_.get(), converted_.get(), decoded_.get());
    if (result == AVERROR_INPUT_CHANGED) {
      // Concatenated MP3 files change their channel count or rate in mid-stream.
      swr_close(converter_.get());
      result = swr_convert_frame(converter_.get(), converted_.get(), decoded_.get());
    }
    checkResult(result, "convert the song's samples");
    return {reinterpret_cast<const float*>(converted_->data[0]),
            static_cast<std::size_t>(converted_->nb_samples) * channelCount_};
  }

  std::string path_;
  const char* demuxerName_;
  ffmpeg::Pointer<AVFormatContext> container_;
  ffmpeg::Pointer<AVCodecContext> codec_;
  ffmpeg::Pointer<SwrContext> converter_ = takeOwnership(swr_alloc());
  ffmpeg::Pointer<AVPacket> packet_ = takeOwnership(av_packet_alloc());
  ffmpeg::Pointer<AVFrame> decoded_ = takeOwnership(av_frame_alloc());
  ffmpeg::Pointer<AVFrame> converted_ = takeOwnership(av_frame_alloc());
  AVStream* stream_ = nullptr;
  AVRational frameTimeBase_{};
  int channelCount_ = 0;
  std::int64_t startTimestamp_ = 0;
  /// Frames before this one are dropped.
  std::int64_t firstFrameIndex_ = 0;
};

}  // namespace

std::unique_ptr<SongDecoder> openFfmpegDecoder(const std::string& path, const char* demuxerName) {
  return std::make_unique<FfmpegDecoder>(path, demuxerName);
}

}  // namespace nilas
