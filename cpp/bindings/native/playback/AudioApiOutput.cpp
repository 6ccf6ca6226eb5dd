#include "bindings/native/playback/AudioApiOutput.h"

#include <audioapi/HostObjects/AudioNodeHostObject.h>
#include <audioapi/HostObjects/BaseAudioContextHostObject.h>
#include <audioapi/core/AudioContext.h>
#include <audioapi/core/AudioNode.h>
#include <audioapi/core/destinations/AudioDestinationNode.h>
#include <audioapi/core/utils/AudioGraphManager.h>

#include <utility>

#include "bindings/native/playback/DevicePlayer.h"

namespace nilas {
namespace {

namespace jsi = facebook::jsi;
using audioapi::BaseAudioContextHostObject;

/// Explicit stereo: the graph duplicates a mono microphone and never hands over a mono buffer.
constexpr audioapi::AudioNodeOptions kNodeOptions{
    .channelCount = 2, .channelCountMode = audioapi::ChannelCountMode::EXPLICIT};

/// An output can open on a hold that is already at full level, which would click.
constexpr float kFadeInStep = 1.0f / 512.0f;

/// The library's custom node template reads `context_`, which is protected in this version.
struct ContextAccess : BaseAudioContextHostObject {
  static constexpr auto kContextMember = &ContextAccess::context_;
};

std::shared_ptr<audioapi::AudioContext> unwrapContext(jsi::Runtime& runtime,
                                                      const jsi::Object& context) {
  const auto hostObject = context.asHostObject<BaseAudioContextHostObject>(runtime);
  return std::static_pointer_cast<audioapi::AudioContext>((*hostObject).*
                                                          ContextAccess::kContextMember);
}

}  // namespace

class AudioApiOutput::PlayerNode final : public audioapi::AudioNode {
 public:
  PlayerNode(const std::shared_ptr<audioapi::BaseAudioContext>& context,
             std::shared_ptr<DevicePlayer> player)
      : AudioNode(context, kNodeOptions), player_(std::move(player)) {
    isInitialized_ = true;
  }

 protected:
  /// The graph disables a node whose last input stops. The hold must outlast the microphone.
  void disable() override {}

 private:
  std::shared_ptr<audioapi::DSPAudioBuffer> processNode(
      const std::shared_ptr<audioapi::DSPAudioBuffer>& buffer, int frameCount) override {
    float* left = buffer->getChannel(0)->begin();
    float* right = buffer->getChannel(1)->begin();
    player_->renderInPlace(left, right, frameCount);
    for (int index = 0; index < frameCount && fadeInGain_ < 1.0f; ++index) {
      left[index] *= fadeInGain_;
      right[index] *= fadeInGain_;
      fadeInGain_ += kFadeInStep;
    }
    return buffer;
  }

  std::shared_ptr<DevicePlayer> player_;
  float fadeInGain_ = 0.0f;
};

AudioApiOutput::AudioApiOutput(jsi::Runtime& runtime, const jsi::Object& context,
                               std::shared_ptr<DevicePlayer> player)
    : context_(unwrapContext(runtime, context)),
      node_(std::make_shared<PlayerNode>(context_, std::move(player))) {
  context_->getGraphManager()->addProcessingNode(node_);
  node_->connect(context_->getDestination());
}

AudioApiOutput::~AudioApiOutput() {
  context_->close();
}

jsi::Object AudioApiOutput::createNodeHostObject(jsi::Runtime& runtime) const {
  return jsi::Object::createFromHostObject(
      runtime, std::make_shared<audioapi::AudioNodeHostObject>(node_, kNodeOptions));
}

}  // namespace nilas
