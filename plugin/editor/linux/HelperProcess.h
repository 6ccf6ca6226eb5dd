#pragma once

#include <sys/types.h>

#include <cstdint>
#include <memory>

#include "editor/linux/MessageSocket.h"

namespace nilas {

/// The process that shows the page. WebKitGTK cannot share a process with a host that uses another
/// version of GTK, and this way it cannot crash the host either.
class HelperProcess {
 public:
  /// Starts the embedded helper inside the X11 window `parentWindow`. Throws std::system_error.
  explicit HelperProcess(std::uint32_t parentWindow);
  /// Kills the helper with its children, and reaps it.
  ~HelperProcess();
  HelperProcess(const HelperProcess&) = delete;
  HelperProcess& operator=(const HelperProcess&) = delete;

  MessageSocket& getSocket() { return *socket_; }

 private:
  std::unique_ptr<MessageSocket> socket_;
  pid_t processId_;
};

}  // namespace nilas
