import type { CreatePayload } from '@/services/api/types';

import { createFakeCompany } from './fakeCompany';
import { renderApp } from './renderApp';

type ActivityFields = Partial<CreatePayload<'activities'>>;

export type ActivitiesFixture = Awaited<ReturnType<typeof arrangeActivities>>;

/** A company whose rep has one customer. An activity defaults to a visit to it that is due now. */
export async function arrangeActivities() {
  const company = createFakeCompany();
  const { server, rep } = company;
  const customer = await rep.api.createRecord('customers', { name: 'Borealis Logistics' });

  function createActivity(fields: ActivityFields = {}) {
    const defaults = { type: 'visit', subject: 'Site survey', dueAt: new Date().toISOString() } as const;
    return rep.api.createRecord('activities', { ...defaults, customerId: customer.id, ...fields });
  }

  async function openActivity(fields: ActivityFields = {}) {
    return renderApp(server, rep, `/activities/${(await createActivity(fields)).id}`);
  }

  const listActivities = () => [...server.tables.activities.values()];
  return { ...company, customer, createActivity, openActivity, listActivities };
}
