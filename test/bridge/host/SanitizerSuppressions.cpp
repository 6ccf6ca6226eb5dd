// JavaScriptCore is not instrumented, and it never frees its process-wide state. miniaudio's Vorbis
// backend leaks 1 kB when it refuses a corrupt Ogg file.

// NOLINTBEGIN(bugprone-reserved-identifier, readability-identifier-naming)
extern "C" const char* __lsan_default_suppressions() {
  return "leak:libjavascriptcoregtk\nleak:ma_libvorbis_init\n";
}

extern "C" const char* __tsan_default_suppressions() {
  return "called_from_lib:libjavascriptcoregtk\nsignal:libjavascriptcoregtk\n";
}
// NOLINTEND(bugprone-reserved-identifier, readability-identifier-naming)
