#include "dpf/vst3/Vst3Plugin.h"

#include <algorithm>
#include <bit>
#include <string>

#include "common/BlockSplitter.h"
#include "common/ParameterRange.h"
#include "common/ParameterText.h"
#include "dpf/StateStream.h"
#include "dpf/vst3/Vst3Automation.h"

namespace nilas {
namespace {

bool isMonoOrStereo(v3_speaker_arrangement arrangement) {
  return std::popcount(arrangement) == 1 || std::popcount(arrangement) == 2;
}

bool hasChannels(const v3_audio_bus_buffers* buses, int busCount) {
  return busCount > 0 && buses != nullptr && buses->num_channels > 0 &&
         buses->channel_buffers_32 != nullptr && buses->channel_buffers_32[0] != nullptr;
}

/// Returns an empty block for a call that only delivers parameter changes.
AudioBlock getAudioBlock(const v3_process_data& data) {
  if (!hasChannels(data.inputs, data.num_input_buses) ||
      !hasChannels(data.outputs, data.num_output_buses)) {
    return {};
  }
  return AudioBlock::fromChannels(data.inputs->channel_buffers_32, data.inputs->num_channels,
                                  data.outputs->channel_buffers_32, data.outputs->num_channels,
                                  data.nframes);
}

}  // namespace

Vst3Plugin::Vst3Plugin() {
  copyValuesToController();
}

v3_result Vst3Plugin::saveState(v3_bstream** stream) const {
  const bool isSaved = writeState(getHostedEffect(), [stream](char* bytes, std::size_t byteCount) {
    std::int32_t writtenCount = 0;
    v3_cpp_obj(stream)->write(stream, bytes, static_cast<std::int32_t>(byteCount), &writtenCount);
    return writtenCount;
  });
  return isSaved ? V3_OK : V3_INTERNAL_ERR;
}

v3_result Vst3Plugin::loadState(v3_bstream** stream) {
  const bool isLoaded = readState(getHostedEffect(), [stream](char* bytes, std::size_t byteCount) {
    std::int32_t readCount = 0;
    v3_cpp_obj(stream)->read(stream, bytes, static_cast<std::int32_t>(byteCount), &readCount);
    return readCount;
  });
  if (!isLoaded) return V3_INVALID_ARG;
  copyValuesToController();
  return V3_OK;
}

v3_result Vst3Plugin::setArrangements(v3_speaker_arrangement input, v3_speaker_arrangement output) {
  if (!isMonoOrStereo(input) || !isMonoOrStereo(output)) return V3_FALSE;
  inputArrangement_ = input;
  outputArrangement_ = output;
  return V3_OK;
}

v3_speaker_arrangement Vst3Plugin::getArrangement(bool isInput) const {
  return isInput ? inputArrangement_ : outputArrangement_;
}

int Vst3Plugin::getChannelCount(bool isInput) const {
  return std::popcount(getArrangement(isInput));
}

v3_result Vst3Plugin::process(const v3_process_data& data) {
  if (data.symbolic_sample_size != V3_SAMPLE_32) return V3_INVALID_ARG;
  HostedEffect& effect = getHostedEffect();
  const AudioBlock block = getAudioBlock(data);
  if (block.frameCount > 0) {
    data.outputs->channel_silence_bitset = 0;
    effect.setTransportPlaying(data.ctx != nullptr &&
                               (data.ctx->state & V3_PROCESS_CTX_PLAYING) != 0);
  }

  BlockSplitter splitter(effect, block);
  Vst3Automation automation(data.input_params);
  while (const std::optional<AutomationPoint> point = automation.readNextPoint()) {
    splitter.processUntil(point->frame);
    splitter.setParameter(point->id, denormalizeValue(point->id, point->normalizedValue));
    setControllerValue(static_cast<v3_param_id>(point->id), point->normalizedValue);
  }
  splitter.processRemainder();
  return V3_OK;
}

double Vst3Plugin::getControllerValue(v3_param_id id) const {
  return id < kParameterCount ? controllerValues_[id].load() : 0.0;
}

v3_result Vst3Plugin::setControllerValue(v3_param_id id, double normalized) {
  const bool isValid = id < kParameterCount && normalized >= 0.0 && normalized <= 1.0;
  if (!isValid) return V3_INVALID_ARG;
  controllerValues_[id].store(normalized);
  return V3_OK;
}

double Vst3Plugin::convertToNormalized(v3_param_id id, double value) {
  if (id >= kParameterCount) return 0.0;
  return normalizeValue(static_cast<ParameterId>(id), static_cast<float>(value));
}

double Vst3Plugin::convertToPlain(v3_param_id id, double normalized) {
  return id < kParameterCount ? denormalizeValue(static_cast<ParameterId>(id), normalized) : 0.0;
}

v3_result Vst3Plugin::formatValue(v3_param_id id, double normalized, v3_str_128 text) {
  if (id >= kParameterCount) return V3_INVALID_ARG;
  const auto parameterId = static_cast<ParameterId>(id);
  const std::string ascii =
      formatParameterValue(parameterId, denormalizeValue(parameterId, normalized));
  std::copy_n(ascii.c_str(), ascii.size() + 1, text);
  return V3_OK;
}

v3_result Vst3Plugin::parseValue(v3_param_id id, const std::int16_t* text, double* normalized) {
  if (id >= kParameterCount) return V3_INVALID_ARG;
  std::string ascii;
  for (; *text != 0; ++text) ascii += *text > 0 && *text < 128 ? static_cast<char>(*text) : '?';
  const std::optional<float> value = parseParameterValue(static_cast<ParameterId>(id), ascii);
  if (!value) return V3_FALSE;
  *normalized = convertToNormalized(id, *value);
  return V3_OK;
}

/// DPF calls this for the editor's changes. The host sends each one back through `process`, perhaps
/// after the editor has released a trigger, so triggers act only there.
void Vst3Plugin::setParameterValue(std::uint32_t index, float value) {
  setControllerValue(index, convertToNormalized(index, value));
  if (kParameterTable[index].kind != ParameterKind::trigger) {
    NilasPlugin::setParameterValue(index, value);
  }
}

void Vst3Plugin::copyValuesToController() {
  for (v3_param_id id = 0; id < kParameterCount; ++id) {
    setControllerValue(id, convertToNormalized(id, getParameterValue(id)));
  }
}

}  // namespace nilas

DISTRHO::Plugin* DISTRHO::createPlugin() {
  return new nilas::Vst3Plugin();
}
