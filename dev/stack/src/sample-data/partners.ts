import type { PartnerInput } from '@tramo/domain/schemas';
import { USDC } from '../dev-keys.ts';

/** Fictional partners, on reserved example domains. */
export const SAMPLE_PARTNERS: PartnerInput[] = [
  {
    name: 'Corner Cash',
    description: 'Collect cash at a nearby shop with your ID.',
    feature: 'cashWithdrawal',
    countries: ['CO', 'MX', 'PH', 'US'],
    methods: ['Cash pickup'],
    assets: [{ assetId: USDC, minAmount: '10', maxAmount: '2500', fixedFee: '1.5', feeRate: '0.01' }],
    hasLiquidity: true,
    url: 'https://corner-cash.example/withdraw',
  },
  {
    name: 'Homeward',
    description: 'Pay into a bank account or mobile wallet abroad.',
    feature: 'remittances',
    countries: ['DE', 'ES', 'GB', 'US'],
    methods: ['Bank transfer', 'Mobile money'],
    assets: [{ assetId: USDC, minAmount: '20', maxAmount: '5000', fixedFee: '0', feeRate: '0.008' }],
    hasLiquidity: true,
    url: 'https://homeward.example/send',
  },
  {
    name: 'Puente Giros',
    description: 'Send money to family across Latin America.',
    feature: 'remittances',
    countries: ['MX', 'US'],
    methods: ['Bank transfer'],
    assets: [{ assetId: USDC, minAmount: '5', maxAmount: '1000', fixedFee: '2', feeRate: '0' }],
    hasLiquidity: false,
    url: 'https://puente-giros.example',
  },
  {
    name: 'Daily Bills',
    description: 'Top up a phone or pay a utility bill.',
    feature: 'localServices',
    countries: ['CO', 'KE', 'NG', 'PH'],
    methods: ['Phone top-up', 'Utility bills'],
    assets: [{ assetId: USDC, minAmount: '1', maxAmount: '300', fixedFee: '0.25', feeRate: '0' }],
    hasLiquidity: true,
    url: 'https://daily-bills.example',
  },
];
