# Stands in for the Prefab package that Gradle unpacks: React Native's portable headers, no library.
set(include_directories
  ${CMAKE_CURRENT_LIST_DIR}/../../bridge/host/include
  ${REACT_COMMON_DIR}
  ${REACT_COMMON_DIR}/callinvoker
  ${REACT_COMMON_DIR}/jsi
  ${REACT_COMMON_DIR}/react/nativemodule/core)
foreach(target IN ITEMS ReactAndroid::jsi ReactAndroid::reactnative)
  add_library(${target} INTERFACE IMPORTED)
  target_include_directories(${target} INTERFACE ${include_directories})
endforeach()
