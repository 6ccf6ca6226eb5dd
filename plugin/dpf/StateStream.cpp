#include "dpf/StateStream.h"

#include <optional>
#include <string>

namespace nilas {
namespace {

/// A host may move any part of what is asked for. Returns the total that it moved.
std::size_t transferAll(std::string& bytes, const StreamTransfer& transfer) {
  std::size_t offset = 0;
  while (offset < bytes.size()) {
    const std::int64_t byteCount = transfer(bytes.data() + offset, bytes.size() - offset);
    if (byteCount <= 0) break;
    offset += static_cast<std::size_t>(byteCount);
  }
  return offset;
}

}  // namespace

bool writeState(const HostedEffect& effect, const StreamTransfer& write) {
  std::string bytes = encodeHostState(effect.saveState());
  return transferAll(bytes, write) == bytes.size();
}

bool readState(HostedEffect& effect, const StreamTransfer& read) {
  std::string bytes(kMaxHostStateBytes, '\0');
  bytes.resize(transferAll(bytes, read));
  const std::optional<HostState> state = decodeHostState(bytes);
  if (!state) {
    effect.reportStateError();
    return false;
  }
  effect.restoreState(*state);
  return true;
}

}  // namespace nilas
