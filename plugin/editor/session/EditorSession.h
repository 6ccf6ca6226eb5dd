#pragma once

#include <filesystem>
#include <optional>
#include <string_view>

#include "common/HostedEffect.h"
#include "editor/session/EditorHost.h"
#include "editor/session/FileStore.h"
#include "editor/session/GestureTracker.h"
#include "editor/session/Message.h"
#include "editor/session/StateReporter.h"
#include "editor/session/WebView.h"

namespace nilas {

/// The native end of the editor protocol (docs/plugin-editor.md), for every plugin format.
/// Use it on the host's UI thread only. `effect`, `host` and `view` must outlive it.
class EditorSession final : public WebViewListener {
 public:
  EditorSession(HostedEffect& effect, EditorHost& host, WebView& view,
                std::filesystem::path storageDirectory);
  /// Ends open gestures, so it may call `host`.
  ~EditorSession() override;
  EditorSession(const EditorSession&) = delete;
  EditorSession& operator=(const EditorSession&) = delete;

  /// Sends the page what has changed in the effect. Call it 30 to 60 times a second.
  void reportChanges();
  /// Sends a value that the host holds but the effect may not, as when audio is stopped.
  void reportHostParameter(ParameterId id, float value);

  /// An invalid request changes nothing and gets an error reply. Never throws.
  void handleMessage(std::string_view message) override;
  void handlePageLoss() override;

 private:
  void dispatchRequest(int requestId, MessageReader& request);
  void handleReady(int requestId, MessageReader& request);
  void handleBeginGesture(int requestId, MessageReader& request);
  void handleSetParameter(int requestId, MessageReader& request);
  void handleEndGesture(int requestId, MessageReader& request);
  void handleSetPresetId(int requestId, MessageReader& request);
  void handleReadSpectrum(int requestId, MessageReader& request);
  void handleReadStorage(int requestId, MessageReader& request);
  void handleSwapStorage(int requestId, MessageReader& request);
  void handleSaveFile(int requestId, MessageReader& request);
  void handleSetKeyboardFocus(int requestId, MessageReader& request);
  void sendReply(const MessageWriter& reply) { view_.sendMessage(reply.getText()); }

  HostedEffect& effect_;
  EditorHost& host_;
  WebView& view_;
  GestureTracker gestures_;
  FileStore store_;
  /// Exists from the page's `ready` request until the page is lost.
  std::optional<StateReporter> reporter_;
  bool isSaveDialogOpen_ = false;
};

}  // namespace nilas
