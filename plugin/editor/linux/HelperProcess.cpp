#include "editor/linux/HelperProcess.h"

#include <fcntl.h>
#include <spawn.h>
#include <sys/mman.h>
#include <sys/socket.h>
#include <sys/wait.h>

#include <algorithm>
#include <array>
#include <csignal>
#include <string>
#include <vector>

#include "editor/EmbeddedFiles.h"

namespace nilas {
namespace {

constexpr const char* kProcessName = "nilas-editor";

/// Hosts point these at the libraries that they bundle, which break the system's WebKitGTK.
constexpr std::array kHostVariablePrefixes{
    "LD_LIBRARY_PATH=", "LD_PRELOAD=", "GTK_", "GDK_", "GIO_", "PANGO_", "FONTCONFIG_"};

/// Returns a null-terminated list.
std::vector<char*> createHelperEnvironment() {
  std::vector<char*> variables;
  for (char** entry = environ; *entry != nullptr; ++entry) {
    const std::string_view variable = *entry;
    const auto isPrefix = [&](const char* prefix) { return variable.starts_with(prefix); };
    if (std::ranges::none_of(kHostVariablePrefixes, isPrefix)) variables.push_back(*entry);
  }
  variables.push_back(nullptr);
  return variables;
}

/// Returns the helper as an anonymous file, on a descriptor that the socket will not replace.
FileDescriptor createHelperExecutable() {
  const FileDescriptor file(
      checkSystemCall(memfd_create(kProcessName, MFD_CLOEXEC), "memfd_create"));
  file.writeAll(getHelperExecutable());
  const int descriptor = fcntl(file.get(), F_DUPFD_CLOEXEC, kHelperSocketDescriptor + 1);
  return FileDescriptor(checkSystemCall(descriptor, "fcntl"));
}

pid_t spawnHelper(const FileDescriptor& socket, std::uint32_t parentWindow) {
  const FileDescriptor executable = createHelperExecutable();
  const std::string executablePath = "/proc/self/fd/" + std::to_string(executable.get());
  std::string nameArgument = kProcessName;
  std::string windowArgument = std::to_string(parentWindow);
  const std::array<char*, 3> arguments{nameArgument.data(), windowArgument.data(), nullptr};
  const std::vector<char*> environment = createHelperEnvironment();

  posix_spawn_file_actions_t actions;
  posix_spawn_file_actions_init(&actions);
  posix_spawn_file_actions_adddup2(&actions, socket.get(), kHelperSocketDescriptor);

  // A process group of its own lets one signal reach WebKit's child processes too.
  posix_spawnattr_t attributes;
  posix_spawnattr_init(&attributes);
  posix_spawnattr_setflags(&attributes, POSIX_SPAWN_SETPGROUP | POSIX_SPAWN_SETSIGMASK);
  sigset_t blockedSignals;
  sigemptyset(&blockedSignals);
  posix_spawnattr_setsigmask(&attributes, &blockedSignals);

  pid_t processId = 0;
  const int errorCode = posix_spawn(&processId, executablePath.c_str(), &actions, &attributes,
                                    arguments.data(), environment.data());
  posix_spawnattr_destroy(&attributes);
  posix_spawn_file_actions_destroy(&actions);
  if (errorCode != 0) throw std::system_error(errorCode, std::generic_category(), "posix_spawn");
  return processId;
}

}  // namespace

HelperProcess::HelperProcess(std::uint32_t parentWindow) {
  std::array<int, 2> ends{};
  checkSystemCall(socketpair(AF_UNIX, SOCK_STREAM | SOCK_CLOEXEC, 0, ends.data()), "socketpair");
  socket_ = std::make_unique<MessageSocket>(ends[0]);
  processId_ = spawnHelper(FileDescriptor(ends[1]), parentWindow);
}

HelperProcess::~HelperProcess() {
  // A host that reaps all of its children may have freed the id for another process.
  siginfo_t status{};
  if (waitid(P_PID, processId_, &status, WEXITED | WNOHANG | WNOWAIT) != 0) return;
  kill(-processId_, SIGKILL);
  TEMP_FAILURE_RETRY(waitpid(processId_, nullptr, 0));
}

}  // namespace nilas
