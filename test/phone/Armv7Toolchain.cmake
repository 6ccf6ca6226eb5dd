# The nearest to Android's armeabi-v7a without the NDK: Clang and libc++ on 32-bit ARM with NEON.
# It compiles and archives, and cannot link.
set(CMAKE_SYSTEM_NAME Linux)
set(CMAKE_SYSTEM_PROCESSOR armv7-a)
set(CMAKE_TRY_COMPILE_TARGET_TYPE STATIC_LIBRARY)
set(CMAKE_C_COMPILER clang-19)
set(CMAKE_CXX_COMPILER clang++-19)
set(CMAKE_C_FLAGS_INIT
  "--target=armv7a-linux-gnueabihf -mfpu=neon --sysroot=/usr/arm-linux-gnueabihf -DANDROID")
set(CMAKE_CXX_FLAGS_INIT "${CMAKE_C_FLAGS_INIT} -stdlib=libc++")
