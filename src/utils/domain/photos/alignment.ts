import { MAX_ALIGNMENT_OFFSET } from '../../../constants/limits';
import { FRAME_ASPECT_RATIO } from '../../../constants/photos';
import { clampValue, type Point, rotatePoint, type Size } from '../../common/geometry';
import type { PhotoAlignment } from './photo';

// A photo starts centred, at the smallest size that covers the frame. Its alignment scales and
// rotates it about its centre, then offsets it. `aspectRatio` is the photo's width over its height.

export const DEFAULT_ALIGNMENT: PhotoAlignment = { offsetX: 0, offsetY: 0, scale: 1, rotation: 0 };

const MIN_SCALE = 0.25;
const MAX_SCALE = 6;
const UNIT_FRAME: Size = { width: 1, height: 1 / FRAME_ASPECT_RATIO };
/** A blur fades towards its edges, so they lie this fraction of the frame outside it. */
const BACKDROP_MARGIN = 0.25;
const ORIGIN: Point = { x: 0, y: 0 };

/** Lengths are multiples of the frame's width. */
export interface AlignmentChange {
  translation?: Point;
  scale?: number;
  /** In radians. */
  rotation?: number;
  /** The point that `scale` and `rotation` keep fixed, relative to the frame's centre. */
  pivot?: Point;
}

interface PhotoRect extends Size {
  left: number;
  top: number;
}

type PhotoTransform = [
  { translateX: number },
  { translateY: number },
  { scale: number },
  { rotate: string },
];

export function areAlignmentsEqual(
  first: PhotoAlignment | null,
  second: PhotoAlignment | null,
): boolean {
  'worklet';
  return (
    first?.offsetX === second?.offsetX &&
    first?.offsetY === second?.offsetY &&
    first?.scale === second?.scale &&
    first?.rotation === second?.rotation
  );
}

/** Returns the centred rectangle of a photo at `layoutScale`, before its transform. */
export function getPhotoRect(aspectRatio: number, frameSize: Size, layoutScale: number): PhotoRect {
  'worklet';
  const width = Math.max(frameSize.width, frameSize.height * aspectRatio) * layoutScale;
  const height = width / aspectRatio;
  return {
    width,
    height,
    left: (frameSize.width - width) / 2,
    top: (frameSize.height - height) / 2,
  };
}

/** Returns the transform that moves the rectangle of `getPhotoRect` into `alignment`. */
export function getPhotoTransform(
  alignment: PhotoAlignment,
  frameSize: Size,
  layoutScale: number,
): PhotoTransform {
  'worklet';
  return [
    { translateX: alignment.offsetX * frameSize.width },
    { translateY: alignment.offsetY * frameSize.height },
    { scale: alignment.scale / layoutScale },
    { rotate: `${alignment.rotation}rad` },
  ];
}

/** Returns the rectangle of a blurred copy that covers the frame, as near the photo as it can be. */
export function getBackdropRect(
  alignment: PhotoAlignment,
  aspectRatio: number,
  frameSize: Size,
): PhotoRect {
  const scale = Math.max(alignment.scale, 1 + 2 * BACKDROP_MARGIN);
  const { left, top, width, height } = getPhotoRect(aspectRatio, frameSize, scale);
  const maxOffsetX = -left / frameSize.width - BACKDROP_MARGIN;
  const maxOffsetY = -top / frameSize.height - BACKDROP_MARGIN;
  return {
    left: left + clampValue(alignment.offsetX, -maxOffsetX, maxOffsetX) * frameSize.width,
    top: top + clampValue(alignment.offsetY, -maxOffsetY, maxOffsetY) * frameSize.height,
    width,
    height,
  };
}

/** Keeps the frame's centre on the photo: each part can reach it, and the photo cannot be lost. */
function constrainOffsets(alignment: PhotoAlignment, aspectRatio: number): PhotoAlignment {
  'worklet';
  const { offsetX, offsetY, scale, rotation } = alignment;
  const { width, height } = getPhotoRect(aspectRatio, UNIT_FRAME, scale);
  const unrotated = rotatePoint({ x: offsetX, y: offsetY * UNIT_FRAME.height }, -rotation);
  const { x, y } = rotatePoint(
    {
      x: clampValue(unrotated.x, -width / 2, width / 2),
      y: clampValue(unrotated.y, -height / 2, height / 2),
    },
    rotation,
  );
  return {
    offsetX: clampValue(x, -MAX_ALIGNMENT_OFFSET, MAX_ALIGNMENT_OFFSET),
    offsetY: clampValue(y / UNIT_FRAME.height, -MAX_ALIGNMENT_OFFSET, MAX_ALIGNMENT_OFFSET),
    scale,
    rotation,
  };
}

export function applyAlignmentChange(
  alignment: PhotoAlignment,
  change: AlignmentChange,
  aspectRatio: number,
): PhotoAlignment {
  'worklet';
  const translation = change.translation ?? ORIGIN;
  const pivot = change.pivot ?? ORIGIN;
  const angle = change.rotation ?? 0;
  const scale = clampValue(alignment.scale * (change.scale ?? 1), MIN_SCALE, MAX_SCALE);
  const factor = scale / alignment.scale;
  const { x, y } = rotatePoint(
    { x: alignment.offsetX - pivot.x, y: alignment.offsetY * UNIT_FRAME.height - pivot.y },
    angle,
  );
  return constrainOffsets(
    {
      offsetX: pivot.x + x * factor + translation.x,
      offsetY: (pivot.y + y * factor + translation.y) / UNIT_FRAME.height,
      scale,
      rotation: alignment.rotation + angle,
    },
    aspectRatio,
  );
}
