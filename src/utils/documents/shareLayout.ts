import { SHARE_IMAGE_SIZES, type ShareFormat } from '../../constants/shareImage';
import { fitAspectRatio, type Size } from '../common/geometry';
import { countTextLines, fitFontSize, PRINT_LINE_HEIGHT } from './fitFontSize';

// All lengths are in pixels of the shared image.

export const SHARE_METRICS = {
  margin: 40,
  /** Between the photos of a pair. */
  gap: 16,
  radius: 32,
  /** Between the subtitle and the photos. */
  headerGap: 40,
  subtitle: { fontSize: 40, lineHeight: 60 },
  date: { fontSize: 44, lineHeight: 88 },
  mark: { fontSize: 38, lineHeight: 48 },
  /** Includes the space above the mark. */
  markHeight: 84,
} as const;

/** Apps lay their controls over the top and the bottom of a story. */
const VERTICAL_MARGINS: Record<ShareFormat, number> = { square: 44, portrait: 52, story: 180 };
const MAX_NAME_FONT_SIZES: Record<ShareFormat, number> = { square: 72, portrait: 88, story: 88 };
const NEWER_PHOTO_OFFSETS: Record<ShareFormat, number> = { square: 0, portrait: 0, story: 440 };
const NAME_BOX = { height: 160, minFontSize: 30 };

interface ShareContent {
  name: string;
  /** The measured height of `name`. Without it, the layout reserves the estimated maximum. */
  nameHeight?: number;
  photoCount: number;
  /** Of each photo's frame. */
  aspectRatio: number;
}

export interface ShareLayout {
  verticalMargin: number;
  name: { fontSize: number; lineHeight: number };
  nameLineCount: number;
  frameSize: Size;
  /** How far the newer photo of a pair lies below the older one. */
  newerPhotoOffset: number;
}

export function calculateShareLayout(
  format: ShareFormat,
  { name, nameHeight, photoCount, aspectRatio }: ShareContent,
): ShareLayout {
  const { margin, gap, headerGap, subtitle, date, markHeight } = SHARE_METRICS;
  const verticalMargin = VERTICAL_MARGINS[format];
  const width = SHARE_IMAGE_SIZES[format].width - 2 * margin;

  const fontSize = fitFontSize(name, width, {
    ...NAME_BOX,
    maxFontSize: MAX_NAME_FONT_SIZES[format],
  });
  const lineHeight = fontSize * PRINT_LINE_HEIGHT;
  const nameLineCount = Math.min(
    countTextLines(name, width, fontSize),
    Math.floor(NAME_BOX.height / lineHeight),
  );

  const headerHeight = (nameHeight ?? nameLineCount * lineHeight) + subtitle.lineHeight + headerGap;
  const height = SHARE_IMAGE_SIZES[format].height - 2 * verticalMargin - headerHeight - markHeight;
  const frameBounds =
    photoCount === 1
      ? { width, height }
      : { width: (width - gap) / 2, height: height - date.lineHeight };
  return {
    verticalMargin,
    name: { fontSize, lineHeight },
    nameLineCount,
    frameSize: fitAspectRatio(aspectRatio, frameBounds),
    newerPhotoOffset: NEWER_PHOTO_OFFSETS[format],
  };
}
