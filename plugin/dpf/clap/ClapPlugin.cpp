#include "dpf/clap/ClapPlugin.h"

#include <algorithm>
#include <cmath>
#include <cstdio>

#include "common/BlockSplitter.h"
#include "common/ParameterText.h"
#include "dpf/StateStream.h"
#include "effect/Midi.h"

namespace nilas {
namespace {

/// Some hosts send CLAP's own note events to a port that asks for MIDI.
void applyNoteEvent(const clap_event_note_t& note, BlockSplitter& splitter) {
  const bool isOn = note.header.type == CLAP_EVENT_NOTE_ON;
  if (!isOn && note.key == -1) splitter.handleMidi(kMidiControlChange, kMidiAllNotesOff, 0);
  if (note.key < 0 || note.key > 127) return;
  const auto velocity = std::clamp(std::lround(note.velocity * 127.0), 1L, 127L);
  splitter.handleMidi(isOn ? kMidiNoteOn : kMidiNoteOff, static_cast<std::uint8_t>(note.key),
                      static_cast<std::uint8_t>(velocity));
}

void applyEvent(const clap_event_header_t& header, BlockSplitter& splitter) {
  switch (header.type) {
    case CLAP_EVENT_PARAM_VALUE: {
      const auto& event = reinterpret_cast<const clap_event_param_value_t&>(header);
      if (event.param_id < kParameterCount) {
        splitter.setParameter(static_cast<ParameterId>(event.param_id),
                              static_cast<float>(event.value));
      }
      break;
    }
    case CLAP_EVENT_MIDI: {
      const auto& event = reinterpret_cast<const clap_event_midi_t&>(header);
      splitter.handleMidi(event.data[0], event.data[1], event.data[2]);
      break;
    }
    case CLAP_EVENT_NOTE_ON:
    case CLAP_EVENT_NOTE_OFF:
    case CLAP_EVENT_NOTE_CHOKE:
      applyNoteEvent(reinterpret_cast<const clap_event_note_t&>(header), splitter);
      break;
    default:
      break;
  }
}

void applyEvents(const clap_input_events_t* inputEvents, BlockSplitter& splitter) {
  const std::uint32_t eventCount = inputEvents == nullptr ? 0 : inputEvents->size(inputEvents);
  for (std::uint32_t index = 0; index < eventCount; ++index) {
    const clap_event_header_t& header = *inputEvents->get(inputEvents, index);
    if (header.space_id != CLAP_CORE_EVENT_SPACE_ID) continue;
    splitter.processUntil(header.time);
    applyEvent(header, splitter);
  }
}

bool hasChannels(const clap_audio_buffer_t* buffers, std::uint32_t bufferCount) {
  return bufferCount > 0 && buffers->channel_count > 0 && buffers->data32 != nullptr;
}

}  // namespace

void ClapPlugin::setHost(const clap_host_t* host) {
  host_ = host;
  hostParams_ = static_cast<const clap_host_params_t*>(host->get_extension(host, CLAP_EXT_PARAMS));
}

bool ClapPlugin::saveState(const clap_ostream_t* stream) const {
  return writeState(getHostedEffect(), [stream](char* bytes, std::size_t byteCount) {
    return stream->write(stream, bytes, byteCount);
  });
}

bool ClapPlugin::loadState(const clap_istream_t* stream) {
  const bool isLoaded = readState(getHostedEffect(), [stream](char* bytes, std::size_t byteCount) {
    return stream->read(stream, bytes, byteCount);
  });
  if (isLoaded && hostParams_ != nullptr) hostParams_->rescan(host_, CLAP_PARAM_RESCAN_VALUES);
  return isLoaded;
}

bool ClapPlugin::formatValue(clap_id id, double value, char* text, std::uint32_t capacity) {
  if (id >= kParameterCount) return false;
  const std::string formatted =
      formatParameterValueWithUnit(static_cast<ParameterId>(id), static_cast<float>(value));
  return std::snprintf(text, capacity, "%s", formatted.c_str()) > 0;
}

bool ClapPlugin::parseValue(clap_id id, const char* text, double* value) {
  if (id >= kParameterCount) return false;
  const std::optional<float> parsed = parseParameterValue(static_cast<ParameterId>(id), text);
  if (parsed) *value = *parsed;
  return parsed.has_value();
}

void ClapPlugin::setGestureFromEditor(clap_id id, bool isBeginning) {
  const std::uint16_t type =
      isBeginning ? CLAP_EVENT_PARAM_GESTURE_BEGIN : CLAP_EVENT_PARAM_GESTURE_END;
  queueEditorEvent({type, id, 0.0f});
}

void ClapPlugin::setValueFromEditor(clap_id id, float value) {
  if (id >= kParameterCount) return;
  setParameterValue(id, value);
  queueEditorEvent({CLAP_EVENT_PARAM_VALUE, id, value});
}

bool ClapPlugin::process(const clap_process_t& process) {
  if (process.frames_count == 0) {
    flush(process.in_events, process.out_events);
    return true;
  }
  if (!hasChannels(process.audio_inputs, process.audio_inputs_count) ||
      !hasChannels(process.audio_outputs, process.audio_outputs_count)) {
    return false;
  }
  const AudioBlock block = AudioBlock::fromChannels(
      process.audio_inputs->data32, static_cast<int>(process.audio_inputs->channel_count),
      process.audio_outputs->data32, static_cast<int>(process.audio_outputs->channel_count),
      static_cast<int>(process.frames_count));
  process.audio_outputs->constant_mask = 0;

  sendEditorEvents(process.out_events);
  getHostedEffect().setTransportPlaying(
      process.transport != nullptr && (process.transport->flags & CLAP_TRANSPORT_IS_PLAYING) != 0);
  BlockSplitter splitter(getHostedEffect(), block);
  applyEvents(process.in_events, splitter);
  splitter.processRemainder();
  return true;
}

void ClapPlugin::flush(const clap_input_events_t* inputEvents,
                       const clap_output_events_t* outputEvents) {
  sendEditorEvents(outputEvents);
  BlockSplitter splitter(getHostedEffect(), AudioBlock{});
  applyEvents(inputEvents, splitter);
}

void ClapPlugin::queueEditorEvent(const EditorEvent& event) {
  // A full queue means that the host neither processes nor flushes. The sound still has the value.
  if (editorEvents_.push(event) && hostParams_ != nullptr) hostParams_->request_flush(host_);
}

void ClapPlugin::sendEditorEvents(const clap_output_events_t* outputEvents) {
  if (outputEvents == nullptr) return;
  for (EditorEvent edit{}; editorEvents_.pop(edit);) {
    if (edit.type == CLAP_EVENT_PARAM_VALUE) {
      const clap_event_param_value_t event{
          .header = {sizeof(event), 0, CLAP_CORE_EVENT_SPACE_ID, edit.type, CLAP_EVENT_IS_LIVE},
          .param_id = edit.id,
          .cookie = nullptr,
          .note_id = -1,
          .port_index = -1,
          .channel = -1,
          .key = -1,
          .value = edit.value};
      outputEvents->try_push(outputEvents, &event.header);
    } else {
      const clap_event_param_gesture_t event{
          .header = {sizeof(event), 0, CLAP_CORE_EVENT_SPACE_ID, edit.type, CLAP_EVENT_IS_LIVE},
          .param_id = edit.id};
      outputEvents->try_push(outputEvents, &event.header);
    }
  }
}

}  // namespace nilas

DISTRHO::Plugin* DISTRHO::createPlugin() {
  return new nilas::ClapPlugin();
}
