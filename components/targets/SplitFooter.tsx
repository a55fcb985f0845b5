import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { Text } from '@/components/common/Text';
import { useAssigneeName } from '@/hooks/useAssigneeName';
import { useFormat } from '@/hooks/useFormat';
import type { SplitEditorState } from '@/hooks/useSplitEditor';
import type { Target } from '@/services/api/types';

export function SplitFooter({ target, editor }: { target: Target; editor: SplitEditorState }) {
  const { t } = useTranslation();
  const { formatAmount, formatMoney } = useFormat();
  const name = useAssigneeName(target.territoryId);
  const { currency } = target;
  const isOver = editor.remaining.lt(0);
  return (
    <>
      <View accessible aria-live="polite" className="flex-row items-center justify-between gap-3">
        <Text variant="label" className="shrink">
          {t('targets.remaining', { currency })}
        </Text>
        <Text variant="title" color={isOver ? 'red' : 'text'}>
          {formatAmount(editor.remaining, currency)}
        </Text>
      </View>
      {isOver && (
        <Text variant="meta" color="red" role="alert" numberOfLines={2}>
          {t('targets.overSplit', { amount: formatMoney(editor.remaining.abs(), currency), name })}
        </Text>
      )}
      <Button
        label={t('common.save')}
        isDisabled={!editor.canSave}
        isLoading={editor.isSaving}
        onPress={editor.save}
      />
      {editor.hasConflict && (
        <Sheet
          title={t('errors.errorCodes.version_conflict')}
          icon="git-compare-outline"
          tone="red"
          onClose={editor.closeConflict}
        >
          <Text color="muted">{t('targets.conflictMessage')}</Text>
          <SheetActions
            label={t('sync.keepMine')}
            cancelLabel={t('sync.useTheirs')}
            onPress={editor.keepMine}
            onCancel={editor.discard}
          />
        </Sheet>
      )}
    </>
  );
}
