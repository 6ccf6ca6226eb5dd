#include "auv3/RenderCycle.h"

#include "auv3/ParameterAddress.h"

namespace nilas {

void RenderCycle::applyParameterEvent(std::int64_t sampleTime, std::uint64_t address, float value) {
  const std::optional<ParameterId> id = findParameterId(address);
  if (!id) return;
  processUntil(sampleTime);
  splitter_.setParameter(*id, value);
}

void RenderCycle::applyMidiEvent(std::int64_t sampleTime, std::span<const std::uint8_t> message) {
  // Notes and controllers, which are all that the effect takes, have three bytes.
  if (message.size() != 3) return;
  processUntil(sampleTime);
  splitter_.handleMidi(message[0], message[1], message[2]);
}

void RenderCycle::processUntil(std::int64_t sampleTime) {
  if (sampleTime > startSampleTime_) splitter_.processUntil(sampleTime - startSampleTime_);
}

}  // namespace nilas
