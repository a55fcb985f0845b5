import { useTranslation } from 'react-i18next';

import { ACTIVITY_TYPES, CALL_OUTCOMES } from '@/utils/activities';

export function useActivityOptions() {
  const { t } = useTranslation();
  return {
    typeOptions: ACTIVITY_TYPES.map((value) => ({ value, label: t(`labels.activityType.${value}`) })),
    outcomeOptions: CALL_OUTCOMES.map((value) => ({ value, label: t(`labels.callOutcome.${value}`) })),
  };
}
