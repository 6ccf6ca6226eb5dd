#pragma once

#include <NilasSpecsJSI.h>

#include <memory>
#include <optional>
#include <string>
#include <vector>

#include "bindings/native/modules/BackgroundTasks.h"

namespace nilas {

/// Implements src/audio/native/specs/NativeNilasFiles.ts, which documents each method.
class FilesModule final : public react::NativeNilasFilesCxxSpec<FilesModule> {
 public:
  explicit FilesModule(const std::shared_ptr<react::CallInvoker>& jsInvoker);

  react::AsyncPromise<std::optional<double>> getByteCount(jsi::Runtime& runtime,
                                                          const std::string& path);
  react::AsyncPromise<std::vector<int>> readBytes(jsi::Runtime& runtime, const std::string& path,
                                                  double offset, int byteCount);
  react::AsyncPromise<std::string> readText(jsi::Runtime& runtime, const std::string& path);
  react::AsyncPromise<> writeText(jsi::Runtime& runtime, const std::string& path,
                                  const std::string& text);
  react::AsyncPromise<std::vector<std::string>> listDirectory(jsi::Runtime& runtime,
                                                              const std::string& path);
  react::AsyncPromise<> createDirectory(jsi::Runtime& runtime, const std::string& path);
  react::AsyncPromise<> removePath(jsi::Runtime& runtime, const std::string& path);

 private:
  BackgroundTasks tasks_;
};

}  // namespace nilas
