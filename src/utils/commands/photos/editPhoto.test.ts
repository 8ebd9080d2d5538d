import { createPhotoContext } from '../../../../test/helpers/createPhotoContext';
import { alignPhotos, setPhotoCaption } from './editPhoto';

const ALIGNMENT = { offsetX: 0.25, offsetY: -0.1, scale: 1.5, rotation: 0.2 };

async function createFixture() {
  const context = await createPhotoContext(['2027-07-03']);
  const [{ id, plantId }] = await context.readPhotos();
  return { context, id, plantId };
}

it('removes a saved alignment on reset', async () => {
  const { context, id, plantId } = await createFixture();
  await alignPhotos(context, { plantId, photos: [{ id, alignment: ALIGNMENT }] });

  await alignPhotos(context, { plantId, photos: [{ id, alignment: null }] });

  expect(await context.readPhotos()).toMatchObject([{ alignment: null }]);
});

it('saves neither alignment when one photo no longer exists', async () => {
  const { context, id, plantId } = await createFixture();
  const photos = [id, 'deleted'].map((photoId) => ({ id: photoId, alignment: ALIGNMENT }));

  await expect(alignPhotos(context, { plantId, photos })).rejects.toMatchObject({
    code: 'recordNotFound',
  });

  expect(await context.readPhotos()).toMatchObject([{ alignment: null }]);
});

it('removes a caption that is replaced by blank text', async () => {
  const { context, id } = await createFixture();
  await setPhotoCaption(context, { photoId: id, caption: 'First flower' });

  await setPhotoCaption(context, { photoId: id, caption: ' \n' });

  expect(await context.readPhotos()).toMatchObject([{ caption: null }]);
});
