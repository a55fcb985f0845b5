import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { ToggleField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { ConnectionBanner } from '@/components/sync/ConnectionBanner';
import { useSnackbar } from '@/hooks/useApp';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useIntegrationForm, type IntegrationValues } from '@/hooks/useIntegrationForm';
import type { ConnectionTest, Integration } from '@/services/api/integrationsApi';
import { getSettingName, selectVisibleFields, SETTING_SECTIONS } from '@/utils/integrationSettings';

import { IntegrationStatus } from './IntegrationStatus';
import { SettingInput } from './SettingInput';

function SettingCards({
  form,
  integration,
}: {
  form: UseFormReturn<IntegrationValues>;
  integration: Integration;
}) {
  const { t } = useTranslation();
  const settings = useWatch({ control: form.control, name: 'config' });
  return SETTING_SECTIONS[integration.kind].map((section) => (
    <Card key={section.id} title={t(`integrations.sections.${section.id}`)}>
      {selectVisibleFields(section.fields, settings).map((field) => (
        <SettingInput
          key={field.id}
          form={form}
          field={field}
          hasStoredSecret={integration.storedSecrets.includes(getSettingName(field))}
        />
      ))}
    </Card>
  ));
}

function TestResultSheet({ result, onClose }: { result: ConnectionTest; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(result.ok ? 'integrations.testPassed' : 'integrations.testFailed')}
      subtitle={t('integrations.saved')}
      icon={result.ok ? 'checkmark' : 'alert'}
      tone={result.ok ? 'green' : 'red'}
      onClose={onClose}
    >
      <Text selectable>{result.message}</Text>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

export function IntegrationForm({ integration }: { integration: Integration }) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const { form, hasConflict, save, saveAndTest, discardEdits } = useIntegrationForm(integration);
  const [testResult, setTestResult] = useState<ConnectionTest | null>(null);
  const testing = useFormSubmit(form, async (values) => setTestResult(await saveAndTest(values)));
  const { kind } = integration;

  return (
    <FormScreen
      title={t(`integrations.kinds.${kind}.title`)}
      subtitle={t(`integrations.kinds.${kind}.summary`)}
      form={form}
      onSave={(values) => save(values).then(() => showMessage(t('integrations.saved')))}
      secondaryButton={
        <Button
          variant="secondary"
          label={t('integrations.testConnection')}
          isLoading={testing.isRunning}
          onPress={testing.run}
        />
      }
    >
      <ConnectionBanner />
      {hasConflict && (
        <Banner
          tone="red"
          icon="git-compare-outline"
          lead={`${t('errors.errorCodes.version_conflict')}.`}
          text={t('integrations.conflict')}
          action={{ label: t('sync.useTheirs'), onPress: discardEdits }}
        />
      )}
      <Card>
        <ToggleField
          control={form.control}
          name="enabled"
          label={t('integrations.turnOn')}
          hint={t(`integrations.kinds.${kind}.effect`)}
        />
        <IntegrationStatus integration={integration} hasMessage />
      </Card>
      <SettingCards form={form} integration={integration} />
      {testResult && <TestResultSheet result={testResult} onClose={() => setTestResult(null)} />}
    </FormScreen>
  );
}
