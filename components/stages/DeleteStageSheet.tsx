import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { Text } from '@/components/common/Text';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { useAction } from '@/hooks/useAction';
import { useDirectWrite } from '@/hooks/useDirectWrite';
import { useErrorText } from '@/hooks/useErrorText';
import { useFigure } from '@/hooks/useFigure';
import { useStages } from '@/hooks/useStages';
import type { Stage } from '@/services/api/types';
import { getOpenStages } from '@/utils/stageRules';

interface DeleteStageSheetProps {
  stage: Stage;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteStageSheet({ stage, onDeleted, onClose }: DeleteStageSheetProps) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const writeDirectly = useDirectWrite();
  const destinations = getOpenStages(useStages()).filter(({ id }) => id !== stage.id);
  const previousStage = destinations.at(Math.max(0, stage.order - 1));
  const [destinationId, setDestinationId] = useState(previousStage?.id ?? null);
  const totals = useFigure(`stage-usage:${stage.id}`, (api) => api.getStageTotals({ stageId: [stage.id] }), {
    isStored: false,
  });
  const count = totals.data?.stages.find(({ stageId }) => stageId === stage.id)?.count;

  const deletion = useAction(async () => {
    // Opportunities move only to a destination that the admin has seen.
    await writeDirectly((api) =>
      api.deleteStage(stage.id, stage.version, (count && destinationId) || undefined),
    );
    onDeleted();
  });

  function describeUsage(): string {
    if (count === undefined) return totals.error ? describeError(totals.error) : t('common.loading');
    return count > 0 ? t('stages.deleteInUse', { count }) : t('stages.deleteUnused');
  }

  return (
    <Sheet title={t('stages.deleteTitle', { name: stage.name })} icon="trash" tone="red" onClose={onClose}>
      <Text color="muted">{describeUsage()}</Text>
      {Boolean(count) && (
        <ChoiceChips
          label={t('stages.destination')}
          options={destinations.map(({ id, name }) => ({ value: id, label: name }))}
          value={destinationId}
          onChange={setDestinationId}
        />
      )}
      <SheetActions
        variant="danger"
        label={t('common.delete')}
        isLoading={deletion.isRunning}
        onPress={deletion.run}
        onCancel={onClose}
      />
    </Sheet>
  );
}
