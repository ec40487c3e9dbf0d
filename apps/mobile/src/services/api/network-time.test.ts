import { getNetworkTime, recordNetworkTime } from './network-time';

jest.useFakeTimers();

it('advances with the monotonic clock and ignores the device clock', () => {
  recordNetworkTime('2030-01-01T00:00:00Z');

  jest.advanceTimersByTime(60_000);
  jest.setSystemTime(new Date('1999-01-01'));

  expect(getNetworkTime()).toEqual(new Date('2030-01-01T00:01:00Z'));
});

it('does not run backwards when a response repeats the last ledger time', () => {
  recordNetworkTime('2031-01-01T00:00:00Z');
  jest.advanceTimersByTime(4000);

  recordNetworkTime('2031-01-01T00:00:00Z');

  expect(getNetworkTime()).toEqual(new Date('2031-01-01T00:00:04Z'));
});
