set(LV2_BUNDLE_DIR ${NILAS_OUTPUT_DIR}/Nilas.lv2)

add_plugin_format(lv2 ${CMAKE_CURRENT_LIST_DIR}/Lv2Plugin.cpp)
set_target_properties(nilas_lv2 PROPERTIES
  LIBRARY_OUTPUT_DIRECTORY ${LV2_BUNDLE_DIR} SUFFIX ${CMAKE_SHARED_LIBRARY_SUFFIX})

add_executable(lv2_ttl_generator ${DPF_DIR}/utils/lv2-ttl-generator/lv2_ttl_generator.c)
target_link_libraries(lv2_ttl_generator PRIVATE ${CMAKE_DL_LIBS})

add_executable(write_lv2_presets ${CMAKE_CURRENT_LIST_DIR}/WriteLv2Presets.cpp)
target_link_libraries(write_lv2_presets PRIVATE nilas_dpf)

add_custom_command(OUTPUT ${LV2_BUNDLE_DIR}/presets.ttl
  COMMAND lv2_ttl_generator $<SHELL_PATH:$<TARGET_FILE:nilas_lv2>>
  COMMAND write_lv2_presets
  DEPENDS nilas_lv2 lv2_ttl_generator write_lv2_presets
  WORKING_DIRECTORY ${LV2_BUNDLE_DIR} VERBATIM)
add_custom_target(nilas_lv2_metadata ALL DEPENDS ${LV2_BUNDLE_DIR}/presets.ttl)

# DPF has one input port for MIDI and the transport, and Ardour sends no transport to a MIDI port on
# an audio track. Clear on Start needs it, so a port for the transport alone follows the controls.
patch_dpf(FILE src/DistrhoPluginLV2export.cpp
  REPLACE "const String comment(plugin.getDescription());" WITH [=[
    const String transportIndex(nilas::kLv2FirstControlPort + plugin.getParameterCount());
    pluginString += "    lv2:port [\n"
                    "        a lv2:InputPort, atom:AtomPort ;\n"
                    "        lv2:index " + transportIndex + " ;\n"
                    "        lv2:name \"Transport\" ;\n"
                    "        lv2:symbol \"transport\" ;\n"
                    "        lv2:portProperty lv2:connectionOptional ;\n"
                    "        atom:bufferType atom:Sequence ;\n"
                    "        atom:supports <" LV2_TIME__Position "> ;\n"
                    "    ] ;\n\n";
    const String comment(plugin.getDescription());]=])

set(wrapper src/DistrhoPluginLV2.cpp)
patch_dpf(FILE ${wrapper} REPLACE "LV2_Atom_Sequence* fPortEventsIn;"
  WITH "LV2_Atom_Sequence* fPortEventsIn; LV2_Atom_Sequence* fPortTransportIn = nullptr;")
patch_dpf(FILE ${wrapper} REPLACE "void* const dataLocation)\n    {" WITH [[void* const dataLocation) {
  if (port == nilas::kLv2FirstControlPort + fPlugin.getParameterCount()) {
    fPortTransportIn = static_cast<LV2_Atom_Sequence*>(dataLocation);
  }]])
patch_dpf(FILE ${wrapper}
  REPLACE "WANT_TIMEPOS\n        LV2_ATOM_SEQUENCE_FOREACH(fPortEventsIn, event)"
  WITH [[WANT_TIMEPOS
    for (LV2_Atom_Sequence* sequence : {fPortTransportIn, fPortEventsIn})
      if (sequence != nullptr) LV2_ATOM_SEQUENCE_FOREACH(sequence, event)]])

# DPF keeps the old sample rate until the next activation, which a host need not perform.
patch_dpf(FILE ${wrapper} REPLACE "fPlugin.setSampleRate(sampleRate);"
  WITH "fPlugin.setSampleRate(sampleRate, true);")

# DPF reads past the end of an unterminated string, and reports success for a value of another type.
patch_dpf(FILE ${wrapper} REPLACE "#include <map>" WITH [[#include <map>
#include "dpf/NilasPlugin.h"]])
patch_dpf(FILE ${wrapper} METHOD "LV2_State_Status lv2_restore(const" WITH [=[
  bool isValid = true;
  for (uint32_t index = 0; index < fPlugin.getStateCount(); ++index) {
    size_t size = 0;
    uint32_t type = 0;
    uint32_t flags = 0;
    const void* value = retrieve(handle, fUrids[index], &size, &type, &flags);
    if (value == nullptr) continue;
    if (type == fURIDs.atomString) {
      const std::string text(static_cast<const char*>(value), size);
      setState(fPlugin.getStateKey(index), text.c_str());
    } else {
      isValid = false;
    }
  }
  if (isValid) return LV2_STATE_SUCCESS;
  static_cast<NilasPlugin*>(fPlugin.getInstancePointer())->getHostedEffect().reportStateError();
  return LV2_STATE_ERR_BAD_TYPE;]=])
