import { ImageManipulator } from 'expo-image-manipulator';

import { prepareScanPhoto } from './scanPhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Mocks a source file of the given size. A saved image's `base64` names its format and size. */
function mockSourceImage(sourceWidth, sourceHeight) {
  const unreleasedImages = new Set();
  ImageManipulator.manipulate.mockImplementation(
    ({ width = sourceWidth, height = sourceHeight }) => {
      let scale = 1;
      return {
        resize: (size) => (scale = size.width ? size.width / width : size.height / height),
        release: jest.fn(),
        async renderAsync() {
          const image = {
            width: Math.round(width * scale),
            height: Math.round(height * scale),
            saveAsync: async ({ format }) => ({
              base64: `${format} ${image.width}x${image.height}`,
            }),
            release: () => unreleasedImages.delete(image),
          };
          unreleasedImages.add(image);
          return image;
        },
      };
    },
  );
  return unreleasedImages;
}

test.each([
  [4000, 3000, 'jpeg 1600x1200'],
  [3000, 4000, 'jpeg 1200x1600'],
  [800, 600, 'jpeg 800x600'],
])('a %ix%i photo is uploaded as %s', async (width, height, expectedImage) => {
  mockSourceImage(width, height);
  expect((await prepareScanPhoto('file:///photo.heic')).imageBase64).toBe(expectedImage);
});

test('the thumbnail is 480 pixels on its longer side', async () => {
  mockSourceImage(4000, 3000);
  expect((await prepareScanPhoto('file:///photo.heic')).thumbnailBase64).toBe('jpeg 480x360');
});

test('every native bitmap is released', async () => {
  const unreleasedImages = mockSourceImage(4000, 3000);
  await prepareScanPhoto('file:///photo.heic');
  expect(unreleasedImages.size).toBe(0);
});
