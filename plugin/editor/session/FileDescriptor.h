#pragma once

#include <unistd.h>

#include <cerrno>
#include <string>
#include <string_view>
#include <system_error>

namespace nilas {

/// Returns the result of a system call, or throws std::system_error for errno if it failed.
template <typename Result>
Result checkSystemCall(Result result, const char* operation) {
  if (result < 0) throw std::system_error(errno, std::generic_category(), operation);
  return result;
}

/// Owns an open POSIX file descriptor.
class FileDescriptor {
 public:
  explicit FileDescriptor(int descriptor) : descriptor_(descriptor) {}
  ~FileDescriptor() { ::close(descriptor_); }
  FileDescriptor(const FileDescriptor&) = delete;
  FileDescriptor& operator=(const FileDescriptor&) = delete;

  int get() const { return descriptor_; }

  void writeAll(std::string_view bytes) const {
    while (!bytes.empty()) {
      const ssize_t byteCount = ::write(descriptor_, bytes.data(), bytes.size());
      bytes.remove_prefix(checkSystemCall(byteCount, "write"));
    }
  }

 private:
  int descriptor_;
};

}  // namespace nilas
