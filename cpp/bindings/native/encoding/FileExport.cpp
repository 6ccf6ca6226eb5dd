#include "bindings/native/encoding/FileExport.h"

#include <filesystem>
#include <system_error>

#include "bindings/native/decoding/SongDecoder.h"
#include "bindings/native/encoding/M4aFileWriter.h"
#include "bindings/native/encoding/WavFileWriter.h"
#include "player/export/ExportRenderer.h"

namespace nilas {
namespace {

constexpr double kProgressStep = 0.01;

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

}  // namespace

bool renderFileExport(const FileExport& request, const CancellationFlag& cancelled,
                      const std::function<void(double)>& onProgress) {
  const auto decoder = request.song ? openSongDecoder(*request.song) : nullptr;
  const auto renderer = std::make_unique<ExportRenderer>(
      request.plan, *request.hold, decoder ? decoder->getFormat() : SongFormat{});
  const PartialFile file(request.path);
  const auto writer = createWriter(request.encoding, file.getPath());

  double reportedProgress = 0.0;
  while (!renderer->isFinished()) {
    if (cancelled) return false;
    if (decoder) supplySong(*decoder, *renderer);
    writer->write(renderer->renderBlock());
    if (renderer->getProgress() >= reportedProgress + kProgressStep) {
      reportedProgress = renderer->getProgress();
      onProgress(reportedProgress);
    }
  }
  writer->finish();
  if (cancelled) return false;
  file.publish();
  return true;
}

}  // namespace nilas
