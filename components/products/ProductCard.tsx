import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { IconSquare } from '@/components/common/IconSquare';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { useFormat } from '@/hooks/useFormat';
import type { Product } from '@/services/api/types';

export const ProductCard = memo(function ProductCard({ product }: { product: Product }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { id, name, code, unitPrice, currency, active } = product;
  return (
    <Card onPress={() => router.push(`/products/${id}`)}>
      <Row
        title={name}
        subtitle={code}
        leading={<IconSquare icon="cube" tone={active ? 'amber' : 'slate'} />}
        trailing={
          <>
            <Text variant="cardTitle" color={active ? 'text' : 'muted'}>
              {formatMoney(unitPrice, currency)}
            </Text>
            <SyncBadge recordId={id}>
              {!active && <Pill tone="slate" label={t('products.inactive')} />}
            </SyncBadge>
          </>
        }
      />
    </Card>
  );
});
