import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Hero } from '@/components/common/Hero';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { DetailRow } from '@/components/detail/DetailRow';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { SyncRow } from '@/components/sync/SyncRow';
import { useAction } from '@/hooks/useAction';
import { useAppState, useChangeLanguage, useSession } from '@/hooks/useApp';
import { useAllRecords, useCompany, useCurrentUser } from '@/hooks/useRecords';
import { usePendingCount } from '@/hooks/useSync';
import { LANGUAGE_NAMES, type Language } from '@/locales';
import { formatTimeZone } from '@/utils/regionalOptions';
import { getTerritoryUserIds } from '@/utils/scope';
import { joinTerritoryNames } from '@/utils/userChanges';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
  value: value as Language,
  label,
}));

export function ProfileScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const company = useCompany();
  const territories = useAllRecords('territories').filter((territory) =>
    getTerritoryUserIds(territory).includes(user.id),
  );
  const language = useAppState((state) => state.language);
  const languageChange = useAction(useChangeLanguage());
  const pendingCount = usePendingCount();
  const signOut = useSession((session) => session.signOut);
  const signOutAction = useAction(signOut);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen>
      <Hero title={t('more.profile')} subtitle={user.displayName} />
      <ScrollContent>
        <Card>
          <DetailRow icon="mail-outline" label={t('fields.email')} value={user.email} />
          <DetailRow icon="person-outline" label={t('more.role')} value={t(`labels.role.${user.role}`)} />
          <DetailRow
            icon="map-outline"
            label={t('fields.territoryId')}
            value={joinTerritoryNames(territories)}
          />
          <DetailRow icon="business-outline" label={t('fields.company')} value={company.name} />
          <DetailRow
            icon="time-outline"
            label={t('more.timeZone')}
            value={formatTimeZone(company.timeZone)}
          />
        </Card>
        <Card title={t('more.language')}>
          <ChoiceChips
            label={t('more.language')}
            isLabelHidden
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={(nextLanguage) => nextLanguage && languageChange.run(nextLanguage)}
          />
        </Card>
        <Card>
          <SyncRow />
        </Card>
        <Button
          variant="dangerOutline"
          icon="log-out-outline"
          label={t('more.signOut')}
          onPress={pendingCount > 0 ? () => setIsConfirmingSignOut(true) : signOutAction.run}
        />
      </ScrollContent>
      {isConfirmingSignOut && (
        <ConfirmSheet
          title={t('more.signOutTitle')}
          message={t('more.signOutMessage', { count: pendingCount })}
          confirmLabel={t('more.signOut')}
          onConfirm={signOut}
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
    </Screen>
  );
}
