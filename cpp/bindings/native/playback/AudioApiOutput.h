#pragma once

#include <jsi/jsi.h>

#include <memory>

namespace audioapi {
class AudioContext;
}

namespace nilas {

class DevicePlayer;

/// Plays a DevicePlayer as a custom node of a react-native-audio-api context. The .cpp file is the
/// only C++ that knows that library's graph, whose API changes in version 1.0.
class AudioApiOutput {
 public:
  /// `context` is the host object of an AudioContext.
  AudioApiOutput(facebook::jsi::Runtime& runtime, const facebook::jsi::Object& context,
                 std::shared_ptr<DevicePlayer> player);
  /// Closes the context, and returns once the audio thread has left the player.
  ~AudioApiOutput();
  AudioApiOutput(const AudioApiOutput&) = delete;
  AudioApiOutput& operator=(const AudioApiOutput&) = delete;

  /// A host object for the AudioNode class, to which JavaScript connects the microphone.
  facebook::jsi::Object createNodeHostObject(facebook::jsi::Runtime& runtime) const;

 private:
  class PlayerNode;

  std::shared_ptr<audioapi::AudioContext> context_;
  std::shared_ptr<PlayerNode> node_;
};

}  // namespace nilas
