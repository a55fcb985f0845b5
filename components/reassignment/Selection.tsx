/** Multi-selection in a list, for a bulk reassignment. A rep sees none of it. */
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { useHasManagerRights } from '@/hooks/useRecords';
import { createSelectionStore, SelectionContext, type SelectionStore } from '@/hooks/useSelection';
import type { OwnedEntity } from '@/services/api/teamApi';
import type { OwnedRecord } from '@/utils/reassignment';
import { getRecordLabel } from '@/utils/records';

import { SelectionBar } from './SelectionBar';

interface SelectionScopeProps {
  entity: OwnedEntity;
  /** The records that the list shows. A selected record that leaves them is not reassigned. */
  records: OwnedRecord[];
  children: ReactNode;
}

export function SelectionScope({ entity, records, children }: SelectionScopeProps) {
  const [store] = useState(createSelectionStore);
  const isSelecting = useStore(store, (state) => state.selectedIds !== null);
  const hasManagerRights = useHasManagerRights();
  return (
    <SelectionContext value={hasManagerRights && (isSelecting || records.length > 0) ? store : null}>
      {children}
      {hasManagerRights && isSelecting && <SelectionBar entity={entity} records={records} store={store} />}
    </SelectionContext>
  );
}

/** The hero's way into selection mode. The other is a long press on a card. */
export function SelectButton() {
  const { t } = useTranslation();
  const store = use(SelectionContext);
  if (!store) return null;
  const { select, exit } = store.getState();
  return (
    <IconButton
      variant="hero"
      icon="checkmark-done"
      label={t('reassignment.selectRecords')}
      onPress={() => (store.getState().selectedIds ? exit() : select([]))}
    />
  );
}

interface SelectableProps {
  record: OwnedRecord;
  children: ReactNode;
}

function SelectableRow({ record, store, children }: SelectableProps & { store: SelectionStore }) {
  const isSelected = useStore(store, (state) => state.selectedIds?.has(record.id));
  const isSelecting = isSelected !== undefined;
  return (
    <View className="flex-row items-center gap-2">
      {isSelecting && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'blue' : 'inputBorder'}
        />
      )}
      <View aria-hidden={isSelecting} className="flex-1">
        {children}
        {isSelected && <View className="absolute inset-0 rounded-card border-2 border-primary" />}
      </View>
      {isSelecting && (
        // It covers the card, so that a tap selects and neither opens nor swipes it.
        <Touchable
          role="checkbox"
          aria-label={getRecordLabel(record)}
          aria-checked={isSelected}
          onPress={() => store.getState().toggle(record.id)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** Wraps a list's card, and gives it a checkbox in selection mode. */
export function Selectable(props: SelectableProps) {
  const store = use(SelectionContext);
  return store ? <SelectableRow {...props} store={store} /> : props.children;
}
