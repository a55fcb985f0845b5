import { useEffect, useState } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { Activity } from '@/services/api/types';
import { readVisitDraft, storeVisitDraft } from '@/services/visitDrafts';

import { useSnackbar } from './useApp';

/** A running visit's result. Every keystroke is stored on the phone. */
export function useVisitDraft(visit: Activity): [result: string, changeResult: (result: string) => void] {
  const { storage } = useWorkspace();
  const { showError } = useSnackbar();
  const [draft, setDraft] = useState<string | null>(null);

  useEffect(() => {
    readVisitDraft(storage, visit.id)
      .then((storedDraft) => setDraft((typedDraft) => typedDraft ?? storedDraft))
      .catch(showError);
  }, [storage, visit.id, showError]);

  function changeResult(result: string): void {
    setDraft(result);
    storeVisitDraft(storage, visit.id, result).catch(showError);
  }

  return [draft ?? visit.result ?? '', changeResult];
}
