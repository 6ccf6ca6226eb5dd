#pragma once

#include <array>
#include <cstdint>
#include <span>

/// A stereo 24-bit WAV, written as a stream: write `createWavHeader`, append `encodeWavSamples`,
/// then write the result of `finalizeWavHeader` over the start of the file.
namespace nilas {

inline constexpr int kWavHeaderSize = 80;
inline constexpr int kWavBytesPerSample = 3;

using WavHeader = std::array<std::uint8_t, kWavHeaderSize>;

WavHeader createWavHeader(int sampleRate);

/// `bytes` must hold kWavBytesPerSample for each sample. Clamps to full scale.
void encodeWavSamples(std::span<const float> interleaved, std::uint8_t* bytes);

/// Sets the sizes in `header` from the file's length, as RF64 past 4 GB, and returns the duration
/// in seconds. To repair a file that was cut short, pass the header read back from it.
double finalizeWavHeader(WavHeader& header, std::uint64_t fileByteCount);

}  // namespace nilas
