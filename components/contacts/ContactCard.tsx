import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Card, CardFooter } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { useCall } from '@/hooks/useCall';
import { useOpenLink } from '@/hooks/useOpenLink';
import type { Contact } from '@/services/api/types';
import { joinParts } from '@/utils/text';

export const ContactCard = memo(function ContactCard({
  contact,
  customerName,
}: {
  contact: Contact;
  customerName: string;
}) {
  const { t } = useTranslation();
  const startCall = useCall();
  const { openMail } = useOpenLink();
  const { id, name, phone, email, customerId } = contact;
  return (
    <Card>
      <Row
        title={name}
        subtitle={contact.title}
        leading={<Avatar name={name} />}
        trailing={<SyncBadge recordId={id} />}
        onPress={() => router.push(`/contacts/${id}`)}
        action={
          <View className="flex-row">
            {email !== '' && (
              <IconButton
                icon="mail-outline"
                color="blue"
                label={t('customers.contacts.email', { name })}
                onPress={() => void openMail(email)}
              />
            )}
            {phone !== '' && (
              <IconButton
                icon="call-outline"
                color="blue"
                label={t('customers.contacts.call', { name })}
                onPress={() => startCall(phone, { name, description: customerName, customerId })}
              />
            )}
          </View>
        }
      />
      {Boolean(phone || email) && (
        <CardFooter icon={phone ? 'call-outline' : 'mail-outline'} text={joinParts(phone, email)} />
      )}
    </Card>
  );
});
