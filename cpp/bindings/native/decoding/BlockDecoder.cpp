#include "bindings/native/decoding/BlockDecoder.h"

#include "bindings/native/decoding/DecoderBackends.h"

namespace nilas {

std::unique_ptr<BlockDecoder> openBlockDecoder(const SongFile& file) {
  if (file.pcm) return openPcmDecoder(file.path, *file.pcm);
  if (file.flac) return openFlacDecoder(file.path, *file.flac);
  if (file.container == "mp3") return openFfmpegDecoder(file.path, "mp3");
  if (file.container == "mp4") return openFfmpegDecoder(file.path, "mov");
  return openMiniaudioDecoder(file);
}

}  // namespace nilas
