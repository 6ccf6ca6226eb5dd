# A Linux process in place of a phone: React Native's JavaScriptCore runtime, the portable C++ of
# react-native-audio-api on a virtual audio device, and the Nilas TurboModules.
cmake_minimum_required(VERSION 3.22)
project(nilas_bridge_host C CXX)
set(CMAKE_CXX_STANDARD 20)

cmake_path(SET ROOT_DIR NORMALIZE ${CMAKE_CURRENT_LIST_DIR}/../../..)
set(REACT_COMMON_DIR ${ROOT_DIR}/node_modules/react-native/ReactCommon)
set(CODEGEN_CLI_DIR ${ROOT_DIR}/node_modules/@react-native/codegen/lib/cli)
set(AUDIO_API_PACKAGE_DIR ${ROOT_DIR}/node_modules/react-native-audio-api)
set(AUDIO_API_SOURCE_DIR ${AUDIO_API_PACKAGE_DIR}/common/cpp/audioapi)

find_package(PkgConfig REQUIRED)
pkg_check_modules(JSC REQUIRED IMPORTED_TARGET javascriptcoregtk-4.1)
pkg_check_modules(FFMPEG REQUIRED IMPORTED_TARGET libavformat libavcodec libavutil libswresample)
pkg_check_modules(XIPH REQUIRED IMPORTED_TARGET opusfile vorbisfile)

add_library(react_native STATIC
  ${REACT_COMMON_DIR}/jsc/JSCRuntime.cpp
  ${REACT_COMMON_DIR}/jsi/jsi/jsi.cpp
  ${REACT_COMMON_DIR}/react/bridging/LongLivedObject.cpp
  ${REACT_COMMON_DIR}/react/nativemodule/core/ReactCommon/TurboModule.cpp)
target_include_directories(react_native SYSTEM PUBLIC
  include
  ${REACT_COMMON_DIR}
  ${REACT_COMMON_DIR}/callinvoker
  ${REACT_COMMON_DIR}/jsi
  ${REACT_COMMON_DIR}/react/nativemodule/core)
target_compile_options(react_native PRIVATE -O0 -w)
target_link_libraries(react_native PUBLIC PkgConfig::JSC)

file(GLOB_RECURSE XIPH_BACKEND_SOURCES ${AUDIO_API_SOURCE_DIR}/libs/miniaudio/decoders/*.c)
add_library(miniaudio STATIC
  ${AUDIO_API_SOURCE_DIR}/utils/MiniaudioImplementation.cpp ${XIPH_BACKEND_SOURCES})
target_include_directories(miniaudio SYSTEM PUBLIC ${AUDIO_API_PACKAGE_DIR}/common/cpp)
target_compile_definitions(miniaudio PRIVATE
  MA_NO_DEVICE_IO MA_NO_ENGINE MA_NO_NODE_GRAPH MA_NO_RESOURCE_MANAGER MA_NO_GENERATION)
target_compile_options(miniaudio PRIVATE -O2 -w)
target_link_libraries(miniaudio PUBLIC PkgConfig::XIPH)

# An audio context refers to every node type, so the graph is built whole. One unoptimised
# translation unit keeps that quick.
file(GLOB_RECURSE AUDIO_API_SOURCES ${AUDIO_API_SOURCE_DIR}/*.cpp)
list(FILTER AUDIO_API_SOURCES EXCLUDE REGEX "MiniaudioImplementation")
add_library(audio_api STATIC ${AUDIO_API_SOURCES}
  ${AUDIO_API_SOURCE_DIR}/libs/pffft/pffft.c)
set_target_properties(audio_api PROPERTIES UNITY_BUILD ON UNITY_BUILD_BATCH_SIZE 0)
target_include_directories(audio_api SYSTEM PUBLIC ${AUDIO_API_PACKAGE_DIR}/ios)
target_compile_definitions(audio_api PUBLIC RN_AUDIO_API_FFMPEG_DISABLED=1)
target_compile_options(audio_api PRIVATE -O0 -w)
target_link_libraries(audio_api PUBLIC react_native miniaudio PkgConfig::FFMPEG)

set(SPECS_DIR ${ROOT_DIR}/src/audio/native/specs)
file(GLOB SPEC_SOURCES CONFIGURE_DEPENDS ${SPECS_DIR}/*.ts)
add_custom_command(OUTPUT codegen/NilasSpecsJSI.h
  COMMAND node ${CODEGEN_CLI_DIR}/combine/combine-js-to-schema-cli.js schema.json ${SPECS_DIR}
  COMMAND node ${CODEGEN_CLI_DIR}/generators/generate-all.js schema.json NilasSpecs codegen
  DEPENDS ${SPEC_SOURCES})
add_custom_target(codegen_specs DEPENDS codegen/NilasSpecsJSI.h)

add_subdirectory(${ROOT_DIR}/cpp/bindings/native native)
add_dependencies(nilas_native codegen_specs)
target_include_directories(nilas_native SYSTEM PRIVATE ${CMAKE_CURRENT_BINARY_DIR}/codegen)
target_compile_options(nilas_native PRIVATE -Wall -Wextra -Werror)
target_link_libraries(nilas_native PUBLIC audio_api)

add_executable(bridge_host
  AudioApiDrivers.cpp HostFunctions.cpp SanitizerSuppressions.cpp VirtualDevice.cpp main.cpp)
target_compile_options(bridge_host PRIVATE -O0 -Wall -Wextra -Werror)
target_link_libraries(bridge_host PRIVATE nilas_native)
