import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { DeviceLocation, Position } from '@/services/device/location';
import { useColors } from '@/theme/useColors';

async function isAllowed(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'geolocation' })).state !== 'denied';
}

/** The browser asks for permission when it is first asked for a position. */
export const browserLocation: DeviceLocation = {
  hasPermission: async () => (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted',
  requestPermission: isAllowed,
  getPosition: () =>
    new Promise<Position>((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords: { latitude, longitude, accuracy } }) => resolve({ latitude, longitude, accuracy }),
        reject,
      ),
    ),
};

/** react-native-maps has no browser build, so the preview draws the same streets for every position. */
export function DrawnPositionMap() {
  const { inset, card, blueTint, primary, white } = useColors();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 340 132" preserveAspectRatio="xMidYMid slice">
      <Rect width={340} height={132} fill={inset} />
      <Path d="M0 96Q70 80 124 132H0Z" fill={blueTint} />
      <Path d="M0 42L340 72M112 0L146 132M246 0L216 132" stroke={card} strokeWidth={9} />
      <Circle cx={178} cy={58} r={24} fill={primary} fillOpacity={0.16} />
      <Circle cx={178} cy={58} r={8} fill={primary} stroke={white} strokeWidth={3} />
    </Svg>
  );
}
