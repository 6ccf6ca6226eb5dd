#include "bindings/native/encoding/M4aFileWriter.h"

#include "bindings/native/Ffmpeg.h"
#include "bindings/native/files/File.h"

namespace nilas {
namespace {

using ffmpeg::checkResult;
using ffmpeg::takeOwnership;

constexpr int kBitRate = 256000;
constexpr int kOutputChannelCount = 2;

class M4aFileWriter final : public AudioFileWriter {
 public:
  M4aFileWriter(const std::string& path, int sampleRate) {
    openEncoder(sampleRate);
    allocateFrame();
    openContainer(path);
  }

  void write(std::span<const float> interleaved) override {
    for (std::size_t index = 0; index < interleaved.size(); index += kOutputChannelCount) {
      reinterpret_cast<float*>(frame_->data[0])[bufferedFrameCount_] = interleaved[index];
      reinterpret_cast<float*>(frame_->data[1])[bufferedFrameCount_] = interleaved[index + 1];
      if (++bufferedFrameCount_ == encoder_->frame_size) encodeBufferedFrames();
    }
  }

  void finish() override {
    if (bufferedFrameCount_ > 0) encodeBufferedFrames();
    encodeFrame(nullptr);
    checkResult<WriteError>(av_write_trailer(container_.get()), "write the M4A index");
    checkResult<WriteError>(avio_closep(&container_->pb), "close the M4A file");
  }

 private:
  void openEncoder(int sampleRate) {
    const AVCodec* codec = avcodec_find_encoder_by_name("aac");
    if (codec == nullptr) throw std::runtime_error("This FFmpeg build has no AAC encoder");
    encoder_ = takeOwnership(avcodec_alloc_context3(codec));
    encoder_->bit_rate = kBitRate;
    encoder_->sample_rate = sampleRate;
    encoder_->sample_fmt = AV_SAMPLE_FMT_FLTP;
    encoder_->time_base = {1, sampleRate};
    encoder_->flags |= AV_CODEC_FLAG_GLOBAL_HEADER;
    av_channel_layout_default(&encoder_->ch_layout, kOutputChannelCount);
    // FFmpeg documents this coder as both better and faster than its default at high bit rates.
    checkResult(av_opt_set(encoder_->priv_data, "aac_coder", "fast", 0), "select the AAC coder");
    checkResult(avcodec_open2(encoder_.get(), codec, nullptr), "open the AAC encoder");
  }

  void allocateFrame() {
    frame_->format = encoder_->sample_fmt;
    frame_->nb_samples = encoder_->frame_size;
    frame_->pts = 0;
    av_channel_layout_default(&frame_->ch_layout, kOutputChannelCount);
    checkResult(av_frame_get_buffer(frame_.get(), 0), "allocate an AAC frame");
  }

  void openContainer(const std::string& path) {
    AVFormatContext* container = nullptr;
    checkResult(avformat_alloc_output_context2(&container, nullptr, "mp4", nullptr),
                "create the MP4 muxer");
    container_ = takeOwnership(container);
    checkResult(av_opt_set(container->priv_data, "brand", "M4A ", 0), "set the M4A brand");

    stream_ = avformat_new_stream(container, nullptr);
    if (stream_ == nullptr) throw std::bad_alloc();
    stream_->time_base = encoder_->time_base;
    checkResult(avcodec_parameters_from_context(stream_->codecpar, encoder_.get()),
                "describe the AAC stream");

    checkResult<WriteError>(avio_open(&container->pb, path.c_str(), AVIO_FLAG_WRITE),
                            "create the M4A file");
    checkResult<WriteError>(avformat_write_header(container, nullptr), "write the M4A header");
  }

  void encodeBufferedFrames() {
    frame_->nb_samples = bufferedFrameCount_;
    encodeFrame(frame_.get());
    frame_->pts += bufferedFrameCount_;
    bufferedFrameCount_ = 0;
    checkResult(av_frame_make_writable(frame_.get()), "reuse the AAC frame");
  }

  /// A null `frame` flushes the encoder.
  void encodeFrame(const AVFrame* frame) {
    checkResult(avcodec_send_frame(encoder_.get(), frame), "encode AAC");
    while (true) {
      const int result = avcodec_receive_packet(encoder_.get(), packet_.get());
      if (result == AVERROR(EAGAIN) || result == AVERROR_EOF) return;
      checkResult(result, "encode AAC");
      av_packet_rescale_ts(packet_.get(), encoder_->time_base, stream_->time_base);
      checkResult<WriteError>(av_write_frame(container_.get(), packet_.get()), "write AAC data");
    }
  }

  ffmpeg::Pointer<AVCodecContext> encoder_;
  ffmpeg::Pointer<AVFormatContext> container_;
  ffmpeg::Pointer<AVFrame> frame_ = takeOwnership(av_frame_alloc());
  ffmpeg::Pointer<AVPacket> packet_ = takeOwnership(av_packet_alloc());
  AVStream* stream_ = nullptr;
  int bufferedFrameCount_ = 0;
};

}  // namespace

std::unique_ptr<AudioFileWriter> createM4aFileWriter(const std::string& path, int sampleRate) {
  return std::make_unique<M4aFileWriter>(path, sampleRate);
}

}  // namespace nilas
