#pragma once

#include <array>
#include <cmath>
#include <numbers>

namespace nilas::test {

inline constexpr int kToneBlockSize = 480;
using ToneBlock = std::array<float, kToneBlockSize>;

/// 10 ms of a 500 Hz sine at 48 kHz. It has whole periods, so it can be repeated.
inline ToneBlock createToneBlock(double amplitude) {
  ToneBlock samples;
  for (int frame = 0; frame < kToneBlockSize; ++frame) {
    const double phase = 2.0 * std::numbers::pi * 5.0 * frame / kToneBlockSize;
    samples[frame] = static_cast<float>(amplitude * std::sin(phase));
  }
  return samples;
}

}  // namespace nilas::test
