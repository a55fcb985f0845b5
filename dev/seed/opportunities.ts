import { getData } from '../client/signIn';
import type { DemoCustomerName } from './customers';
import { getRelativeDate, getRelativeInstant } from './dates';
import type { DemoCompany } from './seedCompany';

const MAX_REP_BACKDATING_DAYS = 13;

type OpportunityRow = [
  title: string,
  customerName: DemoCustomerName,
  amount: string | null,
  expectedCloseInDays: number | null,
  /** The stages in the order entered, each with how many days ago. */
  daysAgoByStageName: Record<string, number>,
];

const OPPORTUNITY_ROWS: OpportunityRow[] = [
  ['Fleet tracking rollout', 'Borealis Logistics', '48000', 17, { Discovery: 24, Proposal: 6 }],
  ['Cold-chain sensors', 'Cobalt Foods', '22500', 24, { Discovery: 19, Proposal: 8 }],
  ['Service renewal', 'Everest Build', '12000', 38, { Proposal: 16 }],
  ['Dock cameras', 'Norrland Timber', null, 31, { Discovery: 2 }],
  ['Shuttle tracking', 'Juniper Hotels', '14400', 60, { Discovery: 21 }],
  ['Reefer monitoring', 'Harbor Marine', '18000', null, { Discovery: 5 }],
  ['Depot gates', 'Harbor Marine', '28000', 9, { Discovery: 40, Proposal: 22, Negotiation: 3 }],
  ['Pilot extension', 'Alder Clinics', '9000', -2, { Proposal: 18, Negotiation: 7 }],
  [
    'Depot pilot',
    'Borealis Logistics',
    '31000',
    -4,
    { Discovery: 52, Proposal: 30, Negotiation: 12, Won: 4 },
  ],
  ['Freezer alarms', 'Cobalt Foods', '9000', -1, { Negotiation: 10, Won: 1 }],
  ['Trailer trackers', 'Borealis Logistics', '95400', -140, { Won: 140 }],
  ['Bus tracking', 'Pinewood Schools', '16000', -9, { Proposal: 45, Lost: 9 }],
  ['Yard sensors', 'Kestrel Energy', '26000', -2, { Negotiation: 15, Won: 2 }],
  ['Delivery van trackers', 'Summit Outfitters', '56000', -6, { Won: 6 }],
  ['Substation cameras', 'Kestrel Energy', '64000', 14, { Proposal: 20, Negotiation: 4 }],
  ['Tanker temperature logs', 'Lakeside Dairy', '19800', 45, { Discovery: 9 }],
  ['Warehouse gates', 'Orion Print Works', '21600', -5, { Proposal: 33 }],
  ['Vaccine transport sensors', 'Meridian Pharma', '16000', -3, { Won: 3 }],
  ['Gate readers', 'Atlas Steel', '36000', 20, { Discovery: 14, Proposal: 1 }],
  ['Roastery fleet', 'Café Montaña Roasters', '7200', 52, { Discovery: 4 }],
  ['Container yard cameras', 'Tidewater Freight', '42000', 70, { Discovery: 18 }],
  ['Mill truck tracking', 'Magnolia Textiles', '24000', -5, { Won: 5 }],
  ['Installer van trackers', 'Gulf Coast Solar', '33000', 28, { Proposal: 11 }],
];

const QUANTITIES_BY_TITLE: Record<string, Record<string, string>> = {
  'Fleet tracking rollout': { 'GPS-200': '120', 'SUB-FLT': '120', 'SRV-INS': '5' },
  'Cold-chain sensors': { 'SEN-110': '250' },
};

export async function seedOpportunities({ admin, manager, customers }: DemoCompany): Promise<void> {
  const { items: stages } = await getData(admin.api.GET('/stages'));
  const { items: products } = await getData(admin.api.GET('/products'));
  const findStageId = (name: string) => stages.find((stage) => stage.name === name)?.id;

  async function seedOpportunity(row: OpportunityRow): Promise<void> {
    const [title, customerName, amount, expectedCloseInDays, daysAgoByStageName] = row;
    const { id: customerId, owner } = customers[customerName];
    const [firstEntry, ...moves] = Object.entries(daysAgoByStageName).map(([name, daysAgo]) => ({
      actor: daysAgo > MAX_REP_BACKDATING_DAYS ? manager : owner,
      fields: {
        stageId: findStageId(name),
        occurredAt: getRelativeInstant(-daysAgo),
        lostReason: name === 'Lost' ? 'The budget moved to next year' : null,
      },
    }));
    const lineItems = products.flatMap(({ id, code }) => {
      const quantity = QUANTITIES_BY_TITLE[title]?.[code];
      return quantity ? [{ productId: id, quantity }] : [];
    });
    const expectedClose = expectedCloseInDays === null ? null : getRelativeDate(expectedCloseInDays);
    const body = { title, customerId, amount, expectedClose, lineItems, ownerId: owner.id };
    const { id } = await getData(
      admin.api.POST('/opportunities', { body: { ...body, ...firstEntry?.fields } }),
    );

    for (const [index, { actor, fields }] of moves.entries()) {
      const request = { params: { path: { id } }, body: { version: index + 1, ...fields } };
      await getData(actor.api.PATCH('/opportunities/{id}', request));
    }
  }

  await Promise.all(OPPORTUNITY_ROWS.map(seedOpportunity));
}
