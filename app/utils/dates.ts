import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A calendar day in the store's time zone, as `YYYY-MM-DD`. Such strings sort chronologically. */
export type StoreDate = string;
/** Epoch milliseconds, a Date, or an ISO 8601 timestamp with an offset. */
export type Instant = number | Date | string;

// Asia/Shanghai has no daylight saving time. A fixed offset avoids the time zone support of Intl, which varies on Hermes.
const STORE_OFFSET_HOURS = 8;
const STORE_OFFSET = '+08:00';
const DATE_FORMAT = 'YYYY-MM-DD';

function convertToStoreTime(instant: Instant): Dayjs {
  return dayjs.utc(new Date(instant)).add(STORE_OFFSET_HOURS, 'hour');
}

/** Returns the store's day at `instant`; today is `getStoreDate(Date.now())`. */
export function getStoreDate(instant: Instant): StoreDate {
  return convertToStoreTime(instant).format(DATE_FORMAT);
}

export function isValidDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && dayjs.utc(text).format(DATE_FORMAT) === text;
}

export function addDays(date: StoreDate, dayCount: number): StoreDate {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function getStartOfMonth(date: StoreDate): StoreDate {
  return dayjs.utc(date).startOf('month').format(DATE_FORMAT);
}

/** Counts the days of an inclusive range: 1 when `from` equals `to`. */
export function countDays(from: StoreDate, to: StoreDate): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day') + 1;
}

/** Returns the ISO 8601 timestamp of a wall-clock time (`HH:mm` or `HH:mm:ss`) in the store's time zone. */
export function buildStoreTimestamp(date: StoreDate, time: string = '00:00'): string {
  return `${date}T${time.padEnd('HH:mm:ss'.length, ':00')}${STORE_OFFSET}`;
}

/** `14:05`, in the store's time zone. */
export function formatTime(instant: Instant): string {
  return convertToStoreTime(instant).format('HH:mm');
}

/** `2027-01-10 14:05`, in the store's time zone. */
export function formatDateTime(instant: Instant): string {
  return convertToStoreTime(instant).format(`${DATE_FORMAT} HH:mm`);
}

/** `1月10日` or `Jan 10`. */
export function formatMonthDay(date: StoreDate, language: string): string {
  return dayjs.utc(date).format(language.startsWith('zh') ? 'M月D日' : 'MMM D');
}

/** `2027年1月10日` or `Jan 10, 2027`. */
export function formatDate(date: StoreDate, language: string): string {
  return dayjs.utc(date).format(language.startsWith('zh') ? 'YYYY年M月D日' : 'MMM D, YYYY');
}

/** `Jan 7 18:20`, with the year when it is not that of `now`. */
export function formatTimestamp(instant: Instant, now: Instant, language: string): string {
  const date = getStoreDate(instant);
  const isThisYear = date.startsWith(getStoreDate(now).slice(0, 'YYYY'.length));
  return `${(isThisYear ? formatMonthDay : formatDate)(date, language)} ${formatTime(instant)}`;
}
