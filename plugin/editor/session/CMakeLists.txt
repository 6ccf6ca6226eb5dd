# The editor protocol, with no plugin framework or window system. The AUv3 compiles the same sources.
file(GLOB EDITOR_SESSION_SOURCES CONFIGURE_DEPENDS *.cpp)
add_library(nilas_editor_session STATIC ${EDITOR_SESSION_SOURCES})
target_link_libraries(nilas_editor_session PUBLIC nilas_plugin_common)
