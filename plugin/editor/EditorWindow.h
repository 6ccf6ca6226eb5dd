#pragma once

#include <cstdint>
#include <memory>

#include "editor/session/WebView.h"

namespace nilas {

/// The page's background as 0xRRGGBB. A window shows it until the page has loaded.
inline constexpr std::uint32_t kBackgroundColor = 0x0A0F16;
inline constexpr double kBackgroundRed = (kBackgroundColor >> 16) / 255.0;
inline constexpr double kBackgroundGreen = ((kBackgroundColor >> 8) & 0xFF) / 255.0;
inline constexpr double kBackgroundBlue = (kBackgroundColor & 0xFF) / 255.0;

/// In CSS pixels. The panel has its phone layout at this size.
inline constexpr int kMinimumWidth = 360;
inline constexpr int kMinimumHeight = 360;

struct WindowGeometry {
  /// In device pixels.
  int width;
  int height;
  /// Device pixels for each CSS pixel.
  double scale;
};

/// A system's window around the editor page. Use it on the host's UI thread only.
class EditorWindow : public WebView {
 public:
  /// An X11 window id, an NSView* or a UIView*.
  virtual std::uintptr_t getNativeHandle() const = 0;
  virtual void setGeometry(const WindowGeometry& geometry) = 0;
  /// Handles pending events without blocking. Call it from the host's idle timer.
  virtual void processEvents() {}

  // For a window without a parent, which starts hidden. Only X11 hosts ask for one.

  virtual void setVisible(bool /*isVisible*/) {}
  virtual bool isCloseRequested() const { return false; }
};

/// Creates this desktop system's window inside `parentHandle`, with the embedded page.
std::unique_ptr<EditorWindow> createEditorWindow(std::uintptr_t parentHandle,
                                                 const WindowGeometry& geometry);

}  // namespace nilas
