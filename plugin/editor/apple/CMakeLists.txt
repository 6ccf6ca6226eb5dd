add_library(nilas_editor_page STATIC)
target_link_libraries(nilas_editor_page PUBLIC nilas_editor_session)
nilas_embed_file(nilas_editor_page getEditorPage ${NILAS_EDITOR_PAGE})

# An interface library, so that each format compiles these files with class names of its own.
add_library(nilas_editor_window INTERFACE)
target_sources(nilas_editor_window INTERFACE AppleWindow.mm MacWindow.mm)
target_compile_definitions(nilas_editor_window INTERFACE
  NILAS_DELEGATE_CLASS=NilasEditorDelegate_$<TARGET_PROPERTY:NAME>
  NILAS_WEB_VIEW_CLASS=NilasEditorWebView_$<TARGET_PROPERTY:NAME>)
target_link_libraries(nilas_editor_window INTERFACE
  nilas_editor_page "-framework Cocoa" "-framework WebKit")
# DPF's own Objective-C++ does not compile with ARC, so the flag is set for these files alone.
set_source_files_properties(AppleWindow.mm MacWindow.mm DIRECTORY ${PROJECT_SOURCE_DIR}
  PROPERTIES COMPILE_OPTIONS -fobjc-arc)
