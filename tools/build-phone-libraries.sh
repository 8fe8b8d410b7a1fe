#!/usr/bin/env bash
# Builds FFmpeg, LAME, TagLib and Oboe for a phone platform into engine/build/.
# Usage: build-phone-libraries.sh android|ios (docs/building.md lists the prerequisites)
set -euo pipefail
cd "$(dirname "$0")/../engine"
: "${VCPKG_ROOT:?must name a bootstrapped clone of vcpkg}"

DYNAMIC_LIBRARY_NAMES=(avcodec avformat avutil mp3lame swresample swscale)

# Each triplet has its own root, because vcpkg removes every other triplet from the one it is given.
build_triplet() {
  "$VCPKG_ROOT/vcpkg" install --triplet "$1" \
    --x-manifest-root="$PWD/vcpkg" --x-install-root="$PWD/build/vcpkg/$1"
}

get_prefix() {
  echo "$PWD/build/vcpkg/$1/$1"
}

get_install_name() {
  echo "@rpath/$1.framework/$1"
}

write_info_plist() {
  local path="$1" name="$2"
  plutil -create xml1 "$path"
  plutil -insert CFBundleExecutable -string "$name" "$path"
  plutil -insert CFBundleIdentifier -string "app.undertone.$name" "$path"
  plutil -insert CFBundleName -string "$name" "$path"
  plutil -insert CFBundlePackageType -string FMWK "$path"
  plutil -insert CFBundleShortVersionString -string 1.0 "$path"
  plutil -insert CFBundleVersion -string 1 "$path"
  plutil -insert MinimumOSVersion -string 15.1 "$path"
}

# The App Store accepts a dynamic library only inside a framework.
create_framework() {
  local name="$1" triplet="$2"
  local framework="build/ios/$triplet/$name.framework"
  local binary="$framework/$name"
  mkdir -p "$framework"
  cp -L "$(get_prefix "$triplet")/lib/lib$name.dylib" "$binary"
  write_info_plist "$framework/Info.plist" "$name"
  install_name_tool -id "$(get_install_name "$name")" "$binary"
  for linked_path in $(otool -L "$binary" | awk 'NR > 1 { print $1 }'); do
    for dependency in "${DYNAMIC_LIBRARY_NAMES[@]}"; do
      if [[ "$linked_path" == *"/lib$dependency."*dylib ]]; then
        install_name_tool -change "$linked_path" "$(get_install_name "$dependency")" "$binary"
      fi
    done
  done
}

create_xcframeworks() {
  rm -rf build/ios
  for name in "${DYNAMIC_LIBRARY_NAMES[@]}"; do
    create_framework "$name" arm64-ios
    create_framework "$name" arm64-ios-simulator
    xcodebuild -create-xcframework -output "build/ios/$name.xcframework" \
      -framework "build/ios/arm64-ios/$name.framework" \
      -framework "build/ios/arm64-ios-simulator/$name.framework"
  done
  xcodebuild -create-xcframework -output build/ios/tag.xcframework \
    -library "$(get_prefix arm64-ios)/lib/libtag.a" \
    -library "$(get_prefix arm64-ios-simulator)/lib/libtag.a"
  cp -R "$(get_prefix arm64-ios)/include" build/ios/include
}

case "${1:-}" in
  android)
    : "${ANDROID_NDK_HOME:?must name the NDK of the version in android/build.gradle}"
    build_triplet arm64-android
    build_triplet x64-android
    ;;
  ios)
    build_triplet arm64-ios
    build_triplet arm64-ios-simulator
    create_xcframeworks
    ;;
  *)
    echo "Usage: $0 android|ios" >&2
    exit 2
    ;;
esac
