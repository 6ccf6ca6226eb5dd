#include "editor/linux/MessageSocket.h"

#include <sys/socket.h>

#include <array>
#include <utility>

namespace nilas {
namespace {

/// More than the longest message, a swap of the largest storage file.
constexpr std::size_t kMaxUnsentBytes = std::size_t{64} << 20;

}  // namespace

void MessageSocket::send(std::string_view message) {
  if (!isOpen_) return;
  unsentBytes_ += message;
  unsentBytes_ += '\n';
  flush();
  if (unsentBytes_.size() > kMaxUnsentBytes) isOpen_ = false;
}

void MessageSocket::flush() {
  if (unsentBytes_.empty()) return;
  const ssize_t byteCount = ::send(descriptor_.get(), unsentBytes_.data(), unsentBytes_.size(),
                                   MSG_DONTWAIT | MSG_NOSIGNAL);
  // `receive` detects a closed peer, after the last messages that it sent.
  if (byteCount > 0) unsentBytes_.erase(0, byteCount);
}

std::vector<std::string> MessageSocket::receive() {
  std::vector<std::string> messages;
  std::array<char, 65536> buffer;
  while (true) {
    const ssize_t byteCount = ::recv(descriptor_.get(), buffer.data(), buffer.size(), MSG_DONTWAIT);
    if (byteCount == 0 || (byteCount < 0 && errno != EAGAIN)) isOpen_ = false;
    if (byteCount <= 0) return messages;
    for (const char byte : std::string_view(buffer.data(), byteCount)) {
      if (byte == '\n') {
        messages.push_back(std::exchange(partialMessage_, {}));
      } else {
        partialMessage_ += byte;
      }
    }
  }
}

}  // namespace nilas
