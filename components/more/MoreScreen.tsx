import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, SectionHeader } from '@/components/common/Card';
import { HeroSurface } from '@/components/common/Hero';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconSquare } from '@/components/common/IconSquare';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { SyncRow } from '@/components/sync/SyncRow';
import { useOverdueActivityCount } from '@/hooks/useAgenda';
import { useIntegrationFeatures } from '@/hooks/useIntegrations';
import { useCurrentUser } from '@/hooks/useRecords';
import type { User } from '@/services/api/types';
import type { Tone } from '@/theme/tokens';
import { hasManagerRights } from '@/utils/scope';
import { getInitials } from '@/utils/text';

interface LinkRowProps {
  title: string;
  icon: IconName;
  tone: Tone;
  href: Href;
  trailing?: ReactNode;
}

function LinkRow({ icon, tone, href, ...rowProps }: LinkRowProps) {
  return (
    <Row
      {...rowProps}
      leading={<IconSquare icon={icon} tone={tone} />}
      hasChevron
      onPress={() => router.push(href)}
    />
  );
}

function EnabledIntegrationCount() {
  const { t } = useTranslation();
  const count = useIntegrationFeatures()?.enabledKinds.length ?? 0;
  if (count === 0) return null;
  return (
    <Text variant="meta" color="muted">
      {t('integrations.enabledCount', { count })}
    </Text>
  );
}

function ProfileHero({ user }: { user: User }) {
  const { t } = useTranslation();
  return (
    <HeroSurface>
      <Touchable
        feedback="surface"
        onPress={() => router.push('/profile')}
        className="flex-row items-center gap-2.5"
      >
        <View aria-hidden className="h-[52px] w-[52px] items-center justify-center rounded-full bg-primary">
          <Text variant="section" color="white" allowFontScaling={false}>
            {getInitials(user.displayName)}
          </Text>
        </View>
        <View className="flex-1">
          <Text variant="heading" color="white" numberOfLines={1}>
            {user.displayName}
          </Text>
          <Text variant="meta" color="heroMuted" numberOfLines={1}>
            {t('more.profileHint', { role: t(`labels.role.${user.role}`) })}
          </Text>
        </View>
        <Icon name="chevron-forward" color="white" />
      </Touchable>
    </HeroSurface>
  );
}

export function MoreScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const overdueCount = useOverdueActivityCount();
  return (
    <Screen>
      <ProfileHero user={user} />
      <ScrollContent>
        <Card>
          <LinkRow
            title={t('more.activities')}
            icon="calendar"
            tone="violet"
            href="/activities"
            trailing={
              overdueCount > 0 && (
                <Pill tone="red" label={t('activities.overdueCount', { count: overdueCount })} />
              )
            }
          />
          <LinkRow title={t('more.feed')} icon="chatbubbles" tone="blue" href="/feed" />
          {hasManagerRights(user) && (
            <LinkRow title={t('more.targets')} icon="flag" tone="green" href="/targets" />
          )}
          <LinkRow title={t('more.products')} icon="cube" tone="amber" href="/products" />
          {hasManagerRights(user) && (
            <LinkRow title={t('more.handover')} icon="swap-horizontal" tone="slate" href="/handover" />
          )}
        </Card>
        {user.role === 'admin' && (
          <>
            <SectionHeader title={t('more.admin')} className="px-1 pt-1" />
            <Card>
              <LinkRow title={t('more.territories')} icon="map" tone="blue" href="/admin/territories" />
              <LinkRow title={t('more.users')} icon="people" tone="violet" href="/admin/users" />
              <LinkRow title={t('more.stages')} icon="git-commit" tone="amber" href="/admin/stages" />
              <LinkRow
                title={t('more.integrations')}
                icon="link"
                tone="green"
                href="/admin/integrations"
                trailing={<EnabledIntegrationCount />}
              />
              <LinkRow title={t('more.imports')} icon="cloud-upload" tone="blue" href="/imports" />
              <LinkRow title={t('more.company')} icon="settings" tone="slate" href="/admin/company" />
            </Card>
          </>
        )}
        <Card>
          <SyncRow />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
