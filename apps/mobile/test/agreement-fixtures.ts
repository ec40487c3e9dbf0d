import type { Agreement, Escrow, Evidence, Milestone, Statement } from '@tramo/domain/schemas';
import type { TextContext } from '../src/agreements/text-context';
import { createFormatter } from '../src/utils/formatter';

export const NOW = new Date('2027-01-08T12:00:00Z');

export function buildTextContext(overrides: Partial<TextContext> = {}): TextContext {
  return {
    format: createFormatter('en-US'),
    now: NOW,
    role: 'client',
    assetCode: 'XLM',
    autoRelease: true,
    ...overrides,
  };
}

export function buildEvidence(id: string): Evidence {
  return {
    id,
    fileName: `${id}.pdf`,
    fileUrl: `/evidence/${id}`,
    mime: 'application/pdf',
    sizeBytes: 2048,
    sha256: 'a'.repeat(64),
  };
}

export function buildStatement(overrides: Partial<Statement> = {}): Statement {
  return {
    id: 'statement-1',
    authorRole: 'provider',
    text: 'The work is finished.',
    evidence: [],
    createdAt: NOW.toISOString(),
    ...overrides,
  };
}

export function buildMilestone(overrides: Partial<Milestone> = {}): Milestone {
  return {
    id: 'milestone-1',
    index: 0,
    title: 'Logo',
    deliverables: 'The final logo.',
    amount: '10',
    deadline: '2027-02-01T12:00:00.000Z',
    status: 'Pending',
    pendingAction: null,
    deliveredAt: null,
    reviewEndsAt: null,
    delivery: null,
    dispute: null,
    disputeRespondent: null,
    payoutProblem: null,
    payoutRecipient: null,
    settledAt: null,
    settledBy: null,
    releaseTxHash: null,
    ...overrides,
  };
}

export function buildEscrow(overrides: Partial<Escrow> = {}): Escrow {
  return {
    fundedAt: NOW.toISOString(),
    fundingTxHash: 'f'.repeat(64),
    balance: '10',
    problem: null,
    ...overrides,
  };
}

/** A protected agreement, as its client sees it. */
export function buildAgreement(overrides: Partial<Agreement> = {}): Agreement {
  return {
    id: 'agreement-1',
    shareCode: '7K2M9XQ4BD',
    shareUrl: 'https://tramo.example/a/7K2M9XQ4BD',
    title: 'Brand identity',
    status: 'Protected',
    isProtected: true,
    creatorRole: 'client',
    viewerRole: 'client',
    client: { publicKey: 'G'.padEnd(56, 'C'), displayName: 'Ana', email: 'ana@example.com' },
    provider: { publicKey: 'G'.padEnd(56, 'P'), displayName: 'Luis', email: 'luis@example.com' },
    assetId: 'native',
    total: '10',
    operatorFeeRate: '0.01',
    reviewDays: 3,
    autoRelease: true,
    contractId: 'C'.padEnd(56, 'A'),
    escrow: buildEscrow(),
    createdAt: NOW.toISOString(),
    acceptedAt: NOW.toISOString(),
    milestones: [buildMilestone()],
    events: [],
    ...overrides,
  };
}
