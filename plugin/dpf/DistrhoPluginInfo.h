#pragma once

// DPF includes this header by name. Hosts find the plugin of a saved project by these identifiers,
// and the WANT flags decide the LV2 port indices and the VST3 parameter ids: change none of them.

#define DISTRHO_PLUGIN_NAME "Nilas"
#define DISTRHO_PLUGIN_URI "urn:nilas:plugin"
#define DISTRHO_PLUGIN_CLAP_ID "app.nilas.plugin"
#define DISTRHO_PLUGIN_LV2_STATE_PREFIX DISTRHO_PLUGIN_URI "#"

#define DISTRHO_PLUGIN_CLAP_FEATURES "audio-effect", "reverb", "stereo", "mono"
#define DISTRHO_PLUGIN_LV2_CATEGORY "lv2:SpectralPlugin"
#define DISTRHO_PLUGIN_VST3_CATEGORIES "Fx|Reverb"

#define DISTRHO_PLUGIN_NUM_INPUTS 2
#define DISTRHO_PLUGIN_NUM_OUTPUTS 2
#define DISTRHO_PLUGIN_IS_RT_SAFE 1
#define DISTRHO_PLUGIN_WANT_DIRECT_ACCESS 1
#define DISTRHO_PLUGIN_WANT_FULL_STATE 1
#define DISTRHO_PLUGIN_WANT_STATE 1
#define DISTRHO_PLUGIN_WANT_TIMEPOS 1

// VST3 has no MIDI: DPF would add 2,080 hidden parameters for it, and ours would stop automating.
#ifndef DISTRHO_PLUGIN_TARGET_VST3
#define DISTRHO_PLUGIN_WANT_MIDI_INPUT 1
#endif

// CLAP and VST3 report the constant latency themselves. With this flag DPF would restart the CLAP
// plugin in its first block and put a hidden parameter before the VST3 plugin's own.
#ifdef DISTRHO_PLUGIN_TARGET_LV2
#define DISTRHO_PLUGIN_WANT_LATENCY 1
#endif

#ifdef NILAS_HAS_EDITOR
#define DISTRHO_PLUGIN_HAS_UI 1
#define DISTRHO_PLUGIN_HAS_EMBED_UI 1
#define DISTRHO_PLUGIN_HAS_EXTERNAL_UI 1
#define DISTRHO_UI_USER_RESIZABLE 1
#endif

namespace nilas {

/// "Nils" in ASCII. DPF derives the VST3 class id from it.
inline constexpr unsigned kPluginUniqueId = 0x4E696C73;
inline constexpr const char* kPresetIdStateKey = "presetId";
/// Four audio ports, two event ports and the latency port come first.
inline constexpr unsigned kLv2FirstControlPort = 7;

}  // namespace nilas
