export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export function clampValue(value: number, minValue: number, maxValue: number): number {
  'worklet';
  return Math.min(maxValue, Math.max(minValue, value));
}

/** Rotates about the origin, clockwise on a screen. `angle` is in radians. */
export function rotatePoint({ x, y }: Point, angle: number): Point {
  'worklet';
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Returns the largest size of `aspectRatio`, width over height, that `bounds` contains. */
export function fitAspectRatio(aspectRatio: number, bounds: Size): Size {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

export function scaleSize({ width, height }: Size, factor: number): Size {
  return { width: width * factor, height: height * factor };
}
