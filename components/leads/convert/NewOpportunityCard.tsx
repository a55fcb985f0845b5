import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { DateField, MoneyField, TextField } from '@/components/form/fields';
import { Toggle } from '@/components/form/Toggle';
import { useCompany } from '@/hooks/useRecords';
import type { Stage } from '@/services/api/types';

import type { ConversionControl } from './conversionSchema';

interface NewOpportunityCardProps {
  control: ConversionControl;
  firstStage: Stage;
  isEnabled: boolean;
  onToggle: (isEnabled: boolean) => void;
}

export function NewOpportunityCard({ control, firstStage, isEnabled, onToggle }: NewOpportunityCardProps) {
  const { t } = useTranslation();
  const { currency } = useCompany();
  if (firstStage.requiredFields.includes('lineItems')) {
    return (
      <Card>
        <Text color="muted">{t('leads.convert.needsProducts', { stage: firstStage.name })}</Text>
      </Card>
    );
  }
  return (
    <Card>
      <Toggle
        label={t('leads.convert.createOpportunity')}
        hint={t('leads.convert.startsIn', { stage: firstStage.name })}
        value={isEnabled}
        onChange={onToggle}
      />
      {isEnabled && (
        <>
          <TextField control={control} name="opportunity.title" label={t('fields.title')} />
          <MoneyField
            control={control}
            name="opportunity.amount"
            label={t('fields.amount')}
            currency={currency}
          />
          <DateField
            control={control}
            name="opportunity.expectedClose"
            mode="date"
            label={t('fields.expectedClose')}
          />
        </>
      )}
    </Card>
  );
}
