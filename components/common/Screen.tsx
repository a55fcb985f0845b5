import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactElement, type ReactNode, type Ref } from 'react';
import { RefreshControl, ScrollView, View, type RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefresh } from '@/hooks/useSync';
import { CARD_GAP, PAGE_GUTTER, TAB_BAR_HEIGHT } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

export function Screen({ children }: { children: ReactNode }) {
  return <View className="flex-1 bg-page">{children}</View>;
}

/** The distance from the screen's bottom edge to whatever floats above it. */
export function useBottomOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, PAGE_GUTTER);
}

/** The padding that keeps scrolling content clear of the tab bar and the home indicator. */
export function useBottomPadding(): number {
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  return useBottomOffset() + PAGE_GUTTER + (isInTabs ? TAB_BAR_HEIGHT : 0);
}

export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { isRefreshing, refresh } = useRefresh();
  const colors = useColors();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.muted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}

/** A column of cards that scrolls, with pull to refresh. */
export function ScrollContent({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl()}
      contentContainerStyle={{ gap: CARD_GAP, padding: PAGE_GUTTER, paddingBottom: useBottomPadding() }}
    >
      {children}
    </ScrollView>
  );
}

/** The bar that holds a screen's main action. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  return (
    <View
      className="gap-2 border-t border-border bg-card px-4 pt-3"
      style={{ paddingBottom: useBottomOffset() }}
    >
      {children}
    </View>
  );
}
