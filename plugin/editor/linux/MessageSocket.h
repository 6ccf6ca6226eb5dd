#pragma once

#include <string>
#include <string_view>
#include <vector>

#include "editor/session/FileDescriptor.h"

// The plugin and its helper process exchange these messages, in the format of session/Message.h.
//
//   To the helper                       To the plugin
//   page <message for the page>         page <message from the page>
//   geometry <width> <height> <scale>   started
//   keyboardFocus <0 or 1>
//   saveFile <name> <contents>          fileSaved <error text, empty on success>

namespace nilas {

/// The helper's end of the socket.
inline constexpr int kHelperSocketDescriptor = 3;
inline constexpr std::string_view kPageMessagePrefix = "page ";

/// Newline-delimited messages over a stream socket. It never blocks and never raises SIGPIPE.
class MessageSocket {
 public:
  /// Takes ownership of `descriptor`.
  explicit MessageSocket(int descriptor) : descriptor_(descriptor) {}

  /// False once the peer has closed its end or has stopped reading for too long.
  bool isOpen() const { return isOpen_; }
  bool hasUnsentBytes() const { return !unsentBytes_.empty(); }

  /// What the socket cannot take now waits for `flush`.
  void send(std::string_view message);
  void flush();
  /// Returns the messages that have arrived whole.
  std::vector<std::string> receive();

 private:
  FileDescriptor descriptor_;
  std::string unsentBytes_;
  std::string partialMessage_;
  bool isOpen_ = true;
};

}  // namespace nilas
