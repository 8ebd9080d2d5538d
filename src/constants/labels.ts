/** In points. `nameBox` and `detailsBox` limit the text beside the QR code. */
export const LABEL_FORMATS = {
  /** 63.5 × 25.4 mm. */
  standard: {
    width: 180,
    height: 72,
    textWidth: 108,
    padding: 6,
    qrCodeSize: 60,
    errorCorrectionLevel: 'M',
    nameBox: { height: 46, maxFontSize: 12 },
    detailsBox: { height: 18, maxFontSize: 7.5 },
  },
  /** 50 × 15 mm. */
  stake: {
    width: 141.75,
    height: 42.5,
    textWidth: 95,
    padding: 4,
    qrCodeSize: 39,
    // Level L needs 29 modules per side instead of 33, which keeps a module above 0.4 mm.
    errorCorrectionLevel: 'L',
    nameBox: { height: 26, maxFontSize: 9 },
    detailsBox: { height: 10, maxFontSize: 6 },
  },
} as const;

export const LABEL_SIZES = ['standard', 'stake'] as const;

export type LabelSize = (typeof LABEL_SIZES)[number];

export const LABEL_COLORS = { ink: '#000000', paper: '#FFFFFF', cutLine: '#8A8A8A' } as const;
