import { usePickerRecovery } from '@/hooks/useAddPhotos';

export function PickerRecovery() {
  usePickerRecovery();
  return null;
}
