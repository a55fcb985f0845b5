import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { Card, CardFooter } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { useFormat } from '@/hooks/useFormat';
import { useCachedRecord, useUserName } from '@/hooks/useRecords';
import { useStartSelection } from '@/hooks/useSelection';
import type { Customer } from '@/services/api/types';
import { LIFECYCLE_TONES } from '@/theme/tones';
import { joinParts } from '@/utils/text';

export const CustomerCard = memo(function CustomerCard({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const ownerName = useUserName(customer.ownerId);
  const territory = useCachedRecord('territories', customer.territoryId);
  const { lastContactAt, lifecycle } = customer;
  return (
    <Card
      onLongPress={useStartSelection(customer.id)}
      onPress={() => router.push(`/customers/${customer.id}`)}
    >
      <Row
        title={customer.name}
        subtitle={joinParts(customer.industry, territory?.name ?? t('customers.noTerritory'))}
        leading={<Avatar name={customer.name} />}
        trailing={<Pill tone={LIFECYCLE_TONES[lifecycle]} label={t(`labels.lifecycle.${lifecycle}`)} />}
      />
      <CardFooter
        icon="time-outline"
        text={
          lastContactAt
            ? t('customers.lastContact', { day: formatDay(lastContactAt) })
            : t('customers.noContact')
        }
        color={lifecycle === 'at_risk' ? 'amber' : undefined}
        trailing={
          <SyncBadge recordId={customer.id}>
            <Text variant="meta" color="muted" numberOfLines={1} className="max-w-[40%]">
              {ownerName}
            </Text>
          </SyncBadge>
        }
      />
    </Card>
  );
});
