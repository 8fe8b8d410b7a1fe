#!/usr/bin/env bash
# Builds and runs the engine's tests.
# Usage: run.sh [BUILD_NAME [CMAKE_OPTION...]], such as: run.sh tsan -DUNDERTONE_SANITIZERS=thread
set -euo pipefail
cd "$(dirname "$0")/.."
build_directory="build/${1:-test}"
job_count="$(getconf _NPROCESSORS_ONLN)"
cmake -S . -B "$build_directory" -DCMAKE_BUILD_TYPE=Release -DUNDERTONE_BUILD_TESTS=ON "${@:2}"
cmake --build "$build_directory" --parallel "$job_count"
ctest --test-dir "$build_directory" --parallel "$job_count" --output-on-failure --no-tests=error
