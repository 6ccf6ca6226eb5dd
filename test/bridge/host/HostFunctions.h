#pragma once

#include <audioapi/events/AudioEventHandlerRegistry.h>
#include <jsi/jsi.h>

#include <memory>

#include "EventLoop.h"

namespace nilas::test {

/// Defines the global `host` object that test/bridge/app/host.ts declares.
void installHostFunctions(facebook::jsi::Runtime& runtime, const std::shared_ptr<EventLoop>& loop,
                          audioapi::AudioEventHandlerRegistry& audioEvents);

}  // namespace nilas::test
