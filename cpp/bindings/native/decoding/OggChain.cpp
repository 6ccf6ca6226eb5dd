#include "bindings/native/decoding/OggChain.h"

#include <set>
#include <string_view>
#include <vector>

#include "bindings/native/files/File.h"

namespace nilas {
namespace {

using namespace std::string_view_literals;

constexpr std::size_t kWindowSize = 1 << 18;
/// The first page of a stream has one segment, which holds the identification packet.
constexpr auto kFirstPageSignature = "OggS\0\2"sv;
constexpr std::size_t kPacketOffset = 28;
constexpr std::size_t kMinFirstPageSize = kPacketOffset + 16;

/// The bytes that hold the channel count and, for Vorbis, the sample rate. Empty for other codecs.
std::string_view getFormatFields(std::string_view packet) {
  if (packet.starts_with("\1vorbis")) return packet.substr(11, 5);
  return packet.starts_with("OpusHead") ? packet.substr(9, 1) : "";
}

}  // namespace

bool hasMixedOggFormats(const std::string& path) {
  const File file(path, File::Access::read);
  std::vector<std::uint8_t> bytes(kWindowSize + kMinFirstPageSize);
  std::set<std::string> formats;
  for (std::int64_t offset = 0; offset < file.getByteCount(); offset += kWindowSize) {
    const std::string_view window(reinterpret_cast<const char*>(bytes.data()),
                                  file.read(offset, bytes));
    for (std::size_t page = window.find(kFirstPageSignature);
         page != std::string_view::npos && page + kMinFirstPageSize <= window.size();
         page = window.find(kFirstPageSignature, page + 1)) {
      formats.emplace(getFormatFields(window.substr(page + kPacketOffset)));
    }
  }
  formats.erase("");
  return formats.size() > 1;
}

}  // namespace nilas
