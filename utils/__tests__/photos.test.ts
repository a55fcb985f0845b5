import { computeUploadSize } from '../photos';

test.each([
  [
    { width: 3024, height: 4032 },
    { width: 1200, height: 1600 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
  [
    { width: 16000, height: 2 },
    { width: 1600, height: 1 },
  ],
])('a photo of %j is uploaded at %j', (size, expectedSize) => {
  expect(computeUploadSize(size)).toEqual(expectedSize);
});
