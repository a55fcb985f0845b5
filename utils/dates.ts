/** A day is `YYYY-MM-DD` and is never shifted between zones. An instant is an ISO 8601 string. */
import type { Moment } from 'moment';

import { moment } from './moment';

export const DAY_FORMAT = 'YYYY-MM-DD';
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

// Each card of a list asks for the day, and it changes only on a whole minute.
let today = { key: '', day: '' };

/** In the phone's zone. moment's own parser tries a list of patterns, and is many times slower. */
function parseDate(dayOrInstant: string): Moment {
  return dayOrInstant.length === DAY_FORMAT.length
    ? moment(dayOrInstant, DAY_FORMAT)
    : moment(Date.parse(dayOrInstant));
}

export function getToday(timeZone: string): string {
  const key = `${timeZone} ${Math.floor(Date.now() / MINUTE_MS)}`;
  if (today.key !== key) today = { key, day: moment.tz(timeZone).format(DAY_FORMAT) };
  return today.day;
}

export function getDayOfInstant(instant: string, timeZone: string): string {
  return moment.tz(Date.parse(instant), timeZone).format(DAY_FORMAT);
}

/** The first instant of `day` in `timeZone`. */
export function getStartOfDay(day: string, timeZone: string): string {
  return moment.tz(day, timeZone).toISOString();
}

export function addDays(day: string, dayCount: number): string {
  return moment.utc(day).add(dayCount, 'days').format(DAY_FORMAT);
}

export function countDaysBetween(firstDay: string, lastDay: string): number {
  return (Date.parse(lastDay) - Date.parse(firstDay)) / DAY_MS;
}

/** "Feb 19", with the year when it is not this year. An instant is shown in the phone's zone. */
export function formatDate(dayOrInstant: string, language: string): string {
  const date = parseDate(dayOrInstant).locale(language);
  const monthAndDay = language === 'en' ? 'MMM D' : 'D MMM';
  if (date.year() === moment().year()) return date.format(monthAndDay);
  return date.format(language === 'en' ? `${monthAndDay}, YYYY` : `${monthAndDay} YYYY`);
}

export function formatTime(instant: string | number, language: string): string {
  return moment(new Date(instant)).locale(language).format('LT');
}

/** Calendar days from today in the phone's zone: 0 today, 1 tomorrow, -1 yesterday. */
export function countDaysFromToday(dayOrInstant: string): number {
  return countDaysBetween(moment().format(DAY_FORMAT), parseDate(dayOrInstant).format(DAY_FORMAT));
}
