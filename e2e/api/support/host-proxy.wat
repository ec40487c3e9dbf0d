;; A test contract whose functions pass their arguments to the Soroban host, so that a caller can make it
;; deploy, store, emit or upgrade to anything. Import names are those of env.json in soroban-env-common.
(module
  (import "a" "0" (func $require_auth (param i64) (result i64)))
  (import "d" "_" (func $call (param i64 i64 i64) (result i64)))
  (import "l" "_" (func $put_contract_data (param i64 i64 i64) (result i64)))
  (import "l" "6" (func $update_current_contract_wasm (param i64) (result i64)))
  (import "l" "e" (func $create_contract_with_constructor (param i64 i64 i64 i64) (result i64)))
  (import "x" "1" (func $contract_event (param i64 i64) (result i64)))

  (func (export "deploy") (param $deployer i64) (param $wasm_hash i64) (param $salt i64) (param $args i64) (result i64)
    (drop (call $require_auth (local.get $deployer)))
    (call $create_contract_with_constructor
      (local.get $deployer) (local.get $wasm_hash) (local.get $salt) (local.get $args)))

  (func (export "call") (param $contract i64) (param $function i64) (param $args i64) (result i64)
    (call $call (local.get $contract) (local.get $function) (local.get $args)))

  ;; Storage type 2 is instance storage.
  (func (export "store") (param $key i64) (param $value i64) (result i64)
    (call $put_contract_data (local.get $key) (local.get $value) (i64.const 2)))

  (func (export "emit") (param $topics i64) (param $data i64) (result i64)
    (call $contract_event (local.get $topics) (local.get $data)))

  (func (export "upgrade") (param $wasm_hash i64) (result i64)
    (call $update_current_contract_wasm (local.get $wasm_hash)))

  ;; An ScEnvMetaEntry that requires protocol 22.
  (@custom "contractenvmetav0" "\00\00\00\00\00\00\00\16\00\00\00\00"))
