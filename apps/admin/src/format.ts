import {
  DAY_MS,
  formatAmount,
  getAssetCode,
  getCountryName,
  HOUR_MS,
  type Instant,
  toEpochMs,
  toStroops,
} from '@tramo/domain';

/** The console's text is English, and its forms take a period as the decimal separator. */
export const LOCALE = 'en-US';
const MINUTE_MS = 60_000;
const MAX_LISTED_COUNTRIES = 4;

const dateFormat = new Intl.DateTimeFormat(LOCALE, { dateStyle: 'medium' });
const timeFormat = new Intl.DateTimeFormat(LOCALE, { timeStyle: 'short', hourCycle: 'h23' });

export function formatDecimal(amount: string): string {
  return formatAmount(toStroops(amount), LOCALE);
}

export function formatAssetAmount(amount: string, assetId: string): string {
  return `${formatDecimal(amount)} ${getAssetCode(assetId)}`;
}

export function formatNumber(value: number): string {
  return value.toLocaleString(LOCALE, { maximumFractionDigits: 2 });
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatDate(instant: Instant): string {
  return dateFormat.format(toEpochMs(instant));
}

export function formatDateTime(instant: Instant): string {
  return `${formatDate(instant)} at ${timeFormat.format(toEpochMs(instant))}`;
}

/** Returns the time from `start` to `end` in its largest whole unit, such as "4 days". */
export function formatDuration(start: Instant, end: Instant): string {
  const durationMs = toEpochMs(end) - toEpochMs(start);
  if (durationMs >= DAY_MS) return formatCount(Math.floor(durationMs / DAY_MS), 'day');
  if (durationMs >= HOUR_MS) return formatCount(Math.floor(durationMs / HOUR_MS), 'hour');
  return durationMs >= MINUTE_MS
    ? formatCount(Math.floor(durationMs / MINUTE_MS), 'minute')
    : 'under a minute';
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}

export function formatCountries(countries: readonly string[]): string {
  return countries.length > MAX_LISTED_COUNTRIES
    ? `${countries.length} countries`
    : countries.map(getCountryName).join(', ');
}

export function shortenHash(hash: string): string {
  return `${hash.slice(0, 8)}…${hash.slice(-4)}`;
}
