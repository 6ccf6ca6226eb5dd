# The effect as a host drives it, with no plugin framework. The AUv3 compiles the same sources.
file(GLOB PLUGIN_COMMON_SOURCES CONFIGURE_DEPENDS *.cpp)
add_library(nilas_plugin_common STATIC ${PLUGIN_COMMON_SOURCES})
target_include_directories(nilas_plugin_common PUBLIC ${CMAKE_CURRENT_LIST_DIR}/..)
target_link_libraries(nilas_plugin_common PUBLIC nilas_effect)
