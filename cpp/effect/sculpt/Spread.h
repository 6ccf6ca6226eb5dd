#pragma once

#include "effect/dsp/PartialSet.h"

namespace nilas {

/// Turns each partial's channels apart by up to ±90°, so a centred note loses at most 3 dB in mono.
void applySpread(PartialSet& partials, float amount);

}  // namespace nilas
