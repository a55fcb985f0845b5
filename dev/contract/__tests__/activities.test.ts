import { randomUUID } from 'node:crypto';

import type { Activity, Customer } from '@/services/api/types';
import { buildSectionParams, computeDayBounds } from '@/utils/agenda';
import { buildPhotoUrl } from '@/utils/photos';

import type { TestTeam } from '../../testing/fakeCompany';
import { createContractTeam } from '../createContractTeam';

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';
const image = new Blob([Buffer.from(ONE_PIXEL_PNG, 'base64')], { type: 'image/png' });
const checkInAt = '2026-03-02T14:00:00Z';
const checkOutAt = '2026-03-02T14:40:00Z';

let team: TestTeam;
let customer: Customer;
let visit: Activity;

beforeEach(async () => {
  team = await createContractTeam();
  customer = await team.rep.api.createRecord('customers', { name: 'Borealis' });
  const body = {
    type: 'visit' as const,
    subject: 'Site survey',
    customerId: customer.id,
    dueAt: checkInAt,
    checkInAt,
  };
  visit = await team.rep.api.createRecord('activities', body);
});

test('an activity on an opportunity joins its customer', async () => {
  const { api } = team.rep;
  const opportunity = await api.createRecord('opportunities', { customerId: customer.id, title: 'Fleet' });

  const call = await api.createRecord('activities', {
    type: 'call',
    subject: 'Pricing',
    opportunityId: opportunity.id,
  });

  expect(call).toMatchObject({
    customerId: customer.id,
    customerName: 'Borealis',
    done: false,
    completedAt: null,
  });
});

test('a follow-up makes a new lead contacted, and keeps its version', async () => {
  const { api } = team.rep;
  const lead = await api.createRecord('leads', { name: 'Omar Haddad' });

  await api.createRecord('activities', { type: 'email', subject: 'Brochure', leadId: lead.id, done: true });

  await expect(api.getRecord('leads', lead.id)).resolves.toMatchObject({ status: 'contacted', version: 1 });
});

test('a check-out completes the visit and is contact with the customer', async () => {
  const { api } = team.rep;

  const completedVisit = await api.updateRecord('activities', visit.id, {
    version: 1,
    checkOutAt,
    result: 'Ready',
  });

  expect(completedVisit).toMatchObject({ done: true, completedAt: checkOutAt });
  await expect(api.getRecord('customers', customer.id)).resolves.toMatchObject({
    lastContactAt: checkOutAt,
    version: 1,
  });
});

test.each([
  [{ checkOutAt }, { result: 'required' }],
  [{ done: true }, { checkOutAt: 'check_out_required' }],
  [{ type: 'call' as const }, { type: 'visit_only' }],
])('a running visit refuses %j', async (changes, fieldErrors) => {
  const update = team.rep.api.updateRecord('activities', visit.id, { version: 1, ...changes });

  await expect(update).rejects.toMatchObject({ status: 422, body: { fieldErrors } });
});

test.each([
  ['2026-03-02', 'today'],
  ['2026-03-03', 'overdue'],
  ['2026-03-01', 'upcoming'],
] as const)('on %s the visit is listed as %s', async (day, section) => {
  await team.rep.api.createRecord('activities', {
    type: 'task',
    subject: 'Done',
    dueAt: checkInAt,
    done: true,
  });

  const page = await team.rep.api.listRecords(
    'activities',
    buildSectionParams(section, computeDayBounds(day, 'UTC')),
  );

  expect(page.items).toEqual([visit]);
});

test('a repeated upload stores one photo, and keeps the version', async () => {
  const photoId = randomUUID();
  await team.rep.api.uploadPhoto(visit.id, photoId, image);

  await expect(team.rep.api.uploadPhoto(visit.id, photoId, image)).resolves.toMatchObject({
    photoUrls: [buildPhotoUrl(visit.id, photoId)],
    version: 1,
  });
});

test('a file that is no image is refused', async () => {
  const upload = team.rep.api.uploadPhoto(visit.id, randomUUID(), new Blob(['text'], { type: 'text/plain' }));

  await expect(upload).rejects.toMatchObject({ status: 422, code: 'not_an_image' });
});

test('a deleted photo leaves its visit', async () => {
  const photoId = randomUUID();
  await team.rep.api.uploadPhoto(visit.id, photoId, image);

  await team.rep.api.deletePhoto(visit.id, photoId);

  await expect(team.rep.api.getRecord('activities', visit.id)).resolves.toMatchObject({ photoUrls: [] });
});
