#pragma once

#include <memory>
#include <string>
#include <vector>

#include "PluginInstance.h"

namespace nilas::test {

/// A plugin instance with the audio and the events of its next render.
struct Track {
  /// Processes `audioPath` in place: two planar channels of 32-bit floats.
  /// Returns the CPU seconds that the whole process used meanwhile, file access excluded.
  double render();

  std::unique_ptr<PluginInstance> plugin;
  std::string audioPath;
  bool isPlaying = false;
  /// Used in rotation.
  std::vector<int> blockSizes;
  /// In time order, with frames counted from the start of the audio.
  std::vector<HostEvent> events;
};

}  // namespace nilas::test
