import { parseHundredths } from '../../common/parseHundredths';

/** Integers, so that a typed length converts to millimetres without a rounding error. */
const MICROMETERS_PER_HUNDREDTH = { centimeter: 100, inch: 254 };

export type LengthUnit = keyof typeof MICROMETERS_PER_HUNDREDTH;

export interface LengthFormat {
  lengthUnit: LengthUnit;
  decimalSeparator: string;
}

interface DeviceLocale {
  measurementSystem: 'metric' | 'us' | 'uk' | null;
  regionCode: string | null;
}

/** The `uk` system gets centimetres, in which British pots and plants are sold. */
export function getLengthUnit({ measurementSystem, regionCode }: DeviceLocale): LengthUnit {
  const usesInches = measurementSystem ? measurementSystem === 'us' : regionCode === 'US';
  return usesInches ? 'inch' : 'centimeter';
}

/** Rounds to the two decimals that can be typed, so a typed length converts back to itself. */
export function convertMillimeters(millimeters: number, unit: LengthUnit): number {
  return Math.round((millimeters * 1000) / MICROMETERS_PER_HUNDREDTH[unit]) / 100;
}

/** Returns millimetres, or `null` if `text` is not a number with at most two decimals. */
export function parseLength(text: string, unit: LengthUnit): number | null {
  const hundredths = parseHundredths(text);
  return hundredths === null ? null : (hundredths * MICROMETERS_PER_HUNDREDTH[unit]) / 1000;
}

/** Returns the text of an input: no unit and no digit grouping. */
export function serializeLength(millimeters: number | null, format: LengthFormat): string {
  if (millimeters === null) return '';
  return String(convertMillimeters(millimeters, format.lengthUnit)).replace(
    '.',
    format.decimalSeparator,
  );
}
