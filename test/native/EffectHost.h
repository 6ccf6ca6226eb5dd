#pragma once

#include <functional>

#include "TestSignal.h"
#include "effect/Effect.h"

/// What a host's audio thread does to an effect. Every call runs under `callRealtime`.
namespace nilas::test {

void setParameter(Effect& effect, ParameterId id, float value);
/// Wet only, with reverb, Motion and Spread at 0.
void setPlainParameters(Effect& effect);
/// Shimmer with Layer on and every control active.
void setFullParameters(Effect& effect);
/// A third of the values are at an end of their range.
void setRandomParameters(Effect& effect, Random& random);

void tapFreeze(Effect& effect);

StereoSignal processBlocks(Effect& effect, StereoSignal signal,
                           const std::function<int()>& getBlockSize);
StereoSignal processSignal(Effect& effect, StereoSignal signal);

}  // namespace nilas::test
