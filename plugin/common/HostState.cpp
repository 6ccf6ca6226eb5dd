#include "common/HostState.h"

#include <algorithm>
#include <cstdint>

#include "common/LittleEndian.h"

// Saved projects depend on this layout:
//   "NLS1", uint16 value count, uint16 preset id length, uint8 includesHostOnlyRows,
//   one float32 for each table row, the preset id in UTF-8, uint32 checksum of all before it.

namespace nilas {
namespace {

constexpr std::string_view kSignature = "NLS1";
constexpr std::size_t kValueCountOffset = 4;
constexpr std::size_t kPresetIdLengthOffset = 6;
constexpr std::size_t kHostOnlyFlagOffset = 8;
constexpr std::size_t kValuesOffset = 9;
constexpr std::size_t kMaxPresetIdBytes = 1024;

/// 32-bit FNV-1a.
std::uint32_t computeChecksum(std::string_view bytes) {
  std::uint32_t hash = 2166136261U;
  for (const char byte : bytes) hash = (hash ^ static_cast<std::uint8_t>(byte)) * 16777619U;
  return hash;
}

}  // namespace

HostState createHostState(const FactoryPreset& preset) {
  HostState state{.parameters = {}, .presetId = preset.id, .includesHostOnlyRows = false};
  for (int index = 0; index < kParameterCount; ++index) {
    state.parameters.set(static_cast<ParameterId>(index), preset.values[index]);
  }
  return state;
}

std::string encodeHostState(const HostState& state) {
  const std::string presetId = state.presetId.substr(0, kMaxPresetIdBytes);
  std::string bytes(kSignature);
  appendLittleEndian<std::uint16_t>(bytes, kParameterCount);
  appendLittleEndian(bytes, static_cast<std::uint16_t>(presetId.size()));
  appendLittleEndian<std::uint8_t>(bytes, state.includesHostOnlyRows ? 1 : 0);
  for (int index = 0; index < kParameterCount; ++index) {
    appendLittleEndian(bytes, state.parameters.get(static_cast<ParameterId>(index)));
  }
  bytes += presetId;
  appendLittleEndian(bytes, computeChecksum(bytes));
  return bytes;
}

std::optional<HostState> decodeHostState(std::string_view bytes) {
  if (bytes.size() < kValuesOffset || !bytes.starts_with(kSignature)) return std::nullopt;
  const int valueCount = readLittleEndian<std::uint16_t>(bytes, kValueCountOffset);
  const std::size_t presetIdLength = readLittleEndian<std::uint16_t>(bytes, kPresetIdLengthOffset);
  const std::size_t presetIdOffset = kValuesOffset + (valueCount * sizeof(float));
  const std::size_t checksumOffset = presetIdOffset + presetIdLength;
  if (bytes.size() < checksumOffset + sizeof(std::uint32_t)) return std::nullopt;
  const auto checksum = readLittleEndian<std::uint32_t>(bytes, checksumOffset);
  if (checksum != computeChecksum(bytes.substr(0, checksumOffset))) return std::nullopt;

  HostState state;
  state.presetId = bytes.substr(presetIdOffset, presetIdLength);
  state.includesHostOnlyRows = bytes[kHostOnlyFlagOffset] != 0;
  for (int index = 0; index < std::min(valueCount, kParameterCount); ++index) {
    const auto value = readLittleEndian<float>(bytes, kValuesOffset + (index * sizeof(float)));
    state.parameters.set(static_cast<ParameterId>(index), value);
  }
  return state;
}

}  // namespace nilas
