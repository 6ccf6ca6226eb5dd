#include "editor/linux/helper/SaveDialog.h"

#include <gtk/gtk.h>

#include <memory>
#include <utility>

namespace nilas {
namespace {

struct SaveRequest {
  std::string contents;
  WebView::SaveCallback callback;
};

/// Returns the error text, which is empty on success.
std::string writeChosenFile(GtkFileChooser* chooser, const std::string& contents) {
  g_autoptr(GFile) file = gtk_file_chooser_get_file(chooser);
  g_autoptr(GError) error = nullptr;
  g_file_replace_contents(file, contents.data(), contents.size(), nullptr, FALSE,
                          G_FILE_CREATE_NONE, nullptr, nullptr, &error);
  return error != nullptr ? error->message : "";
}

void handleResponse(GtkNativeDialog* dialog, int response, SaveRequest* ownedRequest) {
  const std::unique_ptr<SaveRequest> request(ownedRequest);
  const bool isAccepted = response == GTK_RESPONSE_ACCEPT;
  request->callback(isAccepted ? writeChosenFile(GTK_FILE_CHOOSER(dialog), request->contents) : "");
  g_object_unref(dialog);
}

}  // namespace

void showSaveDialog(const std::string& fileName, std::string contents,
                    WebView::SaveCallback callback) {
  GtkFileChooserNative* dialog = gtk_file_chooser_native_new(
      "Export Presets", nullptr, GTK_FILE_CHOOSER_ACTION_SAVE, nullptr, nullptr);
  gtk_file_chooser_set_do_overwrite_confirmation(GTK_FILE_CHOOSER(dialog), TRUE);
  gtk_file_chooser_set_current_folder(GTK_FILE_CHOOSER(dialog), g_get_home_dir());
  gtk_file_chooser_set_current_name(GTK_FILE_CHOOSER(dialog), fileName.c_str());
  auto* request = new SaveRequest{std::move(contents), std::move(callback)};
  g_signal_connect(dialog, "response", G_CALLBACK(handleResponse), request);
  gtk_native_dialog_show(GTK_NATIVE_DIALOG(dialog));
}

}  // namespace nilas
