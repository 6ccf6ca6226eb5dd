if(NOT NILAS_EDITOR)
  return()
endif()
set(CMAKE_RUNTIME_OUTPUT_DIRECTORY ${CMAKE_CURRENT_BINARY_DIR}/..)

add_executable(nilas_editor_host EditorHostMain.cpp EditorTrack.cpp)
target_link_libraries(nilas_editor_host PRIVATE nilas_plugin_instances PkgConfig::X11)

# The session is compiled again here, with the sanitizers that the fuzz test relies on.
file(GLOB SESSION_SOURCES CONFIGURE_DEPENDS ${NILAS_EDITOR_DIR}/session/*.cpp)
set(SANITIZER_OPTIONS -fsanitize=address,undefined -fno-sanitize-recover=all)
add_executable(nilas_session_host SessionHostMain.cpp ${SESSION_SOURCES})
target_link_libraries(nilas_session_host PRIVATE nilas_plugin_common)
target_compile_options(nilas_session_host PRIVATE -O1 ${SANITIZER_OPTIONS})
target_compile_definitions(nilas_session_host PRIVATE _GLIBCXX_ASSERTIONS)
target_link_options(nilas_session_host PRIVATE ${SANITIZER_OPTIONS})
