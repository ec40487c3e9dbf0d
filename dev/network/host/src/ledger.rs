use std::rc::Rc;

use anyhow::Result;
use serde::{Deserialize, Serialize};
use soroban_env_host::storage::{EntryWithLiveUntil, SnapshotSource};
use soroban_env_host::{DEFAULT_XDR_RW_LIMITS, HostError, LedgerInfo};
use soroban_simulation::NetworkConfig;
use stellar_xdr::{LedgerEntry, LedgerKey, ReadXdr, ScErrorCode, ScErrorType, WriteXdr};
use wasm_bindgen::prelude::*;

#[wasm_bindgen]
extern "C" {
    #[wasm_bindgen(typescript_type = "{ readEntry(key: string): string | undefined }")]
    pub type LedgerReader;

    /// Returns the `StoredEntry` under a base64 `LedgerKey`, as JSON.
    #[wasm_bindgen(method, js_name = readEntry)]
    fn read_entry(this: &LedgerReader, key: &str) -> Option<String>;
}

impl LedgerReader {
    pub fn load_entry(&self, key: &LedgerKey) -> Result<Option<EntryWithLiveUntil>> {
        let Some(json) = self.read_entry(&encode_xdr(key)?) else {
            return Ok(None);
        };
        let stored: StoredEntry = serde_json::from_str(&json)?;
        let entry = LedgerEntry {
            last_modified_ledger_seq: stored.last_modified_ledger_seq,
            data: decode_xdr(&stored.xdr)?,
            ext: decode_xdr(&stored.ext_xdr)?,
        };
        Ok(Some((Rc::new(entry), stored.live_until_ledger_seq)))
    }
}

impl SnapshotSource for LedgerReader {
    fn get(&self, key: &Rc<LedgerKey>) -> Result<Option<EntryWithLiveUntil>, HostError> {
        self.load_entry(key)
            .map_err(|_| (ScErrorType::Storage, ScErrorCode::InternalError).into())
    }
}

#[derive(Deserialize, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct StoredEntry {
    xdr: String,
    ext_xdr: String,
    last_modified_ledger_seq: u32,
    #[serde(skip_serializing_if = "Option::is_none")]
    live_until_ledger_seq: Option<u32>,
}

impl StoredEntry {
    pub fn new(entry: &LedgerEntry, live_until_ledger_seq: Option<u32>) -> Result<Self> {
        Ok(Self {
            xdr: encode_xdr(&entry.data)?,
            ext_xdr: encode_xdr(&entry.ext)?,
            last_modified_ledger_seq: entry.last_modified_ledger_seq,
            live_until_ledger_seq,
        })
    }
}

/// The ledger in which an operation runs.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct LedgerHeader {
    protocol_version: u32,
    sequence: u32,
    close_time: u64,
    network_id: [u8; 32],
    base_reserve: u32,
}

impl LedgerHeader {
    pub fn to_ledger_info(&self, config: &NetworkConfig) -> LedgerInfo {
        let mut info = LedgerInfo {
            protocol_version: self.protocol_version,
            sequence_number: self.sequence,
            timestamp: self.close_time,
            network_id: self.network_id,
            base_reserve: self.base_reserve,
            ..Default::default()
        };
        config.fill_config_fields_in_ledger_info(&mut info);
        info
    }
}

pub fn decode_xdr<T: ReadXdr>(base64: &str) -> Result<T> {
    Ok(T::from_xdr_base64(base64, DEFAULT_XDR_RW_LIMITS)?)
}

pub fn encode_xdr<T: WriteXdr>(value: &T) -> Result<String> {
    Ok(value.to_xdr_base64(DEFAULT_XDR_RW_LIMITS)?)
}

pub fn encode_xdr_list<T: WriteXdr>(values: &[T]) -> Result<Vec<String>> {
    values.iter().map(encode_xdr).collect()
}

pub fn to_bytes<T: WriteXdr>(value: &T) -> Result<Vec<u8>> {
    Ok(value.to_xdr(DEFAULT_XDR_RW_LIMITS)?)
}

pub fn from_bytes<T: ReadXdr>(bytes: &[u8]) -> Result<T> {
    Ok(T::from_xdr(bytes, DEFAULT_XDR_RW_LIMITS)?)
}
