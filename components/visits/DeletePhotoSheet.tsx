import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { usePhotoActions } from '@/hooks/useVisitPhotos';

interface DeletePhotoSheetProps {
  visitId: string;
  photoId: string;
  onClose: () => void;
}

export function DeletePhotoSheet({ visitId, photoId, onClose }: DeletePhotoSheetProps) {
  const { t } = useTranslation();
  const { deletePhoto } = usePhotoActions();
  return (
    <ConfirmSheet
      icon="trash"
      title={t('visits.deletePhotoTitle')}
      message={t('visits.deletePhotoMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={() => deletePhoto(visitId, photoId)}
      onClose={onClose}
    />
  );
}
