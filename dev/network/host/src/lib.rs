//! Runs Stellar's contract host for the local network. The ledger stays in TypeScript; requests
//! and results cross the boundary as JSON with base64 XDR fields.

mod apply;
mod fees;
mod invoke;
mod ledger;
mod simulate;
mod ttl;

use anyhow::Result;
use serde::{Serialize, de::DeserializeOwned};
use soroban_env_host::{Host, ModuleCache};
use soroban_simulation::NetworkConfig;
use wasm_bindgen::prelude::*;

use ledger::LedgerReader;

#[wasm_bindgen]
pub struct ContractHost {
    config: NetworkConfig,
    /// Simulation assumes that contracts are already parsed, as they are in a validator.
    module_cache: ModuleCache,
}

#[wasm_bindgen]
impl ContractHost {
    /// Reads the fee rates and limits from the ledger's configuration entries.
    #[wasm_bindgen(constructor)]
    pub fn new(reader: &LedgerReader) -> Result<ContractHost, JsError> {
        Ok(Self {
            config: NetworkConfig::load_from_snapshot(reader).map_err(to_js_error)?,
            module_cache: ModuleCache::new(&Host::default())?,
        })
    }

    /// Estimates an operation's footprint, authorization, resources and fee.
    #[wasm_bindgen(js_name = simulateOperation)]
    pub fn simulate_operation(&self, reader: LedgerReader, json: &str) -> Result<String, JsError> {
        handle_json(json, |request| {
            simulate::simulate_operation(&self.config, reader, request)
        })
    }

    /// Executes an operation within its declared resources, and returns the entries to write.
    #[wasm_bindgen(js_name = applyOperation)]
    pub fn apply_operation(&self, reader: &LedgerReader, json: &str) -> Result<String, JsError> {
        handle_json(json, |request| {
            apply::apply_operation(self, reader, request)
        })
    }

    /// Returns the part of the resource fee that is charged as declared, in stroops.
    #[wasm_bindgen(js_name = computeNonRefundableFee)]
    pub fn compute_non_refundable_fee(
        &self,
        transaction_data: &str,
        envelope_size: u32,
    ) -> Result<i64, JsError> {
        let data = ledger::decode_xdr(transaction_data).map_err(to_js_error)?;
        Ok(fees::compute_non_refundable_fee(
            &self.config,
            &data,
            envelope_size,
        ))
    }
}

fn handle_json<Request: DeserializeOwned, Response: Serialize>(
    json: &str,
    handler: impl FnOnce(Request) -> Result<Response>,
) -> Result<String, JsError> {
    let response = handler(serde_json::from_str(json)?).map_err(to_js_error)?;
    Ok(serde_json::to_string(&response)?)
}

fn to_js_error(error: anyhow::Error) -> JsError {
    JsError::new(&format!("{error:#}"))
}
