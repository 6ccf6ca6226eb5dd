#pragma once

#include <bit>
#include <cstddef>
#include <cstring>
#include <string>
#include <string_view>

namespace nilas {

static_assert(std::endian::native == std::endian::little, "numbers are copied without swapping");

template <typename Number>
void appendLittleEndian(std::string& bytes, Number number) {
  bytes.append(reinterpret_cast<const char*>(&number), sizeof(number));
}

/// The caller checks that `bytes` holds a whole Number at `offset`.
template <typename Number>
Number readLittleEndian(std::string_view bytes, std::size_t offset) {
  Number number;
  std::memcpy(&number, bytes.data() + offset, sizeof(number));
  return number;
}

}  // namespace nilas
