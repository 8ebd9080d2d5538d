import { decodeText, getLegacyEncoding } from './decodeText';

it.each(['utf8', 'utf16le'] as const)('decodes %s and removes its byte-order mark', (encoding) => {
  expect(decodeText(Buffer.from('\ufeffNürnberg', encoding), 'shift_jis').text).toBe('Nürnberg');
});

it('decodes UTF-8 without a byte-order mark, regardless of the legacy encoding', () => {
  expect(decodeText(Buffer.from('the café'), 'windows-1252').text).toBe('the café');
});

it('decodes other bytes with the legacy encoding', () => {
  expect(decodeText(Uint8Array.of(0x4e, 0x9f, 0x72, 0x6e), 'macintosh').text).toBe('Nürn');
});

it.each([
  ['de-DE', 'windows-1252'],
  ['cs-CZ', 'windows-1250'],
  ['ja', 'shift_jis'],
  ['zh-Hans-HK', 'gb18030'],
  ['zh-Hant-US', 'big5'],
  ['zh-TW', 'big5'],
])('maps the locale %s to %s', (locale, expectedEncoding) => {
  expect(getLegacyEncoding(locale)).toBe(expectedEncoding);
});
