#include "bindings/native/playback/DevicePlayer.h"

#include <algorithm>
#include <array>

namespace nilas {
namespace {

/// Covers the effect's latency and one snapshot interval. A knob drag pays for it on every frame.
constexpr double kSilentRenderSec = 0.1;
constexpr int kSilentBlockSize = 128;

}  // namespace

void DevicePlayer::renderInPlace(float* left, float* right, int frameCount) {
  if (processing_.test_and_set(std::memory_order_acquire)) {
    std::fill_n(left, frameCount, 0.0f);
    std::fill_n(right, frameCount, 0.0f);
    return;
  }
  const std::array<const float*, 2> inputs{left, right};
  if (player_.process(inputs.data(), inputs.size(), left, right, frameCount)) {
    snapshotPublished_ = true;
  }
  processing_.clear(std::memory_order_release);
}

void DevicePlayer::renderSilently() {
  const auto blockCount = static_cast<int>(kSilentRenderSec * sampleRate_ / kSilentBlockSize);
  for (int blockIndex = 0; blockIndex < blockCount; ++blockIndex) {
    std::array<float, kSilentBlockSize> left{};
    std::array<float, kSilentBlockSize> right{};
    renderInPlace(left.data(), right.data(), kSilentBlockSize);
  }
}

}  // namespace nilas
