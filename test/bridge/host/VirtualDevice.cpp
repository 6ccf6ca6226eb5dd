#include "VirtualDevice.h"

#include <audioapi/core/utils/Constants.h>

#include <chrono>
#include <cmath>
#include <numbers>
#include <utility>

namespace nilas::test {
namespace {

constexpr int kBlockSize = audioapi::RENDER_QUANTUM_SIZE;
constexpr int kBlocksPerCallback = 4;
constexpr double kInputAmplitude = 0.25;

}  // namespace

VirtualDevice& VirtualDevice::getInstance() {
  static VirtualDevice device;
  return device;
}

VirtualDevice::VirtualDevice()
    : outputBuffer_(std::make_shared<audioapi::DSPAudioBuffer>(kBlockSize, 2, kSampleRate)),
      thread_([this] { runClock(); }) {}

VirtualDevice::~VirtualDevice() {
  stopping_ = true;
  thread_.join();
}

void VirtualDevice::setRenderCallback(RenderCallback callback) {
  const std::lock_guard lock(mutex_);
  renderCallback_ = std::move(callback);
}

void VirtualDevice::setInputCallback(InputCallback callback) {
  const std::lock_guard lock(mutex_);
  inputCallback_ = std::move(callback);
}

bool VirtualDevice::isOutputRunning() {
  const std::lock_guard lock(mutex_);
  return renderCallback_ != nullptr;
}

bool VirtualDevice::isInputRunning() {
  const std::lock_guard lock(mutex_);
  return inputCallback_ != nullptr;
}

void VirtualDevice::setInputFrequencies(std::vector<double> frequenciesHz) {
  const std::lock_guard lock(mutex_);
  inputFrequenciesHz_ = std::move(frequenciesHz);
}

int VirtualDevice::getInputChannelCount() {
  const std::lock_guard lock(mutex_);
  return static_cast<int>(inputFrequenciesHz_.size());
}

void VirtualDevice::captureOutput(std::size_t frameCount, CaptureCallback callback) {
  const std::lock_guard lock(mutex_);
  capturedSamples_.clear();
  captureSampleCount_ = 2 * frameCount;
  captureCallback_ = std::move(callback);
}

// The clock never catches up after a late wake-up, so a loaded machine slows audio time down
// instead of starving the decoder thread.
void VirtualDevice::runClock() {
  while (!stopping_) {
    const std::chrono::duration<double> period(kBlocksPerCallback * kBlockSize / kSampleRate);
    const auto deadline = std::chrono::steady_clock::now() + period / clockSpeed_.load();
    for (int blockIndex = 0; blockIndex < kBlocksPerCallback; ++blockIndex) {
      const std::lock_guard lock(mutex_);
      if (inputCallback_) renderInput();
      if (renderCallback_) renderOutput();
      frameIndex_ += kBlockSize;
    }
    std::this_thread::sleep_until(deadline);
  }
}

void VirtualDevice::renderInput() {
  std::vector<float> samples(kBlockSize);
  for (std::size_t channel = 0; channel < inputFrequenciesHz_.size(); ++channel) {
    const double phaseStep = 2.0 * std::numbers::pi * inputFrequenciesHz_[channel] / kSampleRate;
    for (int index = 0; index < kBlockSize; ++index) {
      const double phase = phaseStep * static_cast<double>(frameIndex_ + index);
      samples[index] = static_cast<float>(kInputAmplitude * std::sin(phase));
    }
    inputCallback_(channel, samples);
  }
}

void VirtualDevice::renderOutput() {
  renderCallback_(outputBuffer_, kBlockSize);
  if (!captureCallback_) return;

  const std::size_t offset = capturedSamples_.size();
  capturedSamples_.resize(offset + std::size_t{2} * kBlockSize);
  outputBuffer_->interleaveTo(&capturedSamples_[offset], kBlockSize);
  if (capturedSamples_.size() >= captureSampleCount_) {
    capturedSamples_.resize(captureSampleCount_);
    std::exchange(captureCallback_, nullptr)(capturedSamples_);
  }
}

}  // namespace nilas::test
