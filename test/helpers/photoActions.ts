import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Reports a layout in which Compare's frame is 400 pt wide, since Jest calculates none. */
export async function layOutStage(testId: string) {
  await fireEvent(await screen.findByTestId(testId), 'layout', {
    nativeEvent: { layout: { width: 432, height: 600 } },
  });
}

/** Waits until the screen has `photoCount` aligned photos, and returns them. */
export async function findAlignedPhotos(photoCount: number) {
  await waitFor(() => expect(screen.getAllByTestId('aligned-photo')).toHaveLength(photoCount));
  return screen.getAllByTestId('aligned-photo');
}

export function completePhotoLoad(alignedPhoto) {
  return fireEvent(alignedPhoto.children[0], 'load', { nativeEvent: {} });
}
