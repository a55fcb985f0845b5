import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** Goes back, or to Home when the screen was opened by a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The navy header surface, for a header that Hero's layout does not fit. */
export function HeroSurface({ children }: { children: ReactNode }) {
  return (
    <View
      className="gap-3 overflow-hidden bg-hero px-4 pb-3.5"
      style={{ paddingTop: useSafeAreaInsets().top + 12 }}
    >
      <View className="absolute -right-12 -top-[76px] h-[220px] w-[220px] rounded-full bg-heroCircle" />
      {children}
    </View>
  );
}

export interface HeroProps {
  title: string;
  subtitle?: string;
  /** A line above the title. */
  overline?: string;
  /** A count beside the title. */
  count?: string;
  /** True on the five tab screens, which have no back button. */
  isTabScreen?: boolean;
  /** IconButtons on the right. */
  actions?: ReactNode;
  /** Rows under the title: SearchBar, Chevrons, HeroChips. */
  children?: ReactNode;
}

export function Hero({
  title,
  subtitle,
  overline,
  count,
  isTabScreen = false,
  actions,
  children,
}: HeroProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <HeroSurface>
      <View className="min-h-11 flex-row items-center gap-2.5">
        {!isTabScreen && (
          <IconButton variant="hero" icon="chevron-back" label={t('common.back')} onPress={goBack} />
        )}
        <View className="flex-1">
          {Boolean(overline) && (
            <Text variant="meta" color="heroMuted" numberOfLines={1}>
              {overline}
            </Text>
          )}
          <View className="flex-row items-center gap-2.5">
            <Text
              role="heading"
              variant={isTabScreen ? 'title' : 'heading'}
              color="white"
              numberOfLines={2}
              className="shrink"
            >
              {title}
            </Text>
            {Boolean(count) && (
              <View className="rounded-pill bg-white px-2 py-[3px]">
                <Text variant="pill" color="hero">
                  {count}
                </Text>
              </View>
            )}
          </View>
          {Boolean(subtitle) && (
            <Text variant="meta" color="heroMuted" numberOfLines={fontScale > 1 ? 2 : 1}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions && <View className="flex-row gap-2">{actions}</View>}
      </View>
      {children}
    </HeroSurface>
  );
}
