#pragma once

#include <filesystem>
#include <string>
#include <string_view>
#include <utility>

namespace nilas {

/// `$XDG_CONFIG_HOME/Nilas` on Linux, and `~/Library/Application Support/Nilas` on Apple systems.
std::filesystem::path getUserStorageDirectory();

/// Small files in one directory, shared by every plugin instance in every process.
/// Methods throw on an I/O failure, and on a `name` with anything but letters, digits and hyphens.
class FileStore {
 public:
  /// The directory is created by the first write.
  explicit FileStore(std::filesystem::path directory) : directory_(std::move(directory)) {}

  /// A file that does not exist reads as empty.
  std::string read(std::string_view name) const;

  /// Atomically replaces the file if it still holds `expected`. Returns false if it does not, or if
  /// another writer has the lock: the host's UI thread never waits for one.
  bool compareAndSwap(std::string_view name, std::string_view expected,
                      std::string_view contents) const;

 private:
  std::filesystem::path getPath(std::string_view name) const;

  std::filesystem::path directory_;
};

}  // namespace nilas
