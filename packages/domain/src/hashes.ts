import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { toStroops } from './amount.ts';
import type { MilestoneTerms } from './terms-validation.ts';
import { toEpochSeconds } from './time.ts';

// Funded contracts depend on these encodings. A change needs a new version tag.
const TERMS_VERSION_TAG = 'tramo-terms-v1';
const EVIDENCE_VERSION_TAG = 'tramo-evidence-v1';

export interface AgreedTerms {
  agreementId: string;
  title: string;
  clientPubKey: string;
  providerPubKey: string;
  arbiterPubKey: string;
  /** Hexadecimal. */
  wasmHash: string;
  assetId: string;
  reviewDays: number;
  autoRelease: boolean;
  /** In stroops. The amount is hashed and not the rate, which has several spellings. */
  operatorFee: bigint;
  milestones: readonly MilestoneTerms[];
}

function hashFields(fields: readonly unknown[]): string {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(fields))));
}

/** Returns the hexadecimal SHA-256 of the canonical terms, which is the contract's deployment salt. */
export function hashTerms(terms: AgreedTerms): string {
  return hashFields([
    TERMS_VERSION_TAG,
    terms.agreementId,
    terms.title,
    terms.clientPubKey,
    terms.providerPubKey,
    terms.arbiterPubKey,
    terms.wasmHash,
    terms.assetId,
    terms.reviewDays,
    terms.autoRelease,
    terms.operatorFee.toString(),
    terms.milestones.map((milestone) => [
      milestone.title,
      milestone.deliverables,
      toStroops(milestone.amount).toString(),
      toEpochSeconds(milestone.deadline),
    ]),
  ]);
}

/**
 * Returns the hexadecimal hash that a delivery or dispute records on the network.
 * `text` is the output of `normalizeText`. The order of `fileHashes` does not matter.
 */
export function hashEvidence(text: string, fileHashes: readonly string[]): string {
  return hashFields([EVIDENCE_VERSION_TAG, text, [...fileHashes].sort()]);
}
