import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Text } from '@/components/common/Text';
import { useFormat } from '@/hooks/useFormat';
import { useColors } from '@/theme/useColors';

/** The share of the file that is sent, and then `busyText` while the server works on it. */
export function UploadProgress({ fraction, busyText }: { fraction: number; busyText: string }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const colors = useColors();
  const percent = Math.floor(fraction * 100);
  const isSent = percent >= 100;
  const label = isSent ? busyText : t('imports.uploading');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={isSent ? undefined : percent}
      className="gap-2"
    >
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="metaStrong" className="shrink">
          {label}
        </Text>
        {isSent ? (
          <ActivityIndicator aria-hidden size={16} color={colors.blue} />
        ) : (
          <Text variant="meta" color="muted">
            {formatPercent(percent, 0)}
          </Text>
        )}
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-inset">
        <View className="h-2 rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
