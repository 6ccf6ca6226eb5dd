#pragma once

#include <array>
#include <cstdint>

#include "clap/ext/audio-ports.h"

namespace nilas {

// DPF's CLAP headers lack two extensions. These types have their binary layout.

inline constexpr const char* kClapTailExtensionId = "clap.tail";

struct ClapTailExtension {
  std::uint32_t(CLAP_ABI* getFrameCount)(const clap_plugin_t* plugin);
};

inline constexpr const char* kClapPortsConfigExtensionId = "clap.audio-ports-config";

struct ClapPortsConfig {
  clap_id id;
  std::array<char, CLAP_NAME_SIZE> name;
  std::uint32_t inputPortCount;
  std::uint32_t outputPortCount;
  bool hasMainInput;
  std::uint32_t inputChannelCount;
  const char* inputPortType;
  bool hasMainOutput;
  std::uint32_t outputChannelCount;
  const char* outputPortType;
};

struct ClapPortsConfigExtension {
  std::uint32_t(CLAP_ABI* getCount)(const clap_plugin_t* plugin);
  bool(CLAP_ABI* getConfig)(const clap_plugin_t* plugin, std::uint32_t index,
                            ClapPortsConfig* config);
  bool(CLAP_ABI* selectConfig)(const clap_plugin_t* plugin, clap_id id);
};

struct ClapPortLayout {
  const char* name;
  std::uint32_t inputChannelCount;
  std::uint32_t outputChannelCount;
};

/// A layout's index is the configuration id that hosts save.
inline constexpr std::array<ClapPortLayout, 3> kClapPortLayouts{
    {{"Stereo", 2, 2}, {"Mono", 1, 1}, {"Mono to Stereo", 1, 2}}};

/// Returns the latency, tail or audio port extension named `id`, or null to leave `id` to DPF.
const void* findClapExtension(const char* id);

}  // namespace nilas
