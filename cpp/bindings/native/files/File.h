#pragma once

#include <cstdint>
#include <span>
#include <stdexcept>
#include <string>

namespace nilas {

/// Storage refused to create, write or close a file.
class WriteError : public std::runtime_error {
 public:
  using std::runtime_error::runtime_error;
};

/// An unbuffered file, so that what `write` accepted survives a killed process. A writable file
/// throws WriteError on any failure, and a read-only one throws std::runtime_error.
class File {
 public:
  enum class Access : std::uint8_t { read, create, update };

  File(std::string path, Access access);
  ~File();
  File(const File&) = delete;
  File& operator=(const File&) = delete;

  /// Returns the byte count read, which is less than `bytes.size()` only at the end of the file.
  std::size_t read(std::int64_t offset, std::span<std::uint8_t> bytes) const;
  void write(std::int64_t offset, std::span<const std::uint8_t> bytes) const;
  std::int64_t getByteCount() const;
  /// Flushes to storage and closes. Unlike the destructor, it reports a deferred write failure.
  void commit();

 private:
  [[noreturn]] void throwLastError(const char* operation) const;

  std::string path_;
  Access access_;
  int descriptor_;
};

}  // namespace nilas
