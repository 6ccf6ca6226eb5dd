#include <audioapi/libs/miniaudio/decoders/libopus/miniaudio_libopus.h>
#include <audioapi/libs/miniaudio/decoders/libvorbis/miniaudio_libvorbis.h>
#include <audioapi/libs/miniaudio/miniaudio.h>

#include <algorithm>
#include <array>
#include <utility>
#include <vector>

#include "bindings/native/decoding/DecoderBackends.h"

namespace nilas {
namespace {

/// Each corrupt Ogg packet fails one read. More failures in a row than this mean an I/O error.
constexpr int kMaxFailedReadCount = 1000;
/// 255 of the longest Vorbis packets.
constexpr int kMaxPageFrameCount = 255 * 4096;
/// The longest damaged span that a seek passes over.
constexpr int kMaxSkipSec = 600;
/// More frames than the longest song has.
constexpr std::int64_t kMaxSeekStep = std::int64_t{1} << 34;

/// Calls miniaudio directly: react-native-audio-api's wrapper crashes on an undecodable file.
class MiniaudioDecoder final : public BlockDecoder {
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
    const std::int64_t headerFrameCount = getHeaderFrameCount();
    // An Ogg's length comes from its last page, so it is true of a truncated file too.
    if (file_.container == "ogg") return headerFrameCount > 0 ? headerFrameCount : findSeekLimit();
    // The header of a streamed WAV has no length, and that of a truncated one overstates it.
    if (headerFrameCount > 0 && containsFrame(headerFrameCount - 1)) return headerFrameCount;

    std::int64_t frameCount = 0;
    MiniaudioDecoder scanner(file_);
    for (auto block = scanner.decodeBlock(); !block.samples.empty();
         block = scanner.decodeBlock()) {
      frameCount = getEndFrameIndex(block);
    }
    return frameCount;
  }

  void seekToFrame(std::int64_t frameIndex) override {
    ma_result result = ma_decoder_seek_to_pcm_frame(&decoder_, frameIndex);
    // A seek into an Ogg's lost pages fails, or ends after them.
    for (int skipSec = 1; result == MA_ERROR && file_.container == "ogg" && skipSec <= kMaxSkipSec;
         ++skipSec) {
      result = ma_decoder_seek_to_pcm_frame(
          &decoder_, frameIndex + std::int64_t{skipSec} * decoder_.outputSampleRate);
    }
    // It also fails past the last frame.
    ended_ = result != MA_SUCCESS;
    samples_.clear();
    frameIndex_ = std::max(frameIndex, getBlockPosition());
  }

  DecodedBlock decodeBlock() override {
    if (ended_) return {};
    samples_.clear();
    bool followsFailure = hasReadFailed_;
    for (int readCount = 0; appendFrames() && samples_.empty(); ++readCount) {
      if (readCount == kMaxFailedReadCount) checkResult(MA_ERROR, "decode");
      followsFailure = true;
    }
    // Vorbis learns its position only at the end of the first page after the lost ones.
    while (followsFailure && getBlockPosition() <= frameIndex_ &&
           getBlockFrameCount() < kMaxPageFrameCount) {
      if (!appendFrames() || hasReadFailed_) break;
    }

    const bool followsDamage = followsFailure && getBlockPosition() > frameIndex_;
    const DecodedBlock block{followsDamage ? getBlockPosition() : frameIndex_, samples_,
                             followsDamage};
    frameIndex_ = getEndFrameIndex(block);
    return block;
  }

 private:
  /// Returns false at the end of the file. A read that fails appends the frames before the damage.
  bool appendFrames() {
    const std::size_t sampleCount = samples_.size();
    samples_.resize(sampleCount + std::size_t{kBlockFrameCount} * decoder_.outputChannels);
    ma_uint64 frameCount = 0;
    const ma_result result = ma_decoder_read_pcm_frames(&decoder_, &samples_[sampleCount],
                                                        kBlockFrameCount, &frameCount);
    samples_.resize(sampleCount + frameCount * decoder_.outputChannels);
    hasReadFailed_ = result != MA_SUCCESS && result != MA_AT_END;
    return result != MA_AT_END;
  }

  std::int64_t getBlockFrameCount() const {
    return std::ssize(samples_) / getFormat().channelCount;
  }

  /// The Vorbis backend reports no length, but refuses to seek past it.
  std::int64_t findSeekLimit() {
    std::int64_t frameIndex = 0;
    for (std::int64_t step = kMaxSeekStep; step > 0; step /= 2) {
      if (ma_decoder_seek_to_pcm_frame(&decoder_, frameIndex + step) != MA_INVALID_ARGS)
        frameIndex += step;
    }
    return frameIndex;
  }

  bool containsFrame(std::int64_t frameIndex) const {
    MiniaudioDecoder scanner(file_);
    scanner.seekToFrame(frameIndex);
    return !scanner.decodeBlock().samples.empty();
  }

  /// Asks the backend, since the decoder's own cursor only counts the frames that it has returned.
  std::int64_t getBlockPosition() const {
    ma_uint64 frameIndex = 0;
    ma_data_source_get_cursor_in_pcm_frames(decoder_.pBackend, &frameIndex);
    return static_cast<std::int64_t>(frameIndex) - getBlockFrameCount();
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
  bool hasReadFailed_ = false;
  std::vector<float> samples_;
};

}  // namespace

std::unique_ptr<BlockDecoder> openMiniaudioDecoder(const SongFile& file) {
  return std::make_unique<MiniaudioDecoder>(file);
}

}  // namespace nilas
