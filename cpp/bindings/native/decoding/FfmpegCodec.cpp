#include "bindings/native/decoding/FfmpegCodec.h"

#include <algorithm>

#include "bindings/native/decoding/BlockDecoder.h"

namespace nilas {
namespace {

using ffmpeg::checkResult;

constexpr std::array kPhoneCodecs{AV_CODEC_ID_AAC, AV_CODEC_ID_ALAC, AV_CODEC_ID_FLAC,
                                  AV_CODEC_ID_MP3};

}  // namespace

FfmpegCodec::FfmpegCodec(const AVCodecParameters& parameters, AVRational packetTimeBase)
    : format_{static_cast<double>(parameters.sample_rate), parameters.ch_layout.nb_channels} {
  const AVCodecID codecId = parameters.codec_id;
  if (codecId == AV_CODEC_ID_NONE) throw std::runtime_error("The codec ID is corrupt");
  if (std::find(kPhoneCodecs.begin(), kPhoneCodecs.end(), codecId) == kPhoneCodecs.end()) {
    throw UnsupportedFormatError(avcodec_get_name(codecId));
  }
  if (format_.sampleRate < 1 || format_.channelCount < 1) {
    throw std::runtime_error("The sample rate or the channel count is 0");
  }

  const AVCodec* decoder = avcodec_find_decoder(codecId);
  context_ = ffmpeg::takeOwnership(avcodec_alloc_context3(decoder));
  checkResult(avcodec_parameters_to_context(context_.get(), &parameters), "configure the decoder");
  // With this, trimming the encoder's delay from a frame also advances its timestamp.
  context_->pkt_timebase = packetTimeBase;
  // Corrupt packets are expected, so their errors are logged only at the debug level.
  context_->log_level_offset = AV_LOG_DEBUG - AV_LOG_ERROR;
  if (codecId == AV_CODEC_ID_FLAC) context_->err_recognition = AV_EF_CRCCHECK | AV_EF_EXPLODE;
  checkResult(avcodec_open2(context_.get(), decoder, nullptr), "open the decoder");
}

bool FfmpegCodec::sendPacket(const AVPacket& packet) {
  return avcodec_send_packet(context_.get(), &packet) == 0;
}

const AVFrame* FfmpegCodec::receiveFrame() {
  return avcodec_receive_frame(context_.get(), decoded_.get()) == 0 ? decoded_.get() : nullptr;
}

std::span<const float> FfmpegCodec::convertFrame() {
  av_frame_unref(converted_.get());
  converted_->format = AV_SAMPLE_FMT_FLT;
  converted_->sample_rate = static_cast<int>(format_.sampleRate);
  av_channel_layout_default(&converted_->ch_layout, format_.channelCount);

  int result = swr_convert_frame(converter_.get(), converted_.get(), decoded_.get());
  if (result == AVERROR_INPUT_CHANGED) {
    // Concatenated MP3 files change their channel count or rate in mid-stream.
    swr_close(converter_.get());
    result = swr_convert_frame(converter_.get(), converted_.get(), decoded_.get());
  }
  checkResult(result, "convert the song's samples");
  return {reinterpret_cast<const float*>(converted_->data[0]),
          static_cast<std::size_t>(converted_->nb_samples) * format_.channelCount};
}

void FfmpegCodec::flush() {
  avcodec_flush_buffers(context_.get());
}

}  // namespace nilas
