# Sets DPF_DIR from the environment variable of that name, or to the directory of Debian's package.
if(DEFINED ENV{DPF_DIR})
  file(TO_CMAKE_PATH "$ENV{DPF_DIR}" environment_directory)
  set(DPF_DIR ${environment_directory} CACHE PATH "DPF source directory" FORCE)
endif()
set(DPF_DIR /usr/share/dpf CACHE PATH "DPF source directory")

if(NOT EXISTS ${DPF_DIR}/distrho/DistrhoPlugin.hpp)
  set(missing_directory ${DPF_DIR})
  unset(DPF_DIR CACHE)
  message(FATAL_ERROR "DPF is not in ${missing_directory}. Install Debian's dpf-source, or set "
    "DPF_DIR to the absolute path of the dpf directory of DPF-Plugins 1.6.")
endif()
