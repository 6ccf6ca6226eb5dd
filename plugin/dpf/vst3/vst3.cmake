add_plugin_format(vst3
  ${CMAKE_CURRENT_LIST_DIR}/Vst3Automation.cpp ${CMAKE_CURRENT_LIST_DIR}/Vst3Plugin.cpp)
set(VST3_CONTENTS_DIR ${NILAS_OUTPUT_DIR}/Nilas.vst3/Contents)
if(APPLE)
  make_macos_bundle(vst3)
elseif(WIN32)
  set_target_properties(nilas_vst3 PROPERTIES
    LIBRARY_OUTPUT_DIRECTORY ${VST3_CONTENTS_DIR}/x86_64-win SUFFIX .vst3)
else()
  set_target_properties(nilas_vst3 PROPERTIES
    LIBRARY_OUTPUT_DIRECTORY ${VST3_CONTENTS_DIR}/${CMAKE_SYSTEM_PROCESSOR}-linux)
endif()

# Hosts look for presets outside the bundle, under <vendor>/<plugin>.
set(VST3_PRESET_DIR ${NILAS_OUTPUT_DIR}/vst3-presets/Nilas/Nilas)
add_executable(write_vst3_presets ${CMAKE_CURRENT_LIST_DIR}/WriteVst3Presets.cpp)
target_link_libraries(write_vst3_presets PRIVATE nilas_dpf)
add_custom_command(OUTPUT ${VST3_PRESET_DIR}/Default.vstpreset
  COMMAND write_vst3_presets
  DEPENDS write_vst3_presets
  WORKING_DIRECTORY ${VST3_PRESET_DIR} VERBATIM)
add_custom_target(nilas_vst3_presets ALL DEPENDS ${VST3_PRESET_DIR}/Default.vstpreset)

set(wrapper src/DistrhoPluginVST3.cpp)

patch_dpf(FILE ${wrapper} REPLACE [[#include "travesty/host.h"]] WITH [[#include "travesty/host.h"
#include "dpf/vst3/Vst3Plugin.h"
#define NILAS_PLUGIN (*static_cast<nilas::Vst3Plugin*>(fPlugin.getInstancePointer()))]])

# DPF reads only a parameter's first and last point in a block, which loses a short press.
patch_dpf(FILE ${wrapper} METHOD "v3_result process(" WITH "return NILAS_PLUGIN.process(*data);")

# A host may call this on the audio thread, where DPF's activation would allocate.
patch_dpf(FILE ${wrapper} METHOD "v3_result setProcessing("
  WITH "if (processing) NILAS_PLUGIN.getHostedEffect().restart();\nreturn V3_OK;")

patch_dpf(FILE ${wrapper} METHOD "uint32_t getLatencySamples("
  WITH "return nilas::kLatencySamples;")
patch_dpf(FILE ${wrapper} METHOD "uint32_t getTailSamples(" WITH "return UINT32_MAX;")

# DPF's state has the faults that clap.cmake lists, and its restart_component deadlocks Ardour.
patch_dpf(FILE ${wrapper} METHOD "v3_result getState(" WITH "return NILAS_PLUGIN.saveState(stream);")
patch_dpf(FILE ${wrapper} METHOD "v3_result setState(" WITH "return NILAS_PLUGIN.loadState(stream);")

# DPF refuses a mono bus.
patch_dpf(FILE ${wrapper} METHOD "v3_result setBusArrangements(" WITH [[
  if (numInputs != 1 || numOutputs != 1) return V3_FALSE;
  return NILAS_PLUGIN.setArrangements(*inputs, *outputs);]])
patch_dpf(FILE ${wrapper} METHOD "bool getAudioBusArrangement("
  WITH "*speaker = NILAS_PLUGIN.getArrangement(isInput); return busId == 0;")
patch_dpf(FILE ${wrapper} REPLACE "info->channel_count = numChannels;"
  WITH "info->channel_count = NILAS_PLUGIN.getChannelCount(isInput);")

# DPF maps every range linearly, shows raw values and drops what a host sets on the controller.
patch_dpf(FILE ${wrapper} METHOD "double _getNormalizedParameterValue("
  WITH "return nilas::Vst3Plugin::convertToNormalized(index, plain);")
patch_dpf(FILE ${wrapper} REPLACE "ranges.getNormalizedValue(ranges.def)"
  WITH "nilas::Vst3Plugin::convertToNormalized(index, ranges.def)")
patch_dpf(FILE ${wrapper} METHOD "double normalizedParameterToPlain("
  WITH "return nilas::Vst3Plugin::convertToPlain(rindex, normalized);")
patch_dpf(FILE ${wrapper} METHOD "v3_result getParameterStringForValue("
  WITH "return nilas::Vst3Plugin::formatValue(rindex, normalized, output);")
patch_dpf(FILE ${wrapper} METHOD "v3_result getParameterValueForString("
  WITH "return nilas::Vst3Plugin::parseValue(rindex, input, output);")
patch_dpf(FILE ${wrapper} METHOD "double getParameterNormalized("
  WITH "return NILAS_PLUGIN.getControllerValue(rindex);")
patch_dpf(FILE ${wrapper} METHOD "v3_result setParameterNormalized("
  WITH "return NILAS_PLUGIN.setControllerValue(rindex, normalized);")
