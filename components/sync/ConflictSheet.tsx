import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { Text } from '@/components/common/Text';
import { useAction } from '@/hooks/useAction';
import { useFieldText } from '@/hooks/useFieldText';
import { useFormat } from '@/hooks/useFormat';
import { useRecordsState, useUserName } from '@/hooks/useRecords';
import { useResolutions } from '@/hooks/useResolutions';
import type { VersionedRecord } from '@/services/api/types';
import { getConflictGroup, type Payload } from '@/services/sync/pendingChange';

import type { ChangeSheetProps } from './ChangeSheet';
import { useChangeText } from './useChangeText';

const MAX_SHORT_VALUE_LENGTH = 12;
const MIN_TWO_COLUMN_WIDTH = 360;

/** Short values stand side by side. Others take a line each, so that no amount breaks in the middle. */
function ValueComparison({ entries }: { entries: { author: string; value: string }[] }) {
  const { width, fontScale } = useWindowDimensions();
  const isShort = entries.every(({ value }) => value.length <= MAX_SHORT_VALUE_LENGTH);
  const isSideBySide = isShort && width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  return (
    <View className={isSideBySide ? 'flex-row gap-2.5' : 'gap-2'}>
      {entries.map(({ author, value }) => (
        <View
          key={author}
          className={`gap-0.5 rounded-card border border-border p-3.5 ${isSideBySide ? 'flex-1' : ''}`}
        >
          <Text variant="meta" color="muted">
            {author}
          </Text>
          <Text variant={isSideBySide ? 'heading' : 'label'} selectable>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function ConflictSheet({
  change,
  currentRecord,
  onClose,
}: ChangeSheetProps & { currentRecord: VersionedRecord }) {
  const { t } = useTranslation();
  const { title } = useChangeText(change);
  const { formatTimeAgo } = useFormat();
  const { hasLabel, getFieldLabel, formatFieldValue } = useFieldText();
  const { keepMine, discardChanges } = useResolutions();
  const conflictGroup = getConflictGroup(
    useRecordsState((state) => state.changes),
    change,
  );
  const editorName = useUserName(currentRecord.updatedById) || t('sync.theirs');
  const resolution = useAction((resolve: typeof keepMine) => resolve(conflictGroup).then(onClose));

  const myValues: Payload = Object.assign({}, ...conflictGroup.map(({ payload }) => payload));
  const theirValues: Payload = currentRecord;
  const currency = 'currency' in currentRecord ? currentRecord.currency : undefined;
  const myCurrency = typeof myValues.currency === 'string' ? myValues.currency : currency;
  return (
    <Sheet
      title={t('errors.errorCodes.version_conflict')}
      subtitle={title}
      icon="git-compare"
      tone="red"
      onClose={onClose}
    >
      {change.op === 'delete' && <Text color="muted">{t('sync.conflictOnDelete')}</Text>}
      {change.op === 'convert' && <Text color="muted">{t('sync.conflictOnConvert')}</Text>}
      {Object.keys(myValues)
        .filter(hasLabel)
        .map((fieldName) => (
          <View key={fieldName} className="gap-2">
            <Text variant="cardTitle">{getFieldLabel(fieldName)}</Text>
            <ValueComparison
              entries={[
                {
                  author: t('sync.yours'),
                  value: formatFieldValue(fieldName, myValues[fieldName], myCurrency),
                },
                {
                  author: `${editorName} · ${formatTimeAgo(currentRecord.updatedAt)}`,
                  value: formatFieldValue(fieldName, theirValues[fieldName], currency),
                },
              ]}
            />
          </View>
        ))}
      <SheetActions
        label={t('sync.keepMine')}
        onPress={() => resolution.run(keepMine)}
        cancelLabel={t('sync.useTheirs')}
        onCancel={() => resolution.run(discardChanges)}
      />
    </Sheet>
  );
}
