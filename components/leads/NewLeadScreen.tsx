import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { FormScreen } from '@/components/form/FormScreen';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useRecordWriter } from '@/hooks/useRecordWriter';

import { LeadFields, useLeadForm } from './LeadFields';

export function NewLeadScreen() {
  const { t } = useTranslation();
  const { createRecord } = useRecordWriter();
  const form = useLeadForm();
  const [savedNames, setSavedNames] = useState<string[]>([]);
  const saveAndAddAnother = useFormSubmit(form, async (values) => {
    await createRecord('leads', values);
    setSavedNames((names) => [...names, values.name]);
  });

  // react-hook-form sets its submit state after the handler, so the reset must come later.
  const { reset, setFocus } = form;
  useEffect(() => {
    if (savedNames.length === 0) return;
    reset(undefined, { keepFieldsRef: true });
    setFocus('name');
  }, [savedNames, reset, setFocus]);

  return (
    <FormScreen
      title={t('leads.new')}
      // A snackbar would be hidden by the keyboard, which stays open between leads.
      subtitle={
        savedNames.length > 0
          ? t('leads.form.saved', { name: savedNames.at(-1), count: savedNames.length })
          : undefined
      }
      form={form}
      onSave={(values) => createRecord('leads', values)}
      onSaved={(id) => router.replace(`/leads/${id}`)}
      secondaryButton={
        <Button
          variant="secondary"
          label={t('leads.form.saveAndAddAnother')}
          onPress={saveAndAddAnother.run}
          className="flex-[2]"
        />
      }
    >
      <LeadFields form={form} />
    </FormScreen>
  );
}
