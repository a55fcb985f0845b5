import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '@/services/api/types';
import { getTerritoryUserIds } from '@/utils/scope';
import { compareByName } from '@/utils/sorting';
import { joinParts } from '@/utils/text';
import { joinTerritoryNames } from '@/utils/userChanges';

import type { Option } from './useOptions';
import { useAllRecords, useScope } from './useRecords';

/** Returns a function that describes a user: "Sales rep · North-A, South". */
export function useDescribeUser(): (user: User) => string {
  const { t } = useTranslation();
  const territories = useAllRecords('territories');
  return useCallback(
    (user) => {
      const ownTerritories = territories.filter((territory) =>
        getTerritoryUserIds(territory).includes(user.id),
      );
      return joinParts(t(`labels.role.${user.role}`), joinTerritoryNames(ownTerritories));
    },
    [t, territories],
  );
}

/** The people in the user's team, deactivated ones included, by name and with their role and territories. */
export function usePeopleOptions(): (Option & { user: User })[] {
  const { t } = useTranslation();
  const users = useAllRecords('users');
  const { teamIds } = useScope();
  const describeUser = useDescribeUser();
  return useMemo(
    () =>
      users
        .filter((user) => teamIds.has(user.id))
        .sort(compareByName('users'))
        .map((user) => ({
          user,
          value: user.id,
          label: user.displayName,
          description: joinParts(!user.active && t('users.status.deactivated'), describeUser(user)),
        })),
    [t, users, teamIds, describeUser],
  );
}

/** The people who can be given a record. */
export function useOwnerOptions(): Option[] {
  return usePeopleOptions().filter(({ user }) => user.active);
}
