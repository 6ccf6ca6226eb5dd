# The phones' TurboModules as a static library. The parent project links into it React Native, the
# codegen output (NilasSpecsJSI.h), react-native-audio-api and FFmpeg.
add_subdirectory(../../player player)

file(GLOB_RECURSE NATIVE_SOURCES CONFIGURE_DEPENDS *.cpp)
add_library(nilas_native STATIC ${NATIVE_SOURCES})
target_compile_definitions(nilas_native PRIVATE _FILE_OFFSET_BITS=64)
target_link_libraries(nilas_native PUBLIC nilas_player)
set_target_properties(nilas_native PROPERTIES POSITION_INDEPENDENT_CODE ON)
