import { getInitials, getViewerSide } from './parties';

it.each([
  ['lucía de la Mora', 'LD'],
  ['🎨 Studio', 'S'],
  ['🎨', ''],
  ['ليلى حسن', 'لح'],
])('takes the initials of "%s" from letters only', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});

it('gives the holder of a link the role that the creator left open', () => {
  expect(getViewerSide({ viewerRole: null, creatorRole: 'provider' })).toBe('client');
});
