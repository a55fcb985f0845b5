import type { Href } from 'expo-router';

import type { IconName } from '@/components/common/Icon';
import type { ImportEntity } from '@/services/api/filesApi';
import type { Tone } from '@/theme/tokens';

export const ENTITY_STYLES: Record<ImportEntity, { icon: IconName; tone: Tone; listPath: Href }> = {
  users: { icon: 'people', tone: 'violet', listPath: '/admin/users' },
  products: { icon: 'cube', tone: 'amber', listPath: '/products' },
  customers: { icon: 'business', tone: 'blue', listPath: '/customers' },
  contacts: { icon: 'id-card', tone: 'slate', listPath: '/customers' },
  opportunities: { icon: 'wallet', tone: 'green', listPath: '/pipeline' },
  leads: { icon: 'person-add', tone: 'blue', listPath: '/leads' },
};
