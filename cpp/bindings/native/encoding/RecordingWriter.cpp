#include "bindings/native/encoding/RecordingWriter.h"

#include <utility>

namespace nilas {
namespace {

constexpr std::chrono::milliseconds kWriteInterval{100};
constexpr int kWriteFrameCount = 8192;
constexpr std::size_t kSamplesPerFrame = 2;

}  // namespace

RecordingWriter::RecordingWriter(RecordingTap& tap, const std::string& path, int sampleRate,
                                 FailureHandler onFailure)
    : tap_(tap),
      file_(path, sampleRate),
      onFailure_(std::move(onFailure)),
      samples_(kWriteFrameCount * kSamplesPerFrame) {
  tap_.start();
  thread_.emplace(kWriteInterval, [this] { return drainTap(); });
}

void RecordingWriter::finish() {
  tap_.stop();
  thread_.reset();
  if (!failed_) drainTap();
  file_.finish();
}

bool RecordingWriter::drainTap() {
  try {
    while (const int frameCount = tap_.read(samples_.data(), kWriteFrameCount)) {
      file_.write(std::span(samples_).first(frameCount * kSamplesPerFrame));
    }
    if (tap_.hasOverflowed()) throw WriteError("Storage is too slow for the recording");
  } catch (const WriteError& error) {
    failed_ = true;
    tap_.stop();
    onFailure_(error.what());
  }
  return !failed_;
}

}  // namespace nilas
