import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityRow } from '@/components/activities/ActivityRow';
import { Card } from '@/components/common/Card';
import { ScrollContent } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { DocumentsCard } from '@/components/documents/DocumentsCard';
import { useRecordList } from '@/hooks/useRecordList';
import type { Activity } from '@/services/api/types';

// The Activities tab has the rest.
const MAX_EMAIL_COUNT = 30;

export function DocumentsTab({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const filter = useCallback(
    (activity: Activity) => activity.customerId === customerId && activity.type === 'email' && activity.done,
    [customerId],
  );
  const emails = useRecordList('activities', {
    filter,
    serverParams: { customerId, type: ['email'], done: true },
  }).records;
  return (
    <ScrollContent>
      <DocumentsCard customerId={customerId} />
      <Card title={t('customers.documents.emails')}>
        {emails.length === 0 && <Text color="muted">{t('customers.documents.noEmails')}</Text>}
        {emails.slice(0, MAX_EMAIL_COUNT).map((email) => (
          <ActivityRow key={email.id} activity={email} />
        ))}
      </Card>
    </ScrollContent>
  );
}
