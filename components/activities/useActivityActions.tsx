import { useCallback, useLayoutEffect, useRef, useState, type ReactNode } from 'react';

import { useActivityWriter } from '@/hooks/useActivityWriter';
import { useSnackbar } from '@/hooks/useApp';
import { useCheckIn } from '@/hooks/useCheckIn';
import type { Activity } from '@/services/api/types';

import { CompleteSheet, RescheduleSheet } from './ActivityActionSheets';

export type ActivityAction = 'complete' | 'reschedule' | 'checkIn';
export type StartActivityAction = (action: ActivityAction, activity: Activity) => void;

/** Render `sheet` once per screen. `startAction` keeps its identity, so that list rows stay memoized. */
export function useActivityActions(): { startAction: StartActivityAction; sheet: ReactNode } {
  const { completeActivity } = useActivityWriter();
  const { checkInToVisit } = useCheckIn();
  const { showError } = useSnackbar();
  const [prompt, setPrompt] = useState<{ action: ActivityAction; activity: Activity } | null>(null);

  const performAction: StartActivityAction = (action, activity) => {
    const hasNoOutcome = activity.type === 'task' || activity.type === 'email';
    if (action === 'checkIn') checkInToVisit(activity);
    else if (action === 'complete' && hasNoOutcome) completeActivity(activity).catch(showError);
    else setPrompt({ action, activity });
  };
  const performActionRef = useRef(performAction);
  useLayoutEffect(() => {
    performActionRef.current = performAction;
  });

  const PromptSheet = prompt?.action === 'complete' ? CompleteSheet : RescheduleSheet;
  return {
    startAction: useCallback((action, activity) => performActionRef.current(action, activity), []),
    sheet: prompt && <PromptSheet activity={prompt.activity} onClose={() => setPrompt(null)} />,
  };
}
