import { TextDecoder } from 'node:util';

// Removes the APIs that Node has and Hermes lacks, so that code which needs them fails here too.
const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

for (const memberName of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_MEMBERS.includes(memberName)) {
    delete Intl[memberName];
  }
}
delete Intl.NumberFormat.prototype.formatToParts;
delete Intl.DateTimeFormat.prototype.formatRange;
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Map.groupBy;

// Under Node, @exodus/bytes requires the built-in TextDecoder rather than Expo's polyfill.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder, configurable: true });
