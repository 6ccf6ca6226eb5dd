#pragma once

#include <algorithm>
#include <array>
#include <cstdint>
#include <optional>
#include <span>
#include <stdexcept>
#include <string>
#include <vector>

#include "../../native/CallRealtime.h"

namespace nilas::test {

inline constexpr int kMaxBlockSize = 32768;

struct ProcessSetup {
  double sampleRate = 48000.0;
  int inputCount = 2;
  int outputCount = 2;
};

/// A parameter change in plain units or, without a `parameterId`, a MIDI message.
struct HostEvent {
  int frame = 0;
  std::optional<std::uint32_t> parameterId;
  double value = 0.0;
  std::array<std::uint8_t, 3> midi{};
};

/// Audio is processed in place.
struct HostBlock {
  std::array<float*, 2> channels;
  int frameCount;
  bool isPlaying;
  std::span<const HostEvent> events;
};

struct ParameterDescription {
  std::uint32_t id;
  std::string name;
  double minimum;
  double maximum;
  double defaultValue;
  bool isAutomatable;
  bool isStepped;
  bool isBypass;
};

inline void require(bool condition, const char* action) {
  if (!condition) throw std::runtime_error(std::string(action) + " failed");
}

/// A state stream that moves a few bytes a call, as hosts are allowed to.
struct ChunkedStream {
  static constexpr std::size_t kChunkSize = 23;

  std::size_t write(const void* source, std::size_t byteCount) {
    const std::size_t chunkSize = std::min(byteCount, kChunkSize);
    bytes.append(static_cast<const char*>(source), chunkSize);
    return chunkSize;
  }

  std::size_t read(void* destination, std::size_t byteCount) {
    const std::size_t chunkSize =
        bytes.copy(static_cast<char*>(destination), std::min(byteCount, kChunkSize));
    bytes.erase(0, chunkSize);
    return chunkSize;
  }

  std::string bytes;
};

/// One instance of the plugin in any format. What a format has no call for throws.
class PluginInstance {
 public:
  PluginInstance() = default;
  virtual ~PluginInstance() = default;
  PluginInstance(const PluginInstance&) = delete;
  PluginInstance& operator=(const PluginInstance&) = delete;

  virtual void activate(const ProcessSetup& setup) = 0;
  virtual void deactivate() = 0;
  virtual void process(HostBlock block) = 0;

  virtual std::string saveState() { throwUnsupported(); }
  virtual bool loadState(const std::string& /*bytes*/) { throwUnsupported(); }
  virtual std::uint32_t getLatency() { throwUnsupported(); }
  virtual std::uint32_t getTail() { throwUnsupported(); }
  virtual std::vector<ParameterDescription> describeParameters() { throwUnsupported(); }
  virtual double getValue(std::uint32_t /*id*/) { throwUnsupported(); }
  /// The text with its unit.
  virtual std::string formatValue(std::uint32_t /*id*/, double /*value*/) { throwUnsupported(); }
  virtual std::optional<double> parseValue(std::uint32_t /*id*/, const std::string& /*text*/) {
    throwUnsupported();
  }

 private:
  [[noreturn]] static void throwUnsupported() {
    throw std::runtime_error("this plugin format does not support the command");
  }
};

}  // namespace nilas::test
