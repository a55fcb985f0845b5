import { useTranslation } from 'react-i18next';

import type { Option } from './useOptions';
import type { Customer } from '@/services/api/types';

export const LIFECYCLES = ['prospect', 'active', 'at_risk', 'churned'] as const;

export function useLifecycleOptions(): Option<Customer['lifecycle']>[] {
  const { t } = useTranslation();
  return LIFECYCLES.map((value) => ({ value, label: t(`labels.lifecycle.${value}`) }));
}
