/** What a visit keeps on the phone, because Android may kill the app while the camera is open. */
import type { PhotoOrigin } from './device/photoPicker';
import type { KeyValueStorage } from './device/storage';
import { readJson, writeJson } from './scopedStorage';

const OPEN_PICKER_KEY = 'openPhotoPicker';

export interface OpenPicker {
  visit: { id: string; subject: string };
  origin: PhotoOrigin;
}

function getDraftKey(visitId: string): string {
  return `visitDraft:${visitId}`;
}

export function readVisitDraft(userStorage: KeyValueStorage, visitId: string): Promise<string | null> {
  return readJson(userStorage, getDraftKey(visitId));
}

/** An empty result removes the draft. */
export function storeVisitDraft(
  userStorage: KeyValueStorage,
  visitId: string,
  result: string,
): Promise<void> {
  const key = getDraftKey(visitId);
  return result === '' ? userStorage.removeKeys([key]) : writeJson(userStorage, key, result);
}

export function readOpenPicker(userStorage: KeyValueStorage): Promise<OpenPicker | null> {
  return readJson(userStorage, OPEN_PICKER_KEY);
}

export function storeOpenPicker(userStorage: KeyValueStorage, picker: OpenPicker | null): Promise<void> {
  return picker ? writeJson(userStorage, OPEN_PICKER_KEY, picker) : userStorage.removeKeys([OPEN_PICKER_KEY]);
}
