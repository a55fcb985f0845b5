import type {
  CreatePayload,
  EditableEntity,
  ListParams,
  RecordOf,
  Schemas,
  UpdatePayload,
} from '@/services/api/types';

import type { FakeRequest } from '../FakeRequest';

/** What only the server does for an entity. The effect of a write comes from the app's own EntityRules. */
export interface EntityChecks<E extends EditableEntity> {
  /** Each check throws the server's refusal. */
  checkCreate?(payload: CreatePayload<E>, request: FakeRequest): void;
  checkUpdate?(record: RecordOf<E>, payload: UpdatePayload<E>, request: FakeRequest): void;
  checkDelete?(record: RecordOf<E>, request: FakeRequest): void;
  checkConversion?(record: RecordOf<E>, payload: Schemas['LeadConvert'], request: FakeRequest): void;
  /** Effects that the app does not predict, such as notifications. */
  afterWrite?(record: RecordOf<E>, previousRecord: RecordOf<E> | undefined, request: FakeRequest): void;
  /** List filters that are not named after a field. */
  matchesParams?(record: RecordOf<E>, params: NonNullable<ListParams<E>>, request: FakeRequest): boolean;
}
