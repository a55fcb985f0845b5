import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card, Divider } from '@/components/common/Card';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Hero } from '@/components/common/Hero';
import { IconButton } from '@/components/common/IconButton';
import { IconSquare } from '@/components/common/IconSquare';
import { Screen, ScreenFooter, ScrollContent } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { DetailRow } from '@/components/detail/DetailRow';
import { RecordLoader } from '@/components/detail/RecordLoader';
import { RecordSyncBanner } from '@/components/sync/SyncBanners';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useHasManagerRights } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import type { Product } from '@/services/api/types';

// The hero may cut off a longer name.
const MAX_HERO_NAME_LENGTH = 32;

function ActivationFooter({ product }: { product: Product }) {
  const { t } = useTranslation();
  const { updateRecord } = useRecordWriter();
  const [isConfirming, setIsConfirming] = useState(false);
  const reactivation = useAction(() => updateRecord('products', product, { active: true }));
  return (
    <ScreenFooter>
      {product.active ? (
        <Button
          variant="dangerOutline"
          label={t('products.deactivate')}
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <Button label={t('products.reactivate')} onPress={reactivation.run} />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('products.deactivateTitle')}
          message={t('products.deactivateMessage')}
          confirmLabel={t('products.deactivate')}
          onConfirm={() => updateRecord('products', product, { active: false })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenFooter>
  );
}

function ProductDetails({ product }: { product: Product }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const canEdit = useHasManagerRights();
  const openForm = () => router.push(`/products/${product.id}/edit`);
  return (
    <Screen>
      <Hero
        title={product.name}
        subtitle={t('labels.entity.products')}
        actions={
          canEdit && (
            <IconButton variant="hero" icon="create-outline" label={t('common.edit')} onPress={openForm} />
          )
        }
      />
      <ScrollContent>
        <RecordSyncBanner recordId={product.id} />
        {!product.active && (
          <Banner tone="slate" icon="archive-outline" text={t('products.inactiveNotice')} />
        )}
        <Card>
          <View className="flex-row flex-wrap items-center gap-3">
            <IconSquare icon="cube" tone={product.active ? 'amber' : 'slate'} size={52} />
            <View className="max-w-full">
              <Text variant="meta" color="muted">
                {t('fields.unitPrice')}
              </Text>
              <Text variant="title">{formatMoney(product.unitPrice, product.currency)}</Text>
            </View>
          </View>
          <Divider />
          {product.name.length > MAX_HERO_NAME_LENGTH && (
            <DetailRow icon="pricetag-outline" label={t('fields.name')} value={product.name} />
          )}
          <DetailRow icon="barcode-outline" label={t('fields.code')} value={product.code} />
          <DetailRow
            icon="document-text-outline"
            label={t('fields.description')}
            value={product.description}
          />
        </Card>
      </ScrollContent>
      {canEdit && <ActivationFooter product={product} />}
    </Screen>
  );
}

export function ProductScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader entity="products" id={id}>
      {(product) => <ProductDetails product={product} />}
    </RecordLoader>
  );
}
