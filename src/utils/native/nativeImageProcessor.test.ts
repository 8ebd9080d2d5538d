import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { PHOTO_JPEG_OPTIONS } from '../../constants/photos';
import { ImageDecodingError } from '../services/ImageProcessor';
import { nativeImageProcessor } from './nativeImageProcessor';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockBitmaps() {
  const release = jest.fn();
  const saveAsync = jest.fn(async () => ({ uri: 'output.jpg' }));
  Image.loadAsync.mockResolvedValue({ release });
  ImageManipulator.manipulate.mockReturnValue({
    release,
    renderAsync: async () => ({ width: 4096, height: 3072, release, saveAsync }),
  });
  return { release, saveAsync };
}

it('decodes within the size limit and saves a JPEG', async () => {
  const { saveAsync } = mockBitmaps();

  await nativeImageProcessor.encodeJpeg('source.heic', PHOTO_JPEG_OPTIONS);

  expect(Image.loadAsync).toHaveBeenCalledWith('source.heic', { maxWidth: 4096, maxHeight: 4096 });
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
});

it('releases all three bitmaps when the disk is full', async () => {
  const { release, saveAsync } = mockBitmaps();
  saveAsync.mockRejectedValue(new Error('write failed: ENOSPC'));

  await expect(
    nativeImageProcessor.encodeJpeg('source.heic', PHOTO_JPEG_OPTIONS),
  ).rejects.toMatchObject({ code: 'storageFull' });

  expect(release).toHaveBeenCalledTimes(3);
});

it.each(['ERR_IMAGE_LOAD_FAILED', 'ERR_IMAGE_LOADING_FAILED'])(
  'reports the error code %s as a decoding error',
  async (code) => {
    Image.loadAsync.mockRejectedValue(Object.assign(new Error('Failed to load'), { code }));

    await expect(
      nativeImageProcessor.encodeJpeg('source.heic', PHOTO_JPEG_OPTIONS),
    ).rejects.toThrow(ImageDecodingError);
  },
);

it.each([
  ['ERR_IMAGE_LOAD_FAILED', 'There was 1 root cause: java.lang.OutOfMemoryError'],
  ['ERR_REACT_CONTEXT_LOST', 'The react context has been lost'],
])('rethrows %s with the message "%s"', async (code, message) => {
  const error = Object.assign(new Error(message), { code });
  Image.loadAsync.mockRejectedValue(error);

  await expect(nativeImageProcessor.encodeJpeg('source.heic', PHOTO_JPEG_OPTIONS)).rejects.toBe(
    error,
  );
});
