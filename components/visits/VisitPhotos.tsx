import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { SectionHeader } from '@/components/common/Card';
import { PermissionBanner } from '@/components/common/PermissionBanner';
import { Text } from '@/components/common/Text';
import { useAddPhotos } from '@/hooks/useAddPhotos';
import { useErrorText } from '@/hooks/useErrorText';
import { useCurrentUser } from '@/hooks/useRecords';
import { useVisitPhotos } from '@/hooks/useVisitPhotos';
import type { Activity } from '@/services/api/types';
import type { QueuedPhoto } from '@/services/photos/photoQueue';
import { getRefusalError } from '@/services/sync/pendingChange';
import { MAX_PHOTOS_PER_VISIT } from '@/utils/photos';

import { PhotoStrip } from './PhotoStrip';
import { QueuedPhotoSheet } from './QueuedPhotoCard';

const ORIGINS = {
  camera: { icon: 'camera-outline', labelKey: 'visits.takePhoto', deniedKey: 'visits.cameraDenied' },
  library: { icon: 'images-outline', labelKey: 'visits.choosePhotos', deniedKey: 'visits.libraryDenied' },
} as const;

function PhotoButtons({ visit, maxCount }: { visit: Activity; maxCount: number }) {
  const { t } = useTranslation();
  const { addPhotos, activeOrigin, deniedOrigin } = useAddPhotos(visit, maxCount);
  if (maxCount <= 0) {
    return (
      <Text variant="meta" color="muted">
        {t('visits.errorCodes.too_many_photos')}
      </Text>
    );
  }
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {(['camera', 'library'] as const).map((origin) => (
          <Button
            key={origin}
            variant="secondary"
            isCompact
            icon={ORIGINS[origin].icon}
            label={t(ORIGINS[origin].labelKey)}
            isLoading={activeOrigin === origin}
            onPress={() => addPhotos(origin)}
          />
        ))}
      </View>
      {deniedOrigin && (
        <PermissionBanner icon={ORIGINS[deniedOrigin].icon} text={t(ORIGINS[deniedOrigin].deniedKey)} />
      )}
    </>
  );
}

function RefusedPhotoBanner({ photo }: { photo: QueuedPhoto }) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const [isReviewing, setIsReviewing] = useState(false);
  const action = { label: t('sync.review'), onPress: () => setIsReviewing(true) };
  return (
    <>
      <Banner tone="red" icon="image-outline" text={describeError(getRefusalError(photo))} action={action} />
      {isReviewing && <QueuedPhotoSheet photo={photo} onClose={() => setIsReviewing(false)} />}
    </>
  );
}

/** The Photos part of a visit's result card. Its owner can add photos, also after the check-out. */
export function VisitPhotos({ visit }: { visit: Activity }) {
  const { t } = useTranslation();
  const photos = useVisitPhotos(visit);
  const isOwner = useCurrentUser().id === visit.ownerId;
  const refusedPhoto = photos.find(({ queuedPhoto }) => queuedPhoto?.status === 'blocked')?.queuedPhoto;
  if (!isOwner && photos.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('visits.photos')} />
      <PhotoStrip visit={visit} />
      {refusedPhoto && <RefusedPhotoBanner key={refusedPhoto.id} photo={refusedPhoto} />}
      {isOwner && <PhotoButtons visit={visit} maxCount={MAX_PHOTOS_PER_VISIT - photos.length} />}
    </>
  );
}
