import { createHttpApi } from '@/services/api/createHttpApi';

import { createTestCompany } from '../client/companies';
import { createFakeCompany, type TestTeam, type TestUser } from '../testing/fakeCompany';

async function createServerTeam(baseUrl: string): Promise<TestTeam> {
  const company = await createTestCompany();
  const connect = ({ id, email, token }: Omit<TestUser, 'api'>) => ({
    id,
    email,
    token,
    api: createHttpApi({ baseUrl, token }),
  });
  const admin = connect(company.admin);
  const stages = await admin.api.listRecords('stages');
  return {
    ...company,
    admin,
    manager: connect(company.manager),
    rep: connect(company.rep),
    colleague: connect(company.colleague),
    southRep: connect(company.southRep),
    stageIds: Object.fromEntries(stages.items.map(({ name, id }) => [name, id])) as TestTeam['stageIds'],
  };
}

/** A new company on the real server under `npm run test:contract`, and on the fake otherwise. */
export async function createContractTeam(): Promise<TestTeam> {
  const baseUrl = process.env.CONTRACT_SERVER_URL;
  return baseUrl ? createServerTeam(baseUrl) : createFakeCompany();
}
