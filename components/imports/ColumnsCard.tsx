import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { PickerSheet } from '@/components/form/PickerSheet';
import type { ImportField, ImportLayout } from '@/services/api/filesApi';
import { applyMapping, remapColumn, type ImportChoices } from '@/utils/imports';

import { ChoiceRow } from './ChoiceRow';
import { ExpandableRows } from './ExpandableRows';

const NOT_IMPORTED = 'none';
const SHORT_LIST_COUNT = 12;

interface ColumnsCardProps {
  layout: ImportLayout;
  choices: ImportChoices;
  onChange: (changes: Partial<ImportChoices>) => void;
}

export function ColumnsCard({ layout, choices, onChange }: ColumnsCardProps) {
  const { t } = useTranslation();
  const [editedColumn, setEditedColumn] = useState<ImportLayout['columns'][number] | null>(null);
  const columns = applyMapping(layout, choices);
  const mappedColumns = columns.filter(({ field }) => field);
  // Some tools export a hundred columns. The few that are imported then come first.
  const listedColumns =
    columns.length > SHORT_LIST_COUNT
      ? [...mappedColumns, ...columns.filter(({ field }) => !field)]
      : columns;
  const getLabel = (field: ImportField | null) =>
    t(field ? `imports.fields.${field}` : 'imports.notImported');

  return (
    <Card title={t('imports.columns')}>
      <ExpandableRows
        hasDividers
        items={listedColumns}
        initialCount={Math.max(SHORT_LIST_COUNT, mappedColumns.length)}
        renderItem={(column) => (
          <ChoiceRow
            title={column.header}
            subtitle={column.sample || t('imports.emptyColumn')}
            choice={getLabel(column.field)}
            color={column.field ? 'blue' : 'muted'}
            onPress={() => setEditedColumn(column)}
          />
        )}
      />
      {editedColumn && (
        <PickerSheet<ImportField | typeof NOT_IMPORTED>
          title={t('imports.mapColumn', { header: editedColumn.header })}
          options={[null, ...layout.fields].map((field) => ({
            value: field ?? NOT_IMPORTED,
            label: getLabel(field),
          }))}
          selectedValues={[editedColumn.field ?? NOT_IMPORTED]}
          onSelect={(value) => {
            setEditedColumn(null);
            onChange({
              mapping: remapColumn(columns, editedColumn.header, value === NOT_IMPORTED ? null : value),
            });
          }}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </Card>
  );
}
