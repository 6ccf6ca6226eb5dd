// Usage: bridge_host BUNDLE
//
// Evaluates BUNDLE, then passes each line of stdin to its global `receiveLine`. The line "reload"
// destroys the runtime and evaluates BUNDLE in a new one, as a React Native reload does.

#include <audioapi/AudioAPIModuleInstaller.h>
#include <jsc/JSCRuntime.h>
#include <react/bridging/LongLivedObject.h>

#include <csignal>
#include <fstream>
#include <future>
#include <iostream>
#include <iterator>
#include <string>

#include "HostFunctions.h"

namespace {

namespace jsi = facebook::jsi;
using nilas::test::EventLoop;

/// Returns true after "reload", and false at the end of stdin.
bool forwardInputLines(EventLoop& loop) {
  std::string line;
  while (std::getline(std::cin, line) && line != "reload") {
    loop.invokeAsync([line](jsi::Runtime& runtime) {
      runtime.global().getPropertyAsFunction(runtime, "receiveLine").call(runtime, line);
    });
  }
  loop.stop();
  return std::cin.good();
}

/// Returns whether to reload.
bool runBundle(const std::string& bundlePath) {
  std::ifstream bundle(bundlePath);
  const std::string source(std::istreambuf_iterator<char>{bundle}, {});

  const auto loop = std::make_shared<EventLoop>();
  const auto runtime = facebook::jsc::makeJSCRuntime();
  const auto audioEvents =
      std::make_shared<audioapi::AudioEventHandlerRegistry>(runtime.get(), loop);
  audioapi::AudioAPIModuleInstaller::injectJSIBindings(runtime.get(), loop, audioEvents);
  nilas::test::installHostFunctions(*runtime, loop, *audioEvents);
  runtime->evaluateJavaScript(std::make_shared<jsi::StringBuffer>(source), bundlePath);

  auto shouldReload = std::async(std::launch::async, forwardInputLines, std::ref(*loop));
  loop->runUntilStopped(*runtime);
  facebook::react::LongLivedObjectCollection::get(*runtime).clear();
  return shouldReload.get();
}

}  // namespace

int main(int argumentCount, char** arguments) {
  if (argumentCount != 2) {
    std::cerr << "Usage: bridge_host BUNDLE\n";
    return 2;
  }
  // Exceeding `limitFileSize` must fail the write, not end the process.
  std::signal(SIGXFSZ, SIG_IGN);
  // Reading would otherwise flush stdout from the input thread.
  std::cin.tie(nullptr);
  while (runBundle(arguments[1])) {
  }
}
