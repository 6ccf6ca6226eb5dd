#pragma once

#include <algorithm>
#include <array>
#include <span>
#include <type_traits>

#include "effect/dsp/StereoBin.h"
#include "effect/generated/ParameterTable.h"

namespace nilas {

inline constexpr int kMaxPartialsPerCapture = 512;

/// One steady sinusoid, shared by both channels.
struct Partial {
  /// The phases are those at the moment of the tap.
  StereoBin amplitude;
  float frequencyHz;
  /// `computePower(amplitude)`, kept because partials are compared many times.
  float power;
};

/// The partials found at one tap, in ascending frequency.
class Capture {
 public:
  std::span<const Partial> getPartials() const { return std::span(partials_).first(count_); }
  bool isEmpty() const { return count_ == 0; }
  void clear() { count_ = 0; }

  /// A full capture ignores further partials, which are the highest.
  void append(float frequencyHz, StereoBin amplitude) {
    if (count_ == kMaxPartialsPerCapture) return;
    partials_[count_++] = {amplitude, frequencyHz, computePower(amplitude)};
  }

 private:
  int count_ = 0;
  std::array<Partial, kMaxPartialsPerCapture> partials_{};
};

/// A hold, oldest layer first, independent of the sample rate. It may be copied as raw bytes
/// between engines of one build; it is not a storage format. Too large for an audio thread's stack.
struct HoldSnapshot {
  int layerCount = 0;
  std::array<Capture, kMaxLayerCount> layers{};

  /// Like assignment, but skips the unused layers.
  void copyFrom(const HoldSnapshot& other) {
    layerCount = other.layerCount;
    std::copy_n(other.layers.begin(), layerCount, layers.begin());
  }
};

static_assert(std::is_trivially_copyable_v<HoldSnapshot>);

}  // namespace nilas
