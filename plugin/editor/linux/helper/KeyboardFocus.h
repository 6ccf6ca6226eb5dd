#pragma once

#include <gdk/gdkx.h>
#include <gtk/gtk.h>

namespace nilas {

/// Leaves the keyboard with the host, so that its shortcuts work, except during text entry.
class KeyboardFocus {
 public:
  /// `plug` must be realized.
  explicit KeyboardFocus(GtkWidget* plug);
  KeyboardFocus(const KeyboardFocus&) = delete;
  KeyboardFocus& operator=(const KeyboardFocus&) = delete;

  bool isTextEntry() const { return isTextEntry_; }
  void setTextEntry(bool isTextEntry);

 private:
  static gboolean handleKey(GtkWidget* plug, GdkEventKey* event, KeyboardFocus* self);
  Window getFocusWindow() const;
  void sendEmbedderMessage(long opcode) const;
  void forwardKey(const GdkEventKey& key) const;

  Display* display_;
  Window plugWindow_;
  Window hostFocusWindow_ = PointerRoot;
  bool isTextEntry_ = false;
};

}  // namespace nilas
