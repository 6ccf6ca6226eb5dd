#include "effect/dsp/StereoFft.h"

#include <audioapi/libs/pffft/pffft.h>

#include <cmath>
#include <numbers>

// NOLINTNEXTLINE(readability-identifier-naming): CMakeLists.txt derives this name from pffft's.
extern "C" decltype(pffft_transform_ordered) pffft_transform_ordered_avx2;

namespace nilas {
namespace {

using simd::Float4;

constexpr int kBufferCount = 5;
/// Buffers a multiple of 4 KB apart would stall each other's loads and share their cache sets.
constexpr int kStaggerLineCount = 13;

/// Both builds of pffft have four lanes, so they share one setup.
auto* selectTransform() {
#if defined(NILAS_DISPATCH_AVX2) && defined(NILAS_HAS_PFFFT_AVX2)
  if (simd::hasAvx2()) return pffft_transform_ordered_avx2;
#endif
  return pffft_transform_ordered;
}

void addWindowed(const float* frame, const float* window, int count, float* sum) {
  // The round trip has a gain of 4, and four overlapping squared Hann windows sum to 1.5.
  constexpr float kScale = 1.0f / (4.0f * 1.5f);
  simd::vectorize([=]<typename V>() NILAS_INLINE {
#pragma GCC unroll 4
    for (int index = 0; index < count; index += simd::kLaneCount<V>) {
      const V windowed = simd::load<V>(frame + index) * simd::load<V>(window + index);
      simd::store(sum + index, simd::load<V>(sum + index) + kScale * windowed);
    }
  });
}

}  // namespace

StereoFft::StereoFft(int size)
    : size_(size),
      setup_(pffft_new_setup(size, PFFFT_REAL), pffft_destroy_setup),
      linesPerBuffer_(size / 16 + kStaggerLineCount),
      storage_(kBufferCount * linesPerBuffer_) {
  float* window = getBuffer(Buffer::window);
  for (int index = 0; index < size; ++index) {
    window[index] = static_cast<float>(0.5 - 0.5 * std::cos(2 * std::numbers::pi * index / size));
  }
}

float* StereoFft::getBuffer(Buffer buffer) {
  return reinterpret_cast<float*>(storage_.data() + static_cast<int>(buffer) * linesPerBuffer_);
}

const float* StereoFft::transformChannel(const float* input, Buffer output) {
  const float* window = getBuffer(Buffer::window);
  float* frame = getBuffer(Buffer::frame);
  float* packedBins = getBuffer(output);
  simd::vectorize([=, size = size_]<typename V>() NILAS_INLINE {
#pragma GCC unroll 4
    for (int index = 0; index < size; index += simd::kLaneCount<V>) {
      simd::store(frame + index, simd::load<V>(input + index) * simd::load<V>(window + index));
    }
  });
  selectTransform()(setup_.get(), frame, packedBins, getBuffer(Buffer::scratch), PFFFT_FORWARD);
  packedBins[1] = 0.0f;  // pffft packs Nyquist into the imaginary part of bin 0.
  return packedBins;
}

Float4 StereoFft::getBinScales() const {
  return Float4{4.0f, -4.0f, 4.0f, -4.0f} / static_cast<float>(size_);
}

void StereoFft::analyze(const float* left, const float* right, std::span<StereoBin> bins) {
  const float* leftBins = transformChannel(left, Buffer::leftBins);
  const float* rightBins = transformChannel(right, Buffer::rightBins);
  simd::vectorize([=, binCount = bins.size(), scales = getBinScales()]<typename>() NILAS_INLINE {
#pragma GCC unroll 4
    for (std::size_t bin = 0; bin < binCount; bin += 2) {
      const auto leftPair = simd::load<Float4>(leftBins + 2 * bin);
      const auto rightPair = simd::load<Float4>(rightBins + 2 * bin);
      bins[bin] = scales[0] * __builtin_shufflevector(leftPair, rightPair, 0, 1, 4, 5);
      bins[bin + 1] = scales[1] * __builtin_shufflevector(leftPair, rightPair, 2, 3, 6, 7);
    }
  });
}

void StereoFft::analyze(const float* left, const float* right, SplitSpectrum& spectrum) {
  const auto analyzeChannel = [this](const float* input, float* real, float* imaginary) {
    const float* packedBins = transformChannel(input, Buffer::leftBins);
    simd::vectorize([=, scales = getBinScales()]<typename>() NILAS_INLINE {
#pragma GCC unroll 4
      for (int bin = 0; bin < kUsedBinCount; bin += 4) {
        const auto low = simd::load<Float4>(packedBins + 2 * bin);
        const auto high = simd::load<Float4>(packedBins + 2 * bin + 4);
        simd::store(real + bin, scales * __builtin_shufflevector(low, high, 0, 2, 4, 6));
        simd::store(imaginary + bin, scales * __builtin_shufflevector(low, high, 1, 3, 5, 7));
      }
    });
  };
  analyzeChannel(left, spectrum.leftReal.data(), spectrum.leftImaginary.data());
  analyzeChannel(right, spectrum.rightReal.data(), spectrum.rightImaginary.data());
}

void StereoFft::overlapAdd(const StereoBin* bins, float* left, float* right, int startIndex) {
  const float* window = getBuffer(Buffer::window);
  float* frame = getBuffer(Buffer::frame);
  float* packedBins = getBuffer(Buffer::leftBins);

  for (int channel = 0; channel < 2; ++channel) {
    simd::vectorize([=, binCount = size_ / 2]<typename>() NILAS_INLINE {
#pragma GCC unroll 4
      for (int bin = 0; bin < binCount; bin += 2) {
        const StereoBin even = bins[bin];
        const StereoBin odd = -bins[bin + 1];
        simd::store(packedBins + 2 * bin, channel == 0
                                              ? __builtin_shufflevector(even, odd, 0, 1, 4, 5)
                                              : __builtin_shufflevector(even, odd, 2, 3, 6, 7));
      }
    });
    packedBins[1] = 0.0f;
    selectTransform()(setup_.get(), packedBins, frame, getBuffer(Buffer::scratch), PFFFT_BACKWARD);

    float* ring = channel == 0 ? left : right;
    const int unwrappedCount = size_ - startIndex;
    addWindowed(frame, window, unwrappedCount, ring + startIndex);
    addWindowed(frame + unwrappedCount, window + unwrappedCount, startIndex, ring);
  }
}

}  // namespace nilas
