import { COUNTRIES, isCountryCode, type Country } from '@tramo/domain';
import { getLocales } from 'expo-localization';

function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}

function rankCountry({ code, name, nativeName }: Country, query: string): number {
  const names = [name, nativeName].map(normalizeName);
  if (code.toLowerCase() === query) return 3;
  if (names.some((candidate) => candidate.startsWith(query))) return 2;
  return names.some((candidate) => candidate.includes(query)) ? 1 : 0;
}

/** Matches English names, native names and codes. With empty `text`, `selectedCode` comes first. */
export function searchCountries(text: string, selectedCode: string | null): Country[] {
  const query = normalizeName(text);
  return COUNTRIES.map((country) => ({
    country,
    sortKey: normalizeName(country.name),
    rank: query === '' && country.code === selectedCode ? Infinity : rankCountry(country, query),
  }))
    .filter(({ rank }) => rank > 0)
    .sort((first, second) => second.rank - first.rank || (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ country }) => country);
}

export function getDeviceCountry(): string | null {
  const { regionCode } = getLocales()[0];
  return regionCode && isCountryCode(regionCode) ? regionCode : null;
}
