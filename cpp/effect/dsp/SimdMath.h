#pragma once

#include <array>
#include <bit>

#include "effect/dsp/Simd.h"

/// Lane-wise functions. The polynomials are least-squares fits on Chebyshev nodes.
namespace nilas::simd {

template <typename V>
struct UnsignedVector {
  // NOLINTNEXTLINE(modernize-use-using): GCC drops a dependent vector size from an alias.
  typedef std::uint32_t Type __attribute__((vector_size(sizeof(V))));
};

/// The unsigned vector with as many lanes as V, for arithmetic that must wrap.
template <typename V>
using UnsignedOf = typename UnsignedVector<V>::Type;

/// 0, 1, 2 and so on.
template <typename V>
NILAS_INLINE inline V getLaneIndices() {
  constexpr std::array<float, kMaxLaneCount> kIndices{0, 1, 2, 3, 4, 5, 6, 7};
  return load<V>(kIndices.data());
}

template <typename V>
NILAS_INLINE inline V clamp(V vector, float minimum, float maximum) {
  return min(max(vector, broadcast<V>(minimum)), broadcast<V>(maximum));
}

template <typename V>
NILAS_INLINE inline V sqrt(V vector) {
  std::array<float, kLaneCount<V>> lanes;
  store(lanes.data(), vector);
  for (float& lane : lanes) lane = __builtin_sqrtf(lane);
  return load<V>(lanes.data());
}

/// A sum with this has no bits left for a fraction.
inline constexpr float kRoundingOffset = 0x1.8p23f;

/// For magnitudes under 2^22.
template <typename V>
NILAS_INLINE inline V round(V vector) {
  return (vector + kRoundingOffset) - kRoundingOffset;
}

/// The nearest integer, for magnitudes under 2^22. It avoids wasm's saturating conversion.
template <typename V>
NILAS_INLINE inline IntOf<V> roundToInt(V vector) {
  return reinterpret_cast<IntOf<V>>(vector + kRoundingOffset) - std::bit_cast<int>(kRoundingOffset);
}

/// Wraps an angle into −0.5 to 0.5 turns.
template <typename V>
NILAS_INLINE inline V wrapTurns(V turns) {
  return turns - round(turns);
}

/// Reads 32 bits as a fixed-point angle of −0.5 to 0.5 turns.
template <typename V>
NILAS_INLINE inline V convertToTurns(UnsignedOf<V> bits) {
  return __builtin_convertvector(reinterpret_cast<IntOf<V>>(bits), V) * 0x1p-32f;
}

/// The inverse of `convertToTurns`, for `turns` within ±2. A float from 4 to 8 keeps its fraction
/// in its lowest 21 bits.
template <typename V>
NILAS_INLINE inline UnsignedOf<V> convertToFixedPoint(V turns) {
  return reinterpret_cast<UnsignedOf<V>>(turns + 6.0f) << (32 - 21);
}

template <typename V>
struct Phasor {
  V cosine;
  V sine;

  NILAS_INLINE Phasor scale(V gain) const { return {cosine * gain, sine * gain}; }
};

/// For `turns` within ±0.5. The error is under 5e-5.
template <typename V>
NILAS_INLINE inline Phasor<V> computePhasor(V turns) {
  const V x = turns * turns;
  return {0.99995900f + x * (-19.730939f + x * (64.671366f + x * (-82.390244f + x * 45.619765f))),
          turns * (6.2830540f +
                   x * (-41.331119f + x * (81.365437f + x * (-74.470602f + x * 32.768152f))))};
}

/// The same for `turns` within ±0.125, at half the cost.
template <typename V>
NILAS_INLINE inline Phasor<V> computeSmallPhasor(V turns) {
  const V x = turns * turns;
  return {0.99999001f + x * (-19.727673f + x * 62.962051f),
          turns * (6.2831763f + x * (-41.331308f + x * 79.825318f))};
}

template <typename V>
NILAS_INLINE inline V computeSine(V turns) {
  return computePhasor(wrapTurns(turns)).sine;
}

/// For positive normal numbers, within 2e-5.
template <typename V>
NILAS_INLINE inline V log2(V vector) {
  const auto bits = reinterpret_cast<IntOf<V>>(vector);
  const V exponent = __builtin_convertvector((bits >> 23) - 127, V);
  const V x = reinterpret_cast<V>((bits & 0x007FFFFF) | 0x3F800000) - 1.0f;
  return exponent +
         x * (1.4418798f +
              x * (-0.70886388f + x * (0.41524096f + x * (-0.19351039f + x * 0.04526551f))));
}

/// For levels within ±6 dB, where the series is good to 0.02 dB.
template <typename V>
NILAS_INLINE inline V convertDecibelsToGain(V decibels) {
  const V x = decibels * 0.11512925f;  // ln(10) / 20
  const V square = x * x;
  return (1.0f + x) + square * ((1.0f / 2 + x * (1.0f / 6)) + square * (1.0f / 24));
}

/// For exponents within ±126.
template <typename V>
NILAS_INLINE inline V exp2(V exponent) {
  constexpr float kDecibelsPerDoubling = 6.0206f;
  const V whole = round(exponent);
  const V power = reinterpret_cast<V>((__builtin_convertvector(whole, IntOf<V>) + 127) << 23);
  return power * convertDecibelsToGain((exponent - whole) * kDecibelsPerDoubling);
}

}  // namespace nilas::simd
