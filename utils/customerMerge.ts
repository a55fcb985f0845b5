import type { CustomerMerge } from '@/services/api/customersApi';
import type { Customer } from '@/services/api/types';

type MergeableField = NonNullable<CustomerMerge['fieldsFromDuplicate']>[number];

const MERGEABLE_FIELDS: MergeableField[] = [
  'name',
  'phone',
  'industry',
  'address',
  'lifecycle',
  'ownerId',
  'territoryId',
];

/** The id of the customer that the user chose as the survivor, and as the source of each field. */
export type MergeChoices = Partial<Record<MergeableField | 'survivorId', string>>;

export interface Merge {
  survivor: Customer;
  differingFields: { name: MergeableField; sourceId: string }[];
  body: CustomerMerge;
}

/** Without a choice, `customer` survives, and an empty field takes the duplicate's value. */
export function buildMerge(customer: Customer, other: Customer, choices: MergeChoices): Merge {
  const [survivor, duplicate] = choices.survivorId === other.id ? [other, customer] : [customer, other];
  const differingFields = MERGEABLE_FIELDS.filter((name) => survivor[name] !== duplicate[name]).map(
    (name) => ({
      name,
      sourceId: choices[name] ?? (survivor[name] ? survivor.id : duplicate.id),
    }),
  );
  const body = {
    version: survivor.version,
    duplicateId: duplicate.id,
    duplicateVersion: duplicate.version,
    fieldsFromDuplicate: differingFields
      .filter(({ sourceId }) => sourceId === duplicate.id)
      .map(({ name }) => name),
  };
  return { survivor, differingFields, body };
}
