import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { SelectField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { ConnectionBanner } from '@/components/sync/ConnectionBanner';
import { useDirectUpdate } from '@/components/sync/useDirectUpdate';
import { useIsOnline, useSnackbar } from '@/hooks/useApp';
import { useErrorText } from '@/hooks/useErrorText';
import { useFigure } from '@/hooks/useFigure';
import { useFormat } from '@/hooks/useFormat';
import { useCompany } from '@/hooks/useRecords';
import { pickChangedFields } from '@/utils/records';
import {
  buildCurrencyOptions,
  buildPhoneRegionOptions,
  buildTimeZoneOptions,
  formatTimeZone,
} from '@/utils/regionalOptions';
import { buildRequiredText } from '@/utils/validation';

const COMPANY_SCHEMA = z.object({
  name: buildRequiredText(),
  timeZone: z.string(),
  currency: z.string(),
  phoneRegion: z.string(),
});

export function CompanyScreen() {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { showMessage } = useSnackbar();
  const { describeError } = useErrorText();
  const { updateDirectly, conflictSheet } = useDirectUpdate();
  const isOnline = useIsOnline();
  // The form edits the version that it opened with.
  const [company] = useState(useCompany());
  const names = useFigure(`companyOptions:${language}`, (api) => api.getCompanyOptions(language));
  const options = useMemo(() => {
    const { currencies = {}, phoneRegions = {} } = names.data ?? {};
    return {
      timeZones: buildTimeZoneOptions(phoneRegions, company.timeZone),
      currencies: buildCurrencyOptions(currencies, company.currency),
      phoneRegions: buildPhoneRegionOptions(phoneRegions, company.phoneRegion),
    };
  }, [names.data, company]);
  const form = useForm({ resolver: zodResolver(COMPANY_SCHEMA), defaultValues: company });
  const { control } = form;
  const [timeZone, currency] = useWatch({ control, name: ['timeZone', 'currency'] });

  async function saveCompany(values: z.output<typeof COMPANY_SCHEMA>): Promise<void> {
    const changes = pickChangedFields(company, values);
    if (Object.keys(changes).length === 0) return;
    const isSaved = await updateDirectly(company.version, (api, version) =>
      api.updateCompany({ ...changes, version }),
    );
    if (isSaved) showMessage(t('admin.company.saved'));
  }

  return (
    <FormScreen title={t('admin.company.title')} form={form} onSave={saveCompany}>
      <ConnectionBanner />
      {isOnline && !names.data && names.error !== null && (
        <Banner
          tone="amber"
          icon="warning-outline"
          text={describeError(names.error)}
          action={{ label: t('common.retry'), onPress: names.refetch }}
        />
      )}
      <Card>
        <TextField
          control={control}
          name="name"
          kind="name"
          label={t('admin.company.name')}
          hint={t('admin.company.slugHint', { slug: company.slug })}
        />
      </Card>
      <Card>
        <SelectField
          control={control}
          name="timeZone"
          label={t('admin.company.timeZone')}
          hint={t('admin.company.timeZoneHint')}
          options={options.timeZones}
          fallbackLabel={formatTimeZone(company.timeZone)}
        />
        {timeZone !== company.timeZone && (
          <Banner tone="amber" icon="time-outline" text={t('admin.company.timeZoneChange')} />
        )}
        <SelectField
          control={control}
          name="currency"
          label={t('fields.currency')}
          hint={t('admin.company.currencyHint')}
          options={options.currencies}
          fallbackLabel={company.currency}
        />
        {currency !== company.currency && (
          <Banner
            tone="amber"
            icon="cash-outline"
            text={t('admin.company.currencyChange', { from: company.currency, to: currency })}
          />
        )}
        <SelectField
          control={control}
          name="phoneRegion"
          label={t('admin.company.phoneRegion')}
          hint={t('admin.company.phoneRegionHint')}
          options={options.phoneRegions}
          fallbackLabel={company.phoneRegion}
        />
      </Card>
      {conflictSheet}
    </FormScreen>
  );
}
