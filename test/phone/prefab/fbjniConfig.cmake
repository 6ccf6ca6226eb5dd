# Stands in for the Prefab package that Gradle unpacks.
add_library(fbjni::fbjni INTERFACE IMPORTED)
target_include_directories(fbjni::fbjni INTERFACE ${CMAKE_CURRENT_LIST_DIR}/include)
