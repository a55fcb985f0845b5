import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/components/common/MenuSheet';
import { useCurrentUser } from '@/hooks/useRecords';
import { useStages } from '@/hooks/useStages';
import type { Opportunity, Stage } from '@/services/api/types';
import { findMissingFields, isRefusedSkip } from '@/utils/stageRules';
import { joinParts } from '@/utils/text';

import { MOVE_STYLES } from './stageStyles';

interface MoveMenuSheetProps {
  opportunity: Opportunity;
  onSelect: (stage: Stage) => void;
  onClose: () => void;
}

export function MoveMenuSheet({ opportunity, onSelect, onClose }: MoveMenuSheetProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const stages = useStages();
  const currentIndex = stages.findIndex(({ id }) => id === opportunity.stageId);

  function describeStage(stage: Stage): string | undefined {
    // Choosing the won stage of an open opportunity goes through the stages before it.
    const isWin = stage.kind === 'won' && !opportunity.closedAt;
    if (!isWin && isRefusedSkip(user, stages, opportunity, stage)) return t('opportunities.move.skips');
    const labels = findMissingFields(opportunity, [stage]).map((field) => t(`fields.${field}`));
    return labels.length > 0 ? t('opportunities.move.needs', { fields: labels.join(', ') }) : undefined;
  }

  return (
    <MenuSheet
      title={t('opportunities.move.title')}
      subtitle={joinParts(opportunity.title, stages[currentIndex]?.name)}
      items={stages.map(
        (stage, index) =>
          index !== currentIndex && {
            ...MOVE_STYLES[stage.kind],
            ...(stage.kind === 'open' && index < currentIndex && { icon: 'arrow-back', tone: 'slate' }),
            label: stage.name,
            description: describeStage(stage),
            onPress: () => onSelect(stage),
          },
      )}
      onClose={onClose}
    />
  );
}
