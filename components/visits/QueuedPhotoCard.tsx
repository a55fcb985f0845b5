import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { Text } from '@/components/common/Text';
import { useAction } from '@/hooks/useAction';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormat } from '@/hooks/useFormat';
import { usePhotoActions } from '@/hooks/useVisitPhotos';
import type { QueuedPhoto } from '@/services/photos/photoQueue';
import { getRefusalError } from '@/services/sync/pendingChange';
import { joinParts } from '@/utils/text';

import { DeletePhotoSheet } from './DeletePhotoSheet';
import { PhotoImage } from './PhotoImage';

/** Shows a photo that has not reached the server, and offers to send it again or delete it. */
export function QueuedPhotoSheet({ photo, onClose }: { photo: QueuedPhoto; onClose: () => void }) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const { retryUpload } = usePhotoActions();
  const retry = useAction(() => retryUpload(photo.id).then(onClose));
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isBlocked = photo.status === 'blocked';
  if (isConfirmingDeletion)
    return <DeletePhotoSheet visitId={photo.visitId} photoId={photo.id} onClose={onClose} />;
  return (
    <Sheet
      title={t(isBlocked ? 'visits.photoNotSent' : 'visits.photo')}
      subtitle={photo.label}
      icon={isBlocked ? 'alert' : 'cloud-upload'}
      tone={isBlocked ? 'red' : 'amber'}
      onClose={onClose}
    >
      <View className="h-48 overflow-hidden rounded-input bg-inset">
        <PhotoImage source={{ uri: photo.uri }} isThumbnail />
      </View>
      <Text color={isBlocked ? 'red' : 'muted'}>
        {isBlocked ? describeError(getRefusalError(photo)) : t('sync.waiting')}
      </Text>
      <SheetActions
        label={t('common.retry')}
        onPress={retry.run}
        cancelLabel={t('visits.deletePhoto')}
        onCancel={() => setIsConfirmingDeletion(true)}
      />
    </Sheet>
  );
}

/** A photo's entry in the Sync screen. */
export function QueuedPhotoCard({ photo }: { photo: QueuedPhoto }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { describeError } = useErrorText();
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const isBlocked = photo.status === 'blocked';
  return (
    <>
      <Card onPress={() => setOpenPhotoId(photo.id)}>
        <Row
          title={photo.label}
          subtitle={
            isBlocked
              ? describeError(getRefusalError(photo))
              : joinParts(t('visits.photo'), formatTime(photo.createdAt))
          }
          subtitleLines={2}
          leading={
            <View className="h-10 w-10 overflow-hidden rounded-input bg-inset">
              <PhotoImage source={{ uri: photo.uri }} isThumbnail />
            </View>
          }
          trailing={
            <Pill
              tone={isBlocked ? 'red' : 'amber'}
              label={t(isBlocked ? 'sync.needsAttention' : 'sync.pending')}
            />
          }
        />
      </Card>
      {openPhotoId === photo.id && <QueuedPhotoSheet photo={photo} onClose={() => setOpenPhotoId(null)} />}
    </>
  );
}
