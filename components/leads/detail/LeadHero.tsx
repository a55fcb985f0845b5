import { useTranslation } from 'react-i18next';

import { Chevrons } from '@/components/common/Chevrons';
import { Hero } from '@/components/common/Hero';
import { IconButton } from '@/components/common/IconButton';
import { QuickActions } from '@/components/detail/HeroDetails';
import { buildLeadTarget, useCall } from '@/hooks/useCall';
import { useOpenLink } from '@/hooks/useOpenLink';
import type { Lead } from '@/services/api/types';
import { OPEN_LEAD_STATUSES, type LeadStatus } from '@/utils/leads';

export function LeadHero({ lead, onOpenMenu }: { lead: Lead; onOpenMenu: () => void }) {
  const { t } = useTranslation();
  const startCall = useCall();
  const { openMessages, openMail } = useOpenLink();
  const { phone, email, status } = lead;
  const statuses: LeadStatus[] = [...OPEN_LEAD_STATUSES, status === 'disqualified' ? status : 'converted'];
  return (
    <Hero
      title={lead.name}
      subtitle={lead.company}
      actions={
        <IconButton
          variant="hero"
          icon="ellipsis-horizontal"
          label={t('common.moreActions')}
          onPress={onOpenMenu}
        />
      }
    >
      <Chevrons
        items={statuses.map((value) => ({ value, label: t(`labels.leadStatus.${value}`) }))}
        selectedValue={status}
      />
      {(phone !== '' || email !== '') && (
        <QuickActions
          actions={[
            phone !== '' && {
              label: t('common.call'),
              icon: 'call-outline',
              onPress: () => startCall(phone, buildLeadTarget(lead)),
            },
            phone !== '' && {
              label: t('common.message'),
              icon: 'chatbubble-outline',
              onPress: () => void openMessages(phone),
            },
            email !== '' && {
              label: t('common.email'),
              icon: 'mail-outline',
              onPress: () => void openMail(email),
            },
          ]}
        />
      )}
    </Hero>
  );
}
