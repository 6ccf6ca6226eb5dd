#pragma once

#include <audioapi/utils/AudioBuffer.hpp>

#include <atomic>
#include <cstdint>
#include <functional>
#include <memory>
#include <mutex>
#include <thread>
#include <vector>

namespace nilas::test {

/// A phone's audio hardware: a real-time clock, a speaker that can be captured, and a microphone
/// that hears one sine per channel.
class VirtualDevice {
 public:
  static constexpr float kSampleRate = 48000.0f;

  using RenderCallback = std::function<void(std::shared_ptr<audioapi::DSPAudioBuffer>, int)>;
  using InputCallback = std::function<void(std::size_t channel, const std::vector<float>& samples)>;
  /// Receives interleaved stereo samples, on the audio thread.
  using CaptureCallback = std::function<void(const std::vector<float>& samples)>;

  static VirtualDevice& getInstance();

  /// An empty callback stops the stream. Both return after the block that is being rendered.
  void setRenderCallback(RenderCallback callback);
  void setInputCallback(InputCallback callback);
  bool isOutputRunning();
  bool isInputRunning();

  /// An empty list unplugs the microphone, and a frequency of 0 is a silent channel.
  void setInputFrequencies(std::vector<double> frequenciesHz);
  int getInputChannelCount();
  /// Runs the clock at a multiple of real time.
  void setClockSpeed(double speed) { clockSpeed_ = speed; }
  void captureOutput(std::size_t frameCount, CaptureCallback callback);

 private:
  VirtualDevice();
  ~VirtualDevice();

  void runClock();
  void renderInput();
  void renderOutput();

  std::mutex mutex_;
  RenderCallback renderCallback_;
  InputCallback inputCallback_;
  std::vector<double> inputFrequenciesHz_{0.0};
  std::int64_t frameIndex_ = 0;
  std::shared_ptr<audioapi::DSPAudioBuffer> outputBuffer_;
  CaptureCallback captureCallback_;
  std::size_t captureSampleCount_ = 0;
  std::vector<float> capturedSamples_;
  std::atomic<double> clockSpeed_{1.0};
  std::atomic<bool> stopping_{false};
  std::thread thread_;
};

}  // namespace nilas::test
