find_package(PkgConfig REQUIRED)
pkg_check_modules(WEBKIT REQUIRED IMPORTED_TARGET webkit2gtk-4.1>=2.40 x11)
pkg_check_modules(X11 REQUIRED IMPORTED_TARGET GLOBAL xcb x11)

# Only the helper links WebKitGTK, so the plugin loads and plays without it.
file(GLOB HELPER_SOURCES CONFIGURE_DEPENDS helper/*.cpp)
add_executable(nilas_editor_helper ${HELPER_SOURCES} MessageSocket.cpp)
target_link_libraries(nilas_editor_helper PRIVATE nilas_editor_session PkgConfig::WEBKIT)
set_target_properties(nilas_editor_helper PROPERTIES
  RUNTIME_OUTPUT_DIRECTORY ${CMAKE_CURRENT_BINARY_DIR})
nilas_embed_file(nilas_editor_helper getEditorPage ${NILAS_EDITOR_PAGE})

add_library(nilas_editor_window STATIC
  HelperProcess.cpp LinuxWindow.cpp MessageSocket.cpp X11Frame.cpp)
target_link_libraries(nilas_editor_window PUBLIC nilas_editor_session PkgConfig::X11)
# With HAVE_X11, DPF takes the scale from Xft.dpi when the host gives none.
target_compile_definitions(nilas_editor_window INTERFACE HAVE_X11)
add_dependencies(nilas_editor_window nilas_editor_helper)
nilas_embed_file(nilas_editor_window getHelperExecutable
  ${CMAKE_CURRENT_BINARY_DIR}/nilas_editor_helper)
