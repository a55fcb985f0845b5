import type { TargetsApi } from '@/services/api/targetsApi';
import type { Page } from '@/services/api/types';
import { createAtRiskFilter, createOpportunityFilter } from '@/utils/dashboardFilters';
import { compareNewestFirst } from '@/utils/sorting';
import { findChildren } from '@/utils/targets';

import {
  computeDashboard,
  computeTargetFigures,
  getPermittedScope,
  selectUncommentedVisits,
} from './dashboard';
import type { HandleRequest } from './FakeRequest';
import { copyTarget, replaceChildren } from './targetSplits';
import { getReadable, listReadable } from './visibility';

function buildSinglePage<Item extends { id: string; createdAt: string }>(items: Item[]): Page<Item> {
  return { items: items.sort(compareNewestFirst), nextCursor: null };
}

export function createFakeTargetsApi(handle: HandleRequest): TargetsApi {
  return {
    getTargetProgress: (id) =>
      handle((request) => ({
        ...computeTargetFigures(request, getReadable(request, 'targets', id)),
        children: findChildren(listReadable(request, 'targets'), id).map((child) =>
          computeTargetFigures(request, child),
        ),
      })),
    replaceTargetChildren: (id, body) => handle((request) => replaceChildren(request, id, body)),
    copyTarget: (id, periodStart) => handle((request) => copyTarget(request, id, periodStart)),
    getDashboard: (params) => handle((request) => computeDashboard(request, params)),
    listDashboardOpportunities: (params) =>
      handle((request) => {
        const filter = createOpportunityFilter(
          getPermittedScope(request, params),
          request.draft.list('stages'),
          params,
        );
        return buildSinglePage(listReadable(request, 'opportunities').filter(filter));
      }),
    listUncommentedVisits: (params) =>
      handle((request) =>
        buildSinglePage(selectUncommentedVisits(request, getPermittedScope(request, params))),
      ),
    listAtRiskCustomers: (params) =>
      handle((request) => {
        const filter = createAtRiskFilter(getPermittedScope(request, params));
        return buildSinglePage(listReadable(request, 'customers').filter(filter));
      }),
  };
}
