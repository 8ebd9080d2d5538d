import { SHARE_FORMATS, SHARE_IMAGE_SIZES } from '../../constants/shareImage';
import { countTextLines } from './fitFontSize';
import { calculateShareLayout, SHARE_METRICS } from './shareLayout';

const LONGEST_NAMES = [
  "Gymnocalycium mihanovichii var. friedrichii f. variegata cristata 'Hibotan Nishi'".slice(0, 80),
  'W'.repeat(80),
  '緋'.repeat(80),
];
const CONTENT_WIDTH = 1080 - 2 * SHARE_METRICS.margin;

describe.each(SHARE_FORMATS)('the %s format', (format) => {
  it.each(LONGEST_NAMES)('has a line for each line of %s', (name) => {
    const layout = calculateShareLayout(format, { name, photoCount: 2, aspectRatio: 3 / 4 });

    expect(layout.nameLineCount).toBe(countTextLines(name, CONTENT_WIDTH, layout.name.fontSize));
  });

  it.each([4, 80, 2000])('contains a pair below a name of %d characters', (nameLength) => {
    const { subtitle, headerGap, date, markHeight } = SHARE_METRICS;
    const name = 'a'.repeat(nameLength);

    const layout = calculateShareLayout(format, { name, photoCount: 2, aspectRatio: 3 / 4 });

    const headerHeight =
      layout.nameLineCount * layout.name.lineHeight + subtitle.lineHeight + headerGap;
    const pairHeight = layout.newerPhotoOffset + layout.frameSize.height + date.lineHeight;
    const totalHeight = 2 * layout.verticalMargin + headerHeight + pairHeight + markHeight;
    expect(Math.round(totalHeight)).toBeLessThanOrEqual(SHARE_IMAGE_SIZES[format].height);
  });

  it('shows a landscape photo whole, at the full width', () => {
    const layout = calculateShareLayout(format, { name: 'Aloe', photoCount: 1, aspectRatio: 2 });

    expect(layout.frameSize).toEqual({ width: CONTENT_WIDTH, height: CONTENT_WIDTH / 2 });
  });
});

it('gives the photo the height that the measured name leaves unused', () => {
  const photo = { photoCount: 1, aspectRatio: 3 / 4 };
  const oneLineLayout = calculateShareLayout('square', { ...photo, name: 'Aloe' });

  const layout = calculateShareLayout('square', {
    ...photo,
    name: "Aeonium arboreum 'Zwartkop'",
    nameHeight: oneLineLayout.name.lineHeight,
  });

  expect(layout.frameSize).toEqual(oneLineLayout.frameSize);
});
