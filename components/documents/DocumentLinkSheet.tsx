import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { TextField } from '@/components/form/fields';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { buildRequiredText } from '@/utils/validation';

const MAX_TITLE_LENGTH = 255;
const MAX_URL_LENGTH = 2000;

const LINK_SCHEMA = z.object({
  url: buildRequiredText(MAX_URL_LENGTH).check(z.regex(/^https:\/\/[^\s/?#]+\S*$/i, 'invalid_link')),
  title: buildRequiredText(MAX_TITLE_LENGTH),
});

export interface DocumentParent {
  customerId: string;
  opportunityId?: string;
}

export function DocumentLinkSheet({ onClose, ...parent }: DocumentParent & { onClose: () => void }) {
  const { t } = useTranslation();
  const { createRecord } = useRecordWriter();
  const form = useForm({ resolver: zodResolver(LINK_SCHEMA), defaultValues: { url: '', title: '' } });
  const submission = useFormSubmit(form, (values) =>
    createRecord('documents', { ...parent, ...values }).then(onClose),
  );
  return (
    <Sheet
      title={t('customers.documents.paste')}
      icon="link"
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="url"
        kind="url"
        label={t('fields.url')}
        placeholder="https://"
        onNext={() => form.setFocus('title')}
      />
      <TextField control={form.control} name="title" label={t('fields.title')} />
      <SheetActions label={t('common.save')} onPress={submission.run} onCancel={onClose} />
    </Sheet>
  );
}
