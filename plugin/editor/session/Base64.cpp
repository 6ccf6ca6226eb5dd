#include "editor/session/Base64.h"

#include <cstdint>

namespace nilas {
namespace {

constexpr std::string_view kAlphabet =
    "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/";

}  // namespace

std::string encodeBase64(std::string_view bytes) {
  std::string text;
  std::uint32_t bits = 0;
  int bitCount = 0;
  for (const char byte : bytes) {
    bits = (bits << 8) | static_cast<std::uint8_t>(byte);
    for (bitCount += 8; bitCount >= 6; bitCount -= 6) {
      text += kAlphabet[(bits >> (bitCount - 6)) & 0x3F];
    }
  }
  if (bitCount > 0) text += kAlphabet[(bits << (6 - bitCount)) & 0x3F];
  while (text.size() % 4 != 0) text += '=';
  return text;
}

std::optional<std::string> decodeBase64(std::string_view text) {
  if (text.size() % 4 != 0) return std::nullopt;
  for (int count = 0; count < 2 && text.ends_with('='); ++count) text.remove_suffix(1);

  std::string bytes;
  std::uint32_t bits = 0;
  int bitCount = 0;
  for (const char character : text) {
    const std::size_t digit = kAlphabet.find(character);
    if (digit == std::string_view::npos) return std::nullopt;
    bits = (bits << 6) | static_cast<std::uint32_t>(digit);
    bitCount += 6;
    if (bitCount >= 8) {
      bitCount -= 8;
      bytes += static_cast<char>(bits >> bitCount);
    }
  }
  return bytes;
}

}  // namespace nilas
