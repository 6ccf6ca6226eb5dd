#pragma once

#include <webkit2/webkit2.h>

#include <cstdint>
#include <functional>
#include <string>

#include "editor/EditorWindow.h"

namespace nilas {

/// The embedded page in a WebKitGTK view, plugged into another process's X11 window.
/// It ends the main loop if that window is destroyed or WebKit's web process dies.
class PageView {
 public:
  using MessageHandler = std::function<void(const std::string& message)>;

  PageView(std::uint32_t parentWindow, MessageHandler onMessage);
  PageView(const PageView&) = delete;
  PageView& operator=(const PageView&) = delete;

  GtkWidget* getPlug() const { return plug_; }
  /// False while the window or any of its ancestors is unmapped.
  bool isViewable() const;
  /// The first call also shows the view.
  void setGeometry(const WindowGeometry& geometry);
  void sendMessage(const std::string& message);

 private:
  static void handleScriptMessage(WebKitUserContentManager* manager, WebKitJavascriptResult* result,
                                  PageView* self);

  MessageHandler onMessage_;
  GtkWidget* plug_;
  WebKitWebView* webView_;
};

}  // namespace nilas
