#include "editor/session/EditorSession.h"

#include <array>
#include <stdexcept>
#include <string>
#include <utility>

namespace nilas {
namespace {

/// The id in the reply to a message that has none. The page numbers its requests from 1.
constexpr int kUnknownRequestId = 0;
constexpr std::size_t kMaxShortTextBytes = 255;

MessageWriter createReply(int requestId) {
  return MessageWriter("ok").addInteger(requestId);
}

MessageWriter createErrorReply(int requestId, std::string_view errorText) {
  return MessageWriter("error").addInteger(requestId).addBytes(errorText);
}

ParameterId readParameterId(MessageReader& request) {
  const int index = request.readInteger();
  if (index < 0 || index >= kParameterCount) {
    throw std::invalid_argument("parameter index " + std::to_string(index) + " is out of range");
  }
  return static_cast<ParameterId>(index);
}

std::string readShortText(MessageReader& request) {
  std::string text = request.readBytes();
  if (text.empty() || text.size() > kMaxShortTextBytes || text.find('\0') != std::string::npos) {
    throw std::invalid_argument("text field must have 1 to 255 bytes and no null character");
  }
  return text;
}

std::string_view getBytes(const std::array<float, kBinCount>& magnitudes) {
  return {reinterpret_cast<const char*>(magnitudes.data()), sizeof(magnitudes)};
}

}  // namespace

EditorSession::EditorSession(HostedEffect& effect, EditorHost& host, WebView& view,
                             std::filesystem::path storageDirectory)
    : effect_(effect),
      host_(host),
      view_(view),
      gestures_(host),
      store_(std::move(storageDirectory)) {
  view_.setListener(this);
}

EditorSession::~EditorSession() {
  view_.setListener(nullptr);
  gestures_.endAllGestures();
}

void EditorSession::reportChanges() {
  if (reporter_) reporter_->reportChanges();
}

void EditorSession::reportHostParameter(ParameterId id, float value) {
  // Hosts do not keep their values within range.
  Parameters parameters = effect_.getParameters();
  parameters.set(id, value);
  if (reporter_) reporter_->reportParameter(id, parameters.get(id));
}

void EditorSession::handleMessage(std::string_view message) {
  int requestId = kUnknownRequestId;
  try {
    MessageReader request(message);
    requestId = request.readInteger();
    dispatchRequest(requestId, request);
  } catch (const std::exception& error) {
    sendReply(createErrorReply(requestId, error.what()));
  }
}

void EditorSession::handlePageLoss() {
  reporter_.reset();
  isSaveDialogOpen_ = false;
  gestures_.endAllGestures();
}

void EditorSession::dispatchRequest(int requestId, MessageReader& request) {
  const std::string_view command = request.readName();
  if (command == "ready") return handleReady(requestId, request);
  if (!reporter_) throw std::invalid_argument("the first request must be ready");
  if (command == "beginGesture") return handleBeginGesture(requestId, request);
  if (command == "setParameter") return handleSetParameter(requestId, request);
  if (command == "endGesture") return handleEndGesture(requestId, request);
  if (command == "setPresetId") return handleSetPresetId(requestId, request);
  if (command == "readSpectrum") return handleReadSpectrum(requestId, request);
  if (command == "readStorage") return handleReadStorage(requestId, request);
  if (command == "swapStorage") return handleSwapStorage(requestId, request);
  if (command == "saveFile") return handleSaveFile(requestId, request);
  if (command == "setKeyboardFocus") return handleSetKeyboardFocus(requestId, request);
  throw std::invalid_argument("unknown command");
}

void EditorSession::handleReady(int requestId, MessageReader& request) {
  request.expectEnd();
  handlePageLoss();
  reporter_.emplace(effect_, view_).reportChanges();
  sendReply(createReply(requestId));
}

void EditorSession::handleBeginGesture(int requestId, MessageReader& request) {
  const ParameterId id = readParameterId(request);
  request.expectEnd();
  gestures_.beginGesture(id);
  sendReply(createReply(requestId));
}

void EditorSession::handleSetParameter(int requestId, MessageReader& request) {
  const ParameterId id = readParameterId(request);
  const double value = request.readNumber();
  request.expectEnd();
  gestures_.setParameter(id, value);
  sendReply(createReply(requestId));
}

void EditorSession::handleEndGesture(int requestId, MessageReader& request) {
  const ParameterId id = readParameterId(request);
  request.expectEnd();
  gestures_.endGesture(id);
  sendReply(createReply(requestId));
}

void EditorSession::handleSetPresetId(int requestId, MessageReader& request) {
  const std::string presetId = readShortText(request);
  request.expectEnd();
  effect_.setPresetId(presetId);
  host_.notifyPresetId(presetId);
  // The echo precedes the reply, which is how the page tells it from a change by the host.
  reportChanges();
  sendReply(createReply(requestId));
}

void EditorSession::handleReadSpectrum(int requestId, MessageReader& request) {
  request.expectEnd();
  const DisplaySpectrum& spectrum = effect_.readSpectrum();
  sendReply(createReply(requestId)
                .addNumber(effect_.getSampleRate())
                .addBytes(getBytes(spectrum.live))
                .addBytes(getBytes(spectrum.held)));
}

void EditorSession::handleReadStorage(int requestId, MessageReader& request) {
  const std::string name = readShortText(request);
  request.expectEnd();
  sendReply(createReply(requestId).addBytes(store_.read(name)));
}

void EditorSession::handleSwapStorage(int requestId, MessageReader& request) {
  const std::string name = readShortText(request);
  const std::string expected = request.readBytes();
  const std::string contents = request.readBytes();
  request.expectEnd();
  const bool isSwapped = store_.compareAndSwap(name, expected, contents);
  sendReply(createReply(requestId).addInteger(isSwapped ? 1 : 0));
}

void EditorSession::handleSaveFile(int requestId, MessageReader& request) {
  const std::string fileName = readShortText(request);
  const std::string contents = request.readBytes();
  request.expectEnd();
  if (fileName.starts_with('.') || fileName.find('/') != std::string::npos) {
    throw std::invalid_argument("fileName must not start with a dot or contain a slash");
  }
  if (isSaveDialogOpen_) throw std::runtime_error("a save dialog is already open");

  isSaveDialogOpen_ = true;
  view_.saveFile(fileName, contents, [this, requestId](const std::string& errorText) {
    isSaveDialogOpen_ = false;
    sendReply(errorText.empty() ? createReply(requestId) : createErrorReply(requestId, errorText));
  });
}

void EditorSession::handleSetKeyboardFocus(int requestId, MessageReader& request) {
  const bool hasFocus = request.readFlag();
  request.expectEnd();
  view_.setKeyboardFocus(hasFocus);
  sendReply(createReply(requestId));
}

}  // namespace nilas
