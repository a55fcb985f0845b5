import moment from 'moment-timezone';

import { DAY_FORMAT } from '@/utils/dates';

import { getData, type Schemas } from '../client/signIn';
import type { DemoCustomerName } from './customers';
import { getRelativeDate, getRelativeInstant } from './dates';
import type { DemoCompany } from './seedCompany';

export interface DemoOpportunity extends Omit<Schemas['OpportunityCreate'], 'customerId'> {
  customerName: DemoCustomerName;
  /** The stages in the order entered, each with how many days ago. */
  daysAgoByStageName: Record<string, number>;
}

type OpenRow = [
  title: string,
  customerName: DemoCustomerName,
  amount: string | null,
  expectedCloseInDays: number | null,
  daysAgoByStageName: DemoOpportunity['daysAgoByStageName'],
];

const OPEN_ROWS: OpenRow[] = [
  ['Fleet tracking rollout', 'Borealis Logistics', '48000', 17, { Discovery: 24, Proposal: 6 }],
  ['Cold-chain sensors', 'Cobalt Foods', '22500', 24, { Discovery: 19, Proposal: 8 }],
  ['Service renewal', 'Everest Build', '12000', 38, { Discovery: 27, Proposal: 16 }],
  ['Dock cameras', 'Norrland Timber', null, 31, { Discovery: 2 }],
  ['Shuttle tracking', 'Juniper Hotels', '14400', 60, { Discovery: 21 }],
  ['Crane monitoring', 'Everest Build', '18000', null, { Discovery: 5 }],
  ['Depot gates', 'Harbor Marine', '28000', 9, { Discovery: 40, Proposal: 22, Negotiation: 3 }],
  ['Pilot extension', 'Alder Clinics', '9000', -2, { Discovery: 35, Proposal: 18, Negotiation: 7 }],
  ['Substation cameras', 'Kestrel Energy', '64000', 14, { Discovery: 44, Proposal: 20, Negotiation: 4 }],
  ['Tanker temperature logs', 'Lakeside Dairy', '19800', 45, { Discovery: 9 }],
  ['Store delivery trackers', 'Summit Outfitters', '57600', 55, { Discovery: 6 }],
  ['Warehouse gates', 'Orion Print Works', '21600', -5, { Discovery: 49, Proposal: 33 }],
  ['Gate readers', 'Atlas Steel', '36000', 20, { Discovery: 14, Proposal: 1 }],
  ['Roastery fleet', 'Café Montaña Roasters', '7200', 52, { Discovery: 4 }],
  ['Container yard cameras', 'Tidewater Freight', '42000', 70, { Discovery: 18 }],
  ['Greenhouse sensors', 'Willow Garden Centers', '16200', 48, { Discovery: 3 }],
  ['Installer van trackers', 'Gulf Coast Solar', '33000', 28, { Discovery: 23, Proposal: 11 }],
];

const QUANTITIES_BY_TITLE: Record<string, Record<string, string>> = {
  'Fleet tracking rollout': { 'GPS-200': '120', 'SUB-FLT': '120', 'SRV-INS': '5' },
  'Cold-chain sensors': { 'SEN-110': '250' },
};

/** Each owner creates and moves their opportunities, which needs a manager's rights. */
export async function createOpportunities(
  demo: DemoCompany,
  opportunities: DemoOpportunity[],
): Promise<void> {
  const { items: stages } = await getData(demo.admin.api.GET('/stages'));

  async function createOpportunity(opportunity: DemoOpportunity): Promise<void> {
    const { customerName, daysAgoByStageName, lostReason, ...fields } = opportunity;
    const { id: customerId, owner } = demo.customers[customerName];
    const [firstEntry, ...moves] = Object.entries(daysAgoByStageName).map(([stageName, daysAgo]) => ({
      stageId: stages.find(({ name }) => name === stageName)?.id,
      occurredAt: getRelativeInstant(-daysAgo),
      lostReason: stageName === 'Lost' ? lostReason : null,
    }));
    const body = { ...fields, ...firstEntry, customerId };
    const { id } = await getData(owner.api.POST('/opportunities', { body }));

    for (const [index, move] of moves.entries()) {
      const request = { params: { path: { id } }, body: { version: index + 1, ...move } };
      await getData(owner.api.PATCH('/opportunities/{id}', request));
    }
  }

  await Promise.all(opportunities.map(createOpportunity));
}

/** A negotiation is expected to close within the month, so that Home has a forecast on any date. */
function getExpectedClose([, , , dayOffset, daysAgoByStageName]: OpenRow): string | null {
  if (dayOffset === null) return null;
  const day = getRelativeDate(dayOffset);
  const lastDayOfMonth = moment.utc(getRelativeDate(0)).endOf('month').format(DAY_FORMAT);
  return 'Negotiation' in daysAgoByStageName && day > lastDayOfMonth ? lastDayOfMonth : day;
}

export async function seedOpenOpportunities(demo: DemoCompany): Promise<void> {
  const { items: products } = await getData(demo.admin.api.GET('/products'));
  const opportunities = OPEN_ROWS.map((row) => {
    const [title, customerName, amount, , daysAgoByStageName] = row;
    const lineItems = products.flatMap(({ id, code }) => {
      const quantity = QUANTITIES_BY_TITLE[title]?.[code];
      return quantity ? [{ productId: id, quantity }] : [];
    });
    return {
      title,
      customerName,
      amount,
      lineItems,
      expectedClose: getExpectedClose(row),
      daysAgoByStageName,
    };
  });
  await createOpportunities(demo, opportunities);
}
