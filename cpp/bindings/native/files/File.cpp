#include "bindings/native/files/File.h"

#include <fcntl.h>
#include <sys/stat.h>
#include <unistd.h>

#include <cerrno>
#include <system_error>
#include <utility>

static_assert(sizeof(off_t) == 8, "Files exceed 2 GB: define _FILE_OFFSET_BITS=64 on 32-bit ABIs");

namespace nilas {
namespace {

int getOpenFlags(File::Access access) {
  if (access == File::Access::read) return O_RDONLY;
  return access == File::Access::create ? O_RDWR | O_CREAT | O_TRUNC : O_RDWR;
}

}  // namespace

File::File(std::string path, Access access)
    : path_(std::move(path)),
      access_(access),
      descriptor_(::open(path_.c_str(), getOpenFlags(access) | O_CLOEXEC, S_IRUSR | S_IWUSR)) {
  if (descriptor_ < 0) throwLastError("open");
}

File::~File() {
  if (descriptor_ >= 0) ::close(descriptor_);
}

std::size_t File::read(std::int64_t offset, std::span<std::uint8_t> bytes) const {
  std::span<std::uint8_t> remaining = bytes;
  while (!remaining.empty()) {
    const ssize_t byteCount = ::pread(descriptor_, remaining.data(), remaining.size(), offset);
    if (byteCount < 0) throwLastError("read");
    if (byteCount == 0) break;
    remaining = remaining.subspan(byteCount);
    offset += byteCount;
  }
  return bytes.size() - remaining.size();
}

void File::write(std::int64_t offset, std::span<const std::uint8_t> bytes) const {
  while (!bytes.empty()) {
    const ssize_t byteCount = ::pwrite(descriptor_, bytes.data(), bytes.size(), offset);
    if (byteCount <= 0) throwLastError("write");
    bytes = bytes.subspan(byteCount);
    offset += byteCount;
  }
}

std::int64_t File::getByteCount() const {
  struct stat status{};
  if (::fstat(descriptor_, &status) != 0) throwLastError("stat");
  return status.st_size;
}

void File::commit() {
  if (::fsync(descriptor_) != 0) throwLastError("flush");
  if (::close(std::exchange(descriptor_, -1)) != 0) throwLastError("close");
}

void File::throwLastError(const char* operation) const {
  const std::string cause = std::generic_category().message(errno);
  const std::string message = std::string("Cannot ") + operation + " " + path_ + ": " + cause;
  if (access_ == Access::read) throw std::runtime_error(message);
  throw WriteError(message);
}

}  // namespace nilas
