#include "bindings/native/modules/FilesModule.h"

#include <filesystem>

#include "bindings/native/files/File.h"

namespace nilas {
namespace {

std::vector<std::uint8_t> readRange(const std::string& path, std::int64_t offset,
                                    std::size_t byteCount) {
  std::vector<std::uint8_t> bytes(byteCount);
  bytes.resize(File(path, File::Access::read).read(offset, bytes));
  return bytes;
}

}  // namespace

FilesModule::FilesModule(const std::shared_ptr<react::CallInvoker>& jsInvoker)
    : NativeNilasFilesCxxSpec(jsInvoker), tasks_(jsInvoker) {}

react::AsyncPromise<std::optional<double>> FilesModule::getByteCount(jsi::Runtime& runtime,
                                                                     const std::string& path) {
  return tasks_.runTask<std::optional<double>>(runtime, [path]() -> std::optional<double> {
    if (!std::filesystem::is_regular_file(path)) return std::nullopt;
    return static_cast<double>(std::filesystem::file_size(path));
  });
}

react::AsyncPromise<std::vector<int>> FilesModule::readBytes(jsi::Runtime& runtime,
                                                             const std::string& path, double offset,
                                                             int byteCount) {
  return tasks_.runTask<std::vector<int>>(runtime, [path, offset, byteCount] {
    const auto bytes = readRange(path, static_cast<std::int64_t>(offset), byteCount);
    return std::vector<int>(bytes.begin(), bytes.end());
  });
}

react::AsyncPromise<std::string> FilesModule::readText(jsi::Runtime& runtime,
                                                       const std::string& path) {
  return tasks_.runTask<std::string>(runtime, [path] {
    const auto bytes = readRange(path, 0, std::filesystem::file_size(path));
    return std::string(bytes.begin(), bytes.end());
  });
}

react::AsyncPromise<> FilesModule::writeText(jsi::Runtime& runtime, const std::string& path,
                                             const std::string& text) {
  return tasks_.runTask<>(runtime, [path, text] {
    File file(path, File::Access::create);
    file.write(0, std::vector<std::uint8_t>(text.begin(), text.end()));
    file.commit();
  });
}

react::AsyncPromise<std::vector<std::string>> FilesModule::listDirectory(jsi::Runtime& runtime,
                                                                         const std::string& path) {
  return tasks_.runTask<std::vector<std::string>>(runtime, [path] {
    std::vector<std::string> names;
    if (!std::filesystem::exists(path)) return names;
    for (const auto& entry : std::filesystem::directory_iterator(path)) {
      names.push_back(entry.path().filename().string());
    }
    return names;
  });
}

react::AsyncPromise<> FilesModule::createDirectory(jsi::Runtime& runtime, const std::string& path) {
  return tasks_.runTask<>(runtime, [path] { std::filesystem::create_directories(path); });
}

react::AsyncPromise<> FilesModule::removePath(jsi::Runtime& runtime, const std::string& path) {
  return tasks_.runTask<>(runtime, [path] { std::filesystem::remove_all(path); });
}

}  // namespace nilas
