import { afterEach, describe, expect, it, vi } from 'vitest';
import { getEndOfLocalDay } from './index.ts';

afterEach(() => vi.unstubAllEnvs());

describe('getEndOfLocalDay', () => {
  it('keeps the picked day at 00:50 in UTC+6', () => {
    vi.stubEnv('TZ', 'Asia/Dhaka');

    expect(getEndOfLocalDay(new Date('2027-03-10T00:50:00+06:00'))).toEqual(
      new Date('2027-03-10T23:59:59+06:00'),
    );
  });

  it('follows a daylight saving change within the day', () => {
    vi.stubEnv('TZ', 'Europe/Berlin');

    expect(getEndOfLocalDay(new Date('2027-03-28T00:30:00+01:00'))).toEqual(
      new Date('2027-03-28T23:59:59+02:00'),
    );
  });
});
