#include "HostFunctions.h"

#include <audioapi/HostObjects/utils/JsEnumParser.h>
#include <react/bridging/Bridging.h>
#include <sys/resource.h>

#include <fstream>
#include <iostream>

#include "VirtualDevice.h"
#include "bindings/native/NilasModules.h"

namespace nilas::test {
namespace {

namespace jsi = facebook::jsi;
namespace react = facebook::react;

void dispatchAudioEvent(audioapi::AudioEventHandlerRegistry& audioEvents, const std::string& name,
                        const std::string& detail) {
  const audioapi::AudioEvent event = audioapi::js_enum_parser::audioEventFromString(name);
  audioapi::AudioEventPayload payload = audioapi::StringPayload{"reason", detail};
  if (event == audioapi::AudioEvent::INTERRUPTION) {
    payload = audioapi::InterruptionPayload{detail, false};
  }
  audioEvents.dispatchEvent(event, audioapi::kBroadcastListenerId, std::move(payload));
}

void captureToFile(double frameCount, std::string path, react::AsyncCallback<> onWritten) {
  VirtualDevice::getInstance().captureOutput(
      static_cast<std::size_t>(frameCount), [path, onWritten](const std::vector<float>& samples) {
        std::ofstream(path, std::ios::binary)
            .write(reinterpret_cast<const char*>(samples.data()),
                   static_cast<std::streamsize>(samples.size() * sizeof(float)));
        onWritten();
      });
}

/// The kernel then refuses to grow any file past `byteCount`, as it does on a full disk.
void limitFileSize(double byteCount) {
  const rlimit limit{static_cast<rlim_t>(byteCount), RLIM_INFINITY};
  if (setrlimit(RLIMIT_FSIZE, &limit) != 0) throw std::runtime_error("setrlimit failed");
}

}  // namespace

void installHostFunctions(jsi::Runtime& runtime, const std::shared_ptr<EventLoop>& loop,
                          audioapi::AudioEventHandlerRegistry& audioEvents) {
  const std::shared_ptr<react::CallInvoker> jsInvoker = loop;
  const jsi::Object host(runtime);
  const auto defineFunction = [&](const char* name, auto function) {
    host.setProperty(runtime, name,
                     react::bridging::toJs(runtime, std::function(function), jsInvoker));
  };
  VirtualDevice& device = VirtualDevice::getInstance();

  defineFunction("createTurboModule", [&runtime, jsInvoker](std::string name) {
    const auto module = createTurboModule(name, jsInvoker);
    if (!module) throw std::invalid_argument("No TurboModule is named " + name);
    return jsi::Object::createFromHostObject(runtime, module);
  });
  defineFunction("writeLine", [](std::string line) { std::cout << line << '\n' << std::flush; });
  defineFunction("limitFileSize", limitFileSize);
  defineFunction("captureToFile", captureToFile);
  defineFunction("dispatchAudioEvent", [&audioEvents](std::string name, std::string detail) {
    dispatchAudioEvent(audioEvents, name, detail);
  });
  defineFunction("isOutputRunning", [&device] { return device.isOutputRunning(); });
  defineFunction("isInputRunning", [&device] { return device.isInputRunning(); });
  defineFunction("setClockSpeed", [&device](double speed) { device.setClockSpeed(speed); });
  defineFunction("setInputFrequencies", [&device](std::vector<double> frequenciesHz) {
    device.setInputFrequencies(std::move(frequenciesHz));
  });
  runtime.global().setProperty(runtime, "host", host);
}

}  // namespace nilas::test
