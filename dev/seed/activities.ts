import moment from 'moment-timezone';

import type { components } from '@/services/api/schema';

import { getData } from '../client/signIn';
import type { DemoCustomerName } from './customers';
import { getRelativeInstant } from './dates';
import type { DemoCompany } from './seedCompany';

type ActivityType = components['schemas']['ActivityType'];
/** A row with a result is a completed activity. */
type ActivityRow = [
  DemoCustomerName,
  ActivityType,
  subject: string,
  days: number,
  hour: number,
  result?: string,
];

// prettier-ignore
const ACTIVITY_ROWS: ActivityRow[] = [
  ['Borealis Logistics', 'visit', 'Site survey', 0, 11],
  ['Cobalt Foods', 'call', 'Confirm the sensor count', 0, 15],
  ['Harbor Marine', 'meeting', 'Contract review', 0, 17],
  ['Alder Clinics', 'task', 'Send the pilot report', -1, 9],
  ['Juniper Hotels', 'call', 'Ask about the shuttle tender', -3, 14],
  ['Cobalt Foods', 'visit', 'Freezer walk-through', 1, 9],
  ['Norrland Timber', 'visit', 'Dock measurements', 3, 13],
  ['Harbor Marine', 'email', 'Send the revised quote', 2, 10],
  ['Borealis Logistics', 'visit', 'Depot inspection', -1, 10, 'Both depots are ready. Ines needs finance sign-off by the 12th.'],
  ['Borealis Logistics', 'call', 'Call with Ines Duarte', -4, 15, 'Wants pricing for 120 trucks.'],
  ['Borealis Logistics', 'email', 'Revised quote', -6, 9, 'Sent with the three-year payback sheet.'],
  ['Borealis Logistics', 'visit', 'Pilot review', -12, 14, 'Idle time fell by 18% in the pilot. They want the whole fleet quoted.'],
  ['Cobalt Foods', 'meeting', 'Sensor demo', -8, 11, 'The quality team liked the alerts. Purchasing decides next month.'],
  ['Harbor Marine', 'visit', 'Gate survey', -3, 9, 'The north gate needs a second antenna. A competitor has quoted 10% less.'],
  ['Alder Clinics', 'call', 'Pilot check-in', -7, 16, 'Happy with the first month.'],
  ['Kestrel Energy', 'visit', 'Substation tour', -1, 13, 'Six sites need cameras. Security wants the footage kept on site.'],
  ['Kestrel Energy', 'meeting', 'Security review', 2, 14],
  ['Summit Outfitters', 'call', 'Installation dates', -2, 10, 'Vans are free on Mondays.'],
  ['Lakeside Dairy', 'visit', 'Tanker inspection', 1, 8],
  ['Atlas Steel', 'visit', 'Yard walk-through', -2, 15, 'Three gates, and the plant manager signs up to $40,000.'],
  ['Meridian Pharma', 'task', 'Book the installers', -1, 12],
  ['Gulf Coast Solar', 'visit', 'Van inspection', -4, 11, 'Twelve vans now, twenty by summer.'],
];

const ARRIVAL_DELAY_MINUTES = 4;
const VISIT_DURATION_MINUTES = 42;

function buildCompletion(type: ActivityType, startsAt: string, result: string, index: number) {
  if (type !== 'visit') {
    return { done: true, result, outcome: type === 'call' ? ('connected' as const) : null };
  }
  return {
    result,
    checkInAt: moment(startsAt).add(ARRIVAL_DELAY_MINUTES, 'minutes').toISOString(),
    checkOutAt: moment(startsAt).add(VISIT_DURATION_MINUTES, 'minutes').toISOString(),
    checkInLat: 42.3512 + index / 100,
    checkInLng: -71.0443 - index / 100,
    checkInAccuracy: 12,
  };
}

export async function seedActivities({ admin, customers }: DemoCompany): Promise<void> {
  const opportunities = await getData(admin.api.GET('/opportunities', { params: { query: { limit: 200 } } }));

  await Promise.all(
    ACTIVITY_ROWS.map(([customerName, type, subject, days, hour, result], index) => {
      const { id: customerId, owner } = customers[customerName];
      const opportunity = opportunities.items.find(
        (item) => item.customerId === customerId && !item.closedAt,
      );
      const dueAt = getRelativeInstant(days, hour);
      const completion = result ? { occurredAt: dueAt, ...buildCompletion(type, dueAt, result, index) } : {};
      const body = { type, subject, dueAt, customerId, opportunityId: opportunity?.id, ...completion };
      return getData(owner.api.POST('/activities', { body }));
    }),
  );
}
