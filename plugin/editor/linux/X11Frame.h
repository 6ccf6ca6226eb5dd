#pragma once

#include <xcb/xcb.h>

#include <cstdint>
#include <optional>
#include <string>
#include <string_view>
#include <vector>

namespace nilas {

struct FrameSize {
  int width;
  int height;
};

/// What has happened to an X11Frame since it was last asked.
struct FrameEvents {
  std::optional<FrameSize> newSize;
  bool wasShownOrClicked = false;
  bool wasCloseRequested = false;
};

/// The window that the host embeds and the helper's view covers. It uses XCB on its own connection:
/// an Xlib error, as when the host destroys the parent first, would end the host's process.
class X11Frame {
 public:
  /// With `parentWindow` 0 it is a top-level window, and hidden.
  X11Frame(std::uint32_t parentWindow, FrameSize size, FrameSize minimumSize);
  ~X11Frame();
  X11Frame(const X11Frame&) = delete;
  X11Frame& operator=(const X11Frame&) = delete;

  std::uint32_t getWindowId() const { return window_; }
  void setSize(FrameSize size);
  void setVisible(bool isVisible);
  /// Lines of ASCII text for the user, seen while no view covers the frame.
  void setNotice(std::string notice);
  FrameEvents readEvents();

 private:
  xcb_atom_t getAtom(std::string_view name);
  void setProperty(xcb_atom_t name, xcb_atom_t type, const std::vector<std::uint32_t>& values);
  void setWindowManagerHints(FrameSize size, FrameSize minimumSize);
  void drawNotice();

  xcb_connection_t* connection_;
  xcb_window_t window_ = XCB_NONE;
  xcb_gcontext_t graphicsContext_ = XCB_NONE;
  xcb_atom_t deleteWindowAtom_ = XCB_NONE;
  std::string notice_;
};

}  // namespace nilas
