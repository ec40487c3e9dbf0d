export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

/** A point in time: an ISO string in JSON, a Date in an entity, or epoch milliseconds. */
export type Instant = string | Date | number;

export function toEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

/** The contract and transaction time bounds use whole Unix seconds. */
export function toEpochSeconds(instant: Instant): number {
  return Math.floor(toEpochMs(instant) / 1000);
}

/** Adds `dayCount` periods of 24 hours, regardless of daylight saving time. */
export function addDays(instant: Instant, dayCount: number): Date {
  return new Date(toEpochMs(instant) + dayCount * DAY_MS);
}

/** Returns the deadline for a picked day: its last second in the device's time zone. */
export function getEndOfLocalDay(day: Date): Date {
  const startOfNextDay = new Date(day.getFullYear(), day.getMonth(), day.getDate() + 1);
  return new Date(startOfNextDay.getTime() - 1000);
}
