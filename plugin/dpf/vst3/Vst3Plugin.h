#pragma once

#include <array>
#include <atomic>
#include <cstdint>

#include "dpf/NilasPlugin.h"
#include "travesty/audio_processor.h"
#include "travesty/bstream.h"

namespace nilas {

/// The calls that vst3.cmake takes over from DPF's VST3 wrapper. A parameter's id is its table
/// index, and its normalised value is the position of the panel's knob.
class Vst3Plugin final : public DISTRHO::NilasPlugin {
 public:
  Vst3Plugin();

  v3_result saveState(v3_bstream** stream) const;
  v3_result loadState(v3_bstream** stream);

  /// Accepts mono or stereo on either side.
  v3_result setArrangements(v3_speaker_arrangement input, v3_speaker_arrangement output);
  v3_speaker_arrangement getArrangement(bool isInput) const;
  int getChannelCount(bool isInput) const;

  v3_result process(const v3_process_data& data);

  // The controller's values are for display. A host sets them late and from its own thread, so only
  // `process` passes changes on to the effect: otherwise one automated press could capture twice.
  double getControllerValue(v3_param_id id) const;
  v3_result setControllerValue(v3_param_id id, double normalized);

  static double convertToNormalized(v3_param_id id, double value);
  static double convertToPlain(v3_param_id id, double normalized);
  static v3_result formatValue(v3_param_id id, double normalized, v3_str_128 text);
  static v3_result parseValue(v3_param_id id, const std::int16_t* text, double* normalized);

 private:
  /// Never called: `process` replaces DPF's block loop.
  void run(const float** /*inputs*/, float** /*outputs*/, std::uint32_t /*frames*/) override {}

  void setParameterValue(std::uint32_t index, float value) override;
  void copyValuesToController();

  std::array<std::atomic<double>, kParameterCount> controllerValues_;
  v3_speaker_arrangement inputArrangement_ = V3_SPEAKER_L | V3_SPEAKER_R;
  v3_speaker_arrangement outputArrangement_ = V3_SPEAKER_L | V3_SPEAKER_R;
};

}  // namespace nilas
