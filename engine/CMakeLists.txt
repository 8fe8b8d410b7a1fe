cmake_minimum_required(VERSION 3.22)
project(undertone_engine CXX)

set(CMAKE_CXX_STANDARD 20)
set(CMAKE_CXX_STANDARD_REQUIRED ON)
set(CMAKE_POSITION_INDEPENDENT_CODE ON)
# GCC does not inline an exported function of position-independent code.
set(CMAKE_CXX_VISIBILITY_PRESET hidden)
set(CMAKE_VISIBILITY_INLINES_HIDDEN ON)

option(UNDERTONE_BUILD_NODE_BINDING "Build the Node addon" OFF)
option(UNDERTONE_BUILD_TESTS "Build the GoogleTest executables" OFF)
set(UNDERTONE_SANITIZERS "" CACHE STRING "Value of -fsanitize, such as address,undefined")

add_compile_options(-Wall -Wextra -fno-math-errno -fno-trapping-math)
if(UNDERTONE_SANITIZERS)
  add_compile_options(-fsanitize=${UNDERTONE_SANITIZERS} -fno-sanitize-recover=all -g1)
  add_link_options(-fsanitize=${UNDERTONE_SANITIZERS})
endif()

find_package(Threads REQUIRED)
find_package(PkgConfig REQUIRED)
pkg_check_modules(FFMPEG REQUIRED IMPORTED_TARGET
  libavformat libavcodec libavutil libswresample libswscale)
pkg_check_modules(TAGLIB REQUIRED IMPORTED_TARGET taglib)

file(GLOB_RECURSE ENGINE_SOURCES CONFIGURE_DEPENDS src/*.cpp)
add_library(undertone_engine STATIC ${ENGINE_SOURCES})
target_include_directories(undertone_engine PUBLIC src)
target_link_libraries(undertone_engine PUBLIC PkgConfig::FFMPEG PkgConfig::TAGLIB Threads::Threads)

# Every arm64 CPU has fused multiply-add and wide vector units, but the x86-64 baseline has neither.
if(NOT CMAKE_CROSSCOMPILING)
  include(CheckCXXSourceRuns)
  check_cxx_source_runs([[
    int main() { return !(__builtin_cpu_supports("avx2") && __builtin_cpu_supports("fma")); }
  ]] UNDERTONE_HOST_HAS_AVX2)
  if(UNDERTONE_HOST_HAS_AVX2)
    target_compile_options(undertone_engine PRIVATE -mavx2 -mfma)
  endif()
endif()

if(UNDERTONE_BUILD_NODE_BINDING)
  add_subdirectory(bindings/node)
endif()

if(UNDERTONE_BUILD_TESTS)
  enable_testing()
  add_subdirectory(test)
endif()
