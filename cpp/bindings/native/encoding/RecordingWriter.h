#pragma once

#include <functional>
#include <optional>
#include <string>
#include <vector>

#include "bindings/native/encoding/WavFileWriter.h"
#include "bindings/native/threading/PeriodicThread.h"
#include "player/RecordingTap.h"

namespace nilas {

/// Streams a RecordingTap to a WAV on its own thread. If `finish` never runs, `repairWavFile`
/// recovers everything but the last write interval.
class RecordingWriter {
 public:
  /// Called at most once, when a write fails. What was written until then is kept.
  using FailureHandler = std::function<void(const std::string& cause)>;

  /// Throws WriteError if the file cannot be created.
  RecordingWriter(RecordingTap& tap, const std::string& path, int sampleRate,
                  FailureHandler onFailure);

  /// Writes what the tap still holds. Throws WriteError if the file cannot be closed.
  void finish();

 private:
  /// Returns false once a write has failed.
  bool drainTap();

  RecordingTap& tap_;
  WavFileWriter file_;
  FailureHandler onFailure_;
  std::vector<float> samples_;
  bool failed_ = false;
  std::optional<PeriodicThread> thread_;
};

}  // namespace nilas
