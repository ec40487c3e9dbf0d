import { xdr } from '@stellar/stellar-sdk';
import costParams from './mainnet-cost-params.json' with { type: 'json' };
import * as mainnet from './mainnet.ts';

/** Returns the ledger entries from which the contract host and RPC clients read the settings. */
export function buildConfigEntries(): xdr.ConfigSettingEntry[] {
  const Entry = xdr.ConfigSettingEntry;
  return [
    Entry.configSettingContractComputeV0(new xdr.ConfigSettingContractComputeV0(mainnet.COMPUTE)),
    Entry.configSettingContractLedgerCostV0(new xdr.ConfigSettingContractLedgerCostV0(mainnet.LEDGER_COST)),
    Entry.configSettingContractLedgerCostExtV0(
      new xdr.ConfigSettingContractLedgerCostExtV0(mainnet.LEDGER_COST_EXTENSION),
    ),
    Entry.configSettingContractHistoricalDataV0(
      new xdr.ConfigSettingContractHistoricalDataV0(mainnet.HISTORICAL_DATA),
    ),
    Entry.configSettingContractEventsV0(new xdr.ConfigSettingContractEventsV0(mainnet.EVENTS)),
    Entry.configSettingContractBandwidthV0(new xdr.ConfigSettingContractBandwidthV0(mainnet.BANDWIDTH)),
    Entry.configSettingStateArchival(new xdr.StateArchivalSettings(mainnet.STATE_ARCHIVAL)),
    Entry.configSettingLiveSorobanStateSizeWindow([BigInt(mainnet.LIVE_STATE_BYTES)]),
    Entry.configSettingContractCostParamsCpuInstructions(buildCostParams('cpu')),
    Entry.configSettingContractCostParamsMemoryBytes(buildCostParams('memory')),
  ];
}

/** The file lists `[constant term, linear term]` for each `ContractCostType`, in the enum's order. */
function buildCostParams(resource: 'cpu' | 'memory'): xdr.ContractCostParamEntry[] {
  return Object.values(costParams).map((cost) => {
    const [constTerm, linearTerm] = cost[resource].map(BigInt) as [bigint, bigint];
    return new xdr.ContractCostParamEntry({ ext: xdr.ExtensionPoint.v0(), constTerm, linearTerm });
  });
}
