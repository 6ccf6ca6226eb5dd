cmake_minimum_required(VERSION 3.22)

# React Native loads the library by this name. Its script compiles every .cpp in this directory.
project(appmodules)
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

get_filename_component(ROOT_DIR ${CMAKE_CURRENT_LIST_DIR}/../../../../.. ABSOLUTE)
set(AUDIO_API_PACKAGE_DIR ${ROOT_DIR}/node_modules/react-native-audio-api)

# An unoptimized engine misses the audio deadline, so debug builds optimize it too.
add_compile_options(-O3)
add_subdirectory(${ROOT_DIR}/cpp/bindings/native nilas)

target_include_directories(nilas_native SYSTEM PRIVATE
  $<TARGET_PROPERTY:react_codegen_NilasSpecs,INTERFACE_INCLUDE_DIRECTORIES>
  ${AUDIO_API_PACKAGE_DIR}/common/cpp/audioapi/external/include_ffmpeg)
target_link_libraries(nilas_native PRIVATE common_flags fbjni jsi reactnative)

# All three precede react-native-audio-api, so that the linker takes our optimized copy of pffft.
target_link_libraries(appmodules nilas_native nilas_player nilas_effect)

# ../../../build.gradle has Gradle produce these libraries first, and packages each of them once.
function(link_prebuilt_library name directory)
  add_library(${name} SHARED IMPORTED)
  set_target_properties(${name} PROPERTIES
    IMPORTED_LOCATION ${AUDIO_API_PACKAGE_DIR}/android/${directory}/${ANDROID_ABI}/lib${name}.so)
  target_link_libraries(appmodules ${name})
endfunction()

if(CMAKE_BUILD_TYPE STREQUAL "Debug")
  set(MERGE_TASK_DIR debug/mergeDebugNativeLibs)
else()
  set(MERGE_TASK_DIR release/mergeReleaseNativeLibs)
endif()
link_prebuilt_library(react-native-audio-api
  build/intermediates/merged_native_libs/${MERGE_TASK_DIR}/out/lib)
foreach(name IN ITEMS avcodec avformat avutil swresample)
  link_prebuilt_library(${name} src/main/jniLibs)
endforeach()
