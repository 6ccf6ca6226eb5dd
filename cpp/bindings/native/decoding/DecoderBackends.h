#pragma once

#include "bindings/native/decoding/SongDecoder.h"

namespace nilas {

/// AIFF, AIFC and CAF.
std::unique_ptr<SongDecoder> openPcmDecoder(const std::string& path, const PcmLayout& layout);

/// WAV, FLAC, Ogg Vorbis and Opus.
std::unique_ptr<SongDecoder> openMiniaudioDecoder(const SongFile& file);

/// MP3 and M4A. Naming the demuxer keeps FFmpeg from treating a file as a network playlist.
std::unique_ptr<SongDecoder> openFfmpegDecoder(const std::string& path, const char* demuxerName);

}  // namespace nilas
