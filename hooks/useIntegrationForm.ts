import { useEffect, useState } from 'react';
import { useForm, useFormState, type UseFormReturn } from 'react-hook-form';

import { useWorkspace } from '@/context/WorkspaceContext';
import { ApiError, hasStatus } from '@/services/api/ApiError';
import type { ConnectionTest, Integration } from '@/services/api/integrationsApi';
import { buildConfigUpdate, buildFormSettings, type Settings } from '@/utils/integrationSettings';

import { useIntegrationWrite } from './useIntegrations';

export interface IntegrationValues {
  enabled: boolean;
  config: Settings;
}

interface IntegrationFormState {
  form: UseFormReturn<IntegrationValues>;
  /** True when another admin has saved since the user began to type. */
  hasConflict: boolean;
  save(values: IntegrationValues): Promise<Integration>;
  /** The server tests the stored settings, so this saves first. */
  saveAndTest(values: IntegrationValues): Promise<ConnectionTest>;
  discardEdits(): void;
}

function buildValues(integration: Integration): IntegrationValues {
  return { enabled: integration.enabled, config: buildFormSettings(integration) };
}

/** The refusal that enabling the integration would get, which the form shows under each field. */
function createMissingSettingsError(detail: string, settingNames: string[]): ApiError {
  const fieldErrors = Object.fromEntries(settingNames.map((name) => [`config.${name}`, 'required']));
  return new ApiError(422, { code: 'validation_failed', detail, fieldErrors });
}

export function useIntegrationForm(integration: Integration): IntegrationFormState {
  const { kind } = integration;
  const { queryClient } = useWorkspace();
  const write = useIntegrationWrite();
  const [baseline, setBaseline] = useState(integration);
  const [conflictingVersion, setConflictingVersion] = useState<number | null>(null);
  const form = useForm({ defaultValues: buildValues(baseline) });
  const { isDirty } = useFormState({ control: form.control });

  function adopt(nextBaseline: Integration): void {
    setBaseline(nextBaseline);
    setConflictingVersion(null);
  }

  // The form may have opened on the copy that the phone had stored.
  if (!isDirty && integration.version > baseline.version) adopt(integration);
  useEffect(() => form.reset(buildValues(baseline), { keepErrors: true }), [form, baseline]);

  async function save({ enabled, config }: IntegrationValues): Promise<Integration> {
    const body = {
      enabled,
      config: buildConfigUpdate(kind, config),
      version: conflictingVersion ?? baseline.version,
    };
    try {
      return await write((api) => api.saveIntegration(kind, body));
    } catch (error) {
      if (hasStatus(error, 409)) {
        setConflictingVersion(Number(error.body.currentRecord?.version));
        await queryClient.invalidateQueries();
      }
      throw error;
    }
  }

  return {
    form,
    hasConflict: conflictingVersion !== null,
    save,
    async saveAndTest(values) {
      if (isDirty || baseline.version === 0) adopt(await save(values));
      const result = await write((api) => api.testIntegration(kind));
      if (result.missingSettings) throw createMissingSettingsError(result.message, result.missingSettings);
      return result;
    },
    discardEdits() {
      form.clearErrors();
      adopt(integration);
    },
  };
}
