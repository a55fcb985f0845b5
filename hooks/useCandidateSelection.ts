import { useCallback, useState } from 'react';

import { buildCreateRequest } from '@/services/sync/changeRequests';
import { createLeadIndex, type LeadDetails } from '@/utils/duplicates';
import { isAlreadyLead, type LeadCandidate } from '@/services/leadCandidates';

import { useServices } from './useApp';
import { useCompany } from './useRecords';
import { useRecordWriter } from './useRecordWriter';

/** Each lead is one queued change and one request. Longer lists belong in a file import. */
export const MAX_SELECTION_SIZE = 500;

export interface CandidateSelection {
  selectedIds: ReadonlySet<string>;
  /** Keeps its identity, so that a tap renders only its own row. */
  toggleCandidate(candidateId: string): void;
  addCandidates(candidates: LeadCandidate[]): void;
  clearSelection(): void;
  /** Queues the selected contacts as leads, and resolves with their number. */
  importSelection(): Promise<number>;
}

export function useCandidateSelection(candidates: LeadCandidate[]): CandidateSelection {
  const { createId } = useServices();
  const { enqueueChanges } = useRecordWriter();
  const { phoneRegion } = useCompany();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  const toggleCandidate = useCallback((candidateId: string) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(candidateId) && nextIds.size < MAX_SELECTION_SIZE) nextIds.add(candidateId);
      return nextIds;
    });
  }, []);

  async function importSelection(): Promise<number> {
    // An address book often holds one person once for each of its accounts.
    const importedLeads = createLeadIndex<LeadDetails>([], phoneRegion);
    const requests = [];
    for (const candidate of candidates) {
      if (!selectedIds.has(candidate.id) || isAlreadyLead(importedLeads, candidate)) continue;
      importedLeads.add(candidate.values);
      requests.push(buildCreateRequest('leads', createId(), { ...candidate.values, source: 'contacts' }));
    }
    await enqueueChanges(requests);
    return requests.length;
  }

  return {
    selectedIds,
    toggleCandidate,
    importSelection,
    addCandidates(addedCandidates) {
      const ids = new Set([...selectedIds, ...addedCandidates.map(({ id }) => id)]);
      setSelectedIds(new Set([...ids].slice(0, MAX_SELECTION_SIZE)));
    },
    clearSelection: () => setSelectedIds(new Set()),
  };
}
