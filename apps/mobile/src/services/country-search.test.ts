import { searchCountries } from './country-search';

it.each([
  ['méxico ', 'MX'],
  ['Deutsch', 'DE'],
  ['espana', 'ES'],
  ['us', 'US'],
  ['kingdom', 'GB'],
])('ranks the expected country first for %j', (text, code) => {
  expect(searchCountries(text, null)[0]?.code).toBe(code);
});

it('lists the selected country first, then the others by name', () => {
  expect(
    searchCountries('', 'KE')
      .slice(0, 2)
      .map(({ code }) => code),
  ).toEqual(['KE', 'AF']);
});
