import {
  DAY_MS,
  formatAmount,
  getDecimalSeparator,
  getEndOfLocalDay,
  HOUR_MS,
  toStroops,
  type Instant,
} from '@tramo/domain';

const MINUTE_MS = 60_000;
/** From this many days on, a duration omits its hours. */
const MIN_WHOLE_DAY_COUNT = 7;
const NO_BREAK_SPACE = '\u00a0';
const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

interface NumberFormatter {
  decimalSeparator: string;
  /** `amount` is stroops or a decimal string. It is never rounded. */
  formatAmount: (amount: bigint | string, assetCode?: string) => string;
  formatNumber: (value: number) => string;
  formatFiat: (value: number, currency: string) => string;
  formatPercent: (rate: string) => string;
  formatFileSize: (sizeBytes: number) => string;
}

interface TimeFormatter {
  /** "Feb 12, 2027" */
  formatDate: (time: Instant) => string;
  /** "Feb 12", with the year if `now` is given and is in another year. */
  formatShortDate: (time: Instant, now?: Instant) => string;
  formatTime: (time: Instant) => string;
  /** "Jan 10 at 13:41", with the year as in `formatShortDate`. */
  formatDateTime: (time: Instant, now?: Instant) => string;
  /** "Today", "Yesterday" or "Monday, Jan 4" */
  formatDay: (time: Instant, now: Instant) => string;
  /** "today at 9:12" or "Jan 4 at 9:12" */
  formatRelativeDateTime: (time: Instant, now: Instant) => string;
  /** "2 d 4 h". Rounds down, so that it never promises time that is not left. */
  formatDuration: (durationMs: number) => string;
}

export type Formatter = NumberFormatter & TimeFormatter & { locale: string };

function createNumberFormatter(locale: string): NumberFormatter {
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: 6 });
  return {
    decimalSeparator: getDecimalSeparator(locale),
    formatAmount: (amount, assetCode) => {
      const text = formatAmount(typeof amount === 'string' ? toStroops(amount) : amount, locale);
      return assetCode ? `${text} ${assetCode}` : text;
    },
    formatNumber: (value) => numberFormat.format(value),
    formatFiat: (value, currency) => value.toLocaleString(locale, { style: 'currency', currency }),
    formatPercent: (rate) => percentFormat.format(Number(rate)),
    formatFileSize: (sizeBytes) =>
      sizeBytes < MEGABYTE
        ? `${numberFormat.format(Math.ceil(sizeBytes / KILOBYTE))} KB`
        : `${numberFormat.format(sizeBytes / MEGABYTE)} MB`,
  };
}

function formatDuration(durationMs: number): string {
  const days = Math.floor(durationMs / DAY_MS);
  const hours = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (days >= MIN_WHOLE_DAY_COUNT) return `${days} days`;
  if (days > 0) return hours > 0 ? `${days} d ${hours} h` : `${days} d`;
  if (hours > 0) return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  return minutes > 0 ? `${minutes} min` : `${Math.max(0, Math.floor(durationMs / 1000))} s`;
}

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

function findRelativeDayName(time: Instant, now: Instant): string | undefined {
  const offsetMs = getEndOfLocalDay(new Date(time)).getTime() - getEndOfLocalDay(new Date(now)).getTime();
  // Rounding absorbs the hour that daylight saving time adds or removes.
  return RELATIVE_DAY_NAMES[Math.round(offsetMs / DAY_MS)];
}

function isSameYear(time: Instant, now: Instant): boolean {
  return new Date(time).getFullYear() === new Date(now).getFullYear();
}

function createDateFormat(locale: string, options: Intl.DateTimeFormatOptions): (time: Instant) => string {
  const dateFormat = new Intl.DateTimeFormat(locale, options);
  return (time) => dateFormat.format(new Date(time));
}

/** A line can break only before "at". */
function joinDayAndTime(day: string, time: string): string {
  return `${day.replace(/\s/g, NO_BREAK_SPACE)} at${NO_BREAK_SPACE}${time}`;
}

function createTimeFormatter(locale: string): TimeFormatter {
  const monthAndDay = { month: 'short', day: 'numeric' } as const;
  const formatMonthAndDay = createDateFormat(locale, monthAndDay);
  const formatWeekday = createDateFormat(locale, { ...monthAndDay, weekday: 'long' });
  const formatDate = createDateFormat(locale, { ...monthAndDay, year: 'numeric' });
  const formatClock = createDateFormat(locale, { hour: 'numeric', minute: '2-digit' });
  const formatTime = (time: Instant): string => formatClock(time).replace(/\s/g, NO_BREAK_SPACE);
  const formatShortDate = (time: Instant, now = time): string =>
    isSameYear(time, now) ? formatMonthAndDay(time) : formatDate(time);
  return {
    formatDate,
    formatShortDate,
    formatTime,
    formatDuration,
    formatDateTime: (time, now) => joinDayAndTime(formatShortDate(time, now), formatTime(time)),
    formatDay: (time, now) =>
      findRelativeDayName(time, now) ?? (isSameYear(time, now) ? formatWeekday(time) : formatDate(time)),
    formatRelativeDateTime: (time, now) =>
      joinDayAndTime(
        findRelativeDayName(time, now)?.toLowerCase() ?? formatShortDate(time, now),
        formatTime(time),
      ),
  };
}

/** Uses only `format` of Intl.NumberFormat and Intl.DateTimeFormat: Hermes lacks most of the rest of Intl. */
export function createFormatter(locale: string): Formatter {
  return { locale, ...createNumberFormatter(locale), ...createTimeFormatter(locale) };
}
