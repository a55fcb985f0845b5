import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/detail/DetailRow';
import { useFormat } from '@/hooks/useFormat';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useCachedRecord, useIsTruncated, useUserName } from '@/hooks/useRecords';
import type { Activity } from '@/services/api/types';

interface ParentRowProps {
  entity: 'customers' | 'leads' | 'opportunities';
  id: string | null;
  name: string | null | undefined;
}

// The hero's two lines hold about this many characters on the narrowest phone.
const MAX_HERO_SUBJECT_LENGTH = 30;

const PARENT_ICONS = {
  customers: 'business-outline',
  leads: 'person-add-outline',
  opportunities: 'wallet-outline',
} as const;

/** A link, unless the record is known to be out of the user's reach. */
function ParentRow({ entity, id, name }: ParentRowProps) {
  const { t } = useTranslation();
  const isCached = useCachedRecord(entity, id) !== undefined;
  const isTruncated = useIsTruncated(entity);
  const canOpen = id !== null && (isCached || isTruncated);
  return (
    <DetailRow
      icon={PARENT_ICONS[entity]}
      label={t(`labels.entity.${entity}`)}
      value={name ?? (canOpen ? t('activities.open') : null)}
      onPress={canOpen ? () => router.push(`/${entity}/${id}`) : undefined}
    />
  );
}

/** What it takes to carry out a planned activity: the number to call, or the address to go to. */
function DestinationRow({ activity: { type, customerId, leadId } }: { activity: Activity }) {
  const { t } = useTranslation();
  const { openDialer, openMaps } = useOpenLink();
  const customer = useCachedRecord('customers', customerId);
  const phone = useCachedRecord('leads', leadId)?.phone || customer?.phone;
  if (type === 'call' && phone) {
    return (
      <DetailRow
        icon="call-outline"
        label={t('fields.phone')}
        value={phone}
        onPress={() => void openDialer(phone)}
      />
    );
  }
  if (!customer || (type !== 'visit' && type !== 'meeting')) return null;
  return (
    <DetailRow
      icon="navigate-outline"
      label={t('fields.address')}
      value={customer.address}
      onPress={() => void openMaps(customer.address)}
    />
  );
}

export function ActivityDetailsCard({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { subject, done, checkInAt, customerId, opportunityId } = activity;
  const opportunity = useCachedRecord('opportunities', opportunityId);
  const ownerName = useUserName(activity.ownerId);
  return (
    <Card title={t('activities.details')}>
      {subject.length > MAX_HERO_SUBJECT_LENGTH && (
        <DetailRow icon="text-outline" label={t('fields.subject')} value={subject} />
      )}
      <DetailRow icon="document-text-outline" label={t('fields.notes')} value={activity.notes} />
      <DetailRow
        icon="time-outline"
        label={t('visits.checkedIn')}
        value={checkInAt && formatDateTime(checkInAt)}
      />
      <ParentRow entity="customers" id={customerId} name={activity.customerName} />
      <ParentRow entity="opportunities" id={opportunityId} name={opportunity?.title} />
      <ParentRow entity="leads" id={activity.leadId} name={activity.leadName} />
      {!done && !checkInAt && <DestinationRow activity={activity} />}
      <DetailRow icon="person-outline" label={t('fields.ownerId')} value={ownerName} />
    </Card>
  );
}
