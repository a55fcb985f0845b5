/** A day is `YYYY-MM-DD` and is never shifted between zones. An instant is an ISO 8601 string. */
import { moment } from './moment';

export const DAY_FORMAT = 'YYYY-MM-DD';

export function getToday(timeZone: string): string {
  return moment.tz(timeZone).format(DAY_FORMAT);
}

export function getDayOfInstant(instant: string, timeZone: string): string {
  return moment.tz(instant, timeZone).format(DAY_FORMAT);
}

/** The first instant of `day` in `timeZone`. */
export function getStartOfDay(day: string, timeZone: string): string {
  return moment.tz(day, timeZone).toISOString();
}

export function addDays(day: string, dayCount: number): string {
  return moment.utc(day).add(dayCount, 'days').format(DAY_FORMAT);
}

export function countDaysBetween(firstDay: string, lastDay: string): number {
  return moment.utc(lastDay).diff(moment.utc(firstDay), 'days');
}

/** "Feb 19", with the year when it is not this year. An instant is shown in the phone's zone. */
export function formatDate(dayOrInstant: string, language: string): string {
  const date = moment(dayOrInstant).locale(language);
  const monthAndDay = language === 'en' ? 'MMM D' : 'D MMM';
  if (date.isSame(moment(), 'year')) return date.format(monthAndDay);
  return date.format(language === 'en' ? `${monthAndDay}, YYYY` : `${monthAndDay} YYYY`);
}

export function formatTime(instant: string | number, language: string): string {
  return moment(instant).locale(language).format('LT');
}

/** Calendar days from today in the phone's zone: 0 today, 1 tomorrow, -1 yesterday. */
export function countDaysFromToday(dayOrInstant: string): number {
  return countDaysBetween(moment().format(DAY_FORMAT), moment(dayOrInstant).format(DAY_FORMAT));
}
