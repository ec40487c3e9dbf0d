import { hash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { hashEvidence, hashTerms } from './index.ts';

const MILESTONE = {
  title: 'Logo',
  deliverables: 'Three concepts',
  amount: '10',
  deadline: '2027-02-01T00:00:00Z',
};
const TERMS = {
  agreementId: 'id',
  title: 'Café',
  clientPubKey: 'GC',
  providerPubKey: 'GP',
  arbiterPubKey: 'GA',
  wasmHash: 'ab',
  assetId: 'native',
  reviewDays: 3,
  autoRelease: true,
  operatorFee: 1_000_000n,
  milestones: [MILESTONE],
};

describe('hashTerms', () => {
  it('hashes the version 1 encoding', () => {
    const encoding =
      '["tramo-terms-v1","id","Café","GC","GP","GA","ab","native",3,true,"1000000",[["Logo","Three concepts","100000000",1801440000]]]';

    expect(hashTerms(TERMS)).toBe(hash('sha256', encoding));
  });

  it('ignores how amounts and instants are spelled', () => {
    const milestones = [
      { ...MILESTONE, amount: '10.0000000', deadline: new Date('2027-02-01T06:00:00+06:00') },
    ];

    expect(hashTerms({ ...TERMS, milestones })).toBe(hashTerms(TERMS));
  });
});

describe('hashEvidence', () => {
  it('hashes the version 1 encoding with sorted file hashes', () => {
    expect(hashEvidence('Done', ['bb', 'aa'])).toBe(
      hash('sha256', '["tramo-evidence-v1","Done",["aa","bb"]]'),
    );
  });
});
