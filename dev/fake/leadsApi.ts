import type { LeadsApi } from '@/services/api/leadsApi';
import { createLeadIndex, findMatchingCustomers } from '@/utils/duplicates';
import { countLeadsByStatus } from '@/utils/leads';

import { findLeadMatches } from './checks/leadChecks';
import type { HandleRequest } from './FakeRequest';
import { selectRecords } from './lists';
import { getReadable, listReadable } from './visibility';

export function createFakeLeadsApi(handle: HandleRequest): LeadsApi {
  return {
    countLeads: (params) =>
      handle((request) => countLeadsByStatus(selectRecords(request, 'leads', params ?? {}))),
    findMatchingCustomers: (leadId) =>
      handle((request) => findLeadMatches(request, getReadable(request, 'leads', leadId))),
    listDuplicateCustomers: ({ name = '', phone = '', excludedId }) =>
      handle((request) => {
        const customers = listReadable(request, 'customers').filter(({ id }) => id !== excludedId);
        return findMatchingCustomers(customers, { names: [name], phone }, request.company.phoneRegion);
      }),
    listDuplicateLeads: ({ name = '', company = '', phone = '', email = '', excludedId }) =>
      handle((request) => {
        const leads = listReadable(request, 'leads').filter(({ id }) => id !== excludedId);
        return createLeadIndex(leads, request.company.phoneRegion).findMatches({
          name,
          company,
          phone,
          email,
        });
      }),
  };
}
