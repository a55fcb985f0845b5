import type { EmptyCompany } from '../client/companies';
import { getData } from '../client/signIn';
import { seedActivities } from './activities';
import { seedClosedOpportunities } from './closedOpportunities';
import { seedComments } from './comments';
import { seedContacts } from './contacts';
import { type DemoCustomers, seedCustomers } from './customers';
import { seedLeads } from './leads';
import { seedOpenOpportunities } from './opportunities';
import { seedPastCalls } from './pastCalls';
import { type DemoTeam, seedPeople } from './people';
import { seedProducts } from './products';
import { seedTargets } from './targets';

export interface DemoCompany extends DemoTeam {
  customers: DemoCustomers;
}

async function setRoleOfReps(team: DemoTeam, role: 'rep' | 'manager'): Promise<void> {
  const { api } = team.admin;
  for (const { id } of [team.rep, team.colleague, team.northBRep, team.newRep, team.southRep]) {
    const params = { path: { id } };
    const { version } = await getData(api.GET('/users/{id}', { params }));
    await getData(api.PATCH('/users/{id}', { params, body: { version, role } }));
  }
}

/** Fills a company through the API. Each step may read what the steps before it created. */
export async function seedCompany(company: EmptyCompany): Promise<DemoCompany> {
  const team = await seedPeople(company);
  // A rep can date their work at most 14 days back, so the reps enter the company's past as managers.
  await setRoleOfReps(team, 'manager');
  const demo = { ...team, customers: await seedCustomers(team) };
  await seedProducts(demo);
  await seedClosedOpportunities(demo);
  await seedOpenOpportunities(demo);
  await seedPastCalls(demo);
  await setRoleOfReps(team, 'rep');

  await seedContacts(demo);
  await seedLeads(demo);
  await seedActivities(demo);
  await seedTargets(demo);
  await seedComments(demo);
  return demo;
}
