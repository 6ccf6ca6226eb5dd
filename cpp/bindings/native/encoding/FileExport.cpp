#include "bindings/native/encoding/FileExport.h"

#include <filesystem>
#include <future>
#include <system_error>
#include <utility>

#include "bindings/native/decoding/SongDecoder.h"
#include "bindings/native/encoding/M4aFileWriter.h"
#include "bindings/native/encoding/WavFileWriter.h"
#include "player/export/ExportRenderer.h"

namespace nilas {
namespace {

constexpr double kProgressStep = 0.01;
/// Half a second of stereo.
constexpr std::size_t kBatchSampleCount = kExportSampleRate;

/// A temporary path beside `finalPath`. The destructor removes what `publish` did not move.
class PartialFile {
 public:
  explicit PartialFile(const std::string& finalPath)
      : finalPath_(finalPath), path_(finalPath + ".partial") {}

  ~PartialFile() {
    std::error_code ignored;
    std::filesystem::remove(path_, ignored);
  }

  PartialFile(const PartialFile&) = delete;
  PartialFile& operator=(const PartialFile&) = delete;

  const std::string& getPath() const { return path_; }

  void publish() const {
    std::error_code error;
    std::filesystem::rename(path_, finalPath_, error);
    if (error) throw WriteError("Cannot rename " + path_ + ": " + error.message());
  }

 private:
  std::string finalPath_;
  std::string path_;
};

std::unique_ptr<AudioFileWriter> createWriter(ExportEncoding encoding, const std::string& path) {
  if (encoding == ExportEncoding::m4a) return createM4aFileWriter(path, kExportSampleRate);
  return std::make_unique<WavFileWriter>(path, kExportSampleRate);
}

void supplySong(SongDecoder& decoder, ExportRenderer& renderer) {
  while (renderer.needsSong()) {
    const std::span<const float> block = decoder.readBlock();
    if (block.empty()) {
      renderer.endSong();
    } else {
      renderer.writeSong(block.data(), decoder.getBlockFrameCount(block));
    }
  }
}

/// `decoder` is null if the export has no song.
std::vector<float> renderBatch(SongDecoder* decoder, ExportRenderer& renderer) {
  std::vector<float> batch;
  while (batch.size() < kBatchSampleCount && !renderer.isFinished()) {
    if (decoder != nullptr) supplySong(*decoder, renderer);
    const std::span<const float> block = renderer.renderBlock();
    batch.insert(batch.end(), block.begin(), block.end());
  }
  return batch;
}

}  // namespace

bool renderFileExport(const FileExport& request, const CancellationFlag& cancelled,
                      const std::function<void(double)>& onProgress) {
  const auto decoder = request.song ? std::make_unique<SongDecoder>(*request.song) : nullptr;
  const auto renderer = std::make_unique<ExportRenderer>(
      request.plan, *request.hold, decoder ? decoder->getFormat() : SongFormat{});
  const PartialFile file(request.path);
  const auto writer = createWriter(request.encoding, file.getPath());

  // One batch is encoded and written on another thread while the next is rendered.
  std::future<void> pendingWrite;
  double reportedProgress = 0.0;
  while (!renderer->isFinished()) {
    if (cancelled) return false;
    std::vector<float> batch = renderBatch(decoder.get(), *renderer);
    if (pendingWrite.valid()) pendingWrite.get();
    pendingWrite = std::async(std::launch::async,
                              [&writer, batch = std::move(batch)] { writer->write(batch); });
    if (renderer->getProgress() >= reportedProgress + kProgressStep) {
      reportedProgress = renderer->getProgress();
      onProgress(reportedProgress);
    }
  }
  if (pendingWrite.valid()) pendingWrite.get();
  writer->finish();
  if (cancelled) return false;
  file.publish();
  return true;
}

}  // namespace nilas
