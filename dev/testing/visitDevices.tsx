import { View } from 'react-native';

import type { Services } from '@/services/Services';

import { createMemoryPhotoFiles } from './memoryPhotoFiles';

export const TEST_POSITION = { latitude: 42.3512, longitude: -71.0443, accuracy: 12 };

type VisitDevices = Pick<Services, 'location' | 'photoFiles' | 'photoPicker' | 'PositionMap'>;

/** Every permission is granted. A test replaces a method with `jest.spyOn` to change that. */
export function createVisitDevices(): VisitDevices {
  return {
    location: {
      hasPermission: async () => true,
      requestPermission: async () => true,
      getPosition: async () => TEST_POSITION,
    },
    photoFiles: createMemoryPhotoFiles(),
    photoPicker: {
      pickPhotos: async (origin) => [`file:///${origin}.jpg`],
      recoverPickedPhotos: async () => [],
      saveToLibrary: async () => undefined,
    },
    PositionMap: ({ latitude, longitude }) => <View testID={`map:${latitude},${longitude}`} />,
  };
}
