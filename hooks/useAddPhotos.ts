import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { Activity } from '@/services/api/types';
import type { PhotoOrigin } from '@/services/device/photoPicker';
import { readOpenPicker, storeOpenPicker, type OpenPicker } from '@/services/visitDrafts';

import { useAction } from './useAction';
import { useServices, useSnackbar } from './useApp';

function useQueuePickedPhotos(): (picker: OpenPicker, uris: string[]) => Promise<void> {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const { photos } = useWorkspace();
  const { showMessage } = useSnackbar();
  return async ({ visit, origin }, uris) => {
    for (const uri of uris) {
      await photos.addPhoto(visit, uri).catch(() => showMessage(t('visits.photoNotAdded')));
      photos.requestUploads();
      // The visit does not depend on the library's copy, so a failure is ignored.
      if (origin === 'camera') await photoPicker.saveToLibrary(uri).catch(() => undefined);
    }
  };
}

export interface PhotoAddition {
  addPhotos(origin: PhotoOrigin): void;
  /** The origin whose photos are being picked or stored. */
  activeOrigin: PhotoOrigin | null;
  /** The origin that the last attempt was not allowed to use. */
  deniedOrigin: PhotoOrigin | null;
}

export function useAddPhotos({ id, subject }: Activity, maxCount: number): PhotoAddition {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const { storage } = useWorkspace();
  const { showMessage } = useSnackbar();
  const queuePickedPhotos = useQueuePickedPhotos();
  const [attempt, setAttempt] = useState<{ origin: PhotoOrigin; isDenied: boolean } | null>(null);

  const addition = useAction(async (origin: PhotoOrigin) => {
    const picker = { visit: { id, subject }, origin };
    setAttempt({ origin, isDenied: false });
    await storeOpenPicker(storage, picker);
    const uris = await photoPicker.pickPhotos(origin, maxCount).finally(() => storeOpenPicker(storage, null));
    if (uris === 'denied') return setAttempt({ origin, isDenied: true });
    // Some Android pickers ignore the limit.
    if (uris.length > maxCount) showMessage(t('visits.errorCodes.too_many_photos'));
    await queuePickedPhotos(picker, uris.slice(0, maxCount));
  });

  return {
    addPhotos: addition.run,
    activeOrigin: addition.isRunning && attempt ? attempt.origin : null,
    deniedOrigin: attempt?.isDenied ? attempt.origin : null,
  };
}

/** At launch: when the app was killed behind the camera, keep the photo and return to its visit. */
export function usePickerRecovery(): void {
  const { photoPicker } = useServices();
  const { storage } = useWorkspace();
  const { showError } = useSnackbar();
  const queuePickedPhotos = useQueuePickedPhotos();

  const recoverPhotos = useEffectEvent(async () => {
    const picker = await readOpenPicker(storage);
    if (!picker) return;
    await storeOpenPicker(storage, null);
    router.navigate(`/activities/${picker.visit.id}`);
    await queuePickedPhotos(picker, await photoPicker.recoverPickedPhotos());
  });
  useEffect(() => {
    recoverPhotos().catch(showError);
  }, [showError]);
}
