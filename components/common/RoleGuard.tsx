import type { ReactNode } from 'react';

import { useCurrentUser } from '@/hooks/useRecords';
import { hasManagerRights } from '@/utils/scope';

import { NoAccessState } from './ErrorState';
import { Hero } from './Hero';
import { Screen } from './Screen';

/** Shows the no-access screen to a user who reaches a route of a higher role through a link. */
export function RoleGuard({
  minimumRole,
  children,
}: {
  minimumRole: 'manager' | 'admin';
  children: ReactNode;
}) {
  const user = useCurrentUser();
  if (minimumRole === 'admin' ? user.role === 'admin' : hasManagerRights(user)) return children;
  return (
    <Screen>
      <Hero title="" />
      <NoAccessState />
    </Screen>
  );
}
