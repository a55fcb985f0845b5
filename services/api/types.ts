import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export type EntityName = keyof Schemas['ChangedRecords'];
export type RecordOf<E extends EntityName> = Schemas['ChangedRecords'][E][number];
export type AnyRecord = RecordOf<EntityName>;
export type VersionedRecord = RecordOf<EditableEntity>;

export type Activity = RecordOf<'activities'>;
export type Comment = RecordOf<'comments'>;
export type Company = RecordOf<'companies'>;
export type Contact = RecordOf<'contacts'>;
export type Customer = RecordOf<'customers'>;
export type Document = RecordOf<'documents'>;
export type Lead = RecordOf<'leads'>;
export type Notification = RecordOf<'notifications'>;
export type Opportunity = RecordOf<'opportunities'>;
export type Product = RecordOf<'products'>;
export type Stage = RecordOf<'stages'>;
export type StageChange = RecordOf<'stageChanges'>;
export type Target = RecordOf<'targets'>;
export type Territory = RecordOf<'territories'>;
export type User = RecordOf<'users'>;
export type Profile = Schemas['ProfileRead'];
export type SyncPage = Schemas['SyncRead'];
export type PullMode = Schemas['PullMode'];

export type EditableEntity = Exclude<EntityName, 'companies' | 'stageChanges'>;
export type ListableEntity = Exclude<EntityName, 'companies'>;

type PathItem<Path extends string> = Path extends keyof paths ? paths[Path] : never;
type JsonBody<Operation> = Operation extends { requestBody: { content: { 'application/json': infer Body } } }
  ? Body
  : never;
type CollectionPath<E extends EntityName> = E extends 'stageChanges' ? '/stage-changes' : `/${E}`;

export type CreatePayload<E extends EditableEntity> = JsonBody<PathItem<`/${E}`>['post']>;
export type UpdatePayload<E extends EditableEntity> = Omit<
  JsonBody<PathItem<`/${E}/{id}`>['patch']>,
  'version'
>;
export type ListParams<E extends ListableEntity> = PathItem<CollectionPath<E>>['get'] extends {
  parameters: { query?: infer Query };
}
  ? Query
  : never;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
