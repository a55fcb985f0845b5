import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/IconButton';
import { ModalLayer } from '@/components/common/ModalLayer';
import { useBottomOffset } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { useCurrentUser } from '@/hooks/useRecords';
import type { VisitPhoto } from '@/hooks/useVisitPhotos';
import type { Activity } from '@/services/api/types';
import { canEditActivity } from '@/utils/activities';

import { DeletePhotoSheet } from './DeletePhotoSheet';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  visit: Activity;
  photos: VisitPhoto[];
  index: number;
  onShow: (photoId: string) => void;
  onClose: () => void;
}

/** One photo at a time, over the whole screen. */
export function PhotoViewer({ visit, photos, index, onShow, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const canDelete = canEditActivity(useCurrentUser(), visit);
  const padding = { paddingTop: useSafeAreaInsets().top + 12, paddingBottom: useBottomOffset() };
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const photo = photos[index];
  const showNeighbour = (step: 1 | -1) => onShow(photos[(index + step + photos.length) % photos.length].id);

  return (
    <>
      <Portal>
        <ModalLayer onRequestClose={onClose}>
          <View className="flex-1 gap-3 bg-hero" style={padding}>
            <View className="flex-row items-center gap-2.5 px-4">
              <IconButton variant="hero" icon="close" label={t('common.close')} onPress={onClose} />
              <Text role="heading" variant="heading" color="white" numberOfLines={1} className="flex-1">
                {visit.subject}
              </Text>
              {canDelete && (
                <IconButton
                  variant="hero"
                  icon="trash-outline"
                  label={t('visits.deletePhoto')}
                  onPress={() => setIsConfirmingDeletion(true)}
                />
              )}
            </View>
            <ZoomablePhoto key={photo.id} source={photo.full} onSwipe={showNeighbour} />
            <View className="min-h-11 flex-row items-center px-4">
              {photos.length > 1 && (
                <IconButton
                  variant="hero"
                  icon="chevron-back"
                  label={t('visits.previousPhoto')}
                  onPress={() => showNeighbour(-1)}
                />
              )}
              <Text variant="label" color="white" className="flex-1 text-center">
                {t('visits.photoPosition', { position: index + 1, count: photos.length })}
              </Text>
              {photos.length > 1 && (
                <IconButton
                  variant="hero"
                  icon="chevron-forward"
                  label={t('visits.nextPhoto')}
                  onPress={() => showNeighbour(1)}
                />
              )}
            </View>
          </View>
        </ModalLayer>
      </Portal>
      {isConfirmingDeletion && (
        <DeletePhotoSheet
          visitId={visit.id}
          photoId={photo.id}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
