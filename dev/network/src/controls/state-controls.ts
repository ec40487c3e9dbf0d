import { createHash } from 'node:crypto';
import { Address, Asset, Operation, StrKey, xdr } from '@stellar/stellar-sdk';
import { toDecimal } from '@tramo/domain';
import { findAccount, updateAccount } from '../ledger/accounts.ts';
import { parseAssetId, toAccountId } from '../ledger/addresses.ts';
import { buildAssetEvent, toAmountValue } from '../ledger/events.ts';
import type { Ledger } from '../ledger/ledger.ts';
import { findTrustline } from '../ledger/trustlines.ts';
import { recordInvocation, runOperation, runSorobanOperation } from './control-transactions.ts';
import { findHolding, getHolding } from './holdings.ts';

const ISSUER_STARTING_BALANCE = 100_000_000n;

/** Reads and changes accounts, balances and contracts at once. An `assetId` is "native" or "CODE:ISSUER". */
export class StateControls {
  constructor(protected readonly ledger: Ledger) {}

  /** Pays XLM from the root account, and creates the account if it does not exist. */
  fundAccount(publicKey: string, stroops: bigint): void {
    const amount = toDecimal(stroops);
    const operation = findAccount(this.ledger.entries, publicKey)
      ? Operation.payment({ destination: publicKey, asset: Asset.native(), amount })
      : Operation.createAccount({ destination: publicKey, startingBalance: amount });
    runOperation(this.ledger, operation);
  }

  /** Mints to an account. It creates the issuer and the trustline, whose reserve the account must have. */
  issueAsset(publicKey: string, assetId: string, stroops: bigint): void {
    const asset = parseAssetId(assetId);
    const { issuer } = asset;
    if (!issuer) throw new Error('assetId must name an issued asset, got "native"');
    if (!findAccount(this.ledger.entries, issuer)) this.fundAccount(issuer, ISSUER_STARTING_BALANCE);
    if (!findTrustline(this.ledger.entries, publicKey, asset)) {
      runOperation(this.ledger, Operation.changeTrust({ source: publicKey, asset }));
    }
    if (stroops === 0n) return;
    const amount = toDecimal(stroops);
    runOperation(this.ledger, Operation.payment({ source: issuer, destination: publicKey, asset, amount }));
  }

  /** Returns the balance of a G or C address in stroops, reserves included; 0 if it has none. */
  getBalance(address: string, assetId: string): bigint {
    return findHolding(this.ledger, address, parseAssetId(assetId))?.balance ?? 0n;
  }

  /** Overwrites an existing balance without an event. */
  setBalance(address: string, assetId: string, stroops: bigint): void {
    getHolding(this.ledger, address, parseAssetId(assetId)).update({ balance: stroops });
  }

  /** Freezes or unfreezes a balance as its issuer. */
  setAuthorized(address: string, assetId: string, isAuthorized: boolean): void {
    const asset = parseAssetId(assetId);
    getHolding(this.ledger, address, asset).update({ isAuthorized });
    this.recordIssuerCall(asset, 'set_authorized', address, xdr.ScVal.scvBool(isAuthorized));
  }

  /** Takes `stroops` from a balance as its issuer. */
  clawback(address: string, assetId: string, stroops: bigint): void {
    const asset = parseAssetId(assetId);
    const holding = getHolding(this.ledger, address, asset);
    if (stroops > holding.balance)
      throw new RangeError(`stroops must be at most ${holding.balance}, got ${stroops}`);
    holding.update({ balance: holding.balance - stroops });
    this.recordIssuerCall(asset, 'clawback', address, toAmountValue(stroops));
  }

  /** Lets `signer` (a G address) sign alone for `account`. */
  addSigner(account: string, signer: string): void {
    const key = xdr.SignerKey.signerKeyTypeEd25519(StrKey.decodeEd25519PublicKey(signer));
    updateAccount(this.ledger.entries, account, (entry) => {
      if (entry.signers.some((existing) => existing.key.equals(key))) return;
      entry.signers.push(new xdr.Signer({ key, weight: 1 }));
      entry.subentryCount += 1;
    });
  }

  /** `flags` is a bit mask: AUTH_REQUIRED 1, AUTH_REVOCABLE 2, AUTH_CLAWBACK_ENABLED 8. */
  setAccountFlags(account: string, flags: number): void {
    updateAccount(this.ledger.entries, account, (entry) => (entry.flags = flags));
  }

  /** Sets the SEP-29 data entry. As on the real network, only the sending client enforces it. */
  requireMemo(account: string): void {
    const name = { accountId: toAccountId(account), dataName: 'config.memo_required' };
    const key = xdr.LedgerKey.data(new xdr.LedgerKeyData(name)).toXdr('base64');
    if (this.ledger.entries.get(key)) return;
    updateAccount(this.ledger.entries, account, (owner) => (owner.subentryCount += 1));
    const entry = new xdr.DataEntry({ ...name, dataValue: Buffer.from('1'), ext: xdr.DataEntryExt.v0() });
    this.ledger.entries.setData(key, xdr.LedgerEntryData.data(entry));
  }

  /** Returns the Wasm hash in hex. */
  uploadContract(wasm: Uint8Array): string {
    runSorobanOperation(this.ledger, Operation.uploadContractWasm({ wasm }));
    return createHash('sha256').update(wasm).digest('hex');
  }

  /** Returns the contract address. */
  deployAssetContract(assetId: string): string {
    const asset = parseAssetId(assetId);
    runSorobanOperation(this.ledger, Operation.createStellarAssetContract({ asset }));
    return asset.contractId(this.ledger.passphrase);
  }

  /** Archives every entry whose key names the contract: its instance, its storage and its balances. */
  archiveContract(contractId: string): void {
    const contractBytes = Buffer.from(StrKey.decodeContract(contractId));
    const keys = this.ledger.entries
      .listKeys()
      .filter((key) => Buffer.from(key, 'base64').includes(contractBytes));
    for (const key of keys) this.setTtl(key, -1);
  }

  /** Sets how many more ledgers uploaded code lives; a negative `ledgerCount` archives it. */
  setCodeTtl(wasmHash: string, ledgerCount: number): void {
    const key = new xdr.LedgerKeyContractCode({ hash: Buffer.from(wasmHash, 'hex') });
    this.setTtl(xdr.LedgerKey.contractCode(key).toXdr('base64'), ledgerCount);
  }

  private setTtl(key: string, ledgerCount: number): void {
    const entry = this.ledger.entries.get(key);
    const liveUntilLedgerSeq = this.ledger.history.latest.sequence + ledgerCount;
    if (entry) this.ledger.entries.applyChanges([[key, { ...entry, liveUntilLedgerSeq }]]);
  }

  private recordIssuerCall(asset: Asset, name: string, address: string, value: xdr.ScVal): void {
    const { passphrase } = this.ledger;
    const invocation = Operation.invokeContractFunction({
      source: asset.issuer,
      contract: asset.contractId(passphrase),
      function: name,
      args: [new Address(address).toScVal(), value],
    });
    recordInvocation(this.ledger, invocation, buildAssetEvent(passphrase, asset, [name, address], value));
  }
}
