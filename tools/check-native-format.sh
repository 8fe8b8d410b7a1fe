#!/usr/bin/env bash
# Fails when a C++ or Objective-C++ file differs from clang-format's output.
set -euo pipefail
git ls-files -z -- '*.cpp' '*.h' '*.mm' | xargs -0 -r clang-format --dry-run --Werror
