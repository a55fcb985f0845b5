import { canChangeStatus, LEAD_STATUSES } from '@/utils/leads';

import type { TestTeam } from '../../testing/fakeCompany';
import { changeLeadStatus, createLead } from '../../testing/leads';
import { createContractTeam } from '../createContractTeam';

let team: TestTeam;

beforeEach(async () => {
  team = await createContractTeam();
});

test('a new lead has the defaults of its creator', async () => {
  const lead = await team.rep.api.createRecord('leads', { name: 'Omar' });

  expect(lead).toMatchObject({
    status: 'new',
    source: 'manual',
    ownerId: team.rep.id,
    dueAt: null,
    company: '',
  });
});

test.each(LEAD_STATUSES)('a %s lead accepts exactly the transitions that the app offers', async (status) => {
  const nextStatuses = LEAD_STATUSES.filter((nextStatus) => nextStatus !== status);

  const results = await Promise.allSettled(
    nextStatuses.map(async (nextStatus, index) => {
      const lead = await createLead(team.rep, status, { company: `Company ${index}`, phone: '' });
      return changeLeadStatus(team.rep, lead, nextStatus);
    }),
  );

  expect(results).toMatchObject(
    nextStatuses.map((nextStatus) =>
      canChangeStatus(status, nextStatus) ? { value: { status: nextStatus } } : { reason: { status: 422 } },
    ),
  );
});

test('disqualifying without a reason is refused', async () => {
  const { id } = await createLead(team.rep);

  await expect(
    team.rep.api.updateRecord('leads', id, { version: 1, status: 'disqualified' }),
  ).rejects.toMatchObject({
    body: { code: 'disqualify_reason_required', fieldErrors: { disqualifyReason: 'required' } },
  });
});

test('reopening clears the reason', async () => {
  const lead = await createLead(team.rep, 'disqualified');

  await expect(changeLeadStatus(team.rep, lead, 'new')).resolves.toMatchObject({ disqualifyReason: null });
});

test('a conversion creates the customer, contact and opportunity for the owner of the lead', async () => {
  const { id, version } = await createLead(team.rep, 'qualified');

  const lead = await team.manager.api.convertLead(id, { version, opportunity: { title: 'Cold chain' } });

  const { customers, contacts, opportunities } = (await team.rep.api.pullChanges(null)).changedRecords;
  const customerId = lead.convertedCustomerId;
  expect({ customers, contacts, opportunities }).toMatchObject({
    customers: [{ id: customerId, name: 'Cobalt Foods', ownerId: team.rep.id, territoryId: team.northAId }],
    contacts: [{ customerId, name: 'Omar Haddad', phone: '(202) 555-0101' }],
    opportunities: [
      { id: lead.convertedOpportunityId, customerId, ownerId: team.rep.id, stageId: team.stageIds.Discovery },
    ],
  });
});

test('a conversion attaches the follow-ups to the customer', async () => {
  const { id, version } = await createLead(team.rep, 'qualified');
  const call = await team.rep.api.createRecord('activities', { type: 'call', subject: 'Intro', leadId: id });

  const { convertedCustomerId } = await team.rep.api.convertLead(id, { version });

  await expect(team.rep.api.getRecord('activities', call.id)).resolves.toMatchObject({
    customerId: convertedCustomerId,
    customerName: 'Cobalt Foods',
  });
});

test('a conversion reports a readable match, and only the existence of a hidden one', async () => {
  const { id, version } = await createLead(team.rep, 'qualified');
  const customer = await team.colleague.api.createRecord('customers', {
    name: 'Alder',
    phone: '+12025550101',
  });
  await team.southRep.api.createRecord('customers', { name: 'cobalt foods' });
  const matches = { matchingCustomers: [customer], hasHiddenMatch: true };

  await expect(team.rep.api.findMatchingCustomers(id)).resolves.toEqual(matches);
  await expect(team.rep.api.convertLead(id, { version })).rejects.toMatchObject({
    status: 409,
    body: { code: 'duplicate_customer', ...matches },
  });
});

test('linking does not add a contact that the customer already has', async () => {
  const { id, version } = await createLead(team.rep, 'qualified');
  const { id: customerId } = await team.rep.api.createRecord('customers', { name: 'Cobalt Foods' });
  await team.rep.api.createRecord('contacts', { customerId, name: 'omar haddad', phone: '+12025550101' });

  await team.rep.api.convertLead(id, { version, linkCustomerId: customerId });

  expect((await team.rep.api.listRecords('contacts')).items).toHaveLength(1);
});

test('counts follow the filters of the list', async () => {
  await createLead(team.rep, 'contacted', { dueAt: '2030-01-01T09:00:00Z' });
  await createLead(team.rep, 'new', { dueAt: '2030-01-03T09:00:00Z' });

  await expect(team.manager.api.countLeads({ dueBefore: '2030-01-02T00:00:00Z' })).resolves.toMatchObject({
    new: 0,
    contacted: 1,
  });
});

test('duplicate warnings find readable leads and customers by phone', async () => {
  const lead = await createLead(team.rep);
  const customer = await team.rep.api.createRecord('customers', { name: 'Alder', phone: lead.phone });

  await expect(team.rep.api.listDuplicateLeads({ phone: '+1 202 555 0101' })).resolves.toEqual([lead]);
  await expect(team.rep.api.listDuplicateCustomers({ phone: '+1 202 555 0101' })).resolves.toEqual([
    customer,
  ]);
});
