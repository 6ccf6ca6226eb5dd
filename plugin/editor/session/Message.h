#pragma once

#include <optional>
#include <string>
#include <string_view>

// A message is one line of ASCII fields, separated by single spaces. A field is a name, a decimal
// number or base64 bytes. src/audio/plugin/message.ts is the page's side of this format.

namespace nilas {

/// Reads fields in order. Each method throws std::invalid_argument on a missing or invalid field.
class MessageReader {
 public:
  /// `message` must outlive the reader.
  explicit MessageReader(std::string_view message) : remainder_(message) {}

  std::string_view readName();
  int readInteger();
  bool readFlag();
  /// The result is finite.
  double readNumber();
  std::string readBytes();
  /// Throws if a field is left.
  void expectEnd() const;

 private:
  std::optional<std::string_view> remainder_;
};

class MessageWriter {
 public:
  explicit MessageWriter(std::string_view name) : text_(name) {}

  MessageWriter& addInteger(long long value);
  /// Keeps six significant digits, so that the float nearest to 0.2 arrives as 0.2.
  MessageWriter& addNumber(double value);
  MessageWriter& addBytes(std::string_view bytes);
  const std::string& getText() const { return text_; }

 private:
  MessageWriter& addField(std::string_view field);

  std::string text_;
};

}  // namespace nilas
