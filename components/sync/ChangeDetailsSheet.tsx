import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { Text } from '@/components/common/Text';
import { DetailRow } from '@/components/detail/DetailRow';
import { useAction } from '@/hooks/useAction';
import { useErrorText } from '@/hooks/useErrorText';
import { useFieldText } from '@/hooks/useFieldText';
import { useCachedRecord } from '@/hooks/useRecords';
import { useResolutions } from '@/hooks/useResolutions';
import { useIsChangeHeld } from '@/hooks/useSync';
import { getRefusalError, type Payload, type PendingChange } from '@/services/sync/pendingChange';

import type { ChangeSheetProps } from './ChangeSheet';
import { useChangeText } from './useChangeText';

/** A conversion nests the values of the records that it creates. */
function listTypedValues(payload: Payload): [fieldName: string, value: unknown][] {
  return Object.entries(payload).flatMap(([fieldName, value]) =>
    typeof value === 'object' && value !== null && !Array.isArray(value)
      ? listTypedValues(value as Payload)
      : [[fieldName, value]],
  );
}

function TypedValues({ change }: { change: PendingChange }) {
  const { hasLabel, getFieldLabel, formatFieldValue } = useFieldText();
  const { describeFieldError } = useErrorText();
  const values: Payload = { ...useCachedRecord(change.entity, change.recordId), ...change.payload };
  const currency = typeof values.currency === 'string' ? values.currency : undefined;
  const fieldErrors = Object.entries(change.refusal?.body.fieldErrors ?? {}).filter(([fieldName]) =>
    hasLabel(fieldName),
  );
  return (
    <View className="gap-1">
      {fieldErrors.map(([fieldName, code]) => (
        <Text key={fieldName} variant="meta" color="red">
          {`${getFieldLabel(fieldName)}: ${describeFieldError(code)}`}
        </Text>
      ))}
      {listTypedValues(change.payload)
        .filter(([fieldName, value]) => hasLabel(fieldName) && (change.op === 'update' || Boolean(value)))
        .map(([fieldName, value], index) => (
          <DetailRow
            key={index}
            label={getFieldLabel(fieldName)}
            value={formatFieldValue(fieldName, value, currency)}
          />
        ))}
    </View>
  );
}

/** Shows what the user typed. A refused change can be retried or discarded. */
export function ChangeDetailsSheet({ change, onClose }: ChangeSheetProps) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const { retryChange, discardChanges } = useResolutions();
  const { title, summary } = useChangeText(change);
  const isHeld = useIsChangeHeld(change);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const retry = useAction(() => retryChange(change).then(onClose));

  if (change.status !== 'blocked') {
    return (
      <Sheet title={title} subtitle={summary} icon="cloud-upload" tone="amber" onClose={onClose}>
        <Text color="muted">{t(isHeld ? 'sync.held' : 'sync.waiting')}</Text>
        <TypedValues change={change} />
      </Sheet>
    );
  }
  if (isDiscarding) {
    return (
      <ConfirmSheet
        title={t('sync.discardTitle')}
        message={t('sync.discardMessage')}
        confirmLabel={t('common.discard')}
        onConfirm={() => discardChanges([change])}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('sync.notSaved')} subtitle={title} icon="alert" tone="red" onClose={onClose}>
      <Banner tone="red" icon="alert-circle-outline" text={describeError(getRefusalError(change))} />
      <Text variant="meta" color="muted">
        {summary}
      </Text>
      <TypedValues change={change} />
      <SheetActions
        label={t('common.retry')}
        onPress={retry.run}
        cancelLabel={t('common.discard')}
        onCancel={() => setIsDiscarding(true)}
      />
    </Sheet>
  );
}
