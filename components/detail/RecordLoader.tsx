import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/common/ErrorState';
import { Hero } from '@/components/common/Hero';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { CardsSkeleton } from '@/components/common/Skeleton';
import { useRecord } from '@/hooks/useRecord';
import type { EditableEntity, RecordOf } from '@/services/api/types';

interface RecordLoaderProps<E extends EditableEntity> {
  entity: E;
  id: string;
  /** Keeps the copy that the screen opened with. A form edits that version, and survives the record's removal. */
  isSnapshot?: boolean;
  children: (record: RecordOf<E>) => ReactNode;
}

/** Renders `children` with the record, or the loading, no-access, deleted or failure screen. */
export function RecordLoader<E extends EditableEntity>({
  entity,
  id,
  isSnapshot = false,
  children,
}: RecordLoaderProps<E>) {
  const { t } = useTranslation();
  const { record, error, retry } = useRecord(entity, id);
  const [firstRecord, setFirstRecord] = useState(record);
  if (record && firstRecord?.id !== record.id) setFirstRecord(record);

  const shownRecord = isSnapshot ? firstRecord : record;
  if (shownRecord) return children(shownRecord);
  const entityName: EditableEntity = entity;
  return (
    <Screen>
      <Hero title={t(`labels.entity.${entityName}`)} />
      <ScrollContent>
        {error ? <ErrorState error={error} onRetry={retry} /> : <CardsSkeleton cardCount={3} />}
      </ScrollContent>
    </Screen>
  );
}
