#pragma once

#include <array>
#include <memory>
#include <stdexcept>
#include <string>

extern "C" {
#include <libavcodec/avcodec.h>
#include <libavformat/avformat.h>
#include <libavutil/opt.h>
#include <libswresample/swresample.h>
}

/// Ownership and error checks for the FFmpeg libraries that react-native-audio-api ships. Its build
/// has only the mov and mp3 demuxers, the AAC, ALAC, FLAC and MP3 decoders, and the AAC encoder
/// with the mp4 muxer, among what Nilas could use.
namespace nilas::ffmpeg {

struct Deleter {
  void operator()(AVCodecContext* codec) const { avcodec_free_context(&codec); }
  void operator()(AVCodecParameters* parameters) const { avcodec_parameters_free(&parameters); }
  void operator()(AVFrame* frame) const { av_frame_free(&frame); }
  void operator()(AVPacket* packet) const { av_packet_free(&packet); }
  void operator()(SwrContext* converter) const { swr_free(&converter); }
  void operator()(AVFormatContext* container) const {
    if (container->iformat != nullptr) {
      avformat_close_input(&container);
    } else {
      avio_closep(&container->pb);
      avformat_free_context(container);
    }
  }
};

template <typename Resource>
using Pointer = std::unique_ptr<Resource, Deleter>;

template <typename Resource>
Pointer<Resource> takeOwnership(Resource* allocation) {
  if (allocation == nullptr) throw std::bad_alloc();
  return Pointer<Resource>(allocation);
}

/// Returns `result`, or throws `Error` if it is an FFmpeg error code.
template <typename Error = std::runtime_error>
int checkResult(int result, const char* operation) {
  if (result >= 0) return result;
  std::array<char, AV_ERROR_MAX_STRING_SIZE> cause{};
  av_strerror(result, cause.data(), cause.size());
  throw Error(std::string("Cannot ") + operation + ": " + cause.data());
}

}  // namespace nilas::ffmpeg
