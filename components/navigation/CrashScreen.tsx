import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { AppTheme } from '@/theme/AppTheme';

/** Replaces the root layout after a render error, so it brings its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <AppTheme>
      <StatusBar style="auto" />
      <View className="flex-1 justify-center pb-24">
        <EmptyState
          icon="warning"
          tone="red"
          title={t('errors.crashTitle')}
          prompt={t('errors.crashMessage')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: () => void retry() }}
        />
      </View>
    </AppTheme>
  );
}
