# Test programs for the plugin. plugin/CMakeLists.txt adds this directory if NILAS_TEST_DIR names it.

add_library(nilas_plugin_instances STATIC
  host/ClapInstance.cpp host/Lv2Instance.cpp host/Vst3Instance.cpp)
target_include_directories(nilas_plugin_instances PUBLIC host)
target_link_libraries(nilas_plugin_instances PUBLIC nilas_dpf)

add_executable(nilas_plugin_host host/PluginHostMain.cpp host/Track.cpp)
target_link_libraries(nilas_plugin_host PRIVATE nilas_plugin_instances)
add_dependencies(nilas_plugin_host nilas_clap nilas_vst3)
if(TARGET nilas_lv2)
  add_dependencies(nilas_plugin_host nilas_lv2)
endif()

add_subdirectory(editor)

add_executable(hosted_effect_test ../../__tests__/native/plugin/HostedEffectTest.cpp)
target_link_libraries(hosted_effect_test PRIVATE nilas_plugin_common)
