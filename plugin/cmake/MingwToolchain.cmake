# Cross-compiles for 64-bit Windows on Linux. Wine runs the programs that the build itself needs.
set(CMAKE_SYSTEM_NAME Windows)
set(CMAKE_SYSTEM_PROCESSOR x86_64)
set(CMAKE_C_COMPILER x86_64-w64-mingw32-gcc-posix)
set(CMAKE_CXX_COMPILER x86_64-w64-mingw32-g++-posix)
set(CMAKE_RC_COMPILER x86_64-w64-mingw32-windres)
# A Wine prefix links to the root directory. Inside the checkout, React Native's CLI would follow it.
set(CMAKE_CROSSCOMPILING_EMULATOR
  env WINEPREFIX=$ENV{HOME}/.wine-nilas WINEDLLOVERRIDES=mscoree,mshtml= wine)
