use anyhow::{Context, Result};
use soroban_env_host::Host;
use soroban_env_host::budget::Budget;
use soroban_env_host::e2e_invoke::{
    InvokeHostFunctionResult, LedgerEntryChange, TtlLedgerEntryMeta, entry_size_for_rent,
    extract_rent_changes, invoke_host_function,
};
use stellar_xdr::{
    AccountId, ContractEvent, InvokeHostFunctionOp, LedgerEntry, LedgerEntryData, LedgerKey,
    ScErrorType, ScVal,
};

use crate::apply::{ApplyContext, Execution, Failure};
use crate::fees::{compute_event_fee, get_archived_indices};
use crate::ledger::{StoredEntry, encode_xdr, encode_xdr_list, from_bytes, to_bytes};
use crate::ttl::is_persistent;

/// The footprint's entries in the host's order: read-only, then read-write.
#[derive(Default)]
struct LoadedFootprint {
    entries: Vec<(Option<Vec<u8>>, Option<TtlLedgerEntryMeta>)>,
    restored_indices: Vec<u32>,
    disk_read_bytes: usize,
}

pub fn invoke_function(
    context: &ApplyContext,
    operation: &InvokeHostFunctionOp,
    source: &AccountId,
    prng_seed: [u8; 32],
) -> Result<Execution> {
    let budget = context.create_budget()?;
    let Some(footprint) = load_footprint(context, &budget)? else {
        return Ok(Execution {
            failure: Some(Failure::EntryArchived),
            ..Default::default()
        });
    };
    let auth_entries: Vec<_> = operation.auth.iter().map(to_bytes).collect::<Result<_>>()?;
    let mut diagnostic_events = vec![];
    let result = invoke_host_function(
        &budget,
        true,
        to_bytes(&operation.host_function)?,
        to_bytes(&context.data.resources)?,
        &footprint.restored_indices,
        to_bytes(source)?,
        auth_entries.into_iter(),
        context.info.clone(),
        footprint.entries.into_iter(),
        prng_seed.to_vec(),
        &mut diagnostic_events,
        None,
        Some(context.host.module_cache.clone()),
    );
    match result.and_then(|output| Ok((output.encoded_invoke_result.clone()?, output))) {
        Ok((return_value, output)) => Ok(Execution {
            disk_read_bytes: footprint.disk_read_bytes,
            ..collect_effects(context, &return_value, &output)?
        }),
        Err(failure) => Ok(Execution {
            failure: Some(match failure.error.is_type(ScErrorType::Budget) {
                true => Failure::ResourceLimitExceeded,
                false => Failure::Trapped,
            }),
            diagnostic_events: encode_xdr_list(&diagnostic_events)?,
            ..Default::default()
        }),
    }
}

/// Returns `None` if the footprint has an archived entry that the transaction does not restore.
fn load_footprint(context: &ApplyContext, budget: &Budget) -> Result<Option<LoadedFootprint>> {
    let keys = &context.data.resources.footprint;
    let read_only = keys.read_only.iter().map(|key| (key, None));
    let read_write = keys.read_write.iter().zip((0..).map(Some));
    let archived_indices = get_archived_indices(&context.data);
    let mut loaded = LoadedFootprint::default();
    for (key, write_index) in read_only.chain(read_write) {
        let Some((entry, mut live_until)) = context.reader.load_entry(key)? else {
            loaded.entries.push((None, None));
            continue;
        };
        let is_expired = live_until.is_some_and(|ledger| ledger < context.info.sequence_number);
        if is_expired && !is_persistent(key) {
            loaded.entries.push((None, None));
            continue;
        }
        if is_expired {
            let Some(index) = write_index.filter(|index| archived_indices.contains(index)) else {
                return Ok(None);
            };
            loaded.restored_indices.push(index);
            live_until = Some(context.get_restored_live_until());
        }
        let bytes = to_bytes(entry.as_ref())?;
        if is_expired || live_until.is_none() {
            loaded.disk_read_bytes += bytes.len();
        }
        cache_module(context, &entry)?;
        let entry_size_for_rent = entry_size_for_rent(budget, &entry, bytes.len() as u32)?;
        let ttl = live_until.map(|live_until_ledger| TtlLedgerEntryMeta {
            live_until_ledger,
            entry_size_for_rent,
        });
        loaded.entries.push((Some(bytes), ttl));
    }
    Ok(Some(loaded))
}

fn cache_module(context: &ApplyContext, entry: &LedgerEntry) -> Result<()> {
    let cache = &context.host.module_cache;
    if let LedgerEntryData::ContractCode(contract) = &entry.data
        && !cache.contains_module(&contract.hash)?
    {
        let protocol_version = context.info.protocol_version;
        cache.parse_and_cache_module_simple(&Host::default(), protocol_version, &contract.code)?;
    }
    Ok(())
}

fn collect_effects(
    context: &ApplyContext,
    return_value: &[u8],
    output: &InvokeHostFunctionResult,
) -> Result<Execution> {
    let mut execution = Execution {
        return_value: Some(encode_xdr(&from_bytes::<ScVal>(return_value)?)?),
        event_bytes: return_value.len(),
        rent_fee: context.compute_rent_fee(&extract_rent_changes(&output.ledger_changes)),
        ..Default::default()
    };
    for event in &output.encoded_contract_events {
        execution.event_bytes += event.len();
        execution
            .events
            .push(encode_xdr(&from_bytes::<ContractEvent>(event)?)?);
    }
    for change in &output.ledger_changes {
        collect_change(context, change, &mut execution)?;
    }
    let event_bytes = execution.event_bytes as u32;
    execution.event_fee = compute_event_fee(&context.host.config, &context.data, event_bytes);
    Ok(execution)
}

fn collect_change(
    context: &ApplyContext,
    change: &LedgerEntryChange,
    execution: &mut Execution,
) -> Result<()> {
    let key: LedgerKey = from_bytes(&change.encoded_key)?;
    let ttl = change.ttl_change.as_ref();
    let live_until = ttl.map(|ttl| ttl.new_live_until_ledger);
    let stored = if let Some(bytes) = &change.encoded_new_value {
        execution.write_bytes += bytes.len();
        let mut entry: LedgerEntry = from_bytes(bytes)?;
        entry.last_modified_ledger_seq = context.info.sequence_number;
        Some(StoredEntry::new(&entry, live_until)?)
    } else if !change.read_only {
        None
    } else if ttl.is_some_and(|ttl| ttl.new_live_until_ledger > ttl.old_live_until_ledger) {
        let (entry, _) = context
            .reader
            .load_entry(&key)?
            .context("extended entry is missing")?;
        Some(StoredEntry::new(&entry, live_until)?)
    } else {
        return Ok(());
    };
    execution.changes.push((encode_xdr(&key)?, stored));
    Ok(())
}
