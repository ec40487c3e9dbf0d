use soroban_env_host::fees::{TransactionResources, compute_transaction_resource_fee};
use soroban_env_host::ledger_info::get_key_durability;
use soroban_simulation::NetworkConfig;
use stellar_xdr::{SorobanTransactionData, SorobanTransactionDataExt};

/// Returns the indices, in the read-write footprint, of the entries declared as archived.
pub fn get_archived_indices(data: &SorobanTransactionData) -> &[u32] {
    match &data.ext {
        SorobanTransactionDataExt::V0 => &[],
        SorobanTransactionDataExt::V1(extension) => &extension.archived_soroban_entries,
    }
}

pub fn compute_non_refundable_fee(
    config: &NetworkConfig,
    data: &SorobanTransactionData,
    envelope_size: u32,
) -> i64 {
    let resources = TransactionResources {
        transaction_size_bytes: envelope_size,
        ..get_declared_resources(data)
    };
    compute_transaction_resource_fee(&resources, &config.fee_configuration).0
}

pub fn compute_event_fee(
    config: &NetworkConfig,
    data: &SorobanTransactionData,
    event_bytes: u32,
) -> i64 {
    let resources = TransactionResources {
        contract_events_size_bytes: event_bytes,
        ..get_declared_resources(data)
    };
    compute_transaction_resource_fee(&resources, &config.fee_configuration).1
}

fn get_declared_resources(data: &SorobanTransactionData) -> TransactionResources {
    let footprint = &data.resources.footprint;
    // Live contract entries are in memory; only classic and archived entries are read from disk.
    let classic_entry_count = (footprint.read_only.iter())
        .chain(footprint.read_write.iter())
        .filter(|key| get_key_durability(key).is_none())
        .count();
    TransactionResources {
        instructions: data.resources.instructions,
        disk_read_entries: (classic_entry_count + get_archived_indices(data).len()) as u32,
        write_entries: footprint.read_write.len() as u32,
        disk_read_bytes: data.resources.disk_read_bytes,
        write_bytes: data.resources.write_bytes,
        contract_events_size_bytes: 0,
        transaction_size_bytes: 0,
    }
}
