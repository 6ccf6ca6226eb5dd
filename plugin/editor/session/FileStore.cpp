#include "editor/session/FileStore.h"

#include <fcntl.h>
#include <pwd.h>
#include <sys/file.h>
#include <sys/stat.h>

#include <array>
#include <cstdlib>
#include <stdexcept>

#include "editor/session/FileDescriptor.h"

namespace nilas {
namespace {

namespace fs = std::filesystem;

constexpr std::string_view kNameCharacters =
    "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-";
/// Room for about 25,000 presets.
constexpr std::size_t kMaxFileBytes = std::size_t{16} << 20;

void checkFileSize(std::size_t byteCount) {
  if (byteCount > kMaxFileBytes) throw std::length_error("storage file exceeds 16 MiB");
}

fs::path getHomeDirectory() {
  if (const char* home = std::getenv("HOME")) return home;
  const passwd* user = getpwuid(getuid());
  return user != nullptr ? user->pw_dir : "/";
}

FileDescriptor createFile(const fs::path& path) {
  const int descriptor = ::open(path.c_str(), O_WRONLY | O_CREAT | O_TRUNC | O_CLOEXEC, 0644);
  return FileDescriptor(checkSystemCall(descriptor, "open"));
}

/// A reader, or a crash at any point, sees the whole old file or the whole new one.
void replaceFile(const fs::path& path, std::string_view contents) {
  // A rename neither respects nor keeps the permissions of the file that it replaces.
  const fs::file_status status = fs::status(path);
  if (fs::exists(status) && (status.permissions() & fs::perms::owner_write) == fs::perms::none) {
    throw std::runtime_error("storage file is read-only");
  }
  const fs::path temporaryPath = path.string() + ".tmp";
  try {
    const FileDescriptor file = createFile(temporaryPath);
    // A file system without permissions may refuse this, and can still take the file.
    if (fs::exists(status)) ::fchmod(file.get(), static_cast<mode_t>(status.permissions()));
    file.writeAll(contents);
    checkSystemCall(::fsync(file.get()), "fsync");
    fs::rename(temporaryPath, path);
  } catch (const std::system_error&) {
    ::unlink(temporaryPath.c_str());
    throw;
  }
}

}  // namespace

fs::path getUserStorageDirectory() {
#ifdef __APPLE__
  return getHomeDirectory() / "Library/Application Support/Nilas";
#else
  const char* configHome = std::getenv("XDG_CONFIG_HOME");
  const bool isValid = configHome != nullptr && fs::path(configHome).is_absolute();
  return (isValid ? configHome : getHomeDirectory() / ".config") / "Nilas";
#endif
}

std::string FileStore::read(std::string_view name) const {
  const fs::path path = getPath(name);
  const int descriptor = ::open(path.c_str(), O_RDONLY | O_CLOEXEC);
  if (descriptor < 0 && errno == ENOENT) return {};
  const FileDescriptor file(checkSystemCall(descriptor, "open"));

  std::string contents;
  std::array<char, 16384> buffer;
  while (const ssize_t byteCount = ::read(file.get(), buffer.data(), buffer.size())) {
    contents.append(buffer.data(), checkSystemCall(byteCount, "read"));
    checkFileSize(contents.size());
  }
  return contents;
}

bool FileStore::compareAndSwap(std::string_view name, std::string_view expected,
                               std::string_view contents) const {
  const fs::path path = getPath(name);
  checkFileSize(contents.size());
  fs::create_directories(directory_);

  // flock, unlike fcntl, also excludes other instances in this process.
  const FileDescriptor lockFile = createFile(directory_ / ".lock");
  const int lockResult = ::flock(lockFile.get(), LOCK_EX | LOCK_NB);
  if (lockResult < 0 && errno == EWOULDBLOCK) return false;
  checkSystemCall(lockResult, "flock");

  if (read(name) != expected) return false;
  // Resolving the path keeps a symbolic link, such as one into a synchronized directory.
  replaceFile(fs::weakly_canonical(path), contents);
  return true;
}

fs::path FileStore::getPath(std::string_view name) const {
  if (name.empty() || name.find_first_not_of(kNameCharacters) != std::string_view::npos) {
    throw std::invalid_argument("storage name must consist of letters, digits and hyphens");
  }
  return directory_ / (std::string(name) + ".json");
}

}  // namespace nilas
