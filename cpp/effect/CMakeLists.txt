# The effect as a static library. Other CMake projects take it with add_subdirectory.
set(NILAS_ROOT ${CMAKE_CURRENT_LIST_DIR}/../..)
set(AUDIO_API_DIR ${NILAS_ROOT}/node_modules/react-native-audio-api/common/cpp)

file(GLOB_RECURSE EFFECT_SOURCES CONFIGURE_DEPENDS *.cpp)
add_library(nilas_effect STATIC ${EFFECT_SOURCES} ${AUDIO_API_DIR}/audioapi/libs/pffft/pffft.c)
target_compile_features(nilas_effect PUBLIC cxx_std_20)
target_include_directories(nilas_effect PUBLIC ${NILAS_ROOT}/cpp)
target_include_directories(nilas_effect SYSTEM PUBLIC ${AUDIO_API_DIR})
# Wide vectors cross only inlined calls, so the ABI warning about them does not apply.
target_compile_options(nilas_effect PUBLIC -Wno-psabi -fno-math-errno)
set_target_properties(nilas_effect PROPERTIES
  POSITION_INDEPENDENT_CODE ON C_VISIBILITY_PRESET hidden CXX_VISIBILITY_PRESET hidden)
