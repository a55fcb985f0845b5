import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useServices, useSnackbar } from '@/hooks/useApp';
import { useCurrentUser } from '@/hooks/useRecords';
import { useStageMoveWriter, type QueueStageMove } from '@/hooks/useStageMoveWriter';
import { useStages } from '@/hooks/useStages';
import type { Opportunity, Stage } from '@/services/api/types';
import { getChecklistFields, getStagesToWin, isRefusedSkip } from '@/utils/stageRules';

import { ChecklistSheet } from './ChecklistSheet';
import { MoveMenuSheet } from './MoveMenuSheet';
import { WinCelebration } from './WinCelebration';

export interface StageMoves {
  /** Keeps its identity, so that memoized cards can take it. */
  openMoveMenu(opportunity: Opportunity): void;
  requestMove(opportunity: Opportunity, destination: Stage): void;
  requestWin(opportunity: Opportunity): void;
  /** The open sheet or the celebration. Render it once on the screen. */
  overlay: ReactNode;
}

type Overlay =
  | { kind: 'menu'; opportunity: Opportunity }
  | { kind: 'checklist'; opportunity: Opportunity; steps: Stage[] }
  | { kind: 'celebration'; opportunity: Opportunity };

/** Every way to move an opportunity: a drag, the "Move to" menu, a chevron, Won, Lost and Reopen. */
export function useStageMoves(): StageMoves {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showMessage } = useSnackbar();
  const user = useCurrentUser();
  const stages = useStages();
  const queueStageMove = useStageMoveWriter();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = useCallback(() => setOverlay(null), []);
  const openMoveMenu = useCallback(
    (opportunity: Opportunity) => setOverlay({ kind: 'menu', opportunity }),
    [],
  );

  const performMove: QueueStageMove = async (opportunity, steps, changes) => {
    await queueStageMove(opportunity, steps, changes);
    const destination = steps[steps.length - 1];
    if (destination.kind === 'won') {
      haptics.playSuccess();
      setOverlay({ kind: 'celebration', opportunity });
    } else {
      closeOverlay();
      showMessage(t('opportunities.move.moved', { stage: destination.name }));
    }
  };
  const directMove = useAction(performMove);

  function requestMove(opportunity: Opportunity, destination: Stage): void {
    if (destination.id === opportunity.stageId) return;
    const needsChecklist =
      destination.kind !== 'open' ||
      opportunity.closedAt !== null ||
      getChecklistFields([destination]).length > 0 ||
      isRefusedSkip(user, stages, opportunity, destination);
    if (needsChecklist) setOverlay({ kind: 'checklist', opportunity, steps: [destination] });
    else directMove.run(opportunity, [destination]);
  }

  function requestWin(opportunity: Opportunity): void {
    setOverlay({ kind: 'checklist', opportunity, steps: getStagesToWin(user, stages, opportunity) });
  }

  function renderOverlay({ opportunity, ...state }: Overlay): ReactNode {
    if (state.kind === 'celebration')
      return <WinCelebration opportunityId={opportunity.id} onEnd={closeOverlay} />;
    if (state.kind === 'menu') {
      return (
        <MoveMenuSheet
          opportunity={opportunity}
          onSelect={(stage) =>
            stage.kind === 'won' && !opportunity.closedAt
              ? requestWin(opportunity)
              : requestMove(opportunity, stage)
          }
          onClose={closeOverlay}
        />
      );
    }
    return (
      <ChecklistSheet
        opportunity={opportunity}
        steps={state.steps}
        onChangeSteps={(steps) => setOverlay({ kind: 'checklist', opportunity, steps })}
        onMove={(changes) => performMove(opportunity, state.steps, changes)}
        onClose={closeOverlay}
      />
    );
  }

  return { openMoveMenu, requestMove, requestWin, overlay: overlay && renderOverlay(overlay) };
}
