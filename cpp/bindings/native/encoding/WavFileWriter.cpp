#include "bindings/native/encoding/WavFileWriter.h"

#include <iterator>

namespace nilas {

WavFileWriter::WavFileWriter(const std::string& path, int sampleRate)
    : file_(path, File::Access::create), header_(createWavHeader(sampleRate)) {
  file_.write(0, header_);
}

void WavFileWriter::write(std::span<const float> interleaved) {
  encoded_.resize(interleaved.size() * kWavBytesPerSample);
  encodeWavSamples(interleaved, encoded_.data());
  file_.write(byteCount_, encoded_);
  byteCount_ += std::ssize(encoded_);
}

void WavFileWriter::finish() {
  finalizeWavHeader(header_, file_.getByteCount());
  file_.write(0, header_);
  file_.commit();
}

double repairWavFile(const std::string& path) {
  File file(path, File::Access::update);
  WavHeader storedHeader;
  if (file.read(0, storedHeader) < storedHeader.size()) return 0.0;

  WavHeader header = storedHeader;
  const double durationSec = finalizeWavHeader(header, file.getByteCount());
  if (header != storedHeader) {
    file.write(0, header);
    file.commit();
  }
  return durationSec;
}

}  // namespace nilas
