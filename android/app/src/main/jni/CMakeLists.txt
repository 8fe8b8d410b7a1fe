cmake_minimum_required(VERSION 3.22)
# React Native loads the library by this name.
project(appmodules)

get_filename_component(ENGINE_DIRECTORY ../../../../../engine ABSOLUTE)
if(ANDROID_ABI STREQUAL "x86_64")
  set(TRIPLET x64-android)
else()
  set(TRIPLET arm64-android)
endif()
set(LIBRARY_PREFIX ${ENGINE_DIRECTORY}/build/vcpkg/${TRIPLET}/${TRIPLET})
if(NOT EXISTS ${LIBRARY_PREFIX}/lib)
  message(FATAL_ERROR "${LIBRARY_PREFIX} is missing; run tools/build-phone-libraries.sh android")
endif()

# Compiles OnLoad.cpp, the generated specs and the autolinked libraries.
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

# The engine finds FFmpeg and TagLib through pkg-config, which must see none of the host's.
set(ENV{PKG_CONFIG_LIBDIR} ${LIBRARY_PREFIX}/lib/pkgconfig)
unset(ENV{PKG_CONFIG_PATH})
list(APPEND CMAKE_FIND_ROOT_PATH ${LIBRARY_PREFIX})
add_subdirectory(${ENGINE_DIRECTORY} engine)
# Unoptimized DSP code misses the audio deadline, so debug builds are optimized too.
target_compile_options(undertone_engine PRIVATE -O3)

file(GLOB PHONE_SOURCES CONFIGURE_DEPENDS
  ${ENGINE_DIRECTORY}/bindings/turbomodule/*.cpp
  ${ENGINE_DIRECTORY}/platform/android/*.cpp)
target_sources(appmodules PRIVATE ${PHONE_SOURCES})
# React Native sets -Werror, which would also apply to the headers of the engine and of Oboe.
target_compile_options(appmodules PRIVATE -Wno-error)
target_include_directories(appmodules PRIVATE
  ${ENGINE_DIRECTORY}/bindings/turbomodule
  ${ENGINE_DIRECTORY}/platform/android
  ${LIBRARY_PREFIX}/include)
# Only FFmpeg calls LAME, but Gradle packages just the shared libraries that are linked here.
target_link_libraries(appmodules
  undertone_engine
  ${LIBRARY_PREFIX}/lib/libmp3lame.so
  ${LIBRARY_PREFIX}/lib/liboboe.a
  log
  OpenSLES)
target_link_options(appmodules PRIVATE -Wl,-z,max-page-size=16384)
