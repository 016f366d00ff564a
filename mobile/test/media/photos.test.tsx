import { render } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createRef } from 'react';
import { CameraPreview } from '@/platform/media/CameraPreview';
import { images } from '@/platform/media/images';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

function createManipulatorContext(size) {
  return {
    renderAsync: async () => ({ ...size, saveAsync: async () => size, release: jest.fn() }),
    resize: createManipulatorContext,
    release: jest.fn(),
  };
}

test('compression reduces the longer side to 2048 pixels', async () => {
  const context = createManipulatorContext({ width: 3000, height: 4000 });
  ImageManipulator.manipulate.mockReturnValueOnce(context);

  const image = await images.compress({ uri: 'file:///photo.jpg', format: 'jpeg' });

  expect(image).toEqual({ width: 1536, height: 2048 });
});

test.each([
  ['image/png', 'png'],
  ['image/heic', 'jpeg'],
])('a library image of type %s is saved as %s', async (mimeType, format) => {
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///a', mimeType }] });

  expect(await images.pickFromLibrary(1)).toEqual([{ uri: 'file:///a', format }]);
});

test('capturePhoto resolves to the URI of the picture', async () => {
  const ref = createRef();
  render(<CameraPreview ref={ref} facing="back" />, {
    createNodeMock: () => ({ takePictureAsync: async () => ({ uri: 'file:///picture.jpg' }) }),
  });

  expect(await ref.current.capturePhoto()).toBe('file:///picture.jpg');
});
