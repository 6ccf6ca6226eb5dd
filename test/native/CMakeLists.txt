# Test programs for the effect. effectBuilds.ts lists the compilers and flags that build them.
cmake_minimum_required(VERSION 3.22)
project(NilasEffectTests C CXX)

set(NILAS_ROOT ${CMAKE_CURRENT_LIST_DIR}/../..)
set(TEST_DIR ${NILAS_ROOT}/__tests__/native/effect)
set(CMAKE_CXX_STANDARD 20)
add_compile_options("$<$<COMPILE_LANGUAGE:CXX>:-Wall;-Wextra>")
add_subdirectory(${NILAS_ROOT}/cpp/effect effect)
find_package(Threads REQUIRED)

add_library(effect_host STATIC EffectHost.cpp TestSignal.cpp)
target_include_directories(effect_host PUBLIC .)
target_link_libraries(effect_host PUBLIC nilas_effect)

add_executable(render_reference RenderReference.cpp)
target_link_libraries(render_reference PRIVATE effect_host)

# Optimising doctest's runner takes longer than all the tests do.
add_library(doctest_main STATIC DoctestMain.cpp)
target_compile_options(doctest_main PRIVATE -O0)

add_executable(effect_test ${TEST_DIR}/HostFormatTest.cpp ${TEST_DIR}/StressTest.cpp)
target_link_libraries(effect_test PRIVATE effect_host doctest_main)

add_executable(threading_test ${TEST_DIR}/ThreadingTest.cpp)
target_include_directories(threading_test PRIVATE ${NILAS_ROOT}/cpp)
target_link_libraries(threading_test PRIVATE doctest_main Threads::Threads)

add_subdirectory(${NILAS_ROOT}/cpp/player player)
add_executable(player_test ${NILAS_ROOT}/__tests__/native/player/PlayerTest.cpp)
target_include_directories(player_test PRIVATE .)
target_link_libraries(player_test PRIVATE nilas_player doctest_main Threads::Threads)
