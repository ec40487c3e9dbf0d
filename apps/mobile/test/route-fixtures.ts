import type { ActivityItem, Notification, Partner, Profile } from '@tramo/domain/schemas';

import { buildAgreement, buildEvidence, buildMilestone, buildStatement, NOW } from './agreement-fixtures';
import { PUBLIC_KEY } from './fake-services';
import { buildAddress, buildWalletData } from './wallet-fixtures';

const at = NOW.toISOString();
const { account, availability } = buildWalletData({ native: '100' });

const PROFILE: Profile = {
  publicKey: PUBLIC_KEY,
  userId: 'user-1',
  email: 'ana@tramo.test',
  displayName: 'Ana',
  country: 'MX',
  fiatCurrency: 'MXN',
  notificationPreferences: { alerts: true, updateEmails: true, reminderEmails: true },
};

const PARTNER: Partner = {
  id: 'partner-1',
  name: 'Caja Sol',
  description: '',
  feature: 'cashWithdrawal',
  countries: ['MX'],
  methods: ['Cash pickup'],
  assets: [{ assetId: 'native', minAmount: '1', maxAmount: '100', fixedFee: '1', feeRate: '0.01' }],
  hasLiquidity: true,
  url: 'https://partner.test',
};

const PAYMENT: ActivityItem = {
  id: 'payment-1',
  txHash: 'a'.repeat(64),
  type: 'payment',
  kind: 'received',
  status: 'confirmed',
  direction: 'in',
  assetId: 'native',
  amount: '5',
  counterparty: buildAddress(6),
  memo: 'Invoice 7',
  operatorFee: '0',
  networkFee: '0',
  agreement: null,
  at,
};

const NOTIFICATION: Notification = {
  id: '1',
  type: 'delivered',
  title: 'Logo was delivered',
  body: 'Review it.',
  agreementId: 'agreement-1',
  milestoneIndex: 0,
  isRead: true,
  createdAt: at,
};

const DELIVERED_MILESTONE = buildMilestone({
  status: 'Delivered',
  deliveredAt: at,
  reviewEndsAt: '2027-01-11T12:00:00.000Z',
  delivery: buildStatement({ evidence: [buildEvidence('guide')] }),
});

export const API_RESPONSES = {
  '/profile': PROFILE,
  '/account': account,
  '/availability': { ...availability.config, partners: [PARTNER] },
  '/activity': { items: [PAYMENT], nextCursor: null, historyStartsAt: at },
  '/activity/payment-1': PAYMENT,
  '/notifications': { items: [NOTIFICATION], nextCursor: null, unreadCount: 0 },
  '/agreements': { items: [], nextCursor: null },
  '/agreements/overview': { heldAmounts: [], protectedCount: 0, awaitingCount: 0, awaiting: [] },
  '/agreements/agreement-1': buildAgreement({ milestones: [DELIVERED_MILESTONE] }),
  '/agreements/by-code/7K2M9XQ4BD': buildAgreement({
    status: 'Draft',
    isProtected: false,
    viewerRole: null,
    provider: null,
    escrow: null,
  }),
};
