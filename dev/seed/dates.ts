import moment from 'moment-timezone';

import { DEFAULT_COMPANY_SETTINGS } from '../client/companies';

/** Returns the instant at `hour` in the company's time zone, `dayOffset` days from today. */
export function getRelativeInstant(dayOffset: number, hour = 10): string {
  return moment
    .tz(DEFAULT_COMPANY_SETTINGS.timeZone)
    .add(dayOffset, 'days')
    .hour(hour)
    .startOf('hour')
    .format();
}

/** Returns the date `dayOffset` days from today, as YYYY-MM-DD. */
export function getRelativeDate(dayOffset: number): string {
  return getRelativeInstant(dayOffset).slice(0, 10);
}
