import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useVisitPhotos } from '@/hooks/useVisitPhotos';
import type { Activity } from '@/services/api/types';
import { joinParts } from '@/utils/text';

import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

const BADGES = {
  pending: { icon: 'cloud-upload', color: 'amber', textKey: 'sync.pending' },
  blocked: { icon: 'alert-circle', color: 'red', textKey: 'sync.needsAttention' },
  uploaded: undefined,
} as const;

const PREVIEW_PHOTO_COUNT = 3;

interface PhotoStripProps {
  visit: Activity;
  /** For a card in a list: one row, whose last thumbnail counts the photos that follow it. */
  isPreview?: boolean;
}

/** A visit's thumbnails, each of which opens the viewer. Renders nothing without photos. */
export function PhotoStrip({ visit, isPreview = false }: PhotoStripProps) {
  const { t } = useTranslation();
  const photos = useVisitPhotos(visit);
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const openIndex = photos.findIndex(({ id }) => id === openPhotoId);
  if (photos.length === 0) return null;
  const shownPhotos = isPreview ? photos.slice(0, PREVIEW_PHOTO_COUNT) : photos;
  const hiddenCount = photos.length - shownPhotos.length;
  return (
    <View className="flex-row flex-wrap gap-2">
      {shownPhotos.map(({ id, thumbnail, queuedPhoto }, index) => {
        const badge = queuedPhoto && BADGES[queuedPhoto.status];
        const label = t('visits.photoPosition', { position: index + 1, count: photos.length });
        return (
          <Touchable
            key={id}
            aria-label={joinParts(label, badge && t(badge.textKey))}
            onPress={() => setOpenPhotoId(id)}
            className="h-[76px] w-[76px] overflow-hidden rounded-input bg-inset"
          >
            <PhotoImage source={thumbnail} isThumbnail />
            {hiddenCount > 0 && index === shownPhotos.length - 1 && (
              <View className="absolute inset-0 items-center justify-center bg-scrim">
                <Text variant="section" color="white">{`+${hiddenCount}`}</Text>
              </View>
            )}
            {badge && (
              <View className="absolute bottom-1 right-1 rounded-full bg-card p-1">
                <Icon name={badge.icon} size={14} color={badge.color} />
              </View>
            )}
          </Touchable>
        );
      })}
      {openIndex >= 0 && (
        <PhotoViewer
          visit={visit}
          photos={photos}
          index={openIndex}
          onShow={setOpenPhotoId}
          onClose={() => setOpenPhotoId(null)}
        />
      )}
    </View>
  );
}
