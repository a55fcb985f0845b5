import { useTranslation } from 'react-i18next';

import { Card, Divider, SectionHeader } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/hooks/useFormat';
import type { Opportunity } from '@/services/api/types';
import { computeSubtotal, formatQuantity } from '@/utils/lineItems';

export function LineItemsCard({
  opportunity: { lineItems, amount, currency },
}: {
  opportunity: Opportunity;
}) {
  const { t } = useTranslation();
  const { locale, formatMoney } = useFormat();
  if (lineItems.length === 0) return null;
  return (
    <Card title={t('fields.lineItems')}>
      {lineItems.map((line, index) => (
        <Row
          key={index}
          title={line.name}
          subtitle={`${formatQuantity(line.quantity, locale)} × ${formatMoney(line.unitPrice, currency)}`}
          trailing={<Text variant="label">{formatMoney(computeSubtotal(line, currency), currency)}</Text>}
        />
      ))}
      <Divider />
      <SectionHeader
        title={t('opportunities.form.total')}
        action={<Text variant="section">{formatMoney(amount ?? 0, currency)}</Text>}
      />
    </Card>
  );
}
