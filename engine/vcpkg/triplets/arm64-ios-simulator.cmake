set(VCPKG_TARGET_ARCHITECTURE arm64)
set(VCPKG_CMAKE_SYSTEM_NAME iOS)
set(VCPKG_OSX_SYSROOT iphonesimulator)
# LAME's libtool builds a shared library only for a host that it knows as Darwin.
set(VCPKG_MAKE_BUILD_TRIPLET "--host=arm-apple-darwin")
include("${CMAKE_CURRENT_LIST_DIR}/../linkage.cmake")
