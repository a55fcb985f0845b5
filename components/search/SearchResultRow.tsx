import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { IconSquare } from '@/components/common/IconSquare';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/hooks/useFormat';
import type { SearchedEntity } from '@/hooks/useGlobalSearch';
import { useCachedRecord } from '@/hooks/useRecords';
import type { Contact, Customer, Lead, Opportunity, Product, RecordOf } from '@/services/api/types';
import { LEAD_STATUS_TONES, LIFECYCLE_TONES } from '@/theme/tones';
import { pickResultDetail } from '@/utils/search';
import { joinParts } from '@/utils/text';

interface ResultProps<Item> {
  record: Item;
  query: string;
}

function CustomerRow({ record, query }: ResultProps<Customer>) {
  const { t } = useTranslation();
  return (
    <Row
      title={record.name}
      subtitle={pickResultDetail(query, record, [record.industry, record.address])}
      leading={<Avatar name={record.name} />}
      trailing={
        <Pill tone={LIFECYCLE_TONES[record.lifecycle]} label={t(`labels.lifecycle.${record.lifecycle}`)} />
      }
      onPress={() => router.push(`/customers/${record.id}`)}
    />
  );
}

function LeadRow({ record, query }: ResultProps<Lead>) {
  const { t } = useTranslation();
  return (
    <Row
      title={record.name}
      subtitle={pickResultDetail(query, record, [record.company, record.email])}
      leading={<Avatar name={record.name} />}
      trailing={
        <Pill tone={LEAD_STATUS_TONES[record.status]} label={t(`labels.leadStatus.${record.status}`)} />
      }
      onPress={() => router.push(`/leads/${record.id}`)}
    />
  );
}

function ContactRow({ record, query }: ResultProps<Contact>) {
  const customer = useCachedRecord('customers', record.customerId);
  return (
    <Row
      title={record.name}
      subtitle={joinParts(customer?.name, pickResultDetail(query, record, [record.title, record.email]))}
      leading={<Avatar name={record.name} />}
      hasChevron
      onPress={() => router.push(`/customers/${record.customerId}?tab=contacts`)}
    />
  );
}

function OpportunityRow({ record }: ResultProps<Opportunity>) {
  const { formatMoney } = useFormat();
  const stage = useCachedRecord('stages', record.stageId);
  return (
    <Row
      title={record.title}
      subtitle={joinParts(record.customerName, stage?.name)}
      leading={<IconSquare icon="wallet" tone="green" />}
      trailing={
        record.amount !== null && (
          <Text variant="cardTitle">{formatMoney(record.amount, record.currency)}</Text>
        )
      }
      onPress={() => router.push(`/opportunities/${record.id}`)}
    />
  );
}

function ProductRow({ record }: ResultProps<Product>) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <Row
      title={record.name}
      subtitle={joinParts(record.code, record.active ? '' : t('products.inactive'))}
      leading={<IconSquare icon="cube" tone="amber" />}
      trailing={<Text variant="cardTitle">{formatMoney(record.unitPrice, record.currency)}</Text>}
      onPress={() => router.push(`/products/${record.id}`)}
    />
  );
}

const ROW_BY_ENTITY: { [E in SearchedEntity]: (props: ResultProps<RecordOf<E>>) => ReactNode } = {
  customers: CustomerRow,
  leads: LeadRow,
  contacts: ContactRow,
  opportunities: OpportunityRow,
  products: ProductRow,
};

export function SearchResultRow<E extends SearchedEntity>({
  entity,
  ...props
}: ResultProps<RecordOf<E>> & { entity: E }) {
  const EntityRow: (props: ResultProps<RecordOf<E>>) => ReactNode = ROW_BY_ENTITY[entity];
  return <EntityRow {...props} />;
}
