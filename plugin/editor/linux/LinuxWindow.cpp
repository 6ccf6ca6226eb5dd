#include <optional>
#include <string>
#include <system_error>
#include <utility>

#include "editor/EditorWindow.h"
#include "editor/linux/HelperProcess.h"
#include "editor/linux/X11Frame.h"
#include "editor/session/Message.h"

namespace nilas {
namespace {

constexpr const char* kStoppedNotice = "The Nilas panel has stopped.";
constexpr const char* kMissingLibraryNotice =
    "The Nilas panel needs WebKitGTK 2.40 or later.\n"
    "Install libwebkit2gtk-4.1-0 (Debian, Ubuntu), webkit2gtk4.1 (Fedora) or webkit2gtk-4.1 "
    "(Arch).";
constexpr const char* kFailureAdvice =
    "\nThe sound goes on, and your host's own controls still work.\nClick here to try again.";

FrameSize getMinimumSize(double scale) {
  return {static_cast<int>(kMinimumWidth * scale), static_cast<int>(kMinimumHeight * scale)};
}

/// An X11 frame in the host's process, with the page in a helper process.
class LinuxWindow final : public EditorWindow {
 public:
  LinuxWindow(std::uintptr_t parentHandle, const WindowGeometry& geometry)
      : geometry_(geometry),
        frame_(parentHandle, {geometry.width, geometry.height}, getMinimumSize(geometry.scale)) {}

  std::uintptr_t getNativeHandle() const override { return frame_.getWindowId(); }
  void setVisible(bool isVisible) override { frame_.setVisible(isVisible); }
  bool isCloseRequested() const override { return isCloseRequested_; }

  void setGeometry(const WindowGeometry& geometry) override {
    geometry_ = geometry;
    frame_.setSize({geometry.width, geometry.height});
    sendGeometry();
  }

  void processEvents() override {
    if (helper_) exchangeMessages(helper_->getSocket());

    const FrameEvents events = frame_.readEvents();
    isCloseRequested_ = events.wasCloseRequested;
    // LV2 hosts resize the frame directly.
    if (events.newSize) {
      geometry_ = {events.newSize->width, events.newSize->height, geometry_.scale};
      sendGeometry();
    }
    // Some hosts reopen an editor by showing the same window again.
    if (events.wasShownOrClicked && !helper_) startHelper();
  }

  void sendMessage(const std::string& message) override {
    sendToHelper(std::string(kPageMessagePrefix) + message);
  }

  void setKeyboardFocus(bool hasFocus) override {
    sendToHelper(MessageWriter("keyboardFocus").addInteger(hasFocus ? 1 : 0).getText());
  }

  void saveFile(const std::string& fileName, const std::string& contents,
                SaveCallback callback) override {
    saveCallback_ = std::move(callback);
    sendToHelper(MessageWriter("saveFile").addBytes(fileName).addBytes(contents).getText());
  }

 private:
  void startHelper() {
    hasHelperStarted_ = false;
    frame_.setNotice("");
    try {
      helper_.emplace(frame_.getWindowId());
      sendGeometry();
    } catch (const std::system_error& error) {
      showFailure(std::string("The Nilas panel could not start (") + error.what() + ").");
    }
  }

  void exchangeMessages(MessageSocket& socket) {
    socket.flush();
    for (const std::string& message : socket.receive()) handleHelperMessage(message);
    if (socket.isOpen()) return;

    helper_.reset();
    // Only the dynamic loader can end the helper before it reports that it has started.
    showFailure(hasHelperStarted_ ? kStoppedNotice : kMissingLibraryNotice);
    if (WebViewListener* listener = getListener()) listener->handlePageLoss();
  }

  void handleHelperMessage(std::string_view message) {
    MessageReader reader(message);
    const std::string_view name = reader.readName();
    if (name == "started") hasHelperStarted_ = true;

    WebViewListener* listener = getListener();
    if (listener == nullptr) return;
    if (name == "page") listener->handleMessage(message.substr(kPageMessagePrefix.size()));
    if (name == "fileSaved") saveCallback_(reader.readBytes());
  }

  void sendGeometry() {
    sendToHelper(MessageWriter("geometry")
                     .addInteger(geometry_.width)
                     .addInteger(geometry_.height)
                     .addNumber(geometry_.scale)
                     .getText());
  }

  void sendToHelper(const std::string& message) {
    if (helper_) helper_->getSocket().send(message);
  }

  void showFailure(const std::string& cause) { frame_.setNotice(cause + kFailureAdvice); }

  WindowGeometry geometry_;
  X11Frame frame_;
  std::optional<HelperProcess> helper_;
  SaveCallback saveCallback_;
  bool hasHelperStarted_ = false;
  bool isCloseRequested_ = false;
};

}  // namespace

std::unique_ptr<EditorWindow> createEditorWindow(std::uintptr_t parentHandle,
                                                 const WindowGeometry& geometry) {
  return std::make_unique<LinuxWindow>(parentHandle, geometry);
}

}  // namespace nilas
