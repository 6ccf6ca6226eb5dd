#pragma once

#include <memory>
#include <string>

#include "bindings/native/encoding/AudioFileWriter.h"

namespace nilas {

/// AAC-LC at 256 kbit/s. An edit list hides the encoder's delay, so the file starts on time.
std::unique_ptr<AudioFileWriter> createM4aFileWriter(const std::string& path, int sampleRate);

}  // namespace nilas
