import { useWindowDimensions } from 'react-native';
import { PHOTO_COLUMN_COUNT } from '../../constants/photos';
import { TEXT_VARIANTS } from '../../constants/theme';

/** The screen width that a column needs for a date stamp at the default text size. */
const MIN_COLUMN_WIDTH = 104;

export function usePhotoColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const stampScale = Math.min(fontScale, TEXT_VARIANTS.badge.maxScale);
  const hasSufficientWidth = width >= PHOTO_COLUMN_COUNT * MIN_COLUMN_WIDTH * stampScale;
  return hasSufficientWidth ? PHOTO_COLUMN_COUNT : PHOTO_COLUMN_COUNT - 1;
}
