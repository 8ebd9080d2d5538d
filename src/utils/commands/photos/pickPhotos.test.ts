import { createCameraFile, createPickedPhotos } from '../../../../test/fixtures/photoFixtures';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { AppError } from '../../domain/errors';
import { pickPhotos, recoverPickedPhotos } from './pickPhotos';

const target = { plantId: 'agave' };

/** Returns a context whose picker has opened and never returns. */
async function createInterruptedContext(source) {
  const context = await createTestContext();
  jest.spyOn(context.photoPicker, 'pickPhotos').mockReturnValue(new Promise(() => {}));
  void pickPhotos(context, { source, target });
  return context;
}

it('returns the captured photo when the disk fills while the camera is open', async () => {
  const context = await createTestContext();
  const expectedResult = { status: 'picked', photos: createPickedPhotos(context, [null]) };
  jest.spyOn(context.photoPicker, 'pickPhotos').mockImplementation(async () => {
    jest
      .spyOn(context.database, 'runTransaction')
      .mockRejectedValue(new AppError('storageFull', 'Injected failure'));
    return expectedResult;
  });

  expect(await pickPhotos(context, { source: 'camera', target })).toEqual(expectedResult);
});

describe('after the process was killed', () => {
  it('returns the camera file with the local date of the capture', async () => {
    const context = await createInterruptedContext('camera');
    const uri = createCameraFile(context, { modificationTime: new Date('2027-07-10T22:30:00Z') });
    context.clock.now = new Date('2027-07-20T10:00:00Z');

    expect(await recoverPickedPhotos(context, { isLaunch: true })).toEqual({
      target,
      photos: [{ uri, takenAt: '2027-07-11' }],
      isCaptureMissing: false,
    });
  });

  it('reports an empty camera file as a missing capture', async () => {
    const context = await createInterruptedContext('camera');
    createCameraFile(context, { isEmpty: true });

    expect(await recoverPickedPhotos(context, { isLaunch: true })).toEqual({
      target,
      photos: [],
      isCaptureMissing: true,
    });
  });

  it('ignores a file from before the camera opened', async () => {
    const context = await createInterruptedContext('camera');
    createCameraFile(context, { modificationTime: new Date('2027-07-10T09:59:00Z') });

    expect(await recoverPickedPhotos(context, { isLaunch: true })).toBeNull();
  });

  it('ignores the partial copies of a library pick', async () => {
    const context = await createInterruptedContext('library');
    createCameraFile(context);

    expect(await recoverPickedPhotos(context, { isLaunch: true })).toBeNull();
  });
});

it('replaces the camera file with the pending result, which is a copy of it', async () => {
  const context = await createInterruptedContext('camera');
  const cameraFileUri = createCameraFile(context);
  const expectedPhotos = createPickedPhotos(context, [null]);
  context.photoPicker.pendingPhotos = [...expectedPhotos];

  const { photos } = await recoverPickedPhotos(context, { isLaunch: true });

  expect(photos).toEqual(expectedPhotos);
  expect(await context.fileStore.getByteSize(cameraFileUri)).toBeNull();
});

it('keeps the camera file of a running pick on foreground', async () => {
  const context = await createInterruptedContext('camera');
  createCameraFile(context);

  expect(await recoverPickedPhotos(context, { isLaunch: false })).toBeNull();
});
