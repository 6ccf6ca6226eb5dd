// The helper process: shows the page and relays messages between it and the plugin.
// Its one argument is the id of the X11 window to cover.

#include <fcntl.h>
#include <glib-unix.h>
#include <sys/prctl.h>

#include <string>

#include "editor/linux/MessageSocket.h"
#include "editor/linux/helper/KeyboardFocus.h"
#include "editor/linux/helper/PageView.h"
#include "editor/linux/helper/SaveDialog.h"
#include "editor/session/Message.h"

namespace nilas {
namespace {

/// Some hosts only hide a closed editor. Exiting frees WebKit's memory until it is shown again.
constexpr int kHiddenTimeoutSeconds = 10;

class Helper {
 public:
  Helper(MessageSocket& socket, std::uint32_t parentWindow)
      : socket_(socket),
        view_(parentWindow, [this](const std::string& message) { relayPageMessage(message); }),
        keyboardFocus_(view_.getPlug()) {
    g_unix_fd_add(kHelperSocketDescriptor, G_IO_IN, receiveMessages, this);
    g_timeout_add_seconds(1, checkVisibility, this);
  }

 private:
  static gboolean receiveMessages(int /*descriptor*/, GIOCondition /*condition*/, gpointer helper) {
    auto* self = static_cast<Helper*>(helper);
    for (const std::string& message : self->socket_.receive()) self->handleMessage(message);
    if (!self->socket_.isOpen()) gtk_main_quit();
    return G_SOURCE_CONTINUE;
  }

  static gboolean flushSocket(int /*descriptor*/, GIOCondition /*condition*/, gpointer helper) {
    MessageSocket& socket = static_cast<Helper*>(helper)->socket_;
    socket.flush();
    return socket.hasUnsentBytes() ? G_SOURCE_CONTINUE : G_SOURCE_REMOVE;
  }

  static gboolean checkVisibility(gpointer helper) {
    auto* self = static_cast<Helper*>(helper);
    // Text that is being typed must survive a switch to another workspace.
    const bool isInUse = self->view_.isViewable() || self->keyboardFocus_.isTextEntry();
    self->hiddenSeconds_ = isInUse ? 0 : self->hiddenSeconds_ + 1;
    if (self->hiddenSeconds_ >= kHiddenTimeoutSeconds) gtk_main_quit();
    return G_SOURCE_CONTINUE;
  }

  void handleMessage(const std::string& message) {
    MessageReader reader(message);
    const std::string_view name = reader.readName();
    if (name == "page") {
      view_.sendMessage(message.substr(kPageMessagePrefix.size()));
    } else if (name == "geometry") {
      view_.setGeometry({reader.readInteger(), reader.readInteger(), reader.readNumber()});
    } else if (name == "keyboardFocus") {
      keyboardFocus_.setTextEntry(reader.readFlag());
    } else if (name == "saveFile") {
      const std::string fileName = reader.readBytes();
      showSaveDialog(fileName, reader.readBytes(), [this](const std::string& errorText) {
        sendToPlugin(MessageWriter("fileSaved").addBytes(errorText).getText());
      });
    }
  }

  void relayPageMessage(const std::string& message) {
    // No valid message has a newline, and what follows one would pass for the helper's own message.
    sendToPlugin(std::string(kPageMessagePrefix) + message.substr(0, message.find('\n')));
  }

  void sendToPlugin(const std::string& message) {
    const bool isFlushScheduled = socket_.hasUnsentBytes();
    socket_.send(message);
    if (socket_.hasUnsentBytes() && !isFlushScheduled) {
      g_unix_fd_add(kHelperSocketDescriptor, G_IO_OUT, flushSocket, this);
    }
  }

  MessageSocket& socket_;
  PageView view_;
  KeyboardFocus keyboardFocus_;
  int hiddenSeconds_ = 0;
};

/// Many hosts keep a plugin's window on top, where it would cover a file dialog. WebKit and
/// GtkFileChooserNative do not expose their dialogs, so this hooks the signal of every widget.
void keepDialogsOnTop() {
  const auto hook = [](GSignalInvocationHint*, guint, const GValue* values, gpointer) -> gboolean {
    const gpointer widget = g_value_get_object(values);
    if (GTK_IS_DIALOG(widget)) gtk_window_set_keep_above(GTK_WINDOW(widget), TRUE);
    return TRUE;
  };
  g_signal_add_emission_hook(g_signal_lookup("map", GTK_TYPE_WIDGET), 0, hook, nullptr, nullptr);
}

void isolateDescriptors() {
  // An inherited descriptor would keep the host's audio device or files open.
  closefrom(kHelperSocketDescriptor + 1);
  // The plugin detects this process's end by the socket, so WebKit's children must not hold it.
  fcntl(kHelperSocketDescriptor, F_SETFD, FD_CLOEXEC);
}

}  // namespace
}  // namespace nilas

int main(int argumentCount, char** arguments) {
  if (argumentCount != 2) return EXIT_FAILURE;
  nilas::isolateDescriptors();
  nilas::MessageSocket socket(nilas::kHelperSocketDescriptor);
  socket.send("started");
  // The kernel would name the process after the descriptor that it was executed from.
  prctl(PR_SET_NAME, arguments[0]);

  gdk_set_allowed_backends("x11");
  gtk_init(&argumentCount, &arguments);
  // The host's scale is applied as the page's zoom, so the desktop's must not apply as well.
  gdk_x11_display_set_window_scale(gdk_display_get_default(), 1);
  g_object_set(gtk_settings_get_default(), "gtk-xft-dpi", 96 * 1024, nullptr);

  nilas::Helper helper(socket, std::stoul(arguments[1]));
  nilas::keepDialogsOnTop();
  gtk_main();
  return EXIT_SUCCESS;
}
