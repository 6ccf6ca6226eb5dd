#include "Lv2Instance.h"

#include <iomanip>
#include <map>
#include <mutex>
#include <sstream>

#include "SharedLibrary.h"
#include "lv2/buf-size.h"
#include "lv2/midi.h"
#include "lv2/options.h"
#include "lv2/parameters.h"
#include "lv2/time.h"
#include "lv2/worker.h"

namespace nilas::test {
namespace {

// Hosts save automation by port index, so these are written out and not read from the bundle.
constexpr std::uint32_t kFirstOutputPort = 2;
constexpr std::uint32_t kInputEventsPort = 4;
constexpr std::uint32_t kOutputEventsPort = 5;
constexpr std::uint32_t kLatencyPort = 6;
constexpr std::uint32_t kFirstControlPort = 7;

struct StateValue {
  LV2_URID type = 0;
  /// Has no terminator, so that AddressSanitizer detects a read past its size.
  std::vector<char> bytes;
};

using StateValues = std::map<LV2_URID, StateValue>;

LV2_URID mapUri(LV2_URID_Map_Handle /*handle*/, const char* uri) {
  static std::mutex mutex;
  static std::map<std::string, LV2_URID> ids;
  const std::scoped_lock lock(mutex);
  return ids.try_emplace(uri, ids.size() + 1).first->second;
}

LV2_Worker_Status refuseWork(LV2_Worker_Schedule_Handle /*handle*/, std::uint32_t /*size*/,
                             const void* /*data*/) {
  return LV2_WORKER_ERR_NO_SPACE;
}

LV2_URID_Map uriMap{nullptr, mapUri};
LV2_Worker_Schedule workerSchedule{nullptr, refuseWork};

LV2_State_Status storeValue(LV2_State_Handle handle, std::uint32_t key, const void* value,
                            std::size_t /*size*/, std::uint32_t type, std::uint32_t /*flags*/) {
  *static_cast<std::ostringstream*>(handle)
      << key << ' ' << type << ' ' << std::quoted(static_cast<const char*>(value)) << ' ';
  return LV2_STATE_SUCCESS;
}

const void* retrieveValue(LV2_State_Handle handle, std::uint32_t key, std::size_t* size,
                          std::uint32_t* type, std::uint32_t* /*flags*/) {
  const StateValue& value = (*static_cast<StateValues*>(handle))[key];
  *size = value.bytes.size();
  *type = value.type;
  if (value.type == 0) return nullptr;
  return value.bytes.empty() ? "" : value.bytes.data();
}

}  // namespace

Lv2Instance::Lv2Instance(const std::string& path)
    : descriptor_(loadSymbol<const LV2_Descriptor*(std::uint32_t)>(path, "lv2_descriptor")(0)) {
  lv2_atom_forge_init(&forge_, &uriMap);
  for (int id = 0; id < kParameterCount; ++id) setPort(id, kParameterTable[id].defaultValue);
}

Lv2Instance::~Lv2Instance() {
  if (handle_ != nullptr) descriptor_->cleanup(handle_);
}

void Lv2Instance::activate(const ProcessSetup& setup) {
  if (handle_ == nullptr) instantiate(setup.sampleRate);
  // Ardour reactivates a plugin on its audio thread.
  callRealtime([this] { descriptor_->activate(handle_); });
  setSampleRateOption(static_cast<float>(setup.sampleRate));
}

void Lv2Instance::deactivate() {
  descriptor_->deactivate(handle_);
}

void Lv2Instance::process(HostBlock block) {
  int startFrame = 0;
  for (const HostEvent& event : block.events) {
    if (!event.parameterId) continue;
    if (event.frame > startFrame) run(block, startFrame, event.frame);
    startFrame = event.frame;
    setPort(*event.parameterId, static_cast<float>(event.value));
  }
  run(block, startFrame, block.frameCount);
}

std::string Lv2Instance::saveState() {
  std::ostringstream text;
  for (const float value : controlPorts_) text << std::setprecision(9) << value << ' ';
  getStateInterface().save(handle_, storeValue, &text, 0, nullptr);
  return text.str();
}

bool Lv2Instance::loadState(const std::string& bytes) {
  std::istringstream text(bytes);
  for (float& value : controlPorts_) text >> value;
  StateValues values;
  for (LV2_URID key = 0; text >> key;) {
    std::string value;
    text >> values[key].type >> std::quoted(value);
    values[key].bytes.assign(value.begin(), value.end());
  }
  return getStateInterface().restore(handle_, retrieveValue, &values, 0, nullptr) ==
         LV2_STATE_SUCCESS;
}

void Lv2Instance::instantiate(double sampleRate) {
  std::array<LV2_Options_Option, 2> options{};
  options[0] = {LV2_OPTIONS_INSTANCE,  0,          mapUri(nullptr, LV2_BUF_SIZE__maxBlockLength),
                sizeof(kMaxBlockSize), forge_.Int, &kMaxBlockSize};
  const LV2_Feature optionsFeature{LV2_OPTIONS__options, options.data()};
  const LV2_Feature mapFeature{LV2_URID__map, &uriMap};
  const LV2_Feature workerFeature{LV2_WORKER__schedule, &workerSchedule};
  const std::array<const LV2_Feature*, 4> features{&optionsFeature, &mapFeature, &workerFeature};
  handle_ = descriptor_->instantiate(descriptor_, sampleRate, "", features.data());
  require(handle_ != nullptr, "instantiate");
  descriptor_->connect_port(handle_, kInputEventsPort, &inputEvents_);
  descriptor_->connect_port(handle_, kOutputEventsPort, &outputEvents_);
  descriptor_->connect_port(handle_, kLatencyPort, &latencyPort_);
  for (int id = 0; id < kParameterCount; ++id) {
    descriptor_->connect_port(handle_, kFirstControlPort + id, &controlPorts_[id]);
  }
}

void Lv2Instance::setSampleRateOption(float sampleRate) {
  std::array<LV2_Options_Option, 2> options{};
  options[0] = {LV2_OPTIONS_INSTANCE,
                0,
                mapUri(nullptr, LV2_PARAMETERS__sampleRate),
                sizeof(sampleRate),
                forge_.Float,
                &sampleRate};
  const auto* optionsInterface = static_cast<const LV2_Options_Interface*>(
      descriptor_->extension_data(LV2_OPTIONS__interface));
  require(optionsInterface->set(handle_, options.data()) == LV2_OPTIONS_SUCCESS, "options.set");
}

void Lv2Instance::setPort(std::uint32_t id, float value) {
  const bool isEnabledPort = static_cast<ParameterId>(id) == ParameterId::bypass;
  controlPorts_.at(id) = isEnabledPort ? 1.0f - value : value;
}

void Lv2Instance::run(const HostBlock& block, int startFrame, int endFrame) {
  for (std::uint32_t channel = 0; channel < 2; ++channel) {
    float* samples = block.channels[channel] + startFrame;
    descriptor_->connect_port(handle_, channel, samples);
    descriptor_->connect_port(handle_, kFirstOutputPort + channel, samples);
  }
  writeInputEvents(block, startFrame, endFrame);
  outputEvents_.sequence.atom = {sizeof(outputEvents_.events), forge_.Chunk};
  callRealtime([&] { descriptor_->run(handle_, endFrame - startFrame); });
}

void Lv2Instance::writeInputEvents(const HostBlock& block, int startFrame, int endFrame) {
  lv2_atom_forge_set_buffer(&forge_, reinterpret_cast<std::uint8_t*>(&inputEvents_),
                            sizeof(inputEvents_));
  LV2_Atom_Forge_Frame sequence{};
  lv2_atom_forge_sequence_head(&forge_, &sequence, 0);

  LV2_Atom_Forge_Frame position{};
  lv2_atom_forge_frame_time(&forge_, 0);
  lv2_atom_forge_object(&forge_, &position, 0, mapUri(nullptr, LV2_TIME__Position));
  lv2_atom_forge_key(&forge_, mapUri(nullptr, LV2_TIME__speed));
  lv2_atom_forge_float(&forge_, block.isPlaying ? 1.0f : 0.0f);
  lv2_atom_forge_pop(&forge_, &position);

  for (const HostEvent& event : block.events) {
    if (event.parameterId || event.frame < startFrame || event.frame >= endFrame) continue;
    lv2_atom_forge_frame_time(&forge_, event.frame - startFrame);
    lv2_atom_forge_atom(&forge_, event.midi.size(), mapUri(nullptr, LV2_MIDI__MidiEvent));
    lv2_atom_forge_write(&forge_, event.midi.data(), event.midi.size());
  }
  lv2_atom_forge_pop(&forge_, &sequence);
}

const LV2_State_Interface& Lv2Instance::getStateInterface() const {
  return *static_cast<const LV2_State_Interface*>(
      descriptor_->extension_data(LV2_STATE__interface));
}

}  // namespace nilas::test
