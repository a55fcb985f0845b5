import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Hero } from '@/components/common/Hero';
import { IconButton } from '@/components/common/IconButton';
import { RoleGuard } from '@/components/common/RoleGuard';
import { Screen } from '@/components/common/Screen';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { UnknownRouteScreen } from '@/components/navigation/UnknownRouteScreen';
import { useFileImport } from '@/hooks/useFileImport';
import type { ImportEntity } from '@/services/api/filesApi';
import { isImportEntity } from '@/utils/imports';

import { ImportPreview } from './ImportPreview';
import { BusyStep, FailureStep, PickFileStep, ResultStep } from './ImportSteps';

function EntityImport({ entity }: { entity: ImportEntity }) {
  const { t } = useTranslation();
  const fileImport = useFileImport(entity);
  const { file, layout, report, result, choices, isChecking, isImporting } = fileImport;
  const stepProps = { entity, fileImport };
  const isEditable = !result && !isImporting;
  const hasChoices = choices.resolutions.length > 0 || Object.keys(choices.mapping).length > 0;

  function renderStep() {
    if (!file) return <PickFileStep {...stepProps} />;
    if (result) return <ResultStep {...stepProps} result={result} />;
    if (layout && !isImporting) return <ImportPreview {...stepProps} layout={layout} />;
    return isChecking || isImporting ? <BusyStep {...stepProps} /> : <FailureStep {...stepProps} />;
  }

  return (
    <Screen>
      <Hero
        title={t(`imports.entities.${entity}.title`)}
        subtitle={
          file && report ? `${file.name} · ${t('imports.rowCount', { count: report.rowCount })}` : file?.name
        }
        actions={
          layout &&
          isEditable && (
            <IconButton
              variant="hero"
              icon="folder-open-outline"
              label={t('imports.pickAnotherFile')}
              onPress={fileImport.pickFile}
            />
          )
        }
      />
      {renderStep()}
      <DiscardGuard hasUnsavedInput={isEditable && hasChoices} />
    </Screen>
  );
}

export function ImportScreen() {
  const { entity } = useLocalSearchParams<{ entity: string }>();
  if (!isImportEntity(entity)) return <UnknownRouteScreen />;
  const screen = <EntityImport key={entity} entity={entity} />;
  return entity === 'leads' ? screen : <RoleGuard minimumRole="admin">{screen}</RoleGuard>;
}
