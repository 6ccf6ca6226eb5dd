#pragma once

#include <string>

namespace nilas {

/// Whether the links of a chained Ogg file differ in channel count or sample rate. miniaudio
/// assumes that they do not, and reads out of bounds if a later link has fewer channels.
bool hasMixedOggFormats(const std::string& path);

}  // namespace nilas
