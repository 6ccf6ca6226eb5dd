// Writes each factory preset to a .vstpreset file in the working directory. The plugin has no VST3
// program list, since selecting one of DPF's programs deadlocks Ardour.

#include <algorithm>
#include <cstdint>
#include <fstream>
#include <iomanip>
#include <iostream>
#include <sstream>
#include <string>

#include "DistrhoPluginInfo.h"
#include "common/HostState.h"
#include "common/LittleEndian.h"
#include "common/generated/FactoryPresets.h"

namespace nilas {
namespace {

constexpr std::int64_t kHeaderSize = 48;

std::string formatClassId() {
  // DPF's class id is the 32-bit words "DPF ", "clas", the plugin's unique id and 0.
  std::string bytes;
  for (const std::uint32_t word : {0x44504620U, 0x636C6173U, kPluginUniqueId, 0U}) {
    appendLittleEndian(bytes, word);
  }
#ifdef _WIN32
  // Windows hosts print the id as a GUID, whose first three fields are little-endian.
  std::reverse(bytes.begin(), bytes.begin() + 4);
  std::reverse(bytes.begin() + 4, bytes.begin() + 6);
  std::reverse(bytes.begin() + 6, bytes.begin() + 8);
#endif
  std::ostringstream text;
  text << std::hex << std::uppercase << std::setfill('0');
  for (const unsigned char byte : bytes) text << std::setw(2) << static_cast<int>(byte);
  return text.str();
}

/// A header, the component's state, and a chunk list with that one chunk.
std::string encodePresetFile(const FactoryPreset& preset) {
  const std::string state = encodeHostState(createHostState(preset));
  const auto stateSize = static_cast<std::int64_t>(state.size());
  std::string bytes = "VST3";
  appendLittleEndian<std::int32_t>(bytes, 1);  // Format version.
  bytes += formatClassId();
  appendLittleEndian(bytes, kHeaderSize + stateSize);  // Offset of the chunk list.
  bytes += state + "List";
  appendLittleEndian<std::int32_t>(bytes, 1);  // Chunk count.
  bytes += "Comp";
  appendLittleEndian(bytes, kHeaderSize);
  appendLittleEndian(bytes, stateSize);
  return bytes;
}

}  // namespace
}  // namespace nilas

int main() {
  for (const nilas::FactoryPreset& preset : nilas::kFactoryPresets) {
    const std::string fileName = std::string(preset.name) + ".vstpreset";
    std::ofstream file(fileName, std::ios::binary);
    if (!(file << nilas::encodePresetFile(preset) << std::flush)) {
      std::cerr << "Cannot write " << fileName << '\n';
      return 1;
    }
  }
  return 0;
}
