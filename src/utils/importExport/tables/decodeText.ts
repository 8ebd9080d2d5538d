import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import {
  DEFAULT_LEGACY_ENCODING,
  LEGACY_ENCODINGS_BY_LOCALE,
  type TextEncoding,
} from '../../../constants/tables/textEncodings';
import { type EncodingAmbiguity, findEncodingAmbiguity } from './encodingAmbiguity';

interface DecodedText {
  text: string;
  encodingAmbiguity: EncodingAmbiguity | null;
}

/** Returns the Windows code page of `locale`, a BCP 47 tag such as `zh-Hant-TW`. */
export function getLegacyEncoding(locale: string): TextEncoding {
  const [language = '', subtag] = locale.split('-');
  return (
    LEGACY_ENCODINGS_BY_LOCALE[`${language}-${subtag}`] ??
    LEGACY_ENCODINGS_BY_LOCALE[language] ??
    DEFAULT_LEGACY_ENCODING
  );
}

/** `legacyEncoding` applies only when `bytes` are not UTF-8 and have no byte-order mark. */
export function decodeText(bytes: Uint8Array, legacyEncoding: TextEncoding): DecodedText {
  const encodingAmbiguity = findEncodingAmbiguity(bytes, legacyEncoding);
  const text = legacyHookDecode(bytes, encodingAmbiguity ? legacyEncoding : 'utf-8');
  return { text, encodingAmbiguity };
}
