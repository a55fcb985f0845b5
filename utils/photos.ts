export const MAX_PHOTOS_PER_VISIT = 10;
const MAX_EDGE_PIXELS = 1600;

/** The entry of a visit's `photoUrls` for this photo. */
export function buildPhotoUrl(visitId: string, photoId: string): string {
  return `/activities/${visitId}/photos/${photoId}`;
}

export function getPhotoId(photoUrl: string): string {
  return photoUrl.slice(photoUrl.lastIndexOf('/') + 1);
}

/** The size at which a photo is stored and uploaded. A small photo is never enlarged. */
export function computeUploadSize({ width, height }: { width: number; height: number }) {
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(width, height));
  const scaleEdge = (pixels: number) => Math.max(1, Math.round(pixels * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}
