import type { ReactElement } from 'react';
import type { TrackedShot } from '../../../hooks/photos/photoRound/useShots';
import { getPhotoFileName } from '../../../utils/domain/photos/photo';
import { PhotoImage } from '../../shared/PhotoImage';
import { PickedPhotoImage } from '../adding/PickedPhotoImage';

interface ShotImageProps {
  shot: TrackedShot;
  isFullSize?: boolean;
}

/** Fills its parent with the stored photo, or until then with the queued picture. */
export function ShotImage({ shot, isFullSize }: ShotImageProps): ReactElement {
  return shot.status === 'stored' ? (
    <PhotoImage fileName={getPhotoFileName(shot.photoId)} isFullSize={isFullSize} />
  ) : (
    <PickedPhotoImage uri={shot.uri} />
  );
}
