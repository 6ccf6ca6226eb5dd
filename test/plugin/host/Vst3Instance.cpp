#include "Vst3Instance.h"

#include "SharedLibrary.h"
#include "Vst3HostObjects.h"
#include "travesty/factory.h"

namespace nilas::test {
namespace {

std::string convertToAscii(const std::int16_t* text) {
  std::string ascii;
  for (; *text != 0; ++text) ascii += static_cast<char>(*text);
  return ascii;
}

v3_speaker_arrangement getArrangement(int channelCount) {
  if (channelCount == 1) return V3_SPEAKER_M;
  return V3_SPEAKER_L | V3_SPEAKER_R;
}

v3_plugin_factory_cpp** loadFactory(const std::string& path) {
#ifdef _WIN32
  require(loadSymbol<bool()>(path, "InitDll")(), "InitDll");
#else
  require(loadSymbol<bool(void*)>(path, "ModuleEntry")(nullptr), "ModuleEntry");
#endif
  const void* factory = loadSymbol<const void*()>(path, "GetPluginFactory")();
  return static_cast<v3_plugin_factory_cpp**>(const_cast<void*>(factory));
}

}  // namespace

Vst3Instance::Vst3Instance(const std::string& path) {
  static v3_plugin_factory_cpp** factory = loadFactory(path);
  v3_class_info info{};
  (*factory)->v1.get_class_info(factory, 0, &info);
  (*factory)->v1.create_instance(factory, info.class_id, v3_component_iid,
                                 reinterpret_cast<void**>(&component_));
  require(component_ != nullptr && (*component_)->base.initialize(component_, nullptr) == V3_OK,
          "IComponent::initialize");
  v3_cpp_obj_query_interface(component_, v3_audio_processor_iid, &processor_);
  v3_cpp_obj_query_interface(component_, v3_edit_controller_iid, &controller_);
  require(processor_ != nullptr && controller_ != nullptr, "queryInterface");
}

Vst3Instance::~Vst3Instance() {
  v3_cpp_obj_unref(controller_);
  v3_cpp_obj_unref(processor_);
  (*component_)->base.terminate(component_);
  v3_cpp_obj_unref(component_);
}

void Vst3Instance::activate(const ProcessSetup& setup) {
  setup_ = setup;
  const v3_audio_processor& processor = (*processor_)->proc;
  v3_speaker_arrangement input = getArrangement(setup.inputCount);
  v3_speaker_arrangement output = getArrangement(setup.outputCount);
  require(processor.set_bus_arrangements(processor_, &input, 1, &output, 1) == V3_OK,
          "setBusArrangements");
  v3_bus_info bus{};
  (*component_)->comp.get_bus_info(component_, V3_AUDIO, V3_OUTPUT, 0, &bus);
  require(bus.channel_count == setup.outputCount, "matching the channel count");
  v3_process_setup processSetup{V3_REALTIME, V3_SAMPLE_32, kMaxBlockSize, setup.sampleRate};
  require(processor.setup_processing(processor_, &processSetup) == V3_OK, "setupProcessing");
  require((*component_)->comp.set_active(component_, 1) == V3_OK, "setActive");
  require(callRealtime([&] { return processor.set_processing(processor_, 1); }) == V3_OK,
          "setProcessing");
}

void Vst3Instance::deactivate() {
  (*processor_)->proc.set_processing(processor_, 0);
  (*component_)->comp.set_active(component_, 0);
}

void Vst3Instance::process(HostBlock block) {
  Vst3ParameterChanges changes;
  for (const HostEvent& event : block.events) {
    const std::uint32_t id = event.parameterId.value();
    changes.addPoint(id, event.frame, convertToNormalized(id, event.value));
  }
  v3_process_context context{};
  if (block.isPlaying) context.state = V3_PROCESS_CTX_PLAYING;
  v3_audio_bus_buffers input{setup_.inputCount, 0, {block.channels.data()}};
  v3_audio_bus_buffers output{setup_.outputCount, 0, {block.channels.data()}};
  v3_process_data data{};
  data.symbolic_sample_size = V3_SAMPLE_32;
  data.nframes = block.frameCount;
  data.num_input_buses = data.num_output_buses = 1;
  data.inputs = &input;
  data.outputs = &output;
  data.input_params = changes.getInterface();
  data.ctx = &context;
  require(callRealtime([&] { return (*processor_)->proc.process(processor_, &data); }) == V3_OK,
          "IAudioProcessor::process");
}

std::string Vst3Instance::saveState() {
  Vst3Stream stream;
  require((*component_)->comp.get_state(component_, stream.getInterface()) == V3_OK, "getState");
  return stream.chunks.bytes;
}

bool Vst3Instance::loadState(const std::string& bytes) {
  Vst3Stream stream;
  stream.chunks.bytes = bytes;
  return (*component_)->comp.set_state(component_, stream.getInterface()) == V3_OK;
}

std::uint32_t Vst3Instance::getLatency() {
  return (*processor_)->proc.get_latency_samples(processor_);
}

std::uint32_t Vst3Instance::getTail() {
  return (*processor_)->proc.get_tail_samples(processor_);
}

std::vector<ParameterDescription> Vst3Instance::describeParameters() {
  std::vector<ParameterDescription> descriptions;
  for (int index = 0; index < (*controller_)->ctrl.get_parameter_count(controller_); ++index) {
    const v3_param_info info = getInfo(index);
    const v3_param_id id = info.param_id;
    descriptions.push_back({id, convertToAscii(info.title), convertToPlain(id, 0.0),
                            convertToPlain(id, 1.0),
                            convertToPlain(id, info.default_normalised_value),
                            (info.flags & V3_PARAM_CAN_AUTOMATE) != 0, info.step_count > 0,
                            (info.flags & V3_PARAM_IS_BYPASS) != 0});
  }
  return descriptions;
}

double Vst3Instance::getValue(std::uint32_t id) {
  return convertToPlain(id, (*controller_)->ctrl.get_parameter_normalised(controller_, id));
}

std::string Vst3Instance::formatValue(std::uint32_t id, double value) {
  v3_str_128 text{};
  (*controller_)
      ->ctrl.get_parameter_string_for_value(controller_, id, convertToNormalized(id, value), text);
  const std::string unit = convertToAscii(getInfo(id).units);
  return convertToAscii(text) + (unit.empty() ? "" : " " + unit);
}

std::optional<double> Vst3Instance::parseValue(std::uint32_t id, const std::string& text) {
  std::vector<std::int16_t> utf16(text.c_str(), text.c_str() + text.size() + 1);
  double normalized = 0.0;
  const v3_result result =
      (*controller_)
          ->ctrl.get_parameter_value_for_string(controller_, id, utf16.data(), &normalized);
  if (result != V3_OK) return std::nullopt;
  return convertToPlain(id, normalized);
}

v3_param_info Vst3Instance::getInfo(std::uint32_t index) {
  v3_param_info info{};
  (*controller_)->ctrl.get_parameter_info(controller_, static_cast<std::int32_t>(index), &info);
  return info;
}

double Vst3Instance::convertToNormalized(std::uint32_t id, double value) {
  return (*controller_)->ctrl.plain_parameter_to_normalised(controller_, id, value);
}

double Vst3Instance::convertToPlain(std::uint32_t id, double normalized) {
  return (*controller_)->ctrl.normalised_parameter_to_plain(controller_, id, normalized);
}

}  // namespace nilas::test
