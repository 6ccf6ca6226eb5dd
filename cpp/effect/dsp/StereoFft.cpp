#include "effect/dsp/StereoFft.h"

#include <audioapi/libs/pffft/pffft.h>

#include <cmath>
#include <numbers>

namespace nilas {
namespace {

using simd::Float4;

float* getSamples(std::vector<Float4>& buffer) {
  return reinterpret_cast<float*>(buffer.data());
}

}  // namespace

StereoFft::StereoFft(int size)
    : size_(size),
      setup_(pffft_new_setup(size, PFFFT_REAL), pffft_destroy_setup),
      window_(size),
      leftBins_(size / 4),
      rightBins_(size / 4),
      frame_(size / 4),
      scratch_(size / 4) {
  for (int index = 0; index < size; ++index) {
    window_[index] = static_cast<float>(0.5 - 0.5 * std::cos(2 * std::numbers::pi * index / size));
  }
}

void StereoFft::analyze(const float* left, const float* right, std::span<StereoBin> bins) {
  const auto transform = [this](const float* input, float* packedBins) {
    float* frame = getSamples(frame_);
    simd::vectorize([=, size = size_, window = window_.data()]<typename V>() NILAS_INLINE {
      for (int index = 0; index < size; index += simd::kLaneCount<V>) {
        simd::store(frame + index, simd::load<V>(input + index) * simd::load<V>(window + index));
      }
    });
    pffft_transform_ordered(setup_.get(), frame, packedBins, getSamples(scratch_), PFFFT_FORWARD);
    packedBins[1] = 0.0f;  // pffft packs Nyquist into the imaginary part of bin 0.
  };
  transform(left, getSamples(leftBins_));
  transform(right, getSamples(rightBins_));

  // Negating the odd bins moves the phase reference from the frame's start to its centre.
  const float scale = 4.0f / static_cast<float>(size_);
  const Float4* leftPairs = leftBins_.data();
  const Float4* rightPairs = rightBins_.data();
  for (std::size_t pair = 0; pair < bins.size() / 2; ++pair) {
    const Float4 leftPair = leftPairs[pair];
    const Float4 rightPair = rightPairs[pair];
    bins[2 * pair] = scale * __builtin_shufflevector(leftPair, rightPair, 0, 1, 4, 5);
    bins[2 * pair + 1] = -scale * __builtin_shufflevector(leftPair, rightPair, 2, 3, 6, 7);
  }
}

void StereoFft::overlapAdd(const StereoBin* bins, float* left, float* right, int startIndex) {
  Float4* leftPairs = leftBins_.data();
  Float4* rightPairs = rightBins_.data();
  for (std::size_t pair = 0, pairCount = leftBins_.size(); pair < pairCount; ++pair) {
    const StereoBin even = bins[2 * pair];
    const StereoBin odd = -bins[2 * pair + 1];
    leftPairs[pair] = __builtin_shufflevector(even, odd, 0, 1, 4, 5);
    rightPairs[pair] = __builtin_shufflevector(even, odd, 2, 3, 6, 7);
  }

  const auto transform = [this, startIndex](float* packedBins, float* ring) {
    float* frame = getSamples(frame_);
    packedBins[1] = 0.0f;
    pffft_transform_ordered(setup_.get(), packedBins, frame, getSamples(scratch_), PFFFT_BACKWARD);
    simd::vectorize([=, size = size_, window = window_.data()]<typename V>() NILAS_INLINE {
      // The round trip has a gain of 4, and four overlapping squared Hann windows sum to 1.5.
      constexpr float kScale = 1.0f / (4.0f * 1.5f);
      const auto addRange = [&](int begin, int end, float* sum) NILAS_INLINE {
        for (int index = begin; index < end; index += simd::kLaneCount<V>) {
          const V windowed = simd::load<V>(frame + index) * simd::load<V>(window + index);
          simd::store(sum + index - begin, simd::load<V>(sum + index - begin) + kScale * windowed);
        }
      };
      addRange(0, size - startIndex, ring + startIndex);
      addRange(size - startIndex, size, ring);
    });
  };
  transform(getSamples(leftBins_), left);
  transform(getSamples(rightBins_), right);
}

}  // namespace nilas
