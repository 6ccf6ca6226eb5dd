#include "bindings/native/NilasModules.h"

#include "bindings/native/modules/FilesModule.h"
#include "bindings/native/modules/PlayerModule.h"

namespace nilas {

std::shared_ptr<react::TurboModule> createTurboModule(
    const std::string& name, const std::shared_ptr<react::CallInvoker>& jsInvoker) {
  if (name == PlayerModule::kModuleName) return std::make_shared<PlayerModule>(jsInvoker);
  if (name == FilesModule::kModuleName) return std::make_shared<FilesModule>(jsInvoker);
  return nullptr;
}

}  // namespace nilas
