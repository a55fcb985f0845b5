import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useCachedRecord, useCompany, useCurrentUser, useUserName } from '@/hooks/useRecords';
import type { Opportunity } from '@/services/api/types';
import { countStaleDays, isCloseDatePassed } from '@/utils/opportunityFilters';
import { canEditOpportunity, isResultLocked } from '@/utils/stageRules';

/** What needs attention, and why the user cannot change the opportunity. */
export function OpportunityBanners({ opportunity }: { opportunity: Opportunity }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { timeZone } = useCompany();
  const name = useUserName(opportunity.ownerId);
  const count = countStaleDays(opportunity, useCachedRecord('stages', opportunity.stageId), timeZone);
  const canEdit = canEditOpportunity(user, opportunity);
  return (
    <>
      {!canEdit && (
        <Banner tone="slate" icon="lock-closed-outline" text={t('opportunities.detail.readOnly', { name })} />
      )}
      {canEdit && isResultLocked(user, opportunity, timeZone) && (
        <Banner tone="slate" icon="lock-closed-outline" text={t('opportunities.detail.locked')} />
      )}
      {isCloseDatePassed(opportunity, timeZone) && (
        <Banner tone="red" icon="calendar-outline" text={t('opportunities.detail.closeDatePassed')} />
      )}
      {count !== null && (
        <Banner tone="amber" icon="time-outline" text={t('opportunities.card.stale', { count })} />
      )}
    </>
  );
}
