import { getCountryDataList } from 'countries-list';

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
  /** The name in the country's main language, for search. */
  nativeName: string;
  /** ISO 4217; undefined where no currency is issued. */
  currency: string | undefined;
}

// Hermes has no Intl.DisplayNames, so the names come from a package.
export const COUNTRIES: readonly Country[] = getCountryDataList().map((country) => ({
  code: country.iso2,
  name: country.name,
  nativeName: country.native,
  currency: country.currency[0],
}));

const countriesByCode = new Map(COUNTRIES.map((country) => [country.code, country]));

export function isCountryCode(code: string): boolean {
  return countriesByCode.has(code);
}

export function getCountryName(code: string): string {
  return countriesByCode.get(code)?.name ?? code;
}
