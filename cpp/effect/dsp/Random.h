#pragma once

#include <cstdint>

#include "effect/dsp/Simd.h"

namespace nilas {

/// One step of Marsaglia's xorshift32, on an integer or on each lane of a vector.
template <typename Bits>
NILAS_INLINE inline Bits advanceRandomBits(Bits bits) {
  bits ^= bits << 13;
  bits ^= bits >> 17;
  return bits ^ (bits << 5);
}

/// A seeded generator that, unlike the standard distributions, repeats across standard libraries.
class Random {
 public:
  explicit Random(std::uint32_t seed = 1) : counter_(seed) {}

  /// MurmurHash3's finaliser over a Weyl sequence, so results can seed unrelated xorshift streams.
  std::uint32_t drawBits() {
    counter_ += 0x9E3779B9U;
    std::uint32_t bits = (counter_ ^ (counter_ >> 16)) * 0x85EBCA6BU;
    bits = (bits ^ (bits >> 13)) * 0xC2B2AE35U;
    return bits ^ (bits >> 16);
  }

  float drawBetween(float minimum, float maximum) {
    return minimum + (maximum - minimum) * static_cast<float>(drawBits() >> 8) * 0x1p-24f;
  }

 private:
  std::uint32_t counter_;
};

}  // namespace nilas
