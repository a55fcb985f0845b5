import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { LinkButton } from '@/components/common/LinkButton';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/hooks/useFormat';
import type { UnmatchedGroup } from '@/services/api/filesApi';
import { findResolution, mergeResolutions, type ImportChoices, type NamedResolution } from '@/utils/imports';

import { ChoiceRow } from './ChoiceRow';
import { ExpandableRows } from './ExpandableRows';
import { BulkSheet, ValueSheet } from './ResolutionSheets';

const INITIAL_VALUE_COUNT = 5;

type UnmatchedValue = UnmatchedGroup['values'][number];

interface UnmatchedCardProps {
  group: UnmatchedGroup;
  choices: ImportChoices;
  onChange: (changes: Partial<ImportChoices>) => void;
}

export function UnmatchedCard({ group, choices, onChange }: UnmatchedCardProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [editedValue, setEditedValue] = useState<UnmatchedValue | null>(null);
  const [isBulkSheetOpen, setIsBulkSheetOpen] = useState(false);
  const { kind, values, valueCount, unresolvedCount } = group;
  const title = t(`imports.kinds.${kind}.title`);
  const addResolutions = (added: NamedResolution[]) =>
    onChange({ resolutions: mergeResolutions(choices.resolutions, added) });

  function renderValue(unmatched: UnmatchedValue) {
    const resolution = findResolution(choices.resolutions, kind, unmatched.value);
    const action = resolution?.action ?? (unmatched.isResolved ? choices.bulkActions?.[kind] : undefined);
    const rowText = t('imports.rowCount', { count: unmatched.rowCount });
    const hint =
      !action && unmatched.suggestion && t('imports.suggestionHint', { name: unmatched.suggestion.name });
    return (
      <ChoiceRow
        title={unmatched.value || t('imports.blankValue')}
        subtitle={hint ? `${rowText} · ${hint}` : rowText}
        choice={
          action === 'map' ? (resolution?.targetName ?? '') : t(`imports.outcomes.${action ?? 'undecided'}`)
        }
        color={action ? 'blue' : 'amber'}
        onPress={() => setEditedValue(unmatched)}
      />
    );
  }

  const bulkButton = valueCount > 1 && (
    <LinkButton
      label={t('imports.decideAll')}
      accessibilityLabel={`${t('imports.decideAll')}: ${title}`}
      onPress={() => setIsBulkSheetOpen(true)}
    />
  );
  return (
    <Card title={title} action={bulkButton}>
      {valueCount > INITIAL_VALUE_COUNT && (
        <Text variant="meta" color={unresolvedCount > 0 ? 'amber' : 'muted'} className="-mt-1.5">
          {t('imports.decidedCount', {
            decided: formatNumber(valueCount - unresolvedCount),
            total: formatNumber(valueCount),
          })}
        </Text>
      )}
      <ExpandableRows
        hasDividers
        items={values}
        initialCount={INITIAL_VALUE_COUNT}
        renderItem={renderValue}
      />
      <ValueSheet
        group={group}
        unmatched={editedValue}
        onResolve={addResolutions}
        onClose={() => setEditedValue(null)}
      />
      {isBulkSheetOpen && (
        <BulkSheet
          group={group}
          remainingValues={values.filter(({ value }) => !findResolution(choices.resolutions, kind, value))}
          onResolve={addResolutions}
          onChooseAction={(action) => onChange({ bulkActions: { ...choices.bulkActions, [kind]: action } })}
          onClose={() => setIsBulkSheetOpen(false)}
        />
      )}
    </Card>
  );
}
