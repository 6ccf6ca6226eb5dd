// Test doubles for the two classes that react-native-audio-api implements with AVAudioEngine. They
// define the library's own declarations over the VirtualDevice.

#include <audioapi/core/sources/RecorderAdapterNode.h>
#include <audioapi/ios/core/IOSAudioPlayer.h>
#include <audioapi/ios/core/IOSAudioRecorder.h>

#include "VirtualDevice.h"

namespace audioapi {
namespace {

using nilas::test::VirtualDevice;

constexpr std::size_t kAdapterFrameCount = 16384;

VirtualDevice& getDevice() {
  return VirtualDevice::getInstance();
}

}  // namespace

IOSAudioPlayer::IOSAudioPlayer(const VirtualDevice::RenderCallback& renderAudio,
                               float /*sampleRate*/, int channelCount,
                               std::atomic<uint32_t>& currentRenders)
    : renderAudio_(renderAudio), currentRenders_(currentRenders), channelCount_(channelCount) {}

IOSAudioPlayer::~IOSAudioPlayer() = default;

bool IOSAudioPlayer::start() {
  getDevice().setRenderCallback(renderAudio_);
  isRunning_ = true;
  return true;
}

void IOSAudioPlayer::stop() {
  if (isRunning_.exchange(false)) getDevice().setRenderCallback(nullptr);
}

bool IOSAudioPlayer::resume() {
  return start();
}
void IOSAudioPlayer::suspend() {
  stop();
}
void IOSAudioPlayer::cleanup() {
  stop();
}
bool IOSAudioPlayer::isRunning() const {
  return isRunning_;
}

IOSAudioRecorder::IOSAudioRecorder(const std::shared_ptr<AudioEventHandlerRegistry>& registry)
    : AudioRecorder(registry) {}

IOSAudioRecorder::~IOSAudioRecorder() = default;

void IOSAudioRecorder::connect(const std::shared_ptr<RecorderAdapterNode>& node) {
  const std::lock_guard lock(adapterNodeMutex_);
  adapterNode_ = node;
}

Result<NoneType, std::string> IOSAudioRecorder::start(const std::string& /*fileNameOverride*/) {
  const int channelCount = getDevice().getInputChannelCount();
  if (channelCount == 0) return Err("Audio input format is unavailable");

  const std::lock_guard lock(adapterNodeMutex_);
  adapterNode_->init(kAdapterFrameCount, channelCount, VirtualDevice::kSampleRate);
  getDevice().setInputCallback([adapter = adapterNode_](std::size_t channel, const auto& samples) {
    if (channel >= adapter->buff_.size()) return;
    adapter->buff_[channel]->write(samples.data(), samples.size());
  });
  state_ = RecorderState::Recording;
  return Ok(None);
}

AudioRecorder::StopResult IOSAudioRecorder::stop() {
  if (isIdle()) return StopResult::Err("Recorder is not in recording state.");
  getDevice().setInputCallback(nullptr);
  state_ = RecorderState::Idle;
  const std::lock_guard lock(adapterNodeMutex_);
  return finalizeStoppedOutputs(fileWriter_, dataCallback_, adapterNode_, {});
}

bool IOSAudioRecorder::isRecording() const {
  return state_ == RecorderState::Recording;
}

// Nilas uses none of the following.

void IOSAudioRecorder::pause() {}
void IOSAudioRecorder::resume() {}
bool IOSAudioRecorder::isPaused() const {
  return false;
}

Result<NoneType, std::string> IOSAudioRecorder::enableFileOutput(
    std::shared_ptr<AudioFileProperties> /*properties*/) {
  return Err("The virtual device has no file output");
}

Result<NoneType, std::string> IOSAudioRecorder::setOnAudioReadyCallback(float /*sampleRate*/,
                                                                        size_t /*bufferLength*/,
                                                                        int /*channelCount*/,
                                                                        uint64_t /*callbackId*/) {
  return Err("The virtual device has no data callback");
}

}  // namespace audioapi
