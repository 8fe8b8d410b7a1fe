#!/usr/bin/env bash
# For each phone platform: runs codegen, builds the release bundle, compiles it with hermesc, and
# fails when the bundle holds development or test code.
set -euo pipefail
cd "$(dirname "$0")/.."

output_directory="$(mktemp -d)"
trap 'rm -rf "$output_directory"' EXIT

case "$(uname)" in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

# Prints the bundled modules as paths relative to the repository.
list_bundled_modules() {
  node -p 'JSON.parse(fs.readFileSync(process.argv[1])).sources
    .map((source) => path.relative(".", source)).join("\n")' "$1"
}

require_generated_file() {
  if [[ -z "$(find "$output_directory/codegen" -name "$1")" ]]; then
    echo "Codegen did not generate $1" >&2
    exit 1
  fi
}

npx react-native codegen --path . --platform all --outputPath "$output_directory/codegen" >/dev/null
for spec in specs/Native*.ts; do
  require_generated_file "$(basename "$spec" .ts)Spec.java"
done
require_generated_file UndertoneSpecs-generated.mm

for platform in android ios; do
  bundle="$output_directory/$platform.js"
  npx react-native bundle --platform "$platform" --dev false --minify false --entry-file index.js \
    --bundle-output "$bundle" --sourcemap-output "$bundle.map" >/dev/null
  "$hermesc" -O -w -emit-binary -out "$bundle.hbc" "$bundle"

  modules="$(list_bundled_modules "$bundle.map")"
  if ! grep -qx index.js <<<"$modules"; then
    echo "The $platform source map does not list index.js, so its paths cannot be checked" >&2
    exit 1
  fi
  if grep -E '^(dev|test|bench|tools)/|^src/.*\.test\.' <<<"$modules"; then
    echo "The $platform bundle holds the development or test modules above" >&2
    exit 1
  fi
  echo "$platform: $(wc -l <<<"$modules") modules, $(wc -c <"$bundle.hbc") bytes of bytecode"
done
