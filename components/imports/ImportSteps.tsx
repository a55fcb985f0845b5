/** What the import screen shows before and after the preview. */
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card, Divider } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { IconSquare } from '@/components/common/IconSquare';
import { Row } from '@/components/common/Row';
import { ScreenFooter, ScrollContent } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { ConnectionBanner } from '@/components/sync/ConnectionBanner';
import { useIsOnline } from '@/hooks/useApp';
import { useErrorText } from '@/hooks/useErrorText';
import type { FileImport } from '@/hooks/useFileImport';
import { ApiError, isRefusal } from '@/services/api/ApiError';
import type { ImportEntity, ImportReport } from '@/services/api/filesApi';

import { ENTITY_STYLES } from './entityStyles';
import { CountsCard, RowErrorsCard } from './ReportCards';
import { UploadProgress } from './UploadProgress';

const GUIDE_ICONS = { required: 'checkmark-circle', optional: 'add-circle', duplicates: 'copy' } as const;
const GUIDE_TOPICS = ['required', 'optional', 'duplicates'] as const;

interface StepProps {
  entity: ImportEntity;
  fileImport: FileImport;
}

export function PickFileStep({ entity, fileImport }: StepProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      <ScrollContent>
        <ConnectionBanner text={t('imports.needsConnection')} />
        <View className="-mb-2 -mt-10">
          <EmptyState
            {...ENTITY_STYLES[entity]}
            title={t('imports.pickTitle')}
            prompt={t('imports.pickPrompt')}
          />
        </View>
        <Card>
          {GUIDE_TOPICS.map((topic, index) => (
            <View key={topic} className="gap-2.5">
              {index > 0 && <Divider />}
              <Row
                title={t(`imports.guide.${topic}`)}
                subtitle={t(`imports.entities.${entity}.${topic}`)}
                subtitleLines={6}
                leading={
                  <IconSquare icon={GUIDE_ICONS[topic]} tone={topic === 'required' ? 'green' : 'slate'} />
                }
              />
            </View>
          ))}
        </Card>
      </ScrollContent>
      <ScreenFooter>
        <Button
          icon="folder-open-outline"
          label={t('imports.pickFile')}
          isDisabled={!isOnline}
          onPress={fileImport.pickFile}
        />
      </ScreenFooter>
    </>
  );
}

export function BusyStep({
  fileImport: { file, uploadFraction, isImporting },
}: Pick<StepProps, 'fileImport'>) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <Card>
        <Row
          title={file?.name ?? ''}
          subtitle={t(isImporting ? 'imports.importingHint' : 'imports.checkingHint')}
          subtitleLines={3}
          leading={<IconSquare icon="document-text" tone="blue" />}
        />
        <UploadProgress
          fraction={uploadFraction}
          busyText={t(isImporting ? 'imports.importing' : 'imports.checking')}
        />
      </Card>
    </ScrollContent>
  );
}

export function FailureStep({
  fileImport: { error, pickFile, retryPreview },
}: Pick<StepProps, 'fileImport'>) {
  const { t } = useTranslation();
  const message = useErrorText().describeError(error);
  const rowNumber = error instanceof ApiError ? error.body.rowNumber : undefined;
  const prompt = typeof rowNumber === 'number' ? `${t('imports.row', { rowNumber })}: ${message}` : message;
  return (
    <ScrollContent>
      {isRefusal(error) ? (
        <EmptyState
          icon="document"
          tone="red"
          title={t('imports.refusedTitle')}
          prompt={prompt}
          action={{ label: t('imports.pickAnotherFile'), icon: 'folder-open-outline', onPress: pickFile }}
        />
      ) : (
        <EmptyState
          icon="cloud-offline"
          tone="amber"
          title={t('imports.uploadFailedTitle')}
          prompt={prompt}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: retryPreview }}
        />
      )}
    </ScrollContent>
  );
}

export function ResultStep({ entity, fileImport, result }: StepProps & { result: ImportReport }) {
  const { t } = useTranslation();
  return (
    <>
      <ScrollContent>
        <View role="alert" className="items-center gap-2.5 px-6 pb-4 pt-6">
          <IconSquare icon="checkmark-circle" tone="green" size={76} />
          <Text variant="heading" role="heading" className="mt-1 text-center">
            {t(`imports.entities.${entity}.done`, { count: result.createdCount })}
          </Text>
        </View>
        <CountsCard report={result} isImported />
        <RowErrorsCard report={result} />
      </ScrollContent>
      <ScreenFooter>
        <Button
          label={t(`imports.entities.${entity}.open`)}
          onPress={() => router.dismissTo(ENTITY_STYLES[entity].listPath)}
        />
        <Button variant="secondary" label={t('imports.importAnotherFile')} onPress={fileImport.pickFile} />
      </ScreenFooter>
    </>
  );
}
