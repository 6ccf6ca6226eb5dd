# The player as a static library. Other CMake projects take it with add_subdirectory.
if(NOT TARGET nilas_effect)
  add_subdirectory(${CMAKE_CURRENT_LIST_DIR}/../effect effect)
endif()

file(GLOB_RECURSE PLAYER_SOURCES CONFIGURE_DEPENDS *.cpp)
add_library(nilas_player STATIC ${PLAYER_SOURCES})
target_link_libraries(nilas_player PUBLIC nilas_effect)
set_target_properties(nilas_player PROPERTIES
  POSITION_INDEPENDENT_CODE ON CXX_VISIBILITY_PRESET hidden)
