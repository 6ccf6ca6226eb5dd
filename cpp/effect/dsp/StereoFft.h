#pragma once

#include <array>
#include <memory>
#include <span>
#include <vector>

#include "effect/dsp/StereoComponents.h"

struct PFFFT_Setup;

namespace nilas {

/// A Hann-windowed real FFT of both channels. Phases refer to the centre of the frame.
class StereoFft {
 public:
  /// Allocates. `size` is a multiple of 32 with no prime factor above 5.
  explicit StereoFft(int size);

  int getSize() const { return size_; }

  /// Writes the lowest bins: a multiple of 2, and at most half the size. Nyquist is dropped.
  void analyze(const float* left, const float* right, std::span<StereoBin> bins);
  /// Writes all bins below Nyquist. The size must be kFrameSize.
  void analyze(const float* left, const float* right, SplitSpectrum& spectrum);

  /// Inverts the bins below Nyquist. The frame is windowed and scaled for overlap-add at a quarter
  /// of its size, and added to the ring buffers `left` and `right` from `startIndex`.
  void overlapAdd(const StereoBin* bins, float* left, float* right, int startIndex);

 private:
  enum class Buffer : std::uint8_t { window, frame, leftBins, rightBins, scratch };

  struct alignas(64) CacheLine {
    std::array<float, 16> samples;
  };

  float* getBuffer(Buffer buffer);
  /// Returns `output`, which then holds each bin's real and imaginary part in turn.
  const float* transformChannel(const float* input, Buffer output);
  /// Negating the odd bins moves the phase reference from the frame's start to its centre.
  simd::Float4 getBinScales() const;

  int size_;
  std::unique_ptr<PFFFT_Setup, void (*)(PFFFT_Setup*)> setup_;
  int linesPerBuffer_;
  std::vector<CacheLine> storage_;
};

}  // namespace nilas
