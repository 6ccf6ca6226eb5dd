#pragma once

#include <string>
#include <vector>

#include "bindings/native/encoding/AudioFileWriter.h"
#include "bindings/native/files/File.h"
#include "player/export/WavEncoding.h"

namespace nilas {

class WavFileWriter final : public AudioFileWriter {
 public:
  WavFileWriter(const std::string& path, int sampleRate);

  void write(std::span<const float> interleaved) override;
  /// Needs no free space, so it also completes a file whose last `write` failed.
  void finish() override;

 private:
  File file_;
  WavHeader header_;
  std::int64_t byteCount_ = kWavHeaderSize;
  std::vector<std::uint8_t> encoded_;
};

/// Completes the header of a WavFileWriter's file if `finish` never ran. Returns the duration in
/// seconds, which is 0 for a file without a whole header.
double repairWavFile(const std::string& path);

}  // namespace nilas
