// Mainnet's fee rates and limits on protocol 30, under the field names of `ConfigSettingEntry`.
// These values and mainnet-cost-params.json come from stellar/laboratory (Apache-2.0),
// src/constants/networkLimits.ts at abe0ff0 (2026-11-25), which is generated from mainnet.

export const PROTOCOL_VERSION = 30;
export const BASE_FEE = 100n;
export const BASE_RESERVE = 5_000_000n;
export const LEDGER_MAX_CLASSIC_OPERATIONS = 1_000;
export const LEDGER_MAX_SOROBAN_TRANSACTIONS = 2_000;

/** Below 2 GB of live contract state, the rent rate is at its minimum. */
export const LIVE_STATE_BYTES = 1_713_451_476;

export const COMPUTE = {
  ledgerMaxInstructions: 580_000_000n,
  txMaxInstructions: 400_000_000n,
  feeRatePerInstructionsIncrement: 3n,
  txMemoryLimit: 41_943_040,
};

export const LEDGER_COST = {
  ledgerMaxDiskReadEntries: 2_000,
  ledgerMaxDiskReadBytes: 400_000,
  ledgerMaxWriteLedgerEntries: 2_000,
  ledgerMaxWriteBytes: 297_000,
  txMaxDiskReadEntries: 200,
  txMaxDiskReadBytes: 200_000,
  txMaxWriteLedgerEntries: 200,
  txMaxWriteBytes: 132_096,
  feeDiskReadLedgerEntry: 781n,
  feeWriteLedgerEntry: 1_250n,
  feeDiskRead1Kb: 223n,
  sorobanStateTargetSizeBytes: 3_000_000_000n,
  rentFee1KbSorobanStateSizeLow: -17_000n,
  rentFee1KbSorobanStateSizeHigh: 10_000n,
  sorobanStateRentFeeGrowthFactor: 5_000,
};

export const LEDGER_COST_EXTENSION = { txMaxFootprintEntries: 400, feeWrite1Kb: 437n };
export const HISTORICAL_DATA = { feeHistorical1Kb: 2_029n };
export const EVENTS = { txMaxContractEventsSizeBytes: 16_384, feeContractEvents1Kb: 2_500n };
export const BANDWIDTH = { ledgerMaxTxsSizeBytes: 864_000, txMaxSizeBytes: 132_096, feeTxSize1Kb: 203n };

export const STATE_ARCHIVAL = {
  maxEntryTtl: 3_110_400,
  minTemporaryTtl: 17_280,
  minPersistentTtl: 2_073_600,
  persistentRentRateDenominator: 1_215n,
  tempRentRateDenominator: 2_430n,
  maxEntriesToArchive: 1_000,
  liveSorobanStateSizeWindowSampleSize: 30,
  liveSorobanStateSizeWindowSamplePeriod: 64,
  evictionScanSize: 500_000,
  startingEvictionScanLevel: 7,
};
