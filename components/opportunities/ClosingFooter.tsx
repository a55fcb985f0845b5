import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components/common/Button';
import { ScreenFooter } from '@/components/common/Screen';
import { useStages } from '@/hooks/useStages';
import type { Opportunity } from '@/services/api/types';
import { getReopenStage } from '@/utils/stageRules';

import type { StageMoves } from './moves/useStageMoves';

export function ClosingFooter({ opportunity, moves }: { opportunity: Opportunity; moves: StageMoves }) {
  const { t } = useTranslation();
  const stages = useStages();
  const lostStage = stages.find(({ kind }) => kind === 'lost');
  if (!lostStage) return null;
  return (
    <ScreenFooter>
      {opportunity.closedAt ? (
        <Button
          variant="secondary"
          icon="arrow-undo-outline"
          label={t('opportunities.move.reopen')}
          onPress={() => moves.requestMove(opportunity, getReopenStage(stages, opportunity))}
        />
      ) : (
        <ButtonRow>
          <Button
            variant="dangerOutline"
            label={t('opportunities.move.markLost')}
            onPress={() => moves.requestMove(opportunity, lostStage)}
            className="flex-1"
          />
          <Button
            icon="trophy"
            label={t('opportunities.move.markWon')}
            onPress={() => moves.requestWin(opportunity)}
            className="flex-1"
          />
        </ButtonRow>
      )}
    </ScreenFooter>
  );
}
