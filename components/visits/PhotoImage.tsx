import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useIsOnline } from '@/hooks/useApp';
import type { PhotoSource } from '@/services/api/photosApi';

interface PhotoImageProps {
  source: PhotoSource;
  isThumbnail?: boolean;
}

/** Fills its parent. A photo that failed to load is tried again when the connection changes. */
export function PhotoImage({ source, isThumbnail = false }: PhotoImageProps) {
  const { t } = useTranslation();
  const attemptKey = `${source.uri} ${useIsOnline()}`;
  const [failedKey, setFailedKey] = useState<string | null>(null);
  const [loadedUri, setLoadedUri] = useState<string | null>(null);
  const hasFailed = failedKey === attemptKey;
  return (
    <View className="flex-1 items-center justify-center gap-2">
      {hasFailed ? (
        <>
          <Icon
            name="cloud-offline-outline"
            size={isThumbnail ? 22 : 40}
            color={isThumbnail ? 'muted' : 'heroMuted'}
          />
          {!isThumbnail && <Text color="heroMuted">{t('visits.photoUnavailable')}</Text>}
        </>
      ) : (
        <>
          {!isThumbnail && loadedUri !== source.uri && <ActivityIndicator aria-label={t('common.loading')} />}
          <Image
            source={source}
            contentFit={isThumbnail ? 'cover' : 'contain'}
            style={StyleSheet.absoluteFill}
            onLoad={() => setLoadedUri(source.uri)}
            onError={() => setFailedKey(attemptKey)}
          />
        </>
      )}
    </View>
  );
}
