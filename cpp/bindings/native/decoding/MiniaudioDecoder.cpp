#include <audioapi/libs/miniaudio/decoders/libopus/miniaudio_libopus.h>
#include <audioapi/libs/miniaudio/decoders/libvorbis/miniaudio_libvorbis.h>
#include <audioapi/libs/miniaudio/miniaudio.h>

#include <array>
#include <utility>
#include <vector>

#include "bindings/native/decoding/DecoderBackends.h"

namespace nilas {
namespace {

/// Calls miniaudio directly: react-native-audio-api's wrapper crashes on an undecodable file.
class MiniaudioDecoder final : public SongDecoder {
 public:
  explicit MiniaudioDecoder(std::string path) : path_(std::move(path)) {
    std::array backends{ma_decoding_backend_libvorbis, ma_decoding_backend_libopus};
    // Zeros keep the file's channel count and rate. Vorbis channels are reordered to WAV order.
    ma_decoder_config config = ma_decoder_config_init(ma_format_f32, 0, 0);
    config.ppCustomBackendVTables = backends.data();
    config.customBackendCount = backends.size();
    checkResult(ma_decoder_init_file(path_.c_str(), &config, &decoder_), "open");
  }

  ~MiniaudioDecoder() override { ma_decoder_uninit(&decoder_); }
  MiniaudioDecoder(const MiniaudioDecoder&) = delete;
  MiniaudioDecoder& operator=(const MiniaudioDecoder&) = delete;

  SongFormat getFormat() const override {
    return {static_cast<double>(decoder_.outputSampleRate),
            static_cast<int>(decoder_.outputChannels)};
  }

  std::int64_t countFrames() override {
    std::int64_t frameCount = getHeaderFrameCount();
    if (frameCount > 0) return frameCount;

    MiniaudioDecoder scanner(path_);
    for (auto block = scanner.readBlock(); !block.empty(); block = scanner.readBlock()) {
      frameCount += getBlockFrameCount(block);
    }
    return frameCount;
  }

  void skipToFrame(std::int64_t frameIndex) override {
    if (frameIndex == 0) return;
    // A seek fails past the last frame, which a truncated file has earlier than its header says.
    ended_ = ma_decoder_seek_to_pcm_frame(&decoder_, frameIndex) != MA_SUCCESS;
  }

  std::span<const float> readBlock() override {
    if (ended_) return {};
    samples_.resize(std::size_t{kBlockFrameCount} * decoder_.outputChannels);
    ma_uint64 frameCount = 0;
    const ma_result result =
        ma_decoder_read_pcm_frames(&decoder_, samples_.data(), kBlockFrameCount, &frameCount);
    if (frameCount == 0 && result != MA_AT_END) checkResult(result, "decode");
    return std::span(samples_).first(frameCount * decoder_.outputChannels);
  }

 private:
  /// Returns 0 for a file that was written as a stream.
  std::int64_t getHeaderFrameCount() {
    ma_uint64 frameCount = 0;
    ma_decoder_get_length_in_pcm_frames(&decoder_, &frameCount);
    return static_cast<std::int64_t>(frameCount);
  }

  void checkResult(ma_result result, const char* operation) const {
    if (result == MA_SUCCESS) return;
    throw std::runtime_error(std::string("Cannot ") + operation + " " + path_ + ": " +
                             ma_result_description(result));
  }

  std::string path_;
  ma_decoder decoder_{};
  bool ended_ = false;
  std::vector<float> samples_;
};

}  // namespace

std::unique_ptr<SongDecoder> openMiniaudioDecoder(const std::string& path) {
  return std::make_unique<MiniaudioDecoder>(path);
}

}  // namespace nilas
