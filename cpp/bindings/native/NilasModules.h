#pragma once

#include <ReactCommon/CallInvoker.h>
#include <ReactCommon/TurboModule.h>

#include <memory>
#include <string>

namespace nilas {

/// Creates the C++ TurboModule "NilasPlayer" or "NilasFiles". Returns null for any other `name`.
std::shared_ptr<facebook::react::TurboModule> createTurboModule(
    const std::string& name, const std::shared_ptr<facebook::react::CallInvoker>& jsInvoker);

}  // namespace nilas
