import { useState } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ChipsField, TextField } from '@/components/form/fields';
import { useServices } from '@/hooks/useApp';
import type { IntegrationValues } from '@/hooks/useIntegrationForm';
import { generateSigningSecret, getSettingName, type SettingField } from '@/utils/integrationSettings';

import { SecretSheet } from './SecretSheet';

const STORED_SECRET_PLACEHOLDER = '••••••••••••';

interface SettingInputProps {
  form: UseFormReturn<IntegrationValues>;
  field: SettingField;
  hasStoredSecret: boolean;
}

function GenerateSecretButton({ onGenerate }: { onGenerate: (secret: string) => void }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const [secret, setSecret] = useState<string | null>(null);

  function generateSecret(): void {
    const newSecret = generateSigningSecret(createId);
    setSecret(newSecret);
    onGenerate(newSecret);
  }

  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon="key-outline"
        label={t('integrations.generateSecret')}
        onPress={generateSecret}
        className="self-start"
      />
      {secret && (
        <SecretSheet
          title={t('integrations.settings.signingSecret.label')}
          prompt={t('integrations.secretPrompt')}
          secret={secret}
          onClose={() => setSecret(null)}
        />
      )}
    </>
  );
}

/** Names the text that says what a valid value looks like, since the server only answers `invalid`. */
function getFormatName({ id, input }: SettingField) {
  if (id === 'imapHost' || id === 'composeTemplate') return id;
  return input === 'url' || input === 'email' || input === 'integer' ? input : null;
}

export function SettingInput({ form, field, hasStoredSecret }: SettingInputProps) {
  const { t } = useTranslation();
  const { control } = form;
  const settingName = getSettingName(field);
  const name = `config.${settingName}` as const;
  const errorCode = useFormState({ control, name }).errors.config?.[settingName]?.message;
  const label = t(`integrations.settings.${field.id}.label`);
  const hint = t(`integrations.settings.${field.id}.hint`);

  if (Array.isArray(field.input)) {
    const options = field.input.map((value) => ({ value, label: t(`integrations.choices.${value}`) }));
    return <ChipsField {...{ control, name, label, hint, options }} />;
  }
  const formatName = errorCode === 'invalid' && getFormatName(field);
  return (
    <>
      <TextField
        {...{ control, name, label }}
        kind={field.input}
        hint={hasStoredSecret ? t('integrations.secretSaved') : hint}
        placeholder={hasStoredSecret ? STORED_SECRET_PLACEHOLDER : undefined}
        errorText={formatName ? t(`integrations.invalid.${formatName}`) : undefined}
      />
      {field.id === 'signingSecret' && (
        <GenerateSecretButton
          onGenerate={(secret) => form.setValue(name, secret, { shouldDirty: true, shouldValidate: true })}
        />
      )}
    </>
  );
}
