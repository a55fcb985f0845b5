import { getData, type Schemas, type SignedInUser } from '../client/signIn';
import { getRelativeInstant } from './dates';
import type { DemoCompany } from './seedCompany';

type OwnerKey = 'rep' | 'colleague' | 'northBRep' | 'southRep';
type LeadRow = [
  name: string,
  company: string,
  OwnerKey,
  Schemas['LeadSource'],
  Schemas['LeadStatus'],
  due: [days: number, hour: number] | null,
  callResult?: string,
];

// prettier-ignore
const LEAD_ROWS: LeadRow[] = [
  ['Omar Haddad', 'Crescent Bakeries', 'rep', 'web', 'contacted', [-1, 10], 'Runs 40 vans. Wants a price per vehicle.'],
  ['Lena Fischer', 'Alder Clinics', 'rep', 'import', 'qualified', [0, 14], 'Has budget for the second site this quarter.'],
  ['José Muñoz', 'Ibérica Packaging', 'rep', 'manual', 'new', [1, 9]],
  ['Kenji Watanabe', 'Sakura Cold Storage', 'rep', 'import', 'qualified', [2, 11], 'Needs sensors in three warehouses.'],
  ['Amara Obi', 'Lantern Couriers', 'rep', 'contacts', 'contacted', [7, 9], 'Call back after their board meeting.'],
  ['Sara Lindqvist', 'Fjord Ferries', 'rep', 'web', 'new', null],
  ['Victor Hale', 'Hale & Sons', 'rep', 'import', 'disqualified', null],
  ['Nora Quinn', 'Brookfield Nurseries', 'rep', 'web', 'converted', null, 'Ready for a pilot in spring.'],
  ['Priya Raman', 'Vantage Labs', 'colleague', 'web', 'contacted', [0, 16], 'Comparing three suppliers.'],
  ['Felix Baumann', 'Tannery Row Brewing', 'colleague', 'manual', 'new', [-2, 9]],
  ['Chloé Martin', 'Maison Verte', 'northBRep', 'import', 'new', [3, 10]],
  ['Dale Whitaker', 'Piedmont Paving', 'southRep', 'web', 'new', [1, 13]],
];

async function advanceLead({ api }: SignedInUser, id: string, status: Schemas['LeadStatus']): Promise<void> {
  const params = { path: { id } };
  if (status === 'disqualified') {
    const body = { version: 1, status, disqualifyReason: 'No budget: try again next year' };
    await getData(api.PATCH('/leads/{id}', { params, body }));
  }
  if (status === 'qualified' || status === 'converted') {
    await getData(api.PATCH('/leads/{id}', { params, body: { version: 1, status: 'qualified' } }));
  }
  if (status === 'converted')
    await getData(api.POST('/leads/{id}/convert', { params, body: { version: 2 } }));
}

export async function seedLeads(demo: DemoCompany): Promise<void> {
  await Promise.all(
    LEAD_ROWS.map(async ([name, company, ownerKey, source, status, due, result], index) => {
      const owner = demo[ownerKey];
      const body = {
        name,
        company,
        source,
        phone: `+1 508 555 0${120 + index}`,
        email: `${name
          .normalize('NFD')
          .replace(/[^a-z ]/gi, '')
          .replace(' ', '.')
          .toLowerCase()}@example.com`,
        notes: source === 'import' ? 'Met at the logistics fair.' : '',
        dueAt: due && getRelativeInstant(...due),
        occurredAt: getRelativeInstant(index - 13),
      };
      const { id } = await getData(owner.api.POST('/leads', { body }));
      if (result) {
        const call = {
          type: 'call',
          outcome: 'connected',
          done: true,
          subject: `Call with ${name}`,
        } as const;
        const occurredAt = getRelativeInstant(Math.floor(index / 2) - 6, 15);
        await getData(owner.api.POST('/activities', { body: { ...call, result, leadId: id, occurredAt } }));
      }
      await advanceLead(owner, id, status);
    }),
  );
}
