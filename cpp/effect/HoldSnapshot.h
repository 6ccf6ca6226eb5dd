#pragma once

#include <array>
#include <type_traits>

#include "effect/generated/ParameterTable.h"

namespace nilas {

inline constexpr int kMaxPartialsPerCapture = 512;

/// One steady sinusoid, shared by both channels. Phases are in turns.
struct Partial {
  float frequencyHz;
  float leftAmplitude;
  float rightAmplitude;
  float leftPhase;
  float rightPhase;
};

/// The partials found at one tap, in ascending frequency.
struct Capture {
  int partialCount = 0;
  std::array<Partial, kMaxPartialsPerCapture> partials{};
};

/// A hold, oldest layer first, independent of the sample rate. It may be copied as raw bytes between
/// engines of one build; it is not a storage format. Too large for an audio thread's stack.
struct HoldSnapshot {
  int layerCount = 0;
  std::array<Capture, kMaxLayerCount> layers{};
};

static_assert(std::is_trivially_copyable_v<HoldSnapshot>);

}  // namespace nilas
