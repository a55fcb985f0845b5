import type { Schemas } from '@/services/api/types';
import { findPeriod } from '@/utils/periods';

import { getData } from '../client/signIn';
import { getRelativeDate } from './dates';
import type { DemoCompany } from './seedCompany';

export async function seedTargets(demo: DemoCompany): Promise<void> {
  const { api } = demo.admin;
  const createTarget = (territoryId: string, periodType: Schemas['PeriodType'], amount: string) =>
    getData(
      api.POST('/targets', { body: { territoryId, amount, ...findPeriod(periodType, getRelativeDate(0)) } }),
    );
  const splitTarget = ({ id, version }: Schemas['TargetRead'], children: Schemas['SplitChild'][]) =>
    getData(api.PUT('/targets/{id}/children', { params: { path: { id } }, body: { version, children } }));

  const { children } = await splitTarget(await createTarget(demo.northId, 'quarter', '500000'), [
    { territoryId: demo.northAId, amount: '250000' },
    { territoryId: demo.northBId, amount: '230000' },
  ]);
  await splitTarget(children[0], [
    { ownerUserId: demo.rep.id, amount: '100000' },
    { ownerUserId: demo.colleague.id, amount: '150000' },
  ]);
  await splitTarget(children[1], [
    { ownerUserId: demo.northBRep.id, amount: '170000' },
    { ownerUserId: demo.newRep.id, amount: '60000' },
  ]);
  await createTarget(demo.southId, 'quarter', '120000');
  await createTarget(demo.northId, 'year', '2000000');
}
