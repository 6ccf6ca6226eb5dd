#include "editor/linux/helper/KeyboardFocus.h"

namespace nilas {
namespace {

// Opcodes of the XEmbed protocol.
constexpr long kXEmbedWindowActivate = 1;
constexpr long kXEmbedFocusIn = 4;

}  // namespace

KeyboardFocus::KeyboardFocus(GtkWidget* plug)
    : display_(gdk_x11_get_default_xdisplay()),
      plugWindow_(gdk_x11_window_get_xid(gtk_widget_get_window(plug))) {
  // A plug shows a caret only once its embedder has called it focused, and the frame never does.
  sendEmbedderMessage(kXEmbedWindowActivate);
  sendEmbedderMessage(kXEmbedFocusIn);
  g_signal_connect(plug, "key-press-event", G_CALLBACK(handleKey), this);
  g_signal_connect(plug, "key-release-event", G_CALLBACK(handleKey), this);
}

void KeyboardFocus::setTextEntry(bool isTextEntry) {
  isTextEntry_ = isTextEntry;
  const Window focusWindow = getFocusWindow();
  const bool hasFocus = focusWindow == plugWindow_;
  if (hasFocus == isTextEntry) return;
  if (isTextEntry) hostFocusWindow_ = focusWindow;

  // The target may have been hidden or destroyed in the meantime.
  gdk_x11_display_error_trap_push(gdk_display_get_default());
  XSetInputFocus(display_, isTextEntry ? plugWindow_ : hostFocusWindow_, RevertToParent,
                 CurrentTime);
  gdk_x11_display_error_trap_pop_ignored(gdk_display_get_default());
}

/// X11 gives keys to the window under the pointer whenever one of its ancestors has the focus.
gboolean KeyboardFocus::handleKey(GtkWidget* /*plug*/, GdkEventKey* event, KeyboardFocus* self) {
  if (self->isTextEntry_) return GDK_EVENT_PROPAGATE;
  self->forwardKey(*event);
  return GDK_EVENT_STOP;
}

Window KeyboardFocus::getFocusWindow() const {
  Window focusWindow = None;
  int revertMode = 0;
  XGetInputFocus(display_, &focusWindow, &revertMode);
  return focusWindow;
}

void KeyboardFocus::sendEmbedderMessage(long opcode) const {
  XEvent event{};
  event.xclient.type = ClientMessage;
  event.xclient.window = plugWindow_;
  event.xclient.message_type = gdk_x11_get_xatom_by_name("_XEMBED");
  event.xclient.format = 32;
  event.xclient.data.l[0] = CurrentTime;
  event.xclient.data.l[1] = opcode;
  XSendEvent(display_, plugWindow_, False, NoEventMask, &event);
}

void KeyboardFocus::forwardKey(const GdkEventKey& key) const {
  const Window focusWindow = getFocusWindow();
  if (focusWindow == None || focusWindow == PointerRoot || focusWindow == plugWindow_) return;

  const bool isPress = key.type == GDK_KEY_PRESS;
  XEvent event{};
  event.xkey.type = isPress ? KeyPress : KeyRelease;
  event.xkey.window = focusWindow;
  event.xkey.root = gdk_x11_get_default_root_xwindow();
  event.xkey.time = key.time;
  event.xkey.state = key.state;
  event.xkey.keycode = key.hardware_keycode;
  event.xkey.same_screen = True;
  gdk_x11_display_error_trap_push(gdk_display_get_default());
  XSendEvent(display_, focusWindow, True, isPress ? KeyPressMask : KeyReleaseMask, &event);
  gdk_x11_display_error_trap_pop_ignored(gdk_display_get_default());
}

}  // namespace nilas
