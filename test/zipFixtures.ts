import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { strToU8, zipSync } from 'fflate';

export type ZipContents = Record<string, string | Uint8Array>;

/** Returns `content` between the JPEG start and end markers. */
export function createJpegBytes(content: string | Uint8Array = randomUUID()): Uint8Array {
  const body = typeof content === 'string' ? strToU8(content) : content;
  const bytes = new Uint8Array(body.length + 4);
  bytes.set([0xff, 0xd8]);
  bytes.set(body, 2);
  bytes.set([0xff, 0xd9], body.length + 2);
  return bytes;
}

/** Returns a ZIP file with deflated entries, as desktop tools write it. */
export function createZip(contents: ZipContents): Uint8Array {
  const entries = Object.entries(contents).map(([entryName, content]) => [
    entryName,
    typeof content === 'string' ? new Uint8Array(strToU8(content)) : content,
  ]);
  return zipSync(Object.fromEntries(entries), { mtime: '2027-07-10T12:00:00' });
}

/** Returns an archive that has plant `p1`, "Aloe", and no logs, unless `contents` replaces them. */
export function createArchive(contents: ZipContents = {}): Uint8Array {
  return createZip({
    'plants.csv': 'id,name\np1,Aloe',
    'care_logs.csv': 'id,plantId,type,date',
    ...contents,
  });
}

export function readArchiveFixture(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, 'fixtures', 'archives', fileName));
}

/** Returns an archive whose import takes several seconds in a browser. */
export function createLongArchive(): Uint8Array {
  const bytes = createJpegBytes(new Uint8Array(20_000));
  const md5 = createHash('md5').update(bytes).digest('hex');
  const photoIds = Array.from({ length: 2000 }, (_, index) => `f${index}`);
  return createArchive({
    'photos.csv': ['id,plantId,md5', ...photoIds.map((id) => `${id},p1,${md5}`)].join('\n'),
    ...Object.fromEntries(photoIds.map((id) => [`photos/${id}.jpg`, bytes])),
  });
}
