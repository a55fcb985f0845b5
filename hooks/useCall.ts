import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { Lead } from '@/services/api/types';
import {
  clearDialedCall,
  readDialedCall,
  storeDialedCall,
  type DialedCall,
  type FollowUpTarget,
} from '@/services/dialedCalls';

import { useOpenLink } from './useOpenLink';

export type StartCall = (phone: string, target: FollowUpTarget) => void;

export function buildLeadTarget(lead: Pick<Lead, 'id' | 'name' | 'company'>): FollowUpTarget {
  return { name: lead.name, description: lead.company, leadId: lead.id };
}

// The offer to log a call is optional, so a storage failure must not stop the call or the app.
function ignoreStorageFailure(): null {
  return null;
}

/** Dials a number. When the user returns to the app, the outcome sheet offers to log the call on `target`. */
export function useCall(): StartCall {
  const { storage } = useWorkspace();
  const { openDialer } = useOpenLink();

  async function startCall(phone: string, target: FollowUpTarget): Promise<void> {
    // Stored first: the app may be suspended as soon as the dialler opens.
    await storeDialedCall(storage, target).catch(ignoreStorageFailure);
    if (!(await openDialer(phone))) await clearDialedCall(storage).catch(ignoreStorageFailure);
  }
  return (phone, target) => void startCall(phone, target);
}

/** The call that awaits its outcome. It is read at launch and on each return to the foreground. */
export function useDialedCall(): { call: DialedCall | null; dismissCall(): void } {
  const { storage } = useWorkspace();
  const [call, setCall] = useState<DialedCall | null>(null);

  useEffect(() => {
    async function loadCall(): Promise<void> {
      const storedCall = await readDialedCall(storage).catch(ignoreStorageFailure);
      if (storedCall) setCall((shownCall) => shownCall ?? storedCall);
    }
    void loadCall();
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && void loadCall(),
    );
    return () => subscription.remove();
  }, [storage]);

  return {
    call,
    dismissCall() {
      setCall(null);
      void clearDialedCall(storage).catch(ignoreStorageFailure);
    },
  };
}
