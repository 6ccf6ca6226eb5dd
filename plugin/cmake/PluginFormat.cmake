# The headers and libraries that code written against DPF needs.
add_library(nilas_dpf INTERFACE)
target_include_directories(nilas_dpf INTERFACE ${PROJECT_SOURCE_DIR}/dpf)
target_include_directories(nilas_dpf SYSTEM INTERFACE
  ${PATCHED_DPF_DIR}/distrho ${PATCHED_DPF_DIR}/distrho/src)
target_link_libraries(nilas_dpf INTERFACE nilas_plugin_common ${CMAKE_DL_LIBS})

# Adds the module nilas_<format> from the shared sources and those that follow `format`.
function(add_plugin_format format)
  set(target nilas_${format})
  string(TOUPPER ${format} upper_case_format)
  add_library(${target} MODULE ${ARGN}
    ${PROJECT_SOURCE_DIR}/dpf/NilasPlugin.cpp
    ${PROJECT_SOURCE_DIR}/dpf/StateStream.cpp
    ${PATCHED_DPF_DIR}/distrho/DistrhoPluginMain.cpp)
  set_target_properties(${target} PROPERTIES OUTPUT_NAME Nilas PREFIX "")
  target_link_libraries(${target} PRIVATE nilas_dpf)
  target_compile_definitions(${target} PRIVATE DISTRHO_PLUGIN_TARGET_${upper_case_format}
    NILAS_VERSION_MAJOR=${PROJECT_VERSION_MAJOR}
    NILAS_VERSION_MINOR=${PROJECT_VERSION_MINOR}
    NILAS_VERSION_PATCH=${PROJECT_VERSION_PATCH})

  # A module exports only its entry points and does not depend on the host's C++ runtime.
  set(symbol_list ${DPF_DIR}/utils/symbols/${format})
  if(format STREQUAL "lv2" AND NOT NILAS_EDITOR)
    set(symbol_list ${DPF_DIR}/utils/symbols/lv2-dsp)
  endif()
  if(APPLE)
    target_link_options(${target} PRIVATE LINKER:-exported_symbols_list,${symbol_list}.exp)
  else()
    target_link_options(${target} PRIVATE
      -static-libstdc++ -static-libgcc LINKER:--gc-sections $<$<CONFIG:Release>:-s>
      $<$<NOT:$<PLATFORM_ID:Windows>>:LINKER:--version-script=${symbol_list}.version>)
  endif()

  if(NILAS_EDITOR)
    target_sources(${target} PRIVATE ${PATCHED_DPF_DIR}/distrho/DistrhoUIMain.cpp)
    target_compile_definitions(${target} PRIVATE NILAS_HAS_EDITOR)
    nilas_add_editor(${target})
  endif()
endfunction()

# Makes nilas_<format> the bundle Nilas.<format>, with the ad hoc signature that macOS requires.
function(make_macos_bundle format)
  set_target_properties(nilas_${format} PROPERTIES
    LIBRARY_OUTPUT_DIRECTORY ${NILAS_OUTPUT_DIR}
    BUNDLE TRUE
    BUNDLE_EXTENSION ${format}
    MACOSX_BUNDLE_INFO_PLIST ${PROJECT_SOURCE_DIR}/cmake/Info.plist.in
    MACOSX_BUNDLE_GUI_IDENTIFIER app.nilas.${format}
    MACOSX_BUNDLE_BUNDLE_VERSION ${PROJECT_VERSION})
  add_custom_command(TARGET nilas_${format} POST_BUILD
    COMMAND codesign --force --sign - $<TARGET_BUNDLE_DIR:nilas_${format}> VERBATIM)
endfunction()
