# The editor for Linux and macOS. Include this file once, then call nilas_add_editor for each format.
set(NILAS_EDITOR_DIR ${CMAKE_CURRENT_LIST_DIR})
set(NILAS_EDITOR_PAGE ${NILAS_EDITOR_DIR}/../../build/editor/index.html
  CACHE FILEPATH "The output of `npm run build:editor`")

# Links the bytes of file_path into target, as the result of the function getter_name.
function(nilas_embed_file target getter_name file_path)
  set(source ${CMAKE_CURRENT_BINARY_DIR}/${getter_name}.cpp)
  configure_file(${NILAS_EDITOR_DIR}/EmbeddedFile.cpp.in ${source} @ONLY)
  # Link-time optimization would separate the assembly's local labels from their use.
  set_source_files_properties(${source} PROPERTIES
    OBJECT_DEPENDS ${file_path} COMPILE_OPTIONS -fno-lto)
  target_sources(${target} PRIVATE ${source})
endfunction()

add_subdirectory(${NILAS_EDITOR_DIR}/session ${CMAKE_CURRENT_BINARY_DIR}/editor/session)
if(APPLE)
  enable_language(OBJCXX)
  set(CMAKE_OBJCXX_STANDARD 20)
  set(CMAKE_OBJCXX_VISIBILITY_PRESET hidden)
  add_subdirectory(${NILAS_EDITOR_DIR}/apple ${CMAKE_CURRENT_BINARY_DIR}/editor/apple)
else()
  add_subdirectory(${NILAS_EDITOR_DIR}/linux ${CMAKE_CURRENT_BINARY_DIR}/editor/linux)
endif()

# DPF answers no until the editor has a parent, and CLAP hosts ask before they set one.
patch_dpf(FILE src/DistrhoPluginCLAP.cpp REPLACE "return gui->canResize();" WITH "return true;")

function(nilas_add_editor target)
  target_sources(${target} PRIVATE ${NILAS_EDITOR_DIR}/DpfEditor.cpp)
  target_link_libraries(${target} PRIVATE nilas_editor_window)
  if(APPLE)
    target_sources(${target} PRIVATE ${PATCHED_DPF_DIR}/distrho/DistrhoUI_macOS.mm)
  endif()
endfunction()
