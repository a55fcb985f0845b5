import type { CustomersApi, HistoryEntry } from '@/services/api/customersApi';
import { computeCustomerSummary } from '@/utils/customerSummary';

import { requireManager, type HandleRequest } from './FakeRequest';
import { getReadable, getWritable } from './visibility';
import { checkVersion, performWrite } from './writes';

/** The fake records no history. A test supplies the entries in `historyByRecordId`. */
export function createFakeCustomersApi(
  handle: HandleRequest,
  historyByRecordId: Map<string, HistoryEntry[]>,
): CustomersApi {
  return {
    getCustomerOverview: (id) =>
      handle((request) => {
        const listChildren = <E extends 'contacts' | 'opportunities'>(entity: E) => ({
          items: request.draft.list(entity).filter(({ customerId }) => customerId === id),
          nextCursor: null,
        });
        return {
          customer: getReadable(request, 'customers', id),
          contacts: listChildren('contacts'),
          opportunities: listChildren('opportunities'),
        };
      }),
    getCustomerSummary: (id) =>
      handle((request) => {
        const { draft, company } = request;
        const customer = getReadable(request, 'customers', id);
        return computeCustomerSummary(
          customer,
          draft.list('opportunities'),
          draft.getTables().stages,
          company.currency,
        );
      }),
    mergeCustomers: (survivorId, { version, duplicateId, duplicateVersion, fieldsFromDuplicate = [] }) =>
      handle((request) => {
        const { draft } = request;
        const duplicate = getWritable(request, 'customers', duplicateId);
        requireManager(request);
        checkVersion(duplicate, duplicateVersion, request);
        const values = Object.fromEntries(fieldsFromDuplicate.map((name) => [name, duplicate[name]]));
        performWrite(
          { entity: 'customers', op: 'update', recordId: survivorId, body: { version, ...values } },
          request,
        );
        const survivor = getWritable(request, 'customers', survivorId);
        for (const entity of ['contacts', 'documents', 'opportunities', 'activities'] as const) {
          for (const child of draft.list(entity).filter(({ customerId }) => customerId === duplicateId)) {
            const name = 'customerName' in child && { customerName: survivor.name };
            draft.patch(entity, child.id, { customerId: survivorId, version: child.version + 1, ...name });
          }
        }
        draft.remove('customers', duplicateId);
        return survivor;
      }),
    listHistory: ({ entity, recordId }) =>
      handle((request) => ({
        items: historyByRecordId.get(getReadable(request, entity, recordId).id) ?? [],
        nextCursor: null,
      })),
  };
}
