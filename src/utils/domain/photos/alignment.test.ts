import fc from 'fast-check';
import { rotatePoint } from '../../common/geometry';
import { photoAlignmentSchema } from '../validation';
import {
  applyAlignmentChange,
  DEFAULT_ALIGNMENT,
  getBackdropRect,
  getPhotoRect,
  getPhotoTransform,
} from './alignment';

const CENTER = { x: 0, y: 0 };

function createNumberArbitrary(min, max) {
  return fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
}

function createPointArbitrary(limit) {
  const coordinate = createNumberArbitrary(-limit, limit);
  return fc.record({ x: coordinate, y: coordinate });
}

const aspectRatioArbitrary = fc.constantFrom(9 / 16, 3 / 4, 1, 4 / 3, 3 / 2, 4);
const photoPointArbitrary = createPointArbitrary(0.5);
const changesArbitrary = fc.array(
  fc.record({
    translation: createPointArbitrary(30),
    scale: createNumberArbitrary(0.1, 10),
    rotation: createNumberArbitrary(-4, 4),
    pivot: createPointArbitrary(1),
  }),
);

function applyChanges(changes, aspectRatio) {
  return changes.reduce(
    (alignment, change) => applyAlignmentChange(alignment, change, aspectRatio),
    DEFAULT_ALIGNMENT,
  );
}

/**
 * Returns where a view draws `photoPoint`, in frame widths from the frame's centre. The coordinates
 * of `photoPoint` run from -0.5 to 0.5.
 */
function projectPoint(
  photoPoint,
  alignment,
  aspectRatio,
  { frameWidth = 300, layoutScale = 1 } = {},
) {
  const frameSize = { width: frameWidth, height: (frameWidth * 4) / 3 };
  const { left, top, width, height } = getPhotoRect(aspectRatio, frameSize, layoutScale);
  const [{ translateX }, { translateY }, { scale }, { rotate }] = getPhotoTransform(
    alignment,
    frameSize,
    layoutScale,
  );
  const { x, y } = rotatePoint(
    { x: photoPoint.x * width, y: photoPoint.y * height },
    parseFloat(rotate),
  );
  return {
    x: (left + width / 2 + translateX + x * scale - frameSize.width / 2) / frameWidth,
    y: (top + height / 2 + translateY + y * scale - frameSize.height / 2) / frameWidth,
  };
}

function expectEqualPoints(actual, expected) {
  expect(actual).toEqual({ x: expect.closeTo(expected.x, 6), y: expect.closeTo(expected.y, 6) });
}

it.each([
  ['landscape', 3 / 2, { left: -150, top: 0, width: 600, height: 400 }],
  ['3:4', 3 / 4, { left: 0, top: 0, width: 300, height: 400 }],
  ['tall', 1 / 2, { left: 0, top: -100, width: 300, height: 600 }],
])('covers the frame with a whole %s photo', (_, aspectRatio, expectedRect) => {
  expect(getPhotoRect(aspectRatio, { width: 300, height: 400 }, 1)).toEqual(expectedRect);
});

it('draws the same picture at every frame size and layout scale', () => {
  fc.assert(
    fc.property(
      aspectRatioArbitrary,
      changesArbitrary,
      photoPointArbitrary,
      (aspectRatio, changes, point) => {
        const alignment = applyChanges(changes, aspectRatio);

        expectEqualPoints(
          projectPoint(point, alignment, aspectRatio, {
            frameWidth: 492,
            layoutScale: alignment.scale,
          }),
          projectPoint(point, alignment, aspectRatio),
        );
      },
    ),
  );
});

it('lets a drag bring every point of a photo to the centre of the frame', () => {
  fc.assert(
    fc.property(
      aspectRatioArbitrary,
      changesArbitrary,
      photoPointArbitrary,
      (aspectRatio, changes, point) => {
        const { x, y } = projectPoint(point, applyChanges(changes, aspectRatio), aspectRatio);

        const alignment = applyChanges(
          [...changes, { translation: { x: -x, y: -y } }],
          aspectRatio,
        );

        expectEqualPoints(projectPoint(point, alignment, aspectRatio), CENTER);
      },
    ),
  );
});

it('stops a drag when the edge of the photo reaches the centre of the frame', () => {
  const alignment = applyChanges([{ translation: { x: 9, y: 9 } }], 3 / 2);

  expectEqualPoints(projectPoint({ x: -0.5, y: -0.5 }, alignment, 3 / 2), CENTER);
});

it.each([1.5, 100])('keeps the point under the fingers fixed at scale %d', (scale) => {
  const point = { x: 0.1, y: -0.2 };
  const pivot = projectPoint(point, DEFAULT_ALIGNMENT, 4 / 3);

  const alignment = applyChanges([{ scale, rotation: 0.4, pivot }], 4 / 3);

  expectEqualPoints(projectPoint(point, alignment, 4 / 3), pivot);
});

it('can shrink a 16:9 photo until the frame contains it', () => {
  const alignment = applyChanges([{ scale: 0.01 }], 16 / 9);

  expect(projectPoint({ x: 0.5, y: 0 }, alignment, 16 / 9).x).toBeLessThan(0.5);
});

it('returns only alignments that can be stored, also for a panorama', () => {
  fc.assert(
    fc.property(changesArbitrary, (changes) => {
      expect(photoAlignmentSchema.safeParse(applyChanges(changes, 12)).success).toBe(true);
    }),
  );
});

it('covers the frame with the backdrop in every alignment', () => {
  fc.assert(
    fc.property(aspectRatioArbitrary, changesArbitrary, (aspectRatio, changes) => {
      const alignment = applyChanges(changes, aspectRatio);

      const { left, top, width, height } = getBackdropRect(alignment, aspectRatio, {
        width: 300,
        height: 400,
      });

      expect(Math.min(-left, -top, left + width - 300, top + height - 400)).toBeGreaterThan(0);
    }),
  );
});
