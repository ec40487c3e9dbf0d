import { COUNTRIES, type Country } from '@tramo/domain';

export const SORTED_COUNTRIES = COUNTRIES.toSorted((left, right) => left.name.localeCompare(right.name));

function toSearchForm(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').trim().toLowerCase();
}

/** Matches the code or part of the English or native name, ignoring case and accents. */
export function searchCountries(search: string): Country[] {
  const term = toSearchForm(search);
  return SORTED_COUNTRIES.filter(
    ({ code, name, nativeName }) =>
      code.toLowerCase() === term || toSearchForm(`${name} ${nativeName}`).includes(term),
  );
}
