#!/usr/bin/env bash
# Builds the binding into output_directory (default: pkg), with the cargo and wasm-bindgen on PATH.
# usage: build.sh [output_directory]
set -euo pipefail

crate_directory=$(cd "$(dirname "$0")" && pwd)
output_directory=${1:-$crate_directory/pkg}
target_directory=${CARGO_TARGET_DIR:-$crate_directory/target}
manifest=$crate_directory/Cargo.toml

# Panic messages embed source paths. Remapping them makes the output identical on every machine.
cargo fetch --locked --manifest-path "$manifest"
rust_flags=("--remap-path-prefix=$(rustc --print sysroot)=/rust")
for registry_directory in "${CARGO_HOME:-$HOME/.cargo}"/registry/src/*; do
  rust_flags+=("--remap-path-prefix=$registry_directory=/registry")
done

CARGO_ENCODED_RUSTFLAGS=$(IFS=$'\x1f' && echo "${rust_flags[*]}") \
  cargo build --locked --release --target wasm32-unknown-unknown --manifest-path "$manifest"

wasm-bindgen --target nodejs --remove-name-section --remove-producers-section \
  --out-dir "$output_directory" "$target_directory/wasm32-unknown-unknown/release/contract_host.wasm"

# The generated loader is CommonJS, while the enclosing package is an ES module.
echo '{ "type": "commonjs" }' >"$output_directory/package.json"
