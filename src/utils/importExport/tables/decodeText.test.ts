import { decodeText } from './decodeText';

it.each(['utf8', 'utf16le'] as const)('decodes %s and removes its byte-order mark', (encoding) => {
  expect(decodeText(Buffer.from('\ufeffNürnberg', encoding))).toBe('Nürnberg');
});

it('decodes with the chosen encoding', () => {
  expect(decodeText(Uint8Array.of(0x4e, 0x9f, 0x72, 0x6e), 'macintosh')).toBe('Nürn');
});
