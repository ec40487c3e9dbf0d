use std::rc::Rc;

use anyhow::{Context, Result, bail};
use serde::{Deserialize, Serialize};
use soroban_env_host::e2e_invoke::RecordingInvocationAuthMode;
use soroban_simulation::NetworkConfig;
use soroban_simulation::simulation::{
    SimulationAdjustmentConfig, simulate_extend_ttl_op, simulate_invoke_host_function_op,
    simulate_restore_op,
};
use stellar_xdr::{InvokeHostFunctionOp, LedgerFootprint, OperationBody, SorobanTransactionData};

use crate::ledger::{LedgerHeader, LedgerReader, decode_xdr, encode_xdr, encode_xdr_list};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct SimulationRequest {
    header: LedgerHeader,
    source: String,
    operation: String,
    footprint: String,
    auth_mode: AuthMode,
    use_upgraded_auth: bool,
}

#[derive(Deserialize)]
#[serde(rename_all = "snake_case")]
enum AuthMode {
    Enforce,
    Record,
    RecordAllowNonroot,
}

/// The result of the RPC method `simulateTransaction`, without `latestLedger`.
#[derive(Serialize)]
#[serde(untagged, rename_all_fields = "camelCase")]
pub enum Simulation {
    Success {
        transaction_data: String,
        min_resource_fee: String,
        events: Vec<String>,
        results: Vec<InvocationResult>,
    },
    Failure {
        error: String,
        events: Vec<String>,
    },
}

#[derive(Serialize)]
pub struct InvocationResult {
    auth: Vec<String>,
    xdr: String,
}

pub fn simulate_operation(
    config: &NetworkConfig,
    reader: LedgerReader,
    request: SimulationRequest,
) -> Result<Simulation> {
    let margins = SimulationAdjustmentConfig::default_adjustment();
    let info = request.header.to_ledger_info(config);
    let footprint: LedgerFootprint = decode_xdr(&request.footprint)?;
    let data = match decode_xdr(&request.operation)? {
        OperationBody::InvokeHostFunction(operation) => {
            return simulate_invocation(config, reader, &request, operation);
        }
        OperationBody::ExtendFootprintTtl(operation) => {
            let keys = &footprint.read_only;
            simulate_extend_ttl_op(&reader, config, &margins, &info, keys, operation.extend_to)?
                .transaction_data
        }
        OperationBody::RestoreFootprint(_) => {
            simulate_restore_op(&reader, config, &margins, &info, &footprint.read_write)?
                .transaction_data
        }
        other => bail!(
            "operation must be a Soroban operation, got {}",
            other.name()
        ),
    };
    build_success(&data, vec![], vec![])
}

fn simulate_invocation(
    config: &NetworkConfig,
    reader: LedgerReader,
    request: &SimulationRequest,
    operation: InvokeHostFunctionOp,
) -> Result<Simulation> {
    let upgraded = request.use_upgraded_auth;
    let auth_mode = match request.auth_mode {
        AuthMode::Enforce => RecordingInvocationAuthMode::Enforcing(operation.auth.to_vec()),
        AuthMode::Record => RecordingInvocationAuthMode::recording(true, upgraded),
        AuthMode::RecordAllowNonroot => RecordingInvocationAuthMode::recording(false, upgraded),
    };
    let simulation = simulate_invoke_host_function_op(
        Rc::new(reader),
        config,
        &SimulationAdjustmentConfig::default_adjustment(),
        &request.header.to_ledger_info(config),
        operation.host_function,
        auth_mode,
        &decode_xdr(&request.source)?,
        [0; 32],
        true,
    )?;
    let events = encode_xdr_list(&simulation.diagnostic_events)?;
    let return_value = match simulation.invoke_result {
        Ok(value) => value,
        Err(failure) => {
            let error = format!("HostError: {:?}", failure.error);
            return Ok(Simulation::Failure { error, events });
        }
    };
    let result = InvocationResult {
        auth: encode_xdr_list(&simulation.auth)?,
        xdr: encode_xdr(&return_value)?,
    };
    let data = simulation
        .transaction_data
        .context("transaction_data is missing")?;
    build_success(&data, events, vec![result])
}

fn build_success(
    data: &SorobanTransactionData,
    events: Vec<String>,
    results: Vec<InvocationResult>,
) -> Result<Simulation> {
    Ok(Simulation::Success {
        transaction_data: encode_xdr(data)?,
        min_resource_fee: data.resource_fee.to_string(),
        events,
        results,
    })
}
