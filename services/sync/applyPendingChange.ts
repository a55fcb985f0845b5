import type { CreatePayload, EditableEntity, RecordOf, UpdatePayload } from '../api/types';
import type { ChangeRequest } from './pendingChange';
import { RULES_BY_ENTITY } from './rules';
import { buildRecordBase, type EntityRules, type RuleContext } from './rules/EntityRules';

type Change<E extends EditableEntity> = Pick<ChangeRequest, 'op' | 'recordId' | 'payload'> & { entity: E };

/** Apply a change to `context.draft` as the server would, without validation and without a new version. */
export function applyPendingChange<E extends EditableEntity>(change: Change<E>, context: RuleContext): void {
  const { entity, op, recordId, payload } = change;
  const { draft } = context;
  const rules: EntityRules<E> = RULES_BY_ENTITY[entity] ?? {};
  const record = draft.get(entity, recordId);

  function putRecord(nextRecord: RecordOf<E>): void {
    draft.put(entity, nextRecord);
    rules.applySideEffects?.(nextRecord, record, context);
  }

  if (!record) {
    if (op !== 'create' || !rules.buildFields) return;
    const fields = rules.buildFields(payload as CreatePayload<E>, context);
    putRecord({ ...fields, ...buildRecordBase(recordId, context) } as RecordOf<E>);
  } else if (op === 'update') {
    const changedFields = Object.entries(payload).filter(
      ([name, value]) => name in record && value !== undefined,
    );
    putRecord({
      ...record,
      ...Object.fromEntries(changedFields),
      ...rules.deriveChanges?.(record, payload as UpdatePayload<E>, context),
      updatedAt: context.occurredAt,
      updatedById: context.user.id,
    });
  } else if (op === 'delete') {
    draft.remove(entity, recordId);
    rules.applyDeletion?.(record, context);
  } else if (op === 'convert') {
    rules.applyConversion?.(record, payload, context);
  }
}
