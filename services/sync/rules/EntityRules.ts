import type {
  Company,
  CreatePayload,
  EditableEntity,
  RecordOf,
  Schemas,
  UpdatePayload,
  User,
} from '../../api/types';
import type { TablesDraft } from '../tables';

export interface RuleContext {
  draft: TablesDraft;
  /** The user who made the change. */
  user: User;
  company: Company;
  /** When the user acted. */
  occurredAt: string;
}

export type OwnFields<E extends EditableEntity> = Omit<
  RecordOf<E>,
  'id' | 'createdAt' | 'updatedAt' | 'version' | 'updatedById'
>;

/**
 * Predicts what the server makes of a change. A rule never throws or validates: a related record may have
 * left the cache, and the server has the last word.
 */
export interface EntityRules<E extends EditableEntity> {
  /** The fields of a new record, with the server's defaults. */
  buildFields?(payload: CreatePayload<E>, context: RuleContext): OwnFields<E>;
  /** Fields that an update changes besides those in its payload. */
  deriveChanges?(record: RecordOf<E>, payload: UpdatePayload<E>, context: RuleContext): Partial<RecordOf<E>>;
  /** Changes to other records after a create (no `previousRecord`) or an update. */
  applySideEffects?(record: RecordOf<E>, previousRecord: RecordOf<E> | undefined, context: RuleContext): void;
  /** Changes to other records after a delete. */
  applyDeletion?(record: RecordOf<E>, context: RuleContext): void;
  applyConversion?(
    record: RecordOf<E>,
    payload: Omit<Schemas['LeadConvert'], 'version'>,
    context: RuleContext,
  ): void;
}

/** The fields that every new record starts with. */
export function buildRecordBase(id: string, context: RuleContext) {
  const { occurredAt, user } = context;
  return { id, createdAt: occurredAt, updatedAt: occurredAt, version: 1, updatedById: user.id };
}
