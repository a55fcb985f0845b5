import { useDialedCall } from '@/hooks/useCall';

import { FollowUpSheet } from './FollowUpSheet';

/** Offers the outcome sheet over any screen after a call that `useCall` started. */
export function CallOutcomePrompt() {
  const { call, dismissCall } = useDialedCall();
  return call && <FollowUpSheet target={call} dialedAt={call.dialedAt} onClose={dismissCall} />;
}
