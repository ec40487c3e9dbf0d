import { Keypair, xdr } from '@stellar/stellar-sdk';
import { buildConfigEntries } from '../settings/config-entries.ts';
import { buildAccount, saveAccount } from './accounts.ts';
import { EntryStore } from './entry-store.ts';
import type { JournalRecord } from './journal.ts';

/** As on mainnet, account sequence numbers (ledger × 2^32) then exceed `Number.MAX_SAFE_INTEGER`. */
const GENESIS_SEQUENCE = 66_000_000;
const TOTAL_STROOPS = 10n ** 18n;

/** Returns the account that holds all XLM at genesis. */
export function getRootAddress(passphrase: string): string {
  return Keypair.master(passphrase).publicKey();
}

export function buildGenesis(passphrase: string, closeTime: number): JournalRecord {
  const store = new EntryStore(GENESIS_SEQUENCE);
  saveAccount(store, buildAccount(store, getRootAddress(passphrase), TOTAL_STROOPS));
  for (const setting of buildConfigEntries()) {
    const configSettingId = xdr.ConfigSettingId[setting.type];
    const key = xdr.LedgerKey.configSetting(new xdr.LedgerKeyConfigSetting({ configSettingId }));
    store.setData(key.toXdr('base64'), xdr.LedgerEntryData.configSetting(setting));
  }
  return {
    ledger: { sequence: GENESIS_SEQUENCE, closeTime, transactions: [], events: [] },
    changes: store.listChanges(),
    clockOffsetSeconds: 0,
  };
}
