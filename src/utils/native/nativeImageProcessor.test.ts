import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { PHOTO_JPEG_OPTIONS } from '../../constants/photos';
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
