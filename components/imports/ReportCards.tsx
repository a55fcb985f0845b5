import { useTranslation } from 'react-i18next';

import { Card, CardFooter } from '@/components/common/Card';
import { IconSquare } from '@/components/common/IconSquare';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { Stats, type Stat } from '@/components/detail/Stats';
import { useFormat } from '@/hooks/useFormat';
import type { ImportReport } from '@/services/api/filesApi';

import { ExpandableRows } from './ExpandableRows';

const INITIAL_ERROR_COUNT = 5;
const LISTED_DUPLICATE_COUNT = 5;
const RELATED_ENTITIES = ['territories', 'customers', 'products'] as const;

export function CountsCard({ report, isImported = false }: { report: ImportReport; isImported?: boolean }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const buildStat = (label: string, count: number, color: Stat['color']): Stat => ({
    label,
    value: formatNumber(count),
    color: count > 0 ? color : 'muted',
  });
  const stats = [
    buildStat(
      t(isImported ? 'imports.counts.imported' : 'imports.counts.ready'),
      report.createdCount,
      'green',
    ),
    buildStat(t('imports.counts.duplicates'), report.duplicateCount, 'amber'),
    buildStat(t('imports.counts.faulty'), report.errorCount, 'red'),
  ];
  const { duplicateCount, duplicateRowNumbers, skippedCount, footerRowNumber } = report;
  const rowNumbers = duplicateRowNumbers.slice(0, LISTED_DUPLICATE_COUNT).join(', ');
  const relatedTexts = RELATED_ENTITIES.flatMap((entity) => {
    const count = report.relatedCounts[entity];
    return count ? [t(`imports.related.${entity}`, { count })] : [];
  });
  return (
    <Card>
      <Stats stats={stats} />
      {duplicateCount > 0 && (
        <CardFooter
          icon="copy-outline"
          text={t('imports.duplicateRows', {
            count: duplicateCount,
            rowNumbers: duplicateCount > LISTED_DUPLICATE_COUNT ? `${rowNumbers}…` : rowNumbers,
          })}
        />
      )}
      {relatedTexts.map((text) => (
        <CardFooter key={text} icon="add-circle-outline" text={text} />
      ))}
      {skippedCount > 0 && (
        <CardFooter
          icon="play-skip-forward-outline"
          text={t('imports.skippedRows', { count: skippedCount })}
        />
      )}
      {footerRowNumber !== null && (
        <CardFooter icon="cut-outline" text={t('imports.footerRows', { rowNumber: footerRowNumber })} />
      )}
    </Card>
  );
}

export function RowErrorsCard({ report: { rowErrors, errorCount } }: { report: ImportReport }) {
  const { t } = useTranslation();
  if (errorCount === 0) return null;
  return (
    <Card title={t('imports.rowsToFix')}>
      <ExpandableRows
        items={rowErrors}
        initialCount={INITIAL_ERROR_COUNT}
        renderItem={({ rowNumber, code, field, value }) => (
          <Row
            title={t('imports.row', { rowNumber })}
            subtitle={t(`imports.rowErrors.${code}`, {
              value,
              field: field ? t(`imports.fields.${field}`) : '',
            })}
            subtitleLines={4}
            leading={<IconSquare icon="alert" tone="red" />}
          />
        )}
      />
      <Text variant="meta" color="muted">
        {errorCount > rowErrors.length && `${t('imports.firstErrors', { count: rowErrors.length })} `}
        {t('imports.fixHint')}
      </Text>
    </Card>
  );
}
