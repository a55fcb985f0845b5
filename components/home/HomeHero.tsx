import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Chip, HeroChips } from '@/components/common/Chip';
import { Hero } from '@/components/common/Hero';
import { IconButton } from '@/components/common/IconButton';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { useCurrentUser } from '@/hooks/useRecords';
import { moment } from '@/utils/moment';
import { hasManagerRights } from '@/utils/scope';

const SHORTCUT_ICONS = {
  activities: 'calendar-outline',
  feed: 'chatbubbles-outline',
  products: 'cube-outline',
  targets: 'flag-outline',
} as const;
const REP_SHORTCUTS = ['activities', 'feed', 'products'] as const;
const MANAGER_SHORTCUTS = ['targets', 'feed', 'activities'] as const;

function getTimeOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function HomeHero({ nowMs }: { nowMs: number }) {
  const { t, i18n } = useTranslation();
  const user = useCurrentUser();
  const now = moment(nowMs).locale(i18n.language);
  const date = now.format(t('home.dateFormat'));
  const actions = (
    <>
      <IconButton
        variant="hero"
        icon="search-outline"
        label={t('common.search')}
        onPress={() => router.push('/search')}
      />
      <NotificationBell />
    </>
  );
  return (
    <Hero
      isTabScreen
      overline={date[0].toUpperCase() + date.slice(1)}
      title={t(`home.greeting.${getTimeOfDay(now.hour())}`, { name: user.displayName.split(' ')[0] })}
      actions={actions}
    >
      <HeroChips>
        {(hasManagerRights(user) ? MANAGER_SHORTCUTS : REP_SHORTCUTS).map((name) => (
          <Chip
            key={name}
            isOnHero
            icon={SHORTCUT_ICONS[name]}
            label={t(`more.${name}`)}
            onPress={() => router.push(`/${name}`)}
          />
        ))}
      </HeroChips>
    </Hero>
  );
}
