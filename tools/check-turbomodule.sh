#!/usr/bin/env bash
# Compiles the TurboModule against React Native's headers and the header that codegen generates
# from specs/, which catches any mismatch between the module and its spec.
# Usage: check-turbomodule.sh PREFIX, where PREFIX/include has folly, Boost, fmt and double-conversion.
set -euo pipefail
folly_prefix="$(realpath "${1:?Usage: check-turbomodule.sh FOLLY_PREFIX}")"
cd "$(dirname "$0")/.."
output_directory="$(mktemp -d)"
trap 'rm -rf "$output_directory"' EXIT

npx react-native codegen --path . --platform ios --outputPath "$output_directory" >/dev/null

react_common=node_modules/react-native/ReactCommon
for source_path in engine/bindings/turbomodule/*.cpp; do
  "${CXX:-g++}" -std=c++20 -Wall -Wextra -Werror -c "$source_path" -o /dev/null -I engine/src \
    -isystem "$react_common" -isystem "$react_common/jsi" -isystem "$react_common/callinvoker" \
    -isystem "$react_common/react/nativemodule/core" -isystem "$folly_prefix/include" \
    -isystem "$output_directory/build/generated/ios/ReactCodegen"
done
