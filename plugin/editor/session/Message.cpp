#include "editor/session/Message.h"

#include <cmath>
#include <locale>
#include <sstream>
#include <stdexcept>
#include <utility>

#include "editor/session/Base64.h"

namespace nilas {
namespace {

template <typename Number>
Number parseNumber(std::string_view field) {
  std::istringstream stream{std::string(field)};
  // The host's global locale may use a decimal comma.
  stream.imbue(std::locale::classic());
  Number number{};
  stream >> std::noskipws >> number;
  if (stream.fail() || !stream.eof() || !std::isfinite(number)) {
    throw std::invalid_argument("message field is not a number of the expected type");
  }
  return number;
}

}  // namespace

std::string_view MessageReader::readName() {
  if (!remainder_) throw std::invalid_argument("message has too few fields");
  const std::string_view text = *remainder_;
  const std::size_t separatorIndex = text.find(' ');
  if (separatorIndex == std::string_view::npos) {
    remainder_.reset();
  } else {
    remainder_ = text.substr(separatorIndex + 1);
  }
  return text.substr(0, separatorIndex);
}

int MessageReader::readInteger() {
  return parseNumber<int>(readName());
}

bool MessageReader::readFlag() {
  return parseNumber<bool>(readName());
}

double MessageReader::readNumber() {
  return parseNumber<double>(readName());
}

std::string MessageReader::readBytes() {
  std::optional<std::string> bytes = decodeBase64(readName());
  if (!bytes) throw std::invalid_argument("message field is not base64");
  return std::move(*bytes);
}

void MessageReader::expectEnd() const {
  if (remainder_) throw std::invalid_argument("message has too many fields");
}

MessageWriter& MessageWriter::addInteger(long long value) {
  return addField(std::to_string(value));
}

MessageWriter& MessageWriter::addNumber(double value) {
  std::ostringstream stream;
  stream.imbue(std::locale::classic());
  stream << value;
  return addField(stream.str());
}

MessageWriter& MessageWriter::addBytes(std::string_view bytes) {
  return addField(encodeBase64(bytes));
}

MessageWriter& MessageWriter::addField(std::string_view field) {
  text_ += ' ';
  text_ += field;
  return *this;
}

}  // namespace nilas
