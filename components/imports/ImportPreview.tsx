import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ScreenFooter, ScrollContent } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { ConnectionBanner } from '@/components/sync/ConnectionBanner';
import { useIsOnline } from '@/hooks/useApp';
import { useErrorText } from '@/hooks/useErrorText';
import type { FileImport } from '@/hooks/useFileImport';
import type { ImportEntity, ImportLayout } from '@/services/api/filesApi';

import { ColumnsCard } from './ColumnsCard';
import { DefaultsCard } from './DefaultsCard';
import { QuestionCard } from './QuestionCard';
import { CountsCard, RowErrorsCard } from './ReportCards';
import { UnmatchedCard } from './UnmatchedCard';
import { UploadProgress } from './UploadProgress';

interface ImportPreviewProps {
  entity: ImportEntity;
  layout: ImportLayout;
  fileImport: FileImport;
}

function PreviewFooter({ entity, fileImport }: Omit<ImportPreviewProps, 'layout'>) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const isOnline = useIsOnline();
  const { report, error, isChecking, uploadFraction } = fileImport;
  const isUndecided = report !== undefined && report.undecidedCount > 0;
  const count = report?.createdCount ?? 0;
  const idleLabel = t(report && !isUndecided ? 'imports.nothingToImport' : 'imports.import');
  return (
    <ScreenFooter>
      <ConnectionBanner text={t('imports.needsConnection')} />
      {isChecking && <UploadProgress fraction={uploadFraction} busyText={t('imports.checking')} />}
      {isOnline && Boolean(error) && (
        <Banner
          tone="red"
          icon="alert-circle"
          text={describeError(error)}
          action={{ label: t('common.retry'), onPress: fileImport.retryPreview }}
        />
      )}
      {isUndecided && !isChecking && (
        <Text variant="meta" color="amber">
          {t('imports.undecidedRows', { count: report.undecidedCount })}
        </Text>
      )}
      <Button
        label={count > 0 && !isUndecided ? t(`imports.entities.${entity}.confirm`, { count }) : idleLabel}
        isDisabled={count === 0 || isUndecided || isChecking || Boolean(error) || !isOnline}
        onPress={fileImport.startImport}
      />
    </ScreenFooter>
  );
}

export function ImportPreview({ entity, layout, fileImport }: ImportPreviewProps) {
  const { t } = useTranslation();
  const { report, choices, changeChoices } = fileImport;
  const cardProps = { choices, onChange: changeChoices };
  const missingFields = layout.missingFields.map((field) => t(`imports.fields.${field}`)).join(', ');
  return (
    <>
      <ScrollContent>
        {report ? (
          <CountsCard report={report} />
        ) : (
          <Banner
            tone="amber"
            icon="help-circle"
            text={t('imports.missingColumns', { fields: missingFields })}
          />
        )}
        {report?.questions.map((question) => (
          <QuestionCard
            key={question.header}
            question={question}
            answer={choices.formats?.[question.header] ?? null}
            onAnswer={(format) =>
              changeChoices({ formats: { ...choices.formats, [question.header]: format } })
            }
          />
        ))}
        {report?.unmatched.map((group) => (
          <UnmatchedCard key={group.kind} group={group} {...cardProps} />
        ))}
        <ColumnsCard layout={layout} {...cardProps} />
        {report && <DefaultsCard entity={entity} {...cardProps} />}
        {report && <RowErrorsCard report={report} />}
      </ScrollContent>
      <PreviewFooter entity={entity} fileImport={fileImport} />
    </>
  );
}
