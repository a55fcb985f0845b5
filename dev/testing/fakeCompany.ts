import { randomUUID } from 'node:crypto';

import type { CrmApi } from '@/services/api/CrmApi';
import type { Stage, User } from '@/services/api/types';

import { FakeServer } from '../fakeApi';

export interface TestUser {
  id: string;
  email: string;
  token: string;
  api: CrmApi;
}

/** North (managed by `manager`) holds North-A (`rep`, `colleague`). South has `southRep`. */
export interface TestTeam {
  admin: TestUser;
  manager: TestUser;
  rep: TestUser;
  colleague: TestUser;
  southRep: TestUser;
  northId: string;
  northAId: string;
  southId: string;
  stageIds: Record<'Discovery' | 'Proposal' | 'Negotiation' | 'Won' | 'Lost', string>;
}

const DEFAULT_STAGES: Pick<Stage, 'name' | 'kind' | 'defaultProbability' | 'requiredFields'>[] = [
  { name: 'Discovery', kind: 'open', defaultProbability: 20, requiredFields: [] },
  { name: 'Proposal', kind: 'open', defaultProbability: 50, requiredFields: ['amount', 'expectedClose'] },
  { name: 'Negotiation', kind: 'open', defaultProbability: 80, requiredFields: [] },
  { name: 'Won', kind: 'won', defaultProbability: 100, requiredFields: ['amount'] },
  { name: 'Lost', kind: 'lost', defaultProbability: 0, requiredFields: [] },
];

export function buildRecordStamps() {
  const now = new Date().toISOString();
  return { id: randomUUID() as string, createdAt: now, updatedAt: now, version: 1, updatedById: null };
}

function addUser(
  server: FakeServer,
  displayName: string,
  role: User['role'],
  territoryIds: string[] = [],
): TestUser {
  const [companyId] = server.tables.companies.keys();
  const email = `${displayName.split(' ')[0].toLowerCase()}@example.com`;
  const stamps = buildRecordStamps();
  const user = {
    ...stamps,
    companyId,
    displayName,
    email,
    role,
    territoryIds,
    active: true,
    firstSignedInAt: stamps.createdAt,
  };
  server.editTables((draft) => draft.put('users', user));
  const token = server.createToken(user.id);
  return { id: user.id, email, token, api: server.createApi({ token }) };
}

/** A new company: one admin and the default stages. */
export function createEmptyFakeCompany(): Pick<TestTeam, 'admin' | 'stageIds'> & { server: FakeServer } {
  const server = new FakeServer();
  const company = {
    ...buildRecordStamps(),
    name: 'Acme',
    slug: 'acme',
    timeZone: 'America/New_York',
    currency: 'USD',
    phoneRegion: 'US',
  };
  const stages = DEFAULT_STAGES.map((stage, order) => ({
    ...buildRecordStamps(),
    ...stage,
    companyId: company.id,
    order,
    staleDays: 14,
  }));
  server.editTables((draft) => {
    draft.put('companies', company);
    stages.forEach((stage) => draft.put('stages', stage));
  });
  const stageIds = Object.fromEntries(stages.map(({ name, id }) => [name, id])) as TestTeam['stageIds'];
  return { server, stageIds, admin: addUser(server, 'Alex Silva', 'admin') };
}

export function createFakeCompany(): TestTeam & { server: FakeServer } {
  const { server, admin, stageIds } = createEmptyFakeCompany();
  const [northId, northAId, southId] = [randomUUID(), randomUUID(), randomUUID()];
  const manager = addUser(server, 'Dana Kim', 'manager');
  const rep = addUser(server, 'Maya Chen', 'rep', [northAId]);
  const colleague = addUser(server, 'Tom Okafor', 'rep', [northAId]);
  const southRep = addUser(server, 'Ravi Nair', 'rep', [southId]);
  const [companyId] = server.tables.companies.keys();
  const defaults = { ...buildRecordStamps(), companyId, parentId: null, managerId: null, memberIds: [] };
  server.editTables((draft) => {
    draft.put('territories', { ...defaults, id: northId, name: 'North', managerId: manager.id });
    draft.put('territories', {
      ...defaults,
      id: northAId,
      name: 'North-A',
      parentId: northId,
      memberIds: [rep.id, colleague.id],
    });
    draft.put('territories', { ...defaults, id: southId, name: 'South', memberIds: [southRep.id] });
  });
  return { server, admin, manager, rep, colleague, southRep, northId, northAId, southId, stageIds };
}
