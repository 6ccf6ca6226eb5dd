add_plugin_format(clap
  ${CMAKE_CURRENT_LIST_DIR}/ClapExtensions.cpp ${CMAKE_CURRENT_LIST_DIR}/ClapPlugin.cpp)
if(APPLE)
  make_macos_bundle(clap)
else()
  set_target_properties(nilas_clap PROPERTIES
    LIBRARY_OUTPUT_DIRECTORY ${NILAS_OUTPUT_DIR} SUFFIX .clap)
endif()

set(wrapper src/DistrhoPluginCLAP.cpp)

patch_dpf(FILE ${wrapper} REPLACE [[#include "clap/entry.h"]] WITH [[#include "clap/entry.h"
#include "dpf/clap/ClapPlugin.h"
#define NILAS_PLUGIN (*static_cast<nilas::ClapPlugin*>(fPlugin.getInstancePointer()))]])
patch_dpf(FILE ${wrapper} REPLACE "return fHostExtensions.init();"
  WITH "NILAS_PLUGIN.setHost(fHost); return fHostExtensions.init();")

# DPF applies all of a block's parameter events at its first frame and refuses mono buffers.
patch_dpf(FILE ${wrapper} METHOD "bool process(const clap_process_t*"
  WITH "return NILAS_PLUGIN.process(*process);")
patch_dpf(FILE ${wrapper} METHOD "void flushParameters(" WITH "NILAS_PLUGIN.flush(in, out);")

# DPF hands the editor's changes to the audio thread under a mutex, and only while it processes.
patch_dpf(FILE ${wrapper} METHOD "void editParameter("
  WITH "NILAS_PLUGIN.setGestureFromEditor(rindex, started);")
patch_dpf(FILE ${wrapper} METHOD "void setParameterValue("
  WITH "NILAS_PLUGIN.setValueFromEditor(rindex, value);")

# DPF reads numbers in the host's locale, restores triggers, applies part of a truncated state and
# repeats the first bytes after a partial write.
patch_dpf(FILE ${wrapper} METHOD "bool stateSave(" WITH "return NILAS_PLUGIN.saveState(stream);")
patch_dpf(FILE ${wrapper} METHOD "bool stateLoad(" WITH "return NILAS_PLUGIN.loadState(stream);")

# DPF shows raw values without units.
patch_dpf(FILE ${wrapper} METHOD "bool getParameterStringForValue("
  WITH "return nilas::ClapPlugin::formatValue(param_id, value, display, size);")
patch_dpf(FILE ${wrapper} METHOD "bool getParameterValueForString("
  WITH "return nilas::ClapPlugin::parseValue(param_id, display, value);")

# DPF ignores a reset, and has neither a tail nor a choice of port layouts.
patch_dpf(FILE ${wrapper} REPLACE "void onMainThread()"
  WITH "nilas::ClapPlugin& getNilasPlugin() { return NILAS_PLUGIN; } void onMainThread()")
patch_dpf(FILE ${wrapper} REPLACE "END_NAMESPACE_DISTRHO" WITH [[END_NAMESPACE_DISTRHO
nilas::ClapPlugin& nilas::getClapPlugin(const clap_plugin_t* plugin) {
  return static_cast<DISTRHO::PluginCLAP*>(plugin->plugin_data)->getNilasPlugin();
}]])
patch_dpf(FILE ${wrapper} REPLACE "clap_plugin_reset(const clap_plugin_t*)\n{"
  WITH [[clap_plugin_reset(const clap_plugin_t* plugin) {
    nilas::getClapPlugin(plugin).getHostedEffect().restart();]])
patch_dpf(FILE ${wrapper} REPLACE "if (std::strcmp(id, CLAP_EXT_PARAMS) == 0)" WITH [[
    if (const void* extension = nilas::findClapExtension(id)) return extension;
    if (std::strcmp(id, CLAP_EXT_PARAMS) == 0)]])
