set(LV2_BUNDLE_DIR ${NILAS_OUTPUT_DIR}/Nilas.lv2)

add_plugin_format(lv2 ${CMAKE_CURRENT_LIST_DIR}/Lv2Plugin.cpp)
set_target_properties(nilas_lv2 PROPERTIES
  LIBRARY_OUTPUT_DIRECTORY ${LV2_BUNDLE_DIR} SUFFIX ${CMAKE_SHARED_LIBRARY_SUFFIX})

add_executable(lv2_ttl_generator ${DPF_DIR}/utils/lv2-ttl-generator/lv2_ttl_generator.c)
target_link_libraries(lv2_ttl_generator PRIVATE ${CMAKE_DL_LIBS})

add_executable(write_lv2_presets ${CMAKE_CURRENT_LIST_DIR}/WriteLv2Presets.cpp)
target_link_libraries(write_lv2_presets PRIVATE nilas_dpf)

add_custom_command(OUTPUT ${LV2_BUNDLE_DIR}/presets.ttl
  COMMAND lv2_ttl_generator $<SHELL_PATH:$<TARGET_FILE:nilas_lv2>>
  COMMAND write_lv2_presets
  DEPENDS nilas_lv2 lv2_ttl_generator write_lv2_presets
  WORKING_DIRECTORY ${LV2_BUNDLE_DIR} VERBATIM)
add_custom_target(nilas_lv2_metadata ALL DEPENDS ${LV2_BUNDLE_DIR}/presets.ttl)
