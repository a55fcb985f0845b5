import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { Avatar } from '@/components/common/Avatar';
import { Banner } from '@/components/common/Banner';
import { IconSquare } from '@/components/common/IconSquare';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useApp';
import { useIntegrationFeatures } from '@/hooks/useIntegrations';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useRecordList } from '@/hooks/useRecordList';
import type { Contact, Opportunity } from '@/services/api/types';
import { buildMailtoUrl } from '@/utils/mailto';
import { compareByName } from '@/utils/sorting';
import { isEmailAddress } from '@/utils/validation';

const compareContacts = compareByName('contacts');

function useRecipients(customerId: string): Contact[] {
  const filter = useCallback(
    (contact: Contact) => contact.customerId === customerId && isEmailAddress(contact.email),
    [customerId],
  );
  const serverParams = { customerId, sort: 'name' };
  return useRecordList('contacts', { filter, compare: compareContacts, serverParams }).records;
}

/** Picks a recipient, then opens the office suite's composer, or the phone's mail app without it. */
export function SendEmailSheet({ opportunity, onClose }: { opportunity: Opportunity; onClose: () => void }) {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const { openUrl } = useOpenLink();
  const isOnline = useIsOnline();
  const features = useIntegrationFeatures();
  const recipients = useRecipients(opportunity.customerId);
  const [chosenAddress, setChosenAddress] = useState('');
  const [hasFailed, setHasFailed] = useState(false);
  const isOfficeEnabled = features?.enabledKinds.includes('office') ?? true;

  const composing = useAction(async (to: string, usesOffice: boolean) => {
    setChosenAddress(to);
    const link = usesOffice
      ? await api.createComposeLink(opportunity.id, to).catch(() => null)
      : { url: buildMailtoUrl(to, opportunity.title) };
    setHasFailed(link === null);
    if (link === null) return;
    onClose();
    await openUrl(link.url);
  });

  function buildRowProps(to: string) {
    return {
      trailing: composing.isRunning && to === chosenAddress && <ActivityIndicator size={18} />,
      onPress: () => composing.run(to, isOnline && isOfficeEnabled && !hasFailed),
    };
  }

  function renderLoggingNote() {
    if (hasFailed) {
      const action = { label: t('common.retry'), onPress: () => composing.run(chosenAddress, true) };
      return (
        <Banner tone="amber" icon="warning-outline" text={t('integrations.email.failed')} action={action} />
      );
    }
    if (features?.canLogEmail === false)
      return (
        <Banner tone="slate" icon="information-circle-outline" text={t('integrations.email.notLogged')} />
      );
    if (!isOnline)
      return <Banner tone="amber" icon="cloud-offline-outline" text={t('integrations.email.offline')} />;
    return (
      features && <Banner tone="blue" icon="checkmark-done-outline" text={t('integrations.email.logged')} />
    );
  }

  return (
    <Sheet
      title={t('integrations.email.title')}
      subtitle={opportunity.title}
      icon="mail"
      tone="violet"
      onClose={onClose}
    >
      {renderLoggingNote()}
      {recipients.map(({ id, name, email }) => (
        <Row
          key={id}
          title={name}
          subtitle={email}
          leading={<Avatar name={name} />}
          {...buildRowProps(email)}
        />
      ))}
      <Row
        title={t('integrations.email.otherRecipient')}
        subtitle={t('integrations.email.otherRecipientHint')}
        leading={<IconSquare icon="at" tone="slate" />}
        {...buildRowProps('')}
      />
    </Sheet>
  );
}
