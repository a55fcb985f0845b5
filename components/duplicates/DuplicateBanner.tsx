import { router, type Href } from 'expo-router';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';

interface DuplicateBannerProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  description: string;
  href: Href;
}

/** Links a form to an existing record that matches its values. */
export function DuplicateBanner<Values extends FieldValues, Output>({
  control,
  description,
  href,
}: DuplicateBannerProps<Values, Output>) {
  const { t } = useTranslation();
  // The record that was just saved matches its own form until the screen changes.
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control });
  if (isSubmitting || isSubmitSuccessful) return null;
  return (
    <Banner
      tone="amber"
      icon="copy-outline"
      lead={t('leads.form.duplicate')}
      text={description}
      action={{ label: t('leads.form.view'), onPress: () => router.push(href) }}
    />
  );
}
