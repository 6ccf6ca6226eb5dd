# The AUv3's portable C++ and its tests.
cmake_minimum_required(VERSION 3.22)
project(NilasAudioUnitTests C CXX)

set(NILAS_ROOT ${CMAKE_CURRENT_LIST_DIR}/../..)
add_subdirectory(${NILAS_ROOT}/cpp/effect effect)
add_subdirectory(${NILAS_ROOT}/plugin/common common)
add_subdirectory(${NILAS_ROOT}/plugin/editor/session session)

file(GLOB AUDIO_UNIT_SOURCES CONFIGURE_DEPENDS ${NILAS_ROOT}/plugin/auv3/*.cpp)
add_executable(audio_unit_test
  ${AUDIO_UNIT_SOURCES} ${NILAS_ROOT}/__tests__/native/phone/AudioUnitTest.cpp)
target_compile_options(audio_unit_test PRIVATE -Wall -Wextra -Werror)
target_link_libraries(audio_unit_test PRIVATE nilas_editor_session)
