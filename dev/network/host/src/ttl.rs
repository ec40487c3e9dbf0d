use anyhow::Result;
use soroban_env_host::e2e_invoke::entry_size_for_rent;
use soroban_env_host::fees::LedgerEntryRentChange;
use soroban_env_host::ledger_info::get_key_durability;
use stellar_xdr::{ContractDataDurability, LedgerEntry, LedgerKey};

use crate::apply::{ApplyContext, Execution};
use crate::ledger::{StoredEntry, encode_xdr, to_bytes};

/// Extends the live read-only entries whose TTL is below `extend_to` ledgers.
pub fn extend_footprint(context: &ApplyContext, extend_to: u32) -> Result<Execution> {
    let sequence = context.info.sequence_number;
    let new_live_until = sequence + extend_to;
    let mut execution = Execution::default();
    let mut rent_changes = vec![];
    for key in context.data.resources.footprint.read_only.iter() {
        let Some((entry, Some(live_until))) = context.reader.load_entry(key)? else {
            continue;
        };
        if !(sequence..new_live_until).contains(&live_until) {
            continue;
        }
        let change = build_rent_change(context, key, &entry, new_live_until)?;
        rent_changes.push(LedgerEntryRentChange {
            old_size_bytes: change.new_size_bytes,
            old_live_until_ledger: live_until,
            ..change
        });
        let stored = StoredEntry::new(&entry, Some(new_live_until))?;
        execution.changes.push((encode_xdr(key)?, Some(stored)));
    }
    execution.rent_fee = context.compute_rent_fee(&rent_changes);
    Ok(execution)
}

/// Restores the archived read-write entries at the minimum TTL.
pub fn restore_footprint(context: &ApplyContext) -> Result<Execution> {
    let new_live_until = context.get_restored_live_until();
    let mut execution = Execution::default();
    let mut rent_changes = vec![];
    for key in context.data.resources.footprint.read_write.iter() {
        let Some((entry, Some(live_until))) = context.reader.load_entry(key)? else {
            continue;
        };
        if live_until >= context.info.sequence_number {
            continue;
        }
        execution.write_bytes += to_bytes(entry.as_ref())?.len();
        rent_changes.push(build_rent_change(context, key, &entry, new_live_until)?);
        let stored = StoredEntry::new(&entry, Some(new_live_until))?;
        execution.changes.push((encode_xdr(key)?, Some(stored)));
    }
    execution.disk_read_bytes = execution.write_bytes;
    execution.rent_fee = context.compute_rent_fee(&rent_changes);
    Ok(execution)
}

pub fn is_persistent(key: &LedgerKey) -> bool {
    get_key_durability(key) == Some(ContractDataDurability::Persistent)
}

/// Describes the rent of `entry` as if it were created in this ledger.
fn build_rent_change(
    context: &ApplyContext,
    key: &LedgerKey,
    entry: &LedgerEntry,
    new_live_until_ledger: u32,
) -> Result<LedgerEntryRentChange> {
    let xdr_size = to_bytes(entry)?.len() as u32;
    Ok(LedgerEntryRentChange {
        is_persistent: is_persistent(key),
        is_code_entry: matches!(key, LedgerKey::ContractCode(_)),
        old_size_bytes: 0,
        new_size_bytes: entry_size_for_rent(&context.create_budget()?, entry, xdr_size)?,
        old_live_until_ledger: 0,
        new_live_until_ledger,
    })
}
