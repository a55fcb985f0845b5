import {
  addStandardTeam,
  addTerritory,
  addUser,
  type EmptyCompany,
  type TestCompany,
} from '../client/companies';
import { getData, type SignedInUser } from '../client/signIn';

/** The standard team, and North-B (`northBRep`, `newRep`) as a second territory under North. */
export interface DemoTeam extends TestCompany {
  northBRep: SignedInUser;
  newRep: SignedInUser;
  northBId: string;
}

export async function seedPeople(emptyCompany: EmptyCompany): Promise<DemoTeam> {
  const company = await addStandardTeam(emptyCompany);
  const northBRep = await addUser(company, { displayName: 'Lucía Romero', email: 'lucia@example.com' });
  const newRep = await addUser(company, { displayName: 'Ben Carter', email: 'ben@example.com' });
  const northBId = await addTerritory(company, {
    name: 'North-B',
    parentId: company.northId,
    memberIds: [northBRep.id, newRep.id],
  });
  const invitation = { displayName: 'Hana Sato', email: 'hana@example.com', territoryIds: [company.southId] };
  await getData(company.admin.api.POST('/users', { body: invitation }));
  return { ...company, northBRep, newRep, northBId };
}
