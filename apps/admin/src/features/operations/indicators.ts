import { NATIVE_ASSET_ID, toStroops } from '@tramo/domain';
import type { NetworkHealth } from '@tramo/domain/schemas';
import type { Tone } from '../../components/ui/tone.ts';
import { formatAssetAmount, formatCount, formatNumber } from '../../format.ts';

/** At the network's target of one ledger every 5 seconds. */
const LEDGERS_PER_MINUTE = 12;
const LEDGERS_PER_DAY = 24 * 60 * LEDGERS_PER_MINUTE;
const MIN_CODE_TTL_DAYS = 7;

export interface Indicator {
  label: string;
  value: string;
  unit: string;
  status: [tone: Tone, label: string];
  explanation: string;
}

export function describeIndexer({ indexerLagLedgers, latestLedger }: NetworkHealth): Indicator {
  return {
    label: 'Indexer lag',
    value: formatNumber(indexerLagLedgers),
    unit: indexerLagLedgers === 1 ? 'ledger' : 'ledgers',
    status: indexerLagLedgers <= LEDGERS_PER_MINUTE ? ['success', 'Up to date'] : ['danger', 'Behind'],
    explanation: `The network is at ledger ${formatNumber(latestLedger)}. Users see a change once it is indexed.`,
  };
}

function getBalanceStatus(balance: bigint, dailyBudget: bigint): Indicator['status'] {
  if (balance < toStroops('1')) return ['danger', 'Empty'];
  return balance < dailyBudget ? ['warning', 'Low'] : ['success', 'Funded'];
}

export function describeFeeAccount({ feeAccountBalance }: NetworkHealth, dailyBudget: string): Indicator {
  return {
    label: 'Fee account balance',
    value: formatNumber(Math.floor(Number(feeAccountBalance))),
    unit: 'XLM',
    status: getBalanceStatus(toStroops(feeAccountBalance), toStroops(dailyBudget)),
    explanation: `Sponsorship and covered fees may use up to ${formatAssetAmount(dailyBudget, NATIVE_ASSET_ID)} a day.`,
  };
}

function getCodeStatus(codeTtlLedgers: number): Indicator['status'] {
  if (codeTtlLedgers === 0) return ['danger', 'Archived'];
  return codeTtlLedgers < MIN_CODE_TTL_DAYS * LEDGERS_PER_DAY
    ? ['warning', 'Expires soon']
    : ['success', 'Live'];
}

export function describeContractCode({ codeTtlLedgers }: NetworkHealth): Indicator {
  const dayCount = Math.floor(codeTtlLedgers / LEDGERS_PER_DAY);
  return {
    label: 'Contract code TTL',
    value: formatNumber(dayCount),
    unit: dayCount === 1 ? 'day' : 'days',
    status: getCodeStatus(codeTtlLedgers),
    explanation: `${formatCount(codeTtlLedgers, 'ledger')} remain. The server extends it from the fee account.`,
  };
}
