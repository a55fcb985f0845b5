import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { useBottomOffset } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { SelectionStore } from '@/hooks/useSelection';
import type { OwnedEntity } from '@/services/api/teamApi';
import { TAB_BAR_HEIGHT } from '@/theme/tokens';

import { BulkReassignSheet } from './BulkReassignSheet';

interface SelectionBarProps {
  entity: OwnedEntity;
  records: { id: string }[];
  store: SelectionStore;
}

/** Takes the tab bar's position during selection mode. */
export function SelectionBar({ entity, records, store }: SelectionBarProps) {
  const { t } = useTranslation();
  const { selectedIds, select, exit } = useStore(store);
  const [submittedIds, setSubmittedIds] = useState<string[] | null>(null);
  const allIds = records.map(({ id }) => id);
  const recordIds = allIds.filter((id) => selectedIds?.has(id));
  const isAllSelected = recordIds.length === allIds.length;
  const toggleLabel = t(isAllSelected ? 'reassignment.selectNone' : 'reassignment.selectAll');

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        exit();
        return true;
      });
      return () => {
        subscription.remove();
        exit();
      };
    }, [exit]),
  );

  return (
    <>
      <Portal>
        <View
          role="toolbar"
          className="absolute left-3 right-3 flex-row items-center gap-1 rounded-tabBar border border-heroBorder bg-hero pl-1 pr-2.5"
          style={{ bottom: useBottomOffset(), minHeight: TAB_BAR_HEIGHT }}
        >
          <IconButton icon="close" color="white" label={t('reassignment.exitSelection')} onPress={exit} />
          <Touchable
            feedback="surface"
            onPress={() => select(isAllSelected ? [] : allIds)}
            className="min-h-11 flex-1 justify-center"
          >
            <Text variant="cardTitle" color="white" numberOfLines={1}>
              {t('reassignment.selectedCount', { count: recordIds.length })}
            </Text>
            <Text variant="metaStrong" color="heroMuted" numberOfLines={1} className="underline">
              {toggleLabel}
            </Text>
          </Touchable>
          {recordIds.length > 0 && (
            <Button isCompact label={t('reassignment.reassign')} onPress={() => setSubmittedIds(recordIds)} />
          )}
        </View>
      </Portal>
      {submittedIds && (
        <BulkReassignSheet
          entity={entity}
          recordIds={submittedIds}
          onReassigned={exit}
          onClose={() => setSubmittedIds(null)}
        />
      )}
    </>
  );
}
