/** A queued conversion, and the user's decisions when the server finds a duplicate customer. */
import type { Lead, Schemas } from '../api/types';
import type { ChangeRequest, Payload, PendingChange } from './pendingChange';
import { unblockChange } from './resolutions';
import type { ConversionPayload } from './rules/leadConversion';

// No record has this version, so the server answers with a conflict and its current record.
const CONFLICTING_VERSION = 0;

export function buildConvertRequest(lead: Lead, payload: ConversionPayload): ChangeRequest {
  return {
    entity: 'leads',
    op: 'convert',
    recordId: lead.id,
    payload: { occurredAt: new Date().toISOString(), ...payload },
    baseVersion: lead.version,
    label: lead.name,
  };
}

export function getDuplicateMatches({ refusal }: PendingChange): Schemas['CustomerMatches'] | undefined {
  if (refusal?.body.code !== 'duplicate_customer') return undefined;
  const { matchingCustomers, hasHiddenMatch } = refusal.body as Schemas['ConversionConflictRead'];
  return { matchingCustomers: matchingCustomers ?? [], hasHiddenMatch: hasHiddenMatch ?? false };
}

export function getNewCustomerId(conversion: PendingChange): string | undefined {
  return (conversion.payload as ConversionPayload).customer?.id;
}

function findBlockedConversion(
  changes: readonly PendingChange[],
  changeId: string,
): PendingChange | undefined {
  return changes.find((change) => change.id === changeId && getDuplicateMatches(change));
}

/** Returns the revised changes: the conversion, sent again with the duplicate allowed. */
export function allowDuplicateCustomer(changes: readonly PendingChange[], changeId: string): PendingChange[] {
  const conversion = findBlockedConversion(changes, changeId);
  if (!conversion) return [];
  return [unblockChange({ ...conversion, payload: { ...conversion.payload, allowDuplicate: true } })];
}

function moveDependant(change: PendingChange, sourceId: string, customerId: string): PendingChange[] {
  // The user made this edit on a different customer, so they must compare it with the linked one.
  if (change.recordId === sourceId)
    return [{ ...change, recordId: customerId, baseVersion: CONFLICTING_VERSION }];
  const movedEntries = Object.keys(change.payload)
    .filter((name) => name.endsWith('Id') && change.payload[name] === sourceId)
    .map((name) => [name, customerId]);
  if (movedEntries.length === 0) return [];
  return [{ ...change, payload: { ...change.payload, ...(Object.fromEntries(movedEntries) as Payload) } }];
}

/** Returns the revised changes: the conversion as a link, and later work moved to the linked customer. */
export function linkExistingCustomer(
  changes: readonly PendingChange[],
  changeId: string,
  customerId: string,
): PendingChange[] {
  const conversion = findBlockedConversion(changes, changeId);
  if (!conversion) return [];
  const { customer, contactId, ...payload } = conversion.payload as ConversionPayload;
  // Without an id, the server adds the contact only if the linked customer lacks that person.
  const isContactEdited = changes.some((change) => change.recordId === contactId);
  const linkPayload = { ...payload, ...(isContactEdited && { contactId }), linkCustomerId: customerId };
  const sourceId = customer?.id;
  const dependants = sourceId ? changes.flatMap((change) => moveDependant(change, sourceId, customerId)) : [];
  return [unblockChange({ ...conversion, payload: linkPayload }), ...dependants];
}
