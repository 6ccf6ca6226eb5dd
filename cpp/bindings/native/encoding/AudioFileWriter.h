#pragma once

#include <span>

namespace nilas {

/// Streams stereo audio to a new file. A storage failure throws WriteError.
class AudioFileWriter {
 public:
  virtual ~AudioFileWriter() = default;

  virtual void write(std::span<const float> interleaved) = 0;
  /// Completes and closes the file.
  virtual void finish() = 0;
};

}  // namespace nilas
