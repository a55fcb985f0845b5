import { getData } from '../client/signIn';
import type { DemoCustomerName } from './customers';
import { getRelativeInstant } from './dates';
import type { DemoCompany } from './seedCompany';

const CALL_ROWS: [DemoCustomerName, daysAgo: number, result: string][] = [
  ['Everest Build', 16, 'Asked for the renewal terms in writing.'],
  ['Meridian Pharma', 19, 'The audit passed with our temperature logs.'],
  ['Café Montaña Roasters', 22, 'A second roastery opens next year.'],
  ['Tidewater Freight', 27, 'Dispatch uses the dashboard every day.'],
  ['Magnolia Textiles', 18, 'Wants the mill trucks covered next.'],
  ['Redbud Markets', 25, 'Two more stores need cooler sensors.'],
  ['Juniper Hotels', 104, 'The new general manager is reviewing all suppliers.'],
  ['Orion Print Works', 118, 'Spending is frozen until further notice.'],
  ['Pinewood Schools', 150, 'The district has chosen another supplier.'],
];

/** The last contact of the customers that have no recent activity. */
export async function seedPastCalls({ customers }: DemoCompany): Promise<void> {
  await Promise.all(
    CALL_ROWS.map(([customerName, daysAgo, result]) => {
      const { id: customerId, owner } = customers[customerName];
      const call = { type: 'call', outcome: 'connected', done: true, subject: 'Account review' } as const;
      const body = { ...call, customerId, result, occurredAt: getRelativeInstant(-daysAgo) };
      return getData(owner.api.POST('/activities', { body }));
    }),
  );
}
