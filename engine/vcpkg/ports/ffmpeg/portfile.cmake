# Stands in for vcpkg's own port, which cannot select components and disables NEON on Android.

vcpkg_download_distfile(archive
  URLS "https://ffmpeg.org/releases/ffmpeg-${VERSION}.tar.xz"
  FILENAME "ffmpeg-${VERSION}.tar.xz"
  SHA512 7756f8434371b9bc1d01cf578bf49014e058b0869c3c1df05030f5f4035f1def64b2e7dba3cf340da4dc8dd9239dd5f894530c9e45793ac27876807079aa546a)
vcpkg_extract_source_archive(source_directory ARCHIVE "${archive}")

vcpkg_cmake_get_vars(toolchain_variables_file)
include("${toolchain_variables_file}")
# configure passes quotes on to the compiler as text. FFmpeg builds only in paths without spaces.
string(REPLACE "\"" "" compiler_flags "${VCPKG_COMBINED_C_FLAGS_RELEASE}")
string(REPLACE "\"" "" linker_flags "${VCPKG_COMBINED_SHARED_LINKER_FLAGS_RELEASE}")

file(STRINGS "${CMAKE_CURRENT_LIST_DIR}/configure-options.txt" options REGEX "^--")
if(VCPKG_TARGET_IS_ANDROID)
  list(APPEND options --target-os=android)
elseif(VCPKG_TARGET_IS_IOS)
  list(APPEND options --target-os=darwin)
else()
  list(APPEND options --target-os=linux)
endif()
if(VCPKG_TARGET_ARCHITECTURE STREQUAL "arm64")
  list(APPEND options --arch=aarch64)
else()
  # Only emulators run x86, whose assembly code would need NASM.
  list(APPEND options --arch=x86_64 --disable-asm)
endif()

set(build_directory "${CURRENT_BUILDTREES_DIR}/${TARGET_TRIPLET}-rel")
file(REMOVE_RECURSE "${build_directory}")
file(MAKE_DIRECTORY "${build_directory}")
vcpkg_execute_required_process(
  COMMAND sh "${source_directory}/configure" ${options}
    --enable-cross-compile
    "--prefix=${CURRENT_PACKAGES_DIR}"
    "--cc=${VCPKG_DETECTED_CMAKE_C_COMPILER}"
    "--cxx=${VCPKG_DETECTED_CMAKE_CXX_COMPILER}"
    "--ar=${VCPKG_DETECTED_CMAKE_AR}"
    "--nm=${VCPKG_DETECTED_CMAKE_NM}"
    "--ranlib=${VCPKG_DETECTED_CMAKE_RANLIB}"
    "--strip=${VCPKG_DETECTED_CMAKE_STRIP}"
    --pkg-config=false
    "--extra-cflags=${compiler_flags} -I${CURRENT_INSTALLED_DIR}/include"
    "--extra-ldflags=${linker_flags} -L${CURRENT_INSTALLED_DIR}/lib"
  WORKING_DIRECTORY "${build_directory}"
  LOGNAME "configure-${TARGET_TRIPLET}"
  SAVE_LOG_FILES ffbuild/config.log)
vcpkg_execute_required_process(
  COMMAND make -j${VCPKG_CONCURRENCY} install-libs install-headers
  WORKING_DIRECTORY "${build_directory}"
  LOGNAME "build-${TARGET_TRIPLET}")

vcpkg_fixup_pkgconfig()
vcpkg_install_copyright(FILE_LIST "${source_directory}/COPYING.LGPLv2.1")
