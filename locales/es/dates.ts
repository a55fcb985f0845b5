import type { dates as english } from '../en/dates';

export const dates: typeof english = {
  today: 'Hoy',
  tomorrow: 'Mañana',
  yesterday: 'Ayer',
  justNow: 'Ahora mismo',
  minutesAgo: 'hace {{minutes}} min',
  hoursAgo: 'hace {{hours}} h',
};
