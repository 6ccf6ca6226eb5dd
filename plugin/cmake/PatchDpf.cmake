# Keeps a patched copy of DPF's sources in PATCHED_DPF_DIR. DPF_DIR itself is never written.

set(PATCHED_DPF_DIR ${CMAKE_BINARY_DIR}/dpf)
set(STAGED_DPF_DIR ${CMAKE_BINARY_DIR}/dpf-staged)
file(REMOVE_RECURSE ${STAGED_DPF_DIR})
file(COPY ${DPF_DIR}/distrho ${DPF_DIR}/dgl DESTINATION ${STAGED_DPF_DIR} NO_SOURCE_PERMISSIONS)

# patch_dpf(FILE <path under distrho/> REPLACE <text> WITH <new text>)
# patch_dpf(FILE <path under distrho/> METHOD <start of a signature> WITH <new body>)
# The text or the signature must occur exactly once in the file.
function(patch_dpf)
  cmake_parse_arguments(PARSE_ARGV 0 arg "" "FILE;REPLACE;METHOD;WITH" "")
  set(path ${STAGED_DPF_DIR}/distrho/${arg_FILE})
  set(anchor "${arg_REPLACE}${arg_METHOD}")
  file(READ ${path} source)
  string(FIND "${source}" "${anchor}" first_offset)
  string(FIND "${source}" "${anchor}" last_offset REVERSE)
  if(first_offset EQUAL -1 OR NOT first_offset EQUAL last_offset)
    message(FATAL_ERROR "A patch does not apply: \"${anchor}\" must occur exactly once in "
      "${DPF_DIR}/distrho/${arg_FILE}. Nilas needs the DPF of DPF-Plugins 1.6.")
  endif()

  if(DEFINED arg_METHOD)
    # DPF puts the braces of a method on their own lines, indented by four spaces.
    string(SUBSTRING "${source}" 0 ${first_offset} before_method)
    string(SUBSTRING "${source}" ${first_offset} -1 method)
    string(FIND "${method}" "\n    {\n" body_start)
    string(FIND "${method}" "\n    }\n" body_end)
    if(body_start EQUAL -1 OR body_end LESS body_start)
      message(FATAL_ERROR "A patch does not apply: \"${anchor}\" has no body in ${arg_FILE}.")
    endif()
    string(SUBSTRING "${method}" 0 ${body_start} signature)
    string(SUBSTRING "${method}" ${body_end} -1 after_body)
    set(source "${before_method}${signature}\n    {\n${arg_WITH}${after_body}")
  else()
    string(REPLACE "${anchor}" "${arg_WITH}" source "${source}")
  endif()
  file(WRITE ${path} "${source}")
endfunction()

# Unchanged files keep their timestamps, so configuring again rebuilds nothing.
function(publish_patched_dpf)
  file(GLOB_RECURSE paths RELATIVE ${STAGED_DPF_DIR}
    ${STAGED_DPF_DIR}/distrho/* ${STAGED_DPF_DIR}/dgl/*.hpp)
  foreach(path IN LISTS paths)
    cmake_path(GET path PARENT_PATH directory)
    file(MAKE_DIRECTORY ${PATCHED_DPF_DIR}/${directory})
    file(COPY_FILE ${STAGED_DPF_DIR}/${path} ${PATCHED_DPF_DIR}/${path} ONLY_IF_DIFFERENT)
  endforeach()
endfunction()
cmake_language(DEFER CALL publish_patched_dpf)
