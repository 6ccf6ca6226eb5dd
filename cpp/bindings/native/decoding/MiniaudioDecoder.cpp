#include <audioapi/libs/miniaudio/decoders/libopus/miniaudio_libopus.h>
#include <audioapi/libs/miniaudio/decoders/libvorbis/miniaudio_libvorbis.h>
#include <audioapi/libs/miniaudio/miniaudio.h>

#include <array>
#include <utility>
#include <vector>

#include "bindings/native/decoding/DecoderBackends.h"

namespace nilas {
namespace {

/// In a FLAC without a seek table, about one of miniaudio's seeks in ten rescans the file from its
/// start. Decoding through shorter gaps than this limits a waveform to one pass over the file.
constexpr std::int64_t kMaxFlacSkipSec = 40;

/// Calls miniaudio directly: react-native-audio-api's wrapper crashes on an undecodable file.
class MiniaudioDecoder final : public SongDecoder {
 public:
  explicit MiniaudioDecoder(SongFile file) : file_(std::move(file)) {
    // The Vorbis backend leaks when it refuses a file, so it is tried last and only on Ogg.
    std::array backends{ma_decoding_backend_libopus, ma_decoding_backend_libvorbis};
    // Zeros keep the file's channel count and rate. Vorbis channels are reordered to WAV order.
    ma_decoder_config config = ma_decoder_config_init(ma_format_f32, 0, 0);
    config.ppCustomBackendVTables = backends.data();
    config.customBackendCount = file_.container == "ogg" ? backends.size() : 0;
    checkResult(ma_decoder_init_file(file_.path.c_str(), &config, &decoder_), "open");
  }

  ~MiniaudioDecoder() override { ma_decoder_uninit(&decoder_); }
  MiniaudioDecoder(const MiniaudioDecoder&) = delete;
  MiniaudioDecoder& operator=(const MiniaudioDecoder&) = delete;

  SongFormat getFormat() const override {
    return {static_cast<double>(decoder_.outputSampleRate),
            static_cast<int>(decoder_.outputChannels)};
  }

  std::int64_t countFrames() override {
    // The header of a streamed file has no length, and that of a truncated file overstates it.
    const std::int64_t headerFrameCount = getHeaderFrameCount();
    if (headerFrameCount > 0 && containsFrame(headerFrameCount - 1)) return headerFrameCount;

    std::int64_t frameCount = 0;
    MiniaudioDecoder scanner(file_);
    for (auto block = scanner.readBlock(); !block.empty(); block = scanner.readBlock()) {
      frameCount += getBlockFrameCount(block);
    }
    return frameCount;
  }

  void skipToFrame(std::int64_t frameIndex) override {
    const std::int64_t skippedFrameCount = frameIndex - std::exchange(frameIndex_, frameIndex);
    if (skippedFrameCount == 0) return;
    const bool skipsByDecoding = file_.container == "flac" &&
                                 skippedFrameCount < kMaxFlacSkipSec * decoder_.outputSampleRate;
    const ma_result result =
        skipsByDecoding ? ma_decoder_read_pcm_frames(&decoder_, nullptr, skippedFrameCount, nullptr)
                        : ma_decoder_seek_to_pcm_frame(&decoder_, frameIndex);
    // Either call fails past the last frame.
    ended_ = result != MA_SUCCESS;
  }

  std::span<const float> readBlock() override {
    if (ended_) return {};
    samples_.resize(std::size_t{kBlockFrameCount} * decoder_.outputChannels);
    ma_uint64 frameCount = 0;
    const ma_result result =
        ma_decoder_read_pcm_frames(&decoder_, samples_.data(), kBlockFrameCount, &frameCount);
    if (frameCount == 0 && result != MA_AT_END) checkResult(result, "decode");
    frameIndex_ += static_cast<std::int64_t>(frameCount);
    return std::span(samples_).first(frameCount * decoder_.outputChannels);
  }

 private:
  bool containsFrame(std::int64_t frameIndex) const {
    MiniaudioDecoder scanner(file_);
    scanner.skipToFrame(frameIndex);
    return !scanner.readBlock().empty();
  }

  std::int64_t getHeaderFrameCount() {
    ma_uint64 frameCount = 0;
    ma_decoder_get_length_in_pcm_frames(&decoder_, &frameCount);
    return static_cast<std::int64_t>(frameCount);
  }

  void checkResult(ma_result result, const char* operation) const {
    if (result == MA_SUCCESS) return;
    throw std::runtime_error(std::string("Cannot ") + operation + " " + file_.path + ": " +
                             ma_result_description(result));
  }

  SongFile file_;
  ma_decoder decoder_{};
  std::int64_t frameIndex_ = 0;
  bool ended_ = false;
  std::vector<float> samples_;
};

}  // namespace

std::unique_ptr<SongDecoder> openMiniaudioDecoder(const SongFile& file) {
  return std::make_unique<MiniaudioDecoder>(file);
}

}  // namespace nilas
