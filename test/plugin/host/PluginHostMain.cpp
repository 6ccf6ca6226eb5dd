// Usage: nilas_plugin_host FORMAT BINARY
// Runs one command for each line of standard input and answers each with one line of JSON.
// test/plugin/PluginHost.ts is the other side.

#include <clocale>
#include <future>
#include <iomanip>
#include <iostream>
#include <iterator>
#include <sstream>

#include "ClapInstance.h"
#include "EngineInstance.h"
#include "Lv2Instance.h"
#include "Track.h"
#include "Vst3Instance.h"

namespace nilas::test {
namespace {

template <typename Value>
Value readValue(std::istream& arguments) {
  Value value{};
  arguments >> value;
  return value;
}

template <typename Value>
std::vector<Value> readList(std::istream& arguments) {
  return {std::istream_iterator<Value>(arguments), {}};
}

template <typename Items, typename WriteItem>
void writeList(std::ostream& reply, const Items& items, const WriteItem& writeItem) {
  reply << '[';
  for (auto item = items.begin(); item != items.end(); ++item) {
    if (item != items.begin()) reply << ',';
    writeItem(*item);
  }
  reply << ']';
}

std::unique_ptr<PluginInstance> createInstance(const std::string& format, const std::string& path) {
  if (format == "clap") return std::make_unique<ClapInstance>(path);
  if (format == "vst3") return std::make_unique<Vst3Instance>(path);
  if (format == "lv2") return std::make_unique<Lv2Instance>(path);
  require(format == "engine", "recognising the format");
  return std::make_unique<EngineInstance>();
}

HostEvent readEvent(std::istream& arguments) {
  HostEvent event;
  arguments >> event.frame;
  if (readValue<std::string>(arguments) == "midi") {
    for (std::uint8_t& byte : event.midi) byte = readValue<int>(arguments);
  } else {
    event.parameterId = readValue<std::uint32_t>(arguments);
    arguments >> event.value;
  }
  return event;
}

void runQuery(PluginInstance& plugin, const std::string& command, std::istream& arguments,
              std::ostream& reply) {
  if (command == "latency") {
    reply << plugin.getLatency();
  } else if (command == "tail") {
    reply << plugin.getTail();
  } else if (command == "save") {
    writeList(reply, plugin.saveState(), [&](unsigned char byte) { reply << int{byte}; });
  } else if (command == "values") {
    writeList(reply, plugin.describeParameters(),
              [&](const ParameterDescription& row) { reply << plugin.getValue(row.id); });
  } else if (command == "describe") {
    writeList(reply, plugin.describeParameters(), [&](const ParameterDescription& row) {
      reply << R"({"id":)" << row.id << R"(,"name":)" << std::quoted(row.name) << R"(,"min":)"
            << row.minimum << R"(,"max":)" << row.maximum << R"(,"default":)" << row.defaultValue
            << R"(,"isAutomatable":)" << row.isAutomatable << R"(,"isStepped":)" << row.isStepped
            << R"(,"isBypass":)" << row.isBypass << '}';
    });
  } else if (command == "format") {
    const auto id = readValue<std::uint32_t>(arguments);
    reply << std::quoted(plugin.formatValue(id, readValue<double>(arguments)));
  } else {
    require(command == "parse", "recognising the command");
    const auto id = readValue<std::uint32_t>(arguments);
    std::string text;
    arguments >> std::quoted(text);
    if (const std::optional<double> value = plugin.parseValue(id, text)) reply << *value;
  }
}

void runTrackCommand(Track& track, const std::string& command, std::istream& arguments,
                     std::ostream& reply) {
  if (command == "activate") {
    ProcessSetup setup;
    arguments >> setup.sampleRate >> setup.inputCount >> setup.outputCount;
    track.plugin->activate(setup);
  } else if (command == "deactivate") {
    track.plugin->deactivate();
  } else if (command == "audio") {
    arguments >> track.audioPath >> track.isPlaying;
    track.blockSizes = readList<int>(arguments);
  } else if (command == "events") {
    track.events.resize(readValue<std::size_t>(arguments));
    for (HostEvent& event : track.events) event = readEvent(arguments);
  } else if (command == "load") {
    const std::vector<int> bytes = readList<int>(arguments);
    reply << track.plugin->loadState({bytes.begin(), bytes.end()});
  } else {
    runQuery(*track.plugin, command, arguments, reply);
  }
}

/// Renders the listed tracks at once, each on its own thread.
void renderTracks(std::vector<Track>& tracks, std::istream& arguments, std::ostream& reply) {
  std::vector<std::shared_future<double>> renders;
  for (const int index : readList<int>(arguments)) {
    renders.emplace_back(std::async(std::launch::async, &Track::render, &tracks.at(index)));
  }
  writeList(reply, renders, [&](const auto& render) { reply << render.get(); });
}

void serveCommands(const std::string& format, const std::string& path) {
  std::vector<Track> tracks;
  for (std::string line; std::getline(std::cin, line);) {
    std::istringstream arguments(line);
    std::ostringstream reply;
    reply << std::boolalpha << std::setprecision(17);
    const auto command = readValue<std::string>(arguments);
    if (command == "create") {
      reply << tracks.size();
      tracks.emplace_back().plugin = createInstance(format, path);
    } else if (command == "render") {
      renderTracks(tracks, arguments, reply);
    } else if (command == "locale") {
      std::setlocale(LC_ALL, readValue<std::string>(arguments).c_str());
      reply << std::quoted(std::localeconv()->decimal_point);
    } else {
      runTrackCommand(tracks.at(readValue<int>(arguments)), command, arguments, reply);
    }
    std::cout << (reply.str().empty() ? "null" : reply.str()) << '\n' << std::flush;
  }
}

}  // namespace
}  // namespace nilas::test

int main(int argumentCount, char** arguments) {
  try {
    nilas::test::require(argumentCount == 3, "reading FORMAT and BINARY");
    nilas::test::serveCommands(arguments[1], arguments[2]);
    return 0;
  } catch (const std::exception& error) {
    std::cerr << error.what() << '\n';
    return 1;
  }
}
