import { FEATURES, PLATFORMS } from '@tramo/domain';
import type { AvailabilityRule } from '@tramo/domain/schemas';
import type { ApiAdmin } from '../clients/api-admin.ts';
import { readBody } from '../clients/http.ts';
import { EURC, USDC, XLM } from '../dev-keys.ts';
import { SAMPLE_PARTNERS } from './partners.ts';

/** Nothing is offered in any other country. */
export const SAMPLE_COUNTRIES = ['AR', 'BR', 'CO', 'DE', 'ES', 'GB', 'KE', 'MX', 'NG', 'PH', 'US'];

const SAMPLE_ASSETS = [
  { id: USDC, name: 'USD Coin', sponsorshipMinimum: '20', countries: SAMPLE_COUNTRIES, priceInUsd: 1 },
  {
    id: XLM,
    name: 'Stellar Lumens',
    sponsorshipMinimum: '100',
    countries: SAMPLE_COUNTRIES,
    priceInUsd: 0.25,
  },
  {
    id: EURC,
    name: 'Euro Coin',
    sponsorshipMinimum: '20',
    countries: ['DE', 'ES', 'GB', 'US'],
    priceInUsd: 1.25,
  },
];

const UNITS_PER_USD = { USD: 1, EUR: 0.8, GBP: 0.75, MXN: 18, BRL: 5.5, COP: 4000, NGN: 1500, PHP: 58 };

function buildRule(enabledCountries: string[]): AvailabilityRule {
  return { enabled: true, enabledCountries, enabledPlatforms: [...PLATFORMS] };
}

/** A rate expires after 24 hours of network time, so this is repeated after time is advanced. */
export async function publishSampleRates({ http }: ApiAdmin): Promise<void> {
  const rates = SAMPLE_ASSETS.flatMap(({ id, priceInUsd }) =>
    Object.entries(UNITS_PER_USD).map(([currency, units]) => ({
      assetId: id,
      currency,
      rate: (priceInUsd * units).toFixed(4),
    })),
  );
  await readBody(http.put('/admin/rates', { rates }));
}

/** Configures assets, features, partners and rates through the console's API. */
export async function configureSampleAvailability(admin: ApiAdmin): Promise<void> {
  const { http } = admin;
  for (const { id, name, sponsorshipMinimum } of SAMPLE_ASSETS) {
    await readBody(http.post('/admin/assets', { id, name, sponsorshipMinimum }));
  }
  const changes = [
    ...SAMPLE_ASSETS.map(({ id, countries }) => ({ subject: { assetId: id }, rule: buildRule(countries) })),
    ...FEATURES.map((feature) => ({ subject: { feature }, rule: buildRule(SAMPLE_COUNTRIES) })),
  ];
  await readBody(http.patch('/admin/rules', { changes }));
  for (const partner of SAMPLE_PARTNERS) await readBody(http.post('/admin/partners', partner));
  await publishSampleRates(admin);
}
