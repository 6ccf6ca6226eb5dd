#pragma once

#include <functional>
#include <string>
#include <string_view>

namespace nilas {

/// The page is loaded from a string under this URL, and may navigate nowhere else.
inline constexpr const char* kPageUrl = "about:blank";
/// The page posts to `window.webkit.messageHandlers` under this name.
inline constexpr const char* kMessageHandlerName = "nilas";
/// The body of the JavaScript function that hands its argument `message` to the page.
inline constexpr const char* kDeliveryScript =
    "window.dispatchEvent(new MessageEvent('nilas', { data: message }));";

class WebViewListener {
 public:
  virtual ~WebViewListener() = default;
  virtual void handleMessage(std::string_view message) = 0;
  /// The page's process has ended. A new page, if one follows, starts with `ready`.
  virtual void handlePageLoss() = 0;
};

/// What EditorSession needs from the view that shows the page.
class WebView {
 public:
  /// `errorText` is empty if the file was written or the user cancelled.
  using SaveCallback = std::function<void(const std::string& errorText)>;

  virtual ~WebView() = default;

  /// Without a listener, messages are dropped and a pending SaveCallback is never called.
  void setListener(WebViewListener* listener) { listener_ = listener; }
  WebViewListener* getListener() const { return listener_; }

  virtual void sendMessage(const std::string& message) = 0;
  /// Takes the keyboard from the host for a text field, or gives it back.
  virtual void setKeyboardFocus(bool hasFocus) = 0;
  /// Opens the system's save dialog and returns at once. At most one call is pending for a page.
  virtual void saveFile(const std::string& fileName, const std::string& contents,
                        SaveCallback callback) = 0;

 private:
  WebViewListener* listener_ = nullptr;
};

}  // namespace nilas
