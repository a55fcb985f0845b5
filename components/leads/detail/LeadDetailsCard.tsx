import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { LinkButton } from '@/components/common/LinkButton';
import { DetailRow } from '@/components/detail/DetailRow';
import { useFormat } from '@/hooks/useFormat';
import { useUserName } from '@/hooks/useRecords';
import type { Lead } from '@/services/api/types';
import { joinParts } from '@/utils/text';

export function LeadDetailsCard({ lead }: { lead: Lead }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const ownerName = useUserName(lead.ownerId);
  return (
    <Card
      title={t('leads.detail.title')}
      action={
        lead.status !== 'converted' && (
          <LinkButton label={t('common.edit')} onPress={() => router.push(`/leads/${lead.id}/edit`)} />
        )
      }
    >
      <DetailRow icon="call-outline" label={t('fields.phone')} value={lead.phone} />
      <DetailRow icon="mail-outline" label={t('fields.email')} value={lead.email} />
      <DetailRow icon="document-text-outline" label={t('fields.notes')} value={lead.notes} />
      <DetailRow icon="person-outline" label={t('fields.ownerId')} value={ownerName} />
      <DetailRow
        icon="download-outline"
        label={t('leads.detail.added')}
        value={joinParts(formatDay(lead.createdAt), t(`leads.source.${lead.source}`))}
      />
    </Card>
  );
}
