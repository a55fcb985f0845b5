import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import { PickerSheet } from '@/components/form/PickerSheet';
import { RecordPickerSheet } from '@/components/form/RecordSelect';
import { useTeamOptions } from '@/hooks/useOptions';
import { useStages } from '@/hooks/useStages';
import type { BulkAction, ReferenceKind, UnmatchedGroup } from '@/services/api/filesApi';
import type { NamedResolution } from '@/utils/imports';
import { getRecordLabel } from '@/utils/records';

type UnmatchedValue = UnmatchedGroup['values'][number];
interface Target {
  id: string;
  name: string;
}

const ACTION_STYLES: Record<BulkAction, Pick<MenuItem, 'icon' | 'tone'>> = {
  create: { icon: 'add', tone: 'blue' },
  omit: { icon: 'remove', tone: 'slate' },
  skip: { icon: 'play-skip-forward', tone: 'slate' },
};

function mapValue(kind: ReferenceKind, value: string, target: Target): NamedResolution {
  return { kind, value, action: 'map', target: target.id, targetName: target.name };
}

interface TargetSheetProps {
  kind: ReferenceKind;
  title: string;
  onSelect: (target: Target) => void;
  onClose: () => void;
}

function TargetSheet({ kind, onSelect, ...sheetProps }: TargetSheetProps) {
  const teamOptions = useTeamOptions();
  const stages = useStages();
  if (kind === 'customer' || kind === 'product') {
    return (
      <RecordPickerSheet
        {...sheetProps}
        entity={kind === 'customer' ? 'customers' : 'products'}
        onSelect={(record) => onSelect({ id: record.id, name: getRecordLabel(record) })}
      />
    );
  }
  const options = kind === 'owner' ? teamOptions : stages.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <PickerSheet
      {...sheetProps}
      options={options}
      selectedValues={[]}
      onSelect={(id) => onSelect({ id, name: options.find(({ value }) => value === id)?.label ?? '' })}
    />
  );
}

interface ValueSheetProps {
  group: UnmatchedGroup;
  /** Null while no value is being decided. */
  unmatched: UnmatchedValue | null;
  onResolve: (resolutions: NamedResolution[]) => void;
  onClose: () => void;
}

/** What to do with one unmatched value: a menu, and then a picker if the user wants another record. */
export function ValueSheet({ group: { kind, actions }, unmatched, onResolve, onClose }: ValueSheetProps) {
  const { t } = useTranslation();
  const [pickedValue, setPickedValue] = useState<string | null>(null);
  const getTitle = (value: string) => (value ? `“${value}”` : t('imports.blankValue'));

  if (pickedValue !== null) {
    const selectTarget = (target: Target) => {
      setPickedValue(null);
      onResolve([mapValue(kind, pickedValue, target)]);
    };
    const title = t('imports.matchTitle', { value: getTitle(pickedValue) });
    return (
      <TargetSheet kind={kind} title={title} onSelect={selectTarget} onClose={() => setPickedValue(null)} />
    );
  }
  if (!unmatched) return null;

  const { value, suggestion, rowCount } = unmatched;
  const newName = value || t('imports.unknownCustomer');
  const actionItems = actions
    .filter((action) => action !== 'create' || value !== '' || kind === 'customer')
    .map((action) => ({
      ...ACTION_STYLES[action],
      label: t(`imports.actions.${action}`, { name: newName, count: rowCount }),
      onPress: () => onResolve([{ kind, value, action, target: action === 'create' ? newName : undefined }]),
    }));
  return (
    <MenuSheet
      title={getTitle(value)}
      subtitle={t('imports.rowCount', { count: rowCount })}
      onClose={onClose}
      items={[
        suggestion !== null && {
          label: t('imports.useSuggestion', { name: suggestion.name }),
          icon: 'sparkles',
          tone: 'green',
          onPress: () => onResolve([mapValue(kind, value, suggestion)]),
        },
        { label: t(`imports.kinds.${kind}.choose`), icon: 'search', onPress: () => setPickedValue(value) },
        ...actionItems,
      ]}
    />
  );
}

interface BulkSheetProps {
  group: UnmatchedGroup;
  /** The values without a choice of their own. */
  remainingValues: UnmatchedValue[];
  onResolve: (resolutions: NamedResolution[]) => void;
  onChooseAction: (action: BulkAction) => void;
  onClose: () => void;
}

export function BulkSheet({ group, remainingValues, onResolve, onChooseAction, onClose }: BulkSheetProps) {
  const { t } = useTranslation();
  const suggestions = remainingValues.flatMap(({ value, suggestion }) =>
    suggestion ? [mapValue(group.kind, value, suggestion)] : [],
  );
  return (
    <MenuSheet
      title={t(`imports.kinds.${group.kind}.title`)}
      subtitle={t('imports.bulkHint')}
      onClose={onClose}
      items={[
        suggestions.length > 0 && {
          label: t('imports.useSuggestions', { count: suggestions.length }),
          icon: 'sparkles',
          tone: 'green',
          onPress: () => onResolve(suggestions),
        },
        ...group.actions.map((action) => ({
          ...ACTION_STYLES[action],
          label: t(`imports.bulkActions.${action}`),
          onPress: () => onChooseAction(action),
        })),
      ]}
    />
  );
}
