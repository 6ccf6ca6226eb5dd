# The effect as a static library. Other CMake projects take it with add_subdirectory.
set(NILAS_ROOT ${CMAKE_CURRENT_LIST_DIR}/../..)
set(AUDIO_API_DIR ${NILAS_ROOT}/node_modules/react-native-audio-api/common/cpp)
set(PFFFT_SOURCE ${AUDIO_API_DIR}/audioapi/libs/pffft/pffft.c)

file(GLOB_RECURSE EFFECT_SOURCES CONFIGURE_DEPENDS *.cpp)
add_library(nilas_effect STATIC ${EFFECT_SOURCES} ${PFFFT_SOURCE})
target_compile_features(nilas_effect PUBLIC cxx_std_20)
target_include_directories(nilas_effect PUBLIC ${NILAS_ROOT}/cpp)
target_include_directories(nilas_effect SYSTEM PUBLIC ${AUDIO_API_DIR})
# Wide vectors cross only inlined calls, so the ABI warning about them does not apply.
target_compile_options(nilas_effect PUBLIC -Wno-psabi -fno-math-errno)
set_target_properties(nilas_effect PROPERTIES
  POSITION_INDEPENDENT_CODE ON C_VISIBILITY_PRESET hidden CXX_VISIBILITY_PRESET hidden)

# A second build of pffft under other names, for CPUs with AVX2. Apple builds may include arm64.
if(CMAKE_SYSTEM_PROCESSOR MATCHES "^(x86_64|AMD64)$" AND NOT APPLE)
  add_library(nilas_pffft_avx2 OBJECT ${PFFFT_SOURCE})
  target_include_directories(nilas_pffft_avx2 SYSTEM PRIVATE ${AUDIO_API_DIR})
  # MinGW's GCC does not align the stack for wider vectors.
  target_compile_options(nilas_pffft_avx2 PRIVATE -mavx2 -mfma -mprefer-vector-width=128)
  set_target_properties(nilas_pffft_avx2 PROPERTIES
    POSITION_INDEPENDENT_CODE ON C_VISIBILITY_PRESET hidden)
  foreach(SYMBOL cfftf1_ps cffti1_ps pffft_aligned_free pffft_aligned_malloc pffft_cplx_finalize
      pffft_cplx_preprocess pffft_destroy_setup pffft_new_setup pffft_simd_size pffft_transform
      pffft_transform_internal pffft_transform_ordered pffft_zconvolve_accumulate pffft_zreorder
      validate_pffft_simd)
    target_compile_definitions(nilas_pffft_avx2 PRIVATE ${SYMBOL}=${SYMBOL}_avx2)
  endforeach()
  target_sources(nilas_effect PRIVATE $<TARGET_OBJECTS:nilas_pffft_avx2>)
  target_compile_definitions(nilas_effect PRIVATE NILAS_HAS_PFFFT_AVX2)
endif()
