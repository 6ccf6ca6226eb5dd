#pragma once

#include "bindings/native/decoding/BlockDecoder.h"

namespace nilas {

/// AIFF, AIFC and CAF.
std::unique_ptr<BlockDecoder> openPcmDecoder(const std::string& path, const PcmLayout& layout);

std::unique_ptr<BlockDecoder> openFlacDecoder(const std::string& path, const FlacLayout& layout);

/// WAV, Ogg Vorbis and Opus.
std::unique_ptr<BlockDecoder> openMiniaudioDecoder(const SongFile& file);

/// MP3 and M4A. Naming the demuxer keeps FFmpeg from treating a file as a network playlist.
std::unique_ptr<BlockDecoder> openFfmpegDecoder(const std::string& path, const char* demuxerName);

}  // namespace nilas
