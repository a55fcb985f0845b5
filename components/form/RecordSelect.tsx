import { useMemo, useState } from 'react';

import { useHeldRecords } from '@/hooks/useHeldRecords';
import { useRecordList, type RecordListOptions } from '@/hooks/useRecordList';
import { useCachedRecord } from '@/hooks/useRecords';
import type { ListableEntity, RecordOf } from '@/services/api/types';
import { getRecordLabel } from '@/utils/records';

import type { FieldProps } from './Field';
import { InputButton } from './InputButton';
import { MAX_VISIBLE_OPTION_COUNT, PickerSheet } from './PickerSheet';

interface RecordSource<E extends ListableEntity> {
  entity: E;
  listOptions?: Omit<RecordListOptions<E>, 'query'>;
  describeRecord?: (record: RecordOf<E>) => string;
}

interface RecordPickerSheetProps<E extends ListableEntity> extends RecordSource<E> {
  title: string;
  selectedId?: string | null;
  onSelect: (record: RecordOf<E>) => void;
  onClose: () => void;
}

/** Picks a record from the cache, and from the server where the cache is truncated. */
export function RecordPickerSheet<E extends ListableEntity>(props: RecordPickerSheetProps<E>) {
  const { entity, listOptions, describeRecord, title, selectedId = null, onSelect, onClose } = props;
  const [query, setQuery] = useState('');
  const records = useRecordList(entity, { ...listOptions, query }).records.slice(
    0,
    MAX_VISIBLE_OPTION_COUNT + 1,
  );
  return (
    <PickerSheet
      title={title}
      options={records.map((record) => ({
        value: record.id,
        label: getRecordLabel(record),
        description: describeRecord?.(record),
      }))}
      selectedValues={[selectedId]}
      onSearch={setQuery}
      onSelect={(id) => records.filter((record) => record.id === id).forEach(onSelect)}
      onClose={onClose}
    />
  );
}

export interface RecordSelectProps<E extends ListableEntity> extends FieldProps, RecordSource<E> {
  value: string | null;
  onChange: (recordId: string | null) => void;
  placeholder?: string;
  /** Shown when the record is not on this phone. */
  fallbackLabel?: string;
  isClearable?: boolean;
}

export function RecordSelect<E extends ListableEntity>(props: RecordSelectProps<E>) {
  const { entity, listOptions, describeRecord, value, onChange, fallbackLabel, isClearable, ...fieldProps } =
    props;
  const [isOpen, setIsOpen] = useState(false);
  // The picked record may have come from the server, and must outlive the sheet.
  const [pickedRecord, setPickedRecord] = useState<RecordOf<E>>();
  useHeldRecords(
    entity,
    useMemo(() => pickedRecord && [pickedRecord], [pickedRecord]),
  );
  const record = useCachedRecord(entity, value);
  return (
    <>
      <InputButton
        {...fieldProps}
        icon="chevron-down"
        valueText={value === null ? undefined : record ? getRecordLabel(record) : fallbackLabel}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <RecordPickerSheet
          {...{ entity, listOptions, describeRecord }}
          title={fieldProps.label}
          selectedId={value}
          onSelect={(selectedRecord) => {
            setIsOpen(false);
            setPickedRecord(selectedRecord);
            onChange(selectedRecord.id);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
