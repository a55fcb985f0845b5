import { useQuery } from '@tanstack/react-query';

import type { AddressBookPermission } from '@/services/device/addressBook';
import { buildLeadCandidates, type LeadCandidate } from '@/services/leadCandidates';

import { useServices } from './useApp';

/** Checked again on each return to the app, so that a change in the phone's settings takes effect. */
export function useAddressBookPermission(): AddressBookPermission | undefined {
  const { addressBook } = useServices();
  return useQuery({ queryKey: ['addressBook', 'permission'], queryFn: addressBook.getPermission }).data;
}

interface LeadCandidatesResult {
  /** Sorted by name. Undefined while they load. */
  candidates: LeadCandidate[] | undefined;
  isDenied: boolean;
  error: unknown;
  retry(): void;
}

/** The phone's contacts as leads to be. The first use asks for the permission. */
export function useLeadCandidates(): LeadCandidatesResult {
  const { addressBook } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['addressBook', 'entries'],
    async queryFn() {
      const knownPermission = await addressBook.getPermission();
      const permission =
        knownPermission === 'undetermined' ? await addressBook.requestPermission() : knownPermission;
      return permission === 'granted' ? buildLeadCandidates(await addressBook.listEntries()) : null;
    },
    // Reading thousands of contacts is slow, so a sync does not repeat it once it has succeeded.
    staleTime: (query) => (query.state.data ? 'static' : 0),
    structuralSharing: false,
  });
  return {
    candidates: data ?? undefined,
    isDenied: data === null,
    error,
    retry: () => void refetch(),
  };
}
