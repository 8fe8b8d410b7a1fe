# Included by every triplet, once per port.
set(VCPKG_HASH_ADDITIONAL_FILES "${CMAKE_CURRENT_LIST_FILE}")
set(VCPKG_BUILD_TYPE release)
set(VCPKG_CRT_LINKAGE dynamic)

# The LGPL requires that a user can replace these two. TagLib is used under the MPL.
if(PORT MATCHES "^(ffmpeg|mp3lame)$")
  set(VCPKG_LIBRARY_LINKAGE dynamic)
else()
  set(VCPKG_LIBRARY_LINKAGE static)
endif()

if(VCPKG_CMAKE_SYSTEM_NAME STREQUAL "Android")
  set(VCPKG_CMAKE_SYSTEM_VERSION 28)
  set(VCPKG_LINKER_FLAGS "-Wl,-z,max-page-size=16384")
else()
  set(VCPKG_OSX_DEPLOYMENT_TARGET 15.1)
  # Leaves room for the longer install names of the frameworks.
  set(VCPKG_LINKER_FLAGS "-Wl,-headerpad_max_install_names")
endif()
