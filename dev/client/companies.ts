import { randomBytes } from 'node:crypto';

import { TEST_LOGINS } from '../provider/testLogins';
import { type CompanyAddress, getData, type Schemas, type SignedInUser, signIn } from './signIn';

export interface StackAddresses {
  apiUrl: string;
  provisionerUrl: string;
}

export interface CompanySettings {
  name: string;
  slug: string;
  timeZone: string;
  currency: string;
  phoneRegion: string;
}

export interface EmptyCompany extends CompanyAddress {
  admin: SignedInUser;
}

/** North (managed by `manager`) holds North-A (`rep`, `colleague`). South has `southRep`. */
export interface TestCompany extends EmptyCompany {
  manager: SignedInUser;
  rep: SignedInUser;
  colleague: SignedInUser;
  southRep: SignedInUser;
  northId: string;
  northAId: string;
  southId: string;
}

export const DEFAULT_COMPANY_SETTINGS: CompanySettings = {
  name: 'Acme Supply',
  slug: 'acme',
  timeZone: 'America/New_York',
  currency: 'USD',
  phoneRegion: 'US',
};

function readStackAddresses(): StackAddresses {
  const apiUrl = process.env.STACK_API_URL;
  const provisionerUrl = process.env.STACK_PROVISIONER_URL;
  if (!apiUrl || !provisionerUrl) throw new Error('STACK_API_URL and STACK_PROVISIONER_URL must be set');
  return { apiUrl, provisionerUrl };
}

/** Creates the company with its admin, unless its slug exists. Returns whether it is new. */
export async function provisionCompany(provisionerUrl: string, settings: CompanySettings): Promise<boolean> {
  const { email: adminEmail, displayName: adminName } = TEST_LOGINS.admin;
  const body = JSON.stringify({ ...settings, adminEmail, adminName });
  const response = await fetch(provisionerUrl, { method: 'PUT', body });
  const message = await response.text();
  if (!response.ok) throw new Error(`creating the company ${settings.slug} failed: ${message}`);
  return response.status === 201;
}

/** Creates a company that has the default stages and only its admin. */
export async function createEmptyCompany(
  settings: Partial<CompanySettings> = {},
  { apiUrl, provisionerUrl } = readStackAddresses(),
): Promise<EmptyCompany> {
  const slug = settings.slug ?? `acme-${randomBytes(4).toString('hex')}`;
  await provisionCompany(provisionerUrl, { ...DEFAULT_COMPANY_SETTINGS, ...settings, slug });
  return { apiUrl, slug, admin: await signIn({ apiUrl, slug }, TEST_LOGINS.admin.email) };
}

/** Invites the user, unless the company has that email, and signs them in. */
export async function addUser(company: EmptyCompany, body: Schemas['UserCreate']): Promise<SignedInUser> {
  const { api } = company.admin;
  const { items } = await getData(api.GET('/users', { params: { query: { query: body.email } } }));
  if (!items.some((user) => user.email === body.email)) await getData(api.POST('/users', { body }));
  return signIn(company, body.email);
}

export async function addTerritory(company: EmptyCompany, body: Schemas['TerritoryCreate']): Promise<string> {
  return (await getData(company.admin.api.POST('/territories', { body }))).id;
}

export async function addStandardTeam(company: EmptyCompany): Promise<TestCompany> {
  const [manager, rep, colleague, southRep] = await Promise.all([
    addUser(company, TEST_LOGINS.manager),
    addUser(company, TEST_LOGINS.rep),
    addUser(company, { displayName: 'Tom Okafor', email: 'tom@example.com' }),
    addUser(company, { displayName: 'Ravi Nair', email: 'ravi@example.com' }),
  ]);
  const northId = await addTerritory(company, { name: 'North', managerId: manager.id });
  const northAId = await addTerritory(company, {
    name: 'North-A',
    parentId: northId,
    memberIds: [rep.id, colleague.id],
  });
  const southId = await addTerritory(company, { name: 'South', memberIds: [southRep.id] });
  return { ...company, manager, rep, colleague, southRep, northId, northAId, southId };
}

/** Creates a company with the standard team, each of them signed in. */
export async function createTestCompany(
  settings?: Partial<CompanySettings>,
  addresses?: StackAddresses,
): Promise<TestCompany> {
  return addStandardTeam(await createEmptyCompany(settings, addresses));
}
