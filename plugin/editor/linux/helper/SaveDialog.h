#pragma once

#include <string>

#include "editor/session/WebView.h"

namespace nilas {

/// Asks where to save `contents`, without waiting for the answer, and then writes it atomically.
void showSaveDialog(const std::string& fileName, std::string contents,
                    WebView::SaveCallback callback);

}  // namespace nilas
