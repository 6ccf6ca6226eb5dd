#pragma once

#include "effect/dsp/SimdMath.h"

namespace nilas {

/// Both channels' complex amplitudes at one frequency: left real, left imaginary, right real and
/// right imaginary. A sine of amplitude 1 has magnitude 1.
using StereoBin = simd::Float4;

/// The real part of the complex inner product.
NILAS_INLINE inline float computeDotProduct(StereoBin first, StereoBin second) {
  return simd::sumLanes(first * second);
}

/// The squared magnitudes of both channels, summed.
NILAS_INLINE inline float computePower(StereoBin bin) {
  return computeDotProduct(bin, bin);
}

NILAS_INLINE inline StereoBin rotateQuarterTurn(StereoBin bin) {
  return __builtin_shufflevector(bin, bin, 1, 0, 3, 2) * StereoBin{-1.0f, 1.0f, -1.0f, 1.0f};
}

NILAS_INLINE inline StereoBin rotate(StereoBin bin, float turns) {
  const simd::Phasor<float> phasor = simd::computePhasor(simd::wrapTurns(turns));
  return bin * phasor.cosine + rotateQuarterTurn(bin) * phasor.sine;
}

/// As many StereoBins as V has lanes, one component in each vector.
template <typename V>
struct StereoLanes {
  V leftReal;
  V leftImaginary;
  V rightReal;
  V rightImaginary;

  NILAS_INLINE V getLeftPower() const {
    return leftReal * leftReal + leftImaginary * leftImaginary;
  }
  NILAS_INLINE V getRightPower() const {
    return rightReal * rightReal + rightImaginary * rightImaginary;
  }
  NILAS_INLINE V getPower() const { return getLeftPower() + getRightPower(); }

  NILAS_INLINE StereoLanes scaleChannels(V left, V right) const {
    return {leftReal * left, leftImaginary * left, rightReal * right, rightImaginary * right};
  }
  NILAS_INLINE StereoLanes scale(V gain) const { return scaleChannels(gain, gain); }

  NILAS_INLINE StereoLanes rotate(const simd::Phasor<V>& left, const simd::Phasor<V>& right) const {
    return {leftReal * left.cosine - leftImaginary * left.sine,
            leftReal * left.sine + leftImaginary * left.cosine,
            rightReal * right.cosine - rightImaginary * right.sine,
            rightReal * right.sine + rightImaginary * right.cosine};
  }

  NILAS_INLINE static StereoLanes loadBins(const StereoBin* bins) {
    return StereoLanes{loadRow(bins), loadRow(bins + 1), loadRow(bins + 2), loadRow(bins + 3)}
        .transpose();
  }

  NILAS_INLINE void storeBins(StereoBin* bins) const {
    const StereoLanes rows = transpose();
    storeRow(bins, rows.leftReal);
    storeRow(bins + 1, rows.leftImaginary);
    storeRow(bins + 2, rows.rightReal);
    storeRow(bins + 3, rows.rightImaginary);
  }

 private:
  // AVX2 shuffles are fast only within each half of a vector, so a wide row holds bins n and n + 4.
  static constexpr bool kIsWide = simd::kLaneCount<V> == 8;

  NILAS_INLINE static V loadRow(const StereoBin* bins) {
    if constexpr (kIsWide) {
      return __builtin_shufflevector(bins[0], bins[4], 0, 1, 2, 3, 4, 5, 6, 7);
    } else {
      return bins[0];
    }
  }

  NILAS_INLINE static void storeRow(StereoBin* bins, V row) {
    bins[0] = __builtin_shufflevector(row, row, 0, 1, 2, 3);
    if constexpr (kIsWide) bins[4] = __builtin_shufflevector(row, row, 4, 5, 6, 7);
  }

  /// Picks lanes A to D within each group of four: 0 to 3 from `first`, and 4 to 7 from `second`.
  template <int A, int B, int C, int D>
  NILAS_INLINE static V shuffle(V first, V second) {
    if constexpr (kIsWide) {
      return __builtin_shufflevector(first, second, A + (A & 4), B + (B & 4), C + (C & 4),
                                     D + (D & 4), A + (A & 4) + 4, B + (B & 4) + 4, C + (C & 4) + 4,
                                     D + (D & 4) + 4);
    } else {
      return __builtin_shufflevector(first, second, A, B, C, D);
    }
  }

  NILAS_INLINE StereoLanes transpose() const {
    const V leftLow = shuffle<0, 4, 1, 5>(leftReal, leftImaginary);
    const V leftHigh = shuffle<2, 6, 3, 7>(leftReal, leftImaginary);
    const V rightLow = shuffle<0, 4, 1, 5>(rightReal, rightImaginary);
    const V rightHigh = shuffle<2, 6, 3, 7>(rightReal, rightImaginary);
    return {shuffle<0, 1, 4, 5>(leftLow, rightLow), shuffle<2, 3, 6, 7>(leftLow, rightLow),
            shuffle<0, 1, 4, 5>(leftHigh, rightHigh), shuffle<2, 3, 6, 7>(leftHigh, rightHigh)};
  }
};

inline StereoBin convertToBin(const StereoLanes<float>& lanes) {
  return StereoBin{lanes.leftReal, lanes.leftImaginary, lanes.rightReal, lanes.rightImaginary};
}

}  // namespace nilas
