import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { TextField } from '@/components/form/fields';
import { useServices } from '@/hooks/useApp';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { isRefusal } from '@/services/api/ApiError';
import { buildRequiredText } from '@/utils/validation';

const COMPANY_SCHEMA = z.object({ slug: buildRequiredText().check(z.toLowerCase()) });

/** Asks which company to sign in to, on a server that holds several. */
export function CompanySheet({
  onChoose,
  onClose,
}: {
  onChoose: (slug: string) => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { createApi } = useServices();
  const form = useForm({ resolver: zodResolver(COMPANY_SCHEMA), defaultValues: { slug: '' } });
  const submission = useFormSubmit(form, async ({ slug }) => {
    try {
      await createApi({ token: null }).findCompany(slug);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      return form.setError('slug', { message: 'unknown_company' }, { shouldFocus: true });
    }
    onClose();
    onChoose(slug);
  });
  return (
    <Sheet title={t('session.companyTitle')} icon="business" onClose={onClose}>
      <TextField
        control={form.control}
        name="slug"
        kind="code"
        label={t('session.company')}
        hint={t('session.companyHint')}
        onSubmitEditing={() => submission.run()}
      />
      <SheetActions
        label={t('session.continue')}
        isLoading={submission.isRunning}
        onPress={submission.run}
        onCancel={onClose}
      />
    </Sheet>
  );
}
