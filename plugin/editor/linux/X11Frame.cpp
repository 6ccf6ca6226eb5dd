#include "editor/linux/X11Frame.h"

#include <array>
#include <cstdlib>
#include <memory>
#include <sstream>
#include <utility>

#include "editor/EditorWindow.h"

namespace nilas {
namespace {

constexpr std::string_view kTitle = "Nilas";
/// Every X server has this font built in.
constexpr std::string_view kFontName = "fixed";
constexpr std::uint32_t kTextColor = 0xEAF4FB;
constexpr std::int16_t kLineHeight = 24;
constexpr std::uint32_t kEventMask = XCB_EVENT_MASK_EXPOSURE | XCB_EVENT_MASK_VISIBILITY_CHANGE |
                                     XCB_EVENT_MASK_STRUCTURE_NOTIFY | XCB_EVENT_MASK_BUTTON_PRESS;

struct FreeDeleter {
  void operator()(void* pointer) const { std::free(pointer); }
};

template <typename Reply>
using XcbPointer = std::unique_ptr<Reply, FreeDeleter>;

/// The 18 fields of ICCCM's WM_SIZE_HINTS.
std::vector<std::uint32_t> createSizeHints(FrameSize size, FrameSize minimumSize) {
  constexpr std::uint32_t kHasSize = 1 << 3;
  constexpr std::uint32_t kHasMinimumSize = 1 << 4;
  std::vector<std::uint32_t> hints(18);
  hints[0] = kHasSize | kHasMinimumSize;
  hints[3] = size.width;
  hints[4] = size.height;
  hints[5] = minimumSize.width;
  hints[6] = minimumSize.height;
  return hints;
}

}  // namespace

X11Frame::X11Frame(std::uint32_t parentWindow, FrameSize size, FrameSize minimumSize)
    : connection_(xcb_connect(nullptr, nullptr)) {
  // Without a display, XCB ignores every later request.
  if (xcb_connection_has_error(connection_) != 0) return;

  const xcb_window_t rootWindow = xcb_setup_roots_iterator(xcb_get_setup(connection_)).data->root;
  const std::array windowValues{kBackgroundColor, kEventMask};
  window_ = xcb_generate_id(connection_);
  xcb_create_window(connection_, XCB_COPY_FROM_PARENT, window_,
                    parentWindow != 0 ? parentWindow : rootWindow, 0, 0, size.width, size.height, 0,
                    XCB_WINDOW_CLASS_INPUT_OUTPUT, XCB_COPY_FROM_PARENT,
                    XCB_CW_BACK_PIXEL | XCB_CW_EVENT_MASK, windowValues.data());

  const xcb_font_t font = xcb_generate_id(connection_);
  xcb_open_font(connection_, font, kFontName.size(), kFontName.data());
  const std::array textValues{kTextColor, kBackgroundColor, font};
  graphicsContext_ = xcb_generate_id(connection_);
  xcb_create_gc(connection_, graphicsContext_, window_,
                XCB_GC_FOREGROUND | XCB_GC_BACKGROUND | XCB_GC_FONT, textValues.data());

  setWindowManagerHints(size, minimumSize);
  setVisible(parentWindow != 0);
  // A round trip, so that the window is complete before the host's connection refers to it.
  std::free(xcb_get_input_focus_reply(connection_, xcb_get_input_focus(connection_), nullptr));
}

X11Frame::~X11Frame() {
  // The server destroys a client's windows when it disconnects.
  xcb_disconnect(connection_);
}

void X11Frame::setSize(FrameSize size) {
  const std::array values{size.width, size.height};
  xcb_configure_window(connection_, window_, XCB_CONFIG_WINDOW_WIDTH | XCB_CONFIG_WINDOW_HEIGHT,
                       values.data());
  xcb_flush(connection_);
}

void X11Frame::setVisible(bool isVisible) {
  if (isVisible) {
    xcb_map_window(connection_, window_);
  } else {
    xcb_unmap_window(connection_, window_);
  }
  xcb_flush(connection_);
}

void X11Frame::setNotice(std::string notice) {
  notice_ = std::move(notice);
  drawNotice();
}

FrameEvents X11Frame::readEvents() {
  constexpr std::uint8_t kSentByClientBit = 0x80;
  FrameEvents events;
  while (const XcbPointer<xcb_generic_event_t> event{xcb_poll_for_event(connection_)}) {
    const int type = event->response_type & ~kSentByClientBit;
    if (type == XCB_EXPOSE) {
      drawNotice();
    } else if (type == XCB_VISIBILITY_NOTIFY || type == XCB_BUTTON_PRESS) {
      events.wasShownOrClicked = true;
    } else if (type == XCB_CONFIGURE_NOTIFY) {
      const auto* change = reinterpret_cast<const xcb_configure_notify_event_t*>(event.get());
      events.newSize = FrameSize{change->width, change->height};
    } else if (type == XCB_CLIENT_MESSAGE) {
      const auto* message = reinterpret_cast<const xcb_client_message_event_t*>(event.get());
      if (message->data.data32[0] == deleteWindowAtom_) events.wasCloseRequested = true;
    }
  }
  return events;
}

xcb_atom_t X11Frame::getAtom(std::string_view name) {
  const xcb_intern_atom_cookie_t cookie = xcb_intern_atom(connection_, 0, name.size(), name.data());
  const XcbPointer<xcb_intern_atom_reply_t> reply{
      xcb_intern_atom_reply(connection_, cookie, nullptr)};
  return reply ? reply->atom : xcb_atom_t{XCB_NONE};
}

void X11Frame::setProperty(xcb_atom_t name, xcb_atom_t type,
                           const std::vector<std::uint32_t>& values) {
  xcb_change_property(connection_, XCB_PROP_MODE_REPLACE, window_, name, type, 32, values.size(),
                      values.data());
}

void X11Frame::setWindowManagerHints(FrameSize size, FrameSize minimumSize) {
  xcb_change_property(connection_, XCB_PROP_MODE_REPLACE, window_, XCB_ATOM_WM_NAME,
                      XCB_ATOM_STRING, 8, kTitle.size(), kTitle.data());
  setProperty(XCB_ATOM_WM_NORMAL_HINTS, XCB_ATOM_WM_SIZE_HINTS, createSizeHints(size, minimumSize));
  deleteWindowAtom_ = getAtom("WM_DELETE_WINDOW");
  setProperty(getAtom("WM_PROTOCOLS"), XCB_ATOM_ATOM, {deleteWindowAtom_});
}

void X11Frame::drawNotice() {
  xcb_clear_area(connection_, 0, window_, 0, 0, 0, 0);
  std::istringstream lines(notice_);
  std::int16_t baseline = kLineHeight;
  for (std::string line; std::getline(lines, line);) {
    baseline += kLineHeight;
    xcb_image_text_8(connection_, line.size(), window_, graphicsContext_, kLineHeight, baseline,
                     line.data());
  }
  xcb_flush(connection_);
}

}  // namespace nilas
