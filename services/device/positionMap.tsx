import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

import { LIGHT_COLORS, PRIMARY_COLOR } from '@/theme/tokens';

import type { Position } from './location';

const VISIBLE_DEGREES = 0.006;

/** A still map that fills its parent. */
export type PositionMap = ComponentType<Position>;

function NativePositionMap({ latitude, longitude, accuracy }: Position) {
  const coordinate = { latitude, longitude };
  return (
    <MapView
      style={{ flex: 1 }}
      region={{ ...coordinate, latitudeDelta: VISIBLE_DEGREES, longitudeDelta: VISIBLE_DEGREES }}
      liteMode
      toolbarEnabled={false}
    >
      {accuracy !== null && (
        <Circle
          center={coordinate}
          radius={accuracy}
          fillColor={LIGHT_COLORS.blueTint}
          strokeColor={PRIMARY_COLOR}
        />
      )}
      <Marker coordinate={coordinate} pinColor={PRIMARY_COLOR} />
    </MapView>
  );
}

/** Android's MapView crashes without a Google key. */
export function selectPositionMap(hasGoogleMapsKey: boolean): PositionMap | null {
  return Platform.OS === 'android' && !hasGoogleMapsKey ? null : NativePositionMap;
}
