#include "editor/session/StateReporter.h"

#include "editor/session/Message.h"

namespace nilas {
namespace {

std::string formatStatus(const EffectStatus& status) {
  return MessageWriter("status")
      .addInteger(status.frozen ? 1 : 0)
      .addInteger(status.clearing ? 1 : 0)
      .addInteger(status.canUndo ? 1 : 0)
      .addInteger(status.layerCount)
      .addInteger(status.silentCaptureCount)
      .getText();
}

}  // namespace

void StateReporter::reportChanges() {
  reportChangedParameters();
  sendIfChanged(MessageWriter("presetId").addBytes(effect_.getPresetId()).getText(),
                lastPresetIdMessage_);
  sendIfChanged(formatStatus(effect_.readStatus()), lastStatusMessage_);
  if (effect_.takeStateError()) view_.sendMessage("stateError");
}

void StateReporter::reportParameter(ParameterId id, float value) {
  view_.sendMessage(
      MessageWriter("parameters").addInteger(static_cast<int>(id)).addNumber(value).getText());
}

void StateReporter::reportChangedParameters() {
  MessageWriter message("parameters");
  bool hasChanges = false;
  for (int index = 0; index < kParameterCount; ++index) {
    const float value = effect_.getParameter(static_cast<ParameterId>(index));
    if (value == lastValues_[index]) continue;
    lastValues_[index] = value;
    message.addInteger(index).addNumber(value);
    hasChanges = true;
  }
  if (hasChanges) view_.sendMessage(message.getText());
}

void StateReporter::sendIfChanged(const std::string& message, std::string& lastMessage) {
  if (message == lastMessage) return;
  lastMessage = message;
  view_.sendMessage(message);
}

}  // namespace nilas
