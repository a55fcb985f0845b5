import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { IconSquare } from '@/components/common/IconSquare';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { useRecord } from '@/hooks/useRecord';
import type { Lead } from '@/services/api/types';
import { getRecordLabel } from '@/utils/records';

const ICONS = { customers: 'business', opportunities: 'wallet' } as const;

function CreatedRecordRow({ entity, id }: { entity: keyof typeof ICONS; id: string }) {
  const { t } = useTranslation();
  const { record } = useRecord(entity, id);
  const entityLabel = t(`labels.entity.${entity}`);
  return (
    <Row
      title={record ? getRecordLabel(record) : entityLabel}
      subtitle={record && entityLabel}
      leading={<IconSquare icon={ICONS[entity]} tone={entity === 'customers' ? 'green' : 'violet'} />}
      hasChevron
      onPress={() => router.push(`/${entity}/${id}`)}
    />
  );
}

/** Links a converted lead to what it became. */
export function ConversionCard({ lead: { convertedCustomerId, convertedOpportunityId } }: { lead: Lead }) {
  const { t } = useTranslation();
  return (
    <Card title={t('leads.detail.convertedTo')}>
      {convertedCustomerId && <CreatedRecordRow entity="customers" id={convertedCustomerId} />}
      {convertedOpportunityId && <CreatedRecordRow entity="opportunities" id={convertedOpportunityId} />}
      <Text variant="meta" color="muted">
        {t(convertedCustomerId ? 'leads.detail.readOnly' : 'leads.detail.customerDeleted')}
      </Text>
    </Card>
  );
}
