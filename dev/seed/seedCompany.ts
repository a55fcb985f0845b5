import type { EmptyCompany } from '../client/companies';
import { seedActivities } from './activities';
import { seedComments } from './comments';
import { seedContacts } from './contacts';
import { type DemoCustomers, seedCustomers } from './customers';
import { seedLeads } from './leads';
import { seedOpportunities } from './opportunities';
import { type DemoTeam, seedPeople } from './people';
import { seedProducts } from './products';
import { seedTargets } from './targets';

export interface DemoCompany extends DemoTeam {
  customers: DemoCustomers;
}

/** Fills a company through the API. Each step may read what the steps before it created. */
export async function seedCompany(company: EmptyCompany): Promise<DemoCompany> {
  const team = await seedPeople(company);
  const demo = { ...team, customers: await seedCustomers(team) };
  await seedProducts(demo);
  await seedContacts(demo);
  await seedLeads(demo);
  await seedOpportunities(demo);
  await seedActivities(demo);
  await seedTargets(demo);
  await seedComments(demo);
  return demo;
}
