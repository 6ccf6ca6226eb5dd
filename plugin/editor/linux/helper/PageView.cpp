#include "editor/linux/helper/PageView.h"

#include <gtk/gtkx.h>

#include <utility>

#include "editor/EmbeddedFiles.h"

namespace nilas {
namespace {

/// A file dropped on the view would otherwise replace the page.
gboolean restrictNavigation(WebKitWebView* /*webView*/, WebKitPolicyDecision* decision,
                            WebKitPolicyDecisionType type, gpointer /*userData*/) {
  if (type != WEBKIT_POLICY_DECISION_TYPE_NAVIGATION_ACTION) return FALSE;
  WebKitNavigationAction* action = webkit_navigation_policy_decision_get_navigation_action(
      WEBKIT_NAVIGATION_POLICY_DECISION(decision));
  const std::string url = webkit_uri_request_get_uri(webkit_navigation_action_get_request(action));
  if (url == kPageUrl) return FALSE;
  webkit_policy_decision_ignore(decision);
  return TRUE;
}

WebKitWebView* createWebView() {
  g_autoptr(WebKitWebContext) context = webkit_web_context_new_ephemeral();
  webkit_web_context_set_cache_model(context, WEBKIT_CACHE_MODEL_DOCUMENT_VIEWER);
  WebKitWebView* webView = WEBKIT_WEB_VIEW(webkit_web_view_new_with_context(context));

  // Software rendering keeps the panel independent of the graphics driver.
  webkit_settings_set_hardware_acceleration_policy(webkit_web_view_get_settings(webView),
                                                   WEBKIT_HARDWARE_ACCELERATION_POLICY_NEVER);
  const GdkRGBA background{kBackgroundRed, kBackgroundGreen, kBackgroundBlue, 1.0};
  webkit_web_view_set_background_color(webView, &background);

  g_signal_connect(webView, "decide-policy", G_CALLBACK(restrictNavigation), nullptr);
  g_signal_connect(webView, "web-process-terminated", G_CALLBACK(gtk_main_quit), nullptr);
  return webView;
}

}  // namespace

PageView::PageView(std::uint32_t parentWindow, MessageHandler onMessage)
    : onMessage_(std::move(onMessage)),
      plug_(gtk_plug_new(parentWindow)),
      webView_(createWebView()) {
  WebKitUserContentManager* manager = webkit_web_view_get_user_content_manager(webView_);
  g_signal_connect(manager, "script-message-received", G_CALLBACK(handleScriptMessage), this);
  webkit_user_content_manager_register_script_message_handler(manager, kMessageHandlerName);
  webkit_web_view_load_html(webView_, std::string(getEditorPage()).c_str(), kPageUrl);

  g_signal_connect(plug_, "destroy", G_CALLBACK(gtk_main_quit), nullptr);
  gtk_container_add(GTK_CONTAINER(plug_), GTK_WIDGET(webView_));
  gtk_widget_show_all(plug_);
  gtk_widget_grab_focus(GTK_WIDGET(webView_));
}

bool PageView::isViewable() const {
  XWindowAttributes attributes{};
  XGetWindowAttributes(gdk_x11_get_default_xdisplay(), gtk_plug_get_id(GTK_PLUG(plug_)),
                       &attributes);
  return attributes.map_state == IsViewable;
}

void PageView::setGeometry(const WindowGeometry& geometry) {
  webkit_web_view_set_zoom_level(webView_, geometry.scale);
  gtk_widget_set_size_request(plug_, geometry.width, geometry.height);
  gtk_window_resize(GTK_WINDOW(plug_), geometry.width, geometry.height);
  // A plug leaves mapping to its embedder, and the frame does not implement XEmbed.
  XMapWindow(gdk_x11_get_default_xdisplay(), gtk_plug_get_id(GTK_PLUG(plug_)));
}

void PageView::sendMessage(const std::string& message) {
  // WebKit does not consume a floating reference.
  g_autoptr(GVariant) arguments =
      g_variant_ref_sink(g_variant_new_parsed("{'message': <%s>}", message.c_str()));
  webkit_web_view_call_async_javascript_function(webView_, kDeliveryScript, -1, arguments, nullptr,
                                                 nullptr, nullptr, nullptr, nullptr);
}

void PageView::handleScriptMessage(WebKitUserContentManager* /*manager*/,
                                   WebKitJavascriptResult* result, PageView* self) {
  g_autofree char* message = jsc_value_to_string(webkit_javascript_result_get_js_value(result));
  self->onMessage_(message);
}

}  // namespace nilas
