#pragma once

#include <cstdint>
#include <functional>
#include <memory>
#include <optional>
#include <string>
#include <vector>

#include "bindings/native/decoding/SongFile.h"
#include "bindings/native/threading/Cancellation.h"
#include "effect/HoldSnapshot.h"

namespace nilas {

enum class ExportEncoding : std::uint8_t { wav, m4a };

struct FileExport {
  /// Absolute. It is replaced only by a complete file.
  std::string path;
  ExportEncoding encoding = ExportEncoding::wav;
  std::vector<double> plan;
  std::shared_ptr<const HoldSnapshot> hold;
  std::optional<SongFile> song;
};

/// Renders on the calling thread, and calls `onProgress` with a fraction at most once a percent.
/// Returns false if cancelled. Throws WriteError, or what SongDecoder throws. Only a killed process
/// leaves the temporary file, `path` with ".partial" appended.
bool renderFileExport(const FileExport& request, const CancellationFlag& cancelled,
                      const std::function<void(double)>& onProgress);

}  // namespace nilas
