import { redirectSystemPath } from '../app/+native-intent';

it.each(['tramo://a/7K2M9XQ4BD', 'https://tramo.test/a/7K2M9XQ4BD/?utm_source=chat'])(
  'opens the share link %s',
  (path) => {
    expect(redirectSystemPath({ path, initial: true })).toBe('/a/7K2M9XQ4BD');
  },
);

it('ignores a link to another route while the app runs', () => {
  expect(redirectSystemPath({ path: 'tramo://scan', initial: false })).toBeNull();
});

it('opens the start route when a link to another route launches the app', () => {
  expect(redirectSystemPath({ path: 'tramo://settings/name', initial: true })).toBe('/');
});
