cmake_minimum_required(VERSION 3.22)

set(CMAKE_OSX_DEPLOYMENT_TARGET 12.0 CACHE STRING "Oldest macOS that loads the plugin")
file(READ ${CMAKE_CURRENT_LIST_DIR}/../package.json package_json)
string(JSON package_version GET "${package_json}" version)
project(NilasPlugin VERSION ${package_version} LANGUAGES C CXX)

include(CMakeDependentOption)
cmake_dependent_option(NILAS_EDITOR "Build the editor. Without it, hosts show their own controls."
  ON "NOT WIN32" OFF)
set(NILAS_OUTPUT_DIR ${CMAKE_BINARY_DIR}/bundles CACHE PATH "Directory for the finished bundles")

if(MSVC)
  message(FATAL_ERROR "The effect uses GCC's vector extensions: build with MinGW-w64, not MSVC.")
endif()
if(MINGW)
  add_link_options(-static)
  # GCC does not align 32-byte stack slots on Windows, so an aligned AVX move to one would crash.
  add_compile_options("$<$<CXX_COMPILER_ID:GNU>:-Wa,-muse-unaligned-vector-move>")
endif()
set(CMAKE_POSITION_INDEPENDENT_CODE ON)
set(CMAKE_CXX_VISIBILITY_PRESET hidden)
set(CMAKE_VISIBILITY_INLINES_HIDDEN ON)
set(CMAKE_EXPORT_COMPILE_COMMANDS ON)

add_subdirectory(../cpp/effect effect)
add_subdirectory(common)

include(cmake/DpfDirectory.cmake)
include(cmake/PatchDpf.cmake)
include(cmake/PluginFormat.cmake)
if(NILAS_EDITOR)
  include(editor/editor.cmake)
endif()

include(dpf/clap/clap.cmake)
include(dpf/vst3/vst3.cmake)
# The LV2 plugin writes its own description, so the build must be able to load it.
if(NOT CMAKE_CROSSCOMPILING)
  include(dpf/lv2/lv2.cmake)
endif()

if(NILAS_TEST_DIR)
  add_subdirectory(${NILAS_TEST_DIR} test EXCLUDE_FROM_ALL)
endif()
