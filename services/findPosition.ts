import type { DeviceLocation, Position } from './device/location';

export const POSITION_TIMEOUT_MS = 10_000;

/** Null without permission, without a fix, or after the timeout, which starts once permission is given. */
export async function findPosition(location: DeviceLocation): Promise<Position | null> {
  if (!(await location.requestPermission())) return null;
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void location
      .getPosition()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
