import type { Schemas } from '@/services/api/types';
import { addPeriods, findPeriod, type Period } from '@/utils/periods';

import { getData } from '../client/signIn';
import { SALES_HISTORY_DAYS } from './closedOpportunities';
import { getRelativeDate } from './dates';
import type { DemoCompany } from './seedCompany';

export async function seedTargets(demo: DemoCompany): Promise<void> {
  const { api } = demo.admin;
  const createTarget = (territoryId: string, period: Period, amount: string) =>
    getData(api.POST('/targets', { body: { territoryId, amount, ...period } }));
  const splitTarget = ({ id, version }: Schemas['TargetRead'], children: Schemas['SplitChild'][]) =>
    getData(api.PUT('/targets/{id}/children', { params: { path: { id } }, body: { version, children } }));

  const today = getRelativeDate(0);
  const currentQuarter = findPeriod('quarter', today);
  for (const quarter of [addPeriods(currentQuarter, -1), currentQuarter]) {
    const { children } = await splitTarget(await createTarget(demo.northId, quarter, '480000'), [
      { territoryId: demo.northAId, amount: '250000' },
      { territoryId: demo.northBId, amount: '210000' },
    ]);
    await splitTarget(children[0], [
      { ownerUserId: demo.rep.id, amount: '100000' },
      { ownerUserId: demo.colleague.id, amount: '150000' },
    ]);
    await splitTarget(children[1], [
      { ownerUserId: demo.northBRep.id, amount: '150000' },
      { ownerUserId: demo.newRep.id, amount: '60000' },
    ]);
    await splitTarget(await createTarget(demo.southId, quarter, '120000'), [
      { ownerUserId: demo.southRep.id, amount: '120000' },
    ]);
  }

  // Against a year that began before the first sale, the whole team would be far behind.
  const year = findPeriod('year', today);
  if (year.periodStart >= getRelativeDate(-SALES_HISTORY_DAYS)) {
    await createTarget(demo.northId, year, '1900000');
    await createTarget(demo.southId, year, '480000');
  }
}
