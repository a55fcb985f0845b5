import type { EditableEntity, ListableEntity, Page, RecordOf } from '@/services/api/types';
import type { Payload } from '@/services/sync/pendingChange';
import { getSearchText, searchRecords } from '@/utils/search';
import { compareBy } from '@/utils/sorting';

import { CHECKS_BY_ENTITY } from './checks';
import type { EntityChecks } from './checks/EntityChecks';
import type { FakeRequest } from './FakeRequest';
import { listReadable } from './visibility';

const DEFAULT_PAGE_SIZE = 50;
// Sorts after every instant, so that records without a value come last.
const MISSING_SORT_KEY = '~';

function matchesFieldParams(values: Payload, params: Payload): boolean {
  return Object.entries(params).every(
    ([name, expected]) =>
      expected === undefined ||
      expected === null ||
      !(name in values) ||
      [expected as unknown].flat().includes(values[name]),
  );
}

/** The readable records that match a list's filters and query, in no order. */
export function selectRecords<E extends ListableEntity>(
  request: FakeRequest,
  entity: E,
  params: Payload,
): RecordOf<E>[] {
  const checks = CHECKS_BY_ENTITY[entity as EditableEntity] as EntityChecks<EditableEntity> | undefined;
  return searchRecords(entity, listReadable(request, entity), String(params.query ?? '')).filter(
    (record) =>
      matchesFieldParams(record, params) &&
      (checks?.matchesParams?.(record as RecordOf<EditableEntity>, params, request) ?? true),
  );
}

export function listPage<E extends ListableEntity>(
  request: FakeRequest,
  entity: E,
  params: Payload,
): Page<RecordOf<E>> {
  const sort = String(params.sort ?? '-createdAt');
  const sortName = sort.replace(/^-/, '');
  const getSortKey = (record: RecordOf<E>) =>
    sortName === 'name'
      ? getSearchText(entity, record)
      : String((record as Payload)[sortName] ?? MISSING_SORT_KEY);
  const records = selectRecords(request, entity, params).sort(
    compareBy(getSortKey, sort === sortName ? 'ascending' : 'descending'),
  );
  const startIndex = Number(params.cursor ?? 0);
  const endIndex = startIndex + Number(params.limit ?? DEFAULT_PAGE_SIZE);
  return {
    items: records.slice(startIndex, endIndex),
    nextCursor: endIndex < records.length ? String(endIndex) : null,
  };
}
