#!/bin/sh
# Usage: build.sh [output_file]
# Builds the contract reproducibly with the cargo on PATH (Rust 1.96.0 with rust-src).
set -eu

crate_directory=$(cd "$(dirname "$0")" && pwd)
output_file=${1:-$crate_directory/escrow.wasm}
target_directory=${CARGO_TARGET_DIR:-$crate_directory/target}

# The first variable lets soroban-sdk build without stellar-cli. RUSTC_BOOTSTRAP enables -Zbuild-std,
# which compiles `core` for wasm32v1-none from rust-src, so the target needs no prebuilt library.
SOROBAN_SDK_BUILD_SYSTEM_SUPPORTS_SPEC_SHAKING_V2=1 RUSTC_BOOTSTRAP=1 RUSTFLAGS='' \
  cargo rustc --manifest-path "$crate_directory/Cargo.toml" --target-dir "$target_directory" \
  --locked --release --crate-type cdylib --target wasm32v1-none -Zbuild-std=core,alloc

install -m 644 "$target_directory/wasm32v1-none/release/escrow.wasm" "$output_file"
