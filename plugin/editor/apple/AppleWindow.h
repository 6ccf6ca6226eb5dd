#pragma once

#import <WebKit/WebKit.h>

#include "editor/EditorWindow.h"

// Objective-C class names are global to a process, and a host may load several plugin formats.
#ifndef NILAS_DELEGATE_CLASS
#define NILAS_DELEGATE_CLASS NilasEditorDelegate
#define NILAS_WEB_VIEW_CLASS NilasEditorWebView
#endif

@class NILAS_DELEGATE_CLASS;

namespace nilas {

#if TARGET_OS_OSX
using PlatformView = NSView;
#else
using PlatformView = UIView;
#endif

/// The editor page in a WKWebView, for macOS 12 and iOS 15 or later. Compile it with ARC.
class AppleWindow final : public EditorWindow {
 public:
  /// Adds a view that fills `parentView` and follows its size, until `setGeometry` is called.
  /// `pageHtml` is the output of `npm run build:editor`.
  AppleWindow(PlatformView* parentView, NSString* pageHtml);
  ~AppleWindow() override;
  AppleWindow(const AppleWindow&) = delete;
  AppleWindow& operator=(const AppleWindow&) = delete;

  std::uintptr_t getNativeHandle() const override;
  void setGeometry(const WindowGeometry& geometry) override;
  void sendMessage(const std::string& message) override;
  void setKeyboardFocus(bool hasFocus) override;
  void saveFile(const std::string& fileName, const std::string& contents,
                SaveCallback callback) override;

  // For the delegate.

  void reloadPage();
  /// `error` is nil if the file was written or the user cancelled.
  void finishSave(NSError* error);

 private:
  void loadPage();
  void showSaveDialog(NSString* fileName, NSData* contents);

  NSString* pageHtml_;
  NILAS_DELEGATE_CLASS* delegate_;
  WKWebView* webView_;
  SaveCallback saveCallback_;
};

}  // namespace nilas
