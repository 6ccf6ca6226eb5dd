#pragma once

#include <cstdint>
#include <span>

#include "bindings/native/Ffmpeg.h"
#include "player/song/SongFormat.h"

namespace nilas {

/// An FFmpeg decoder whose frames come out as interleaved floats of one format.
class FfmpegCodec {
 public:
  /// Throws UnsupportedFormatError if the phones' FFmpeg has no such decoder.
  FfmpegCodec(const AVCodecParameters& parameters, AVRational packetTimeBase);

  SongFormat getFormat() const { return format_; }
  /// Returns false if `packet` is corrupt.
  bool sendPacket(const AVPacket& packet);
  /// Returns null if another packet is needed. The frame is valid until the next call.
  const AVFrame* receiveFrame();
  /// The samples of the frame last received, valid until the next call.
  std::span<const float> convertFrame();
  /// Discards what has been sent and not yet received.
  void flush();

 private:
  ffmpeg::Pointer<AVCodecContext> context_;
  ffmpeg::Pointer<SwrContext> converter_ = ffmpeg::takeOwnership(swr_alloc());
  ffmpeg::Pointer<AVFrame> decoded_ = ffmpeg::takeOwnership(av_frame_alloc());
  ffmpeg::Pointer<AVFrame> converted_ = ffmpeg::takeOwnership(av_frame_alloc());
  SongFormat format_;
};

}  // namespace nilas
