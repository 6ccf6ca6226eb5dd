#include "auv3/StateLoading.h"

#include <iterator>

#include "common/generated/FactoryPresets.h"

namespace nilas {

bool loadEncodedState(HostedEffect& effect, std::string_view bytes) {
  std::optional<HostState> state = decodeHostState(bytes);
  if (!state) {
    effect.reportStateError();
    return false;
  }
  state->parameters.set(ParameterId::bypass, effect.getParameter(ParameterId::bypass));
  effect.restoreState(*state);
  return true;
}

bool loadFactoryPreset(HostedEffect& effect, std::int64_t presetNumber) {
  if (presetNumber < 0 || presetNumber >= std::ssize(kFactoryPresets)) return false;
  effect.restoreState(createHostState(kFactoryPresets[presetNumber]));
  return true;
}

std::optional<int> findFactoryPresetNumber(std::string_view presetId) {
  for (int presetNumber = 0; presetNumber < std::ssize(kFactoryPresets); ++presetNumber) {
    if (kFactoryPresets[presetNumber].id == presetId) return presetNumber;
  }
  return std::nullopt;
}

}  // namespace nilas
