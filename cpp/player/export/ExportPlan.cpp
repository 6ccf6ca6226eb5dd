#include "player/export/ExportPlan.h"

#include <algorithm>
#include <cmath>
#include <cstring>

namespace nilas {
namespace {

constexpr std::size_t kHeaderLength = sizeof(ExportHeader) / sizeof(double);
constexpr std::size_t kRowLength = 5;
constexpr double kMinFadeSeconds = 0.01;

std::int64_t toFrames(double seconds) {
  return std::llround(seconds * kExportSampleRate);
}

}  // namespace

ExportPlan decodeExportPlan(std::span<const double> values) {
  ExportHeader header;
  std::memcpy(static_cast<void*>(&header), values.data(),
              std::min(sizeof header, values.size_bytes()));

  ExportPlan plan;
  plan.source = static_cast<Source>(header.source);
  plan.sourceFrameCount = toFrames(header.lengthSec);
  plan.fileFrameCount = plan.sourceFrameCount + toFrames(header.tailSec);
  plan.fadeFrameCount = toFrames(std::max(header.tailSec, kMinFadeSeconds));
  for (std::size_t offset = kHeaderLength; offset + kRowLength <= values.size();
       offset += kRowLength) {
    const std::span<const double> row = values.subspan(offset, kRowLength);
    plan.commands.push_back(
        {toFrames(row[0]), {static_cast<CommandType>(row[1]), row[2], row[3], row[4]}});
  }
  return plan;
}

}  // namespace nilas
