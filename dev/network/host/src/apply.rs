use anyhow::{Result, bail};
use serde::{Deserialize, Serialize};
use soroban_env_host::LedgerInfo;
use soroban_env_host::budget::Budget;
use soroban_env_host::fees::{LedgerEntryRentChange, compute_rent_fee};
use stellar_xdr::{OperationBody, SorobanTransactionData};

use crate::ledger::{LedgerHeader, LedgerReader, StoredEntry, decode_xdr};
use crate::{ContractHost, invoke, ttl};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct ApplyRequest {
    header: LedgerHeader,
    source: String,
    operation: String,
    transaction_data: String,
    prng_seed: [u8; 32],
}

#[derive(Serialize)]
#[serde(rename_all = "snake_case")]
pub enum Failure {
    Trapped,
    ResourceLimitExceeded,
    EntryArchived,
}

/// What an operation did and consumed. The caller compares the byte counts and the fees with the
/// declared ones before it writes `changes`.
#[derive(Default, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct Execution {
    pub failure: Option<Failure>,
    pub diagnostic_events: Vec<String>,
    pub return_value: Option<String>,
    pub events: Vec<String>,
    /// Pairs of a key and its new entry; `None` deletes the entry.
    pub changes: Vec<(String, Option<StoredEntry>)>,
    pub disk_read_bytes: usize,
    pub write_bytes: usize,
    pub event_bytes: usize,
    pub event_fee: i64,
    pub rent_fee: i64,
}

pub struct ApplyContext<'a> {
    pub host: &'a ContractHost,
    pub reader: &'a LedgerReader,
    pub info: LedgerInfo,
    pub data: SorobanTransactionData,
}

impl ApplyContext<'_> {
    pub fn create_budget(&self) -> Result<Budget> {
        let config = &self.host.config;
        Ok(Budget::try_from_configs(
            self.data.resources.instructions.into(),
            config.tx_memory_limit.into(),
            config.cpu_cost_params.clone(),
            config.memory_cost_params.clone(),
        )?)
    }

    pub fn get_restored_live_until(&self) -> u32 {
        self.info.sequence_number + self.info.min_persistent_entry_ttl - 1
    }

    pub fn compute_rent_fee(&self, changes: &[LedgerEntryRentChange]) -> i64 {
        let rates = &self.host.config.rent_fee_configuration;
        compute_rent_fee(changes, rates, self.info.sequence_number)
    }
}

pub fn apply_operation(
    host: &ContractHost,
    reader: &LedgerReader,
    request: ApplyRequest,
) -> Result<Execution> {
    let context = ApplyContext {
        host,
        reader,
        info: request.header.to_ledger_info(&host.config),
        data: decode_xdr(&request.transaction_data)?,
    };
    match decode_xdr(&request.operation)? {
        OperationBody::InvokeHostFunction(operation) => {
            let source = decode_xdr(&request.source)?;
            invoke::invoke_function(&context, &operation, &source, request.prng_seed)
        }
        OperationBody::ExtendFootprintTtl(operation) => {
            ttl::extend_footprint(&context, operation.extend_to)
        }
        OperationBody::RestoreFootprint(_) => ttl::restore_footprint(&context),
        other => bail!(
            "operation must be a Soroban operation, got {}",
            other.name()
        ),
    }
}
