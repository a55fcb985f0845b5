import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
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

/** A visit's thumbnails, each of which opens the viewer. Renders nothing without photos. */
export function PhotoStrip({ visit }: { visit: Activity }) {
  const { t } = useTranslation();
  const photos = useVisitPhotos(visit);
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const openIndex = photos.findIndex(({ id }) => id === openPhotoId);
  if (photos.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map(({ id, thumbnail, queuedPhoto }, index) => {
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
