#pragma once

#include <string_view>

// editor.cmake links these files into the plugin, so that its binary works on its own.

namespace nilas {

/// The output of `npm run build:editor`, in UTF-8.
std::string_view getEditorPage();

/// The Linux helper, which has the page embedded in turn.
std::string_view getHelperExecutable();

}  // namespace nilas
