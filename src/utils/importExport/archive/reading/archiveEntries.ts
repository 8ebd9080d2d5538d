import { forEachInBatches } from '../../../common/forEachInBatches';
import type { TaskControl } from '../../../common/taskControl';
import type { ReadHandle } from '../../../services/FileStore';
import { ImportRefusalError } from '../../ImportRefusalError';
import type { ZipEntry } from '../../zip/zipEntry';
import { listZipEntries } from '../../zip/zipReader';
import { PLANTS_TABLE } from '../format/plantsTable';

/** Keyed by `normalizeEntryPath` of the path relative to the directory that holds `plants.csv`. */
export type ArchiveEntries = ReadonlyMap<string, ZipEntry>;

const MACOS_METADATA_PATTERN = /(^|\/)(__macosx\/|\._)/;

/** Some Windows tools separate directories with backslashes. */
export function normalizeEntryPath(entryName: string): string {
  return entryName.replaceAll('\\', '/').toLowerCase();
}

export function createMissingEntryError(fileName: string): ImportRefusalError {
  return new ImportRefusalError('tableUnreadable', `Missing entry "${fileName}"`, { fileName });
}

function getPathDepth(path: string): number {
  return path.split('/').length;
}

/** Returns the prefix of the outermost `plants.csv`. Zipping a directory adds such a prefix. */
function findRootPrefix(paths: string[]): string {
  const { fileName } = PLANTS_TABLE;
  const [outermostPath, nextPath] = paths
    .filter((path) => path === fileName || path.endsWith(`/${fileName}`))
    .sort((first, second) => getPathDepth(first) - getPathDepth(second));
  if (outermostPath === undefined) throw createMissingEntryError(fileName);
  if (nextPath !== undefined && getPathDepth(nextPath) === getPathDepth(outermostPath)) {
    throw new ImportRefusalError(
      'notAnExport',
      `Entries "${outermostPath}" and "${nextPath}" have equal depth`,
    );
  }
  return outermostPath.slice(0, -fileName.length);
}

export async function readArchiveEntries(
  handle: ReadHandle,
  control: TaskControl,
): Promise<ArchiveEntries> {
  const entriesByPath = new Map<string, ZipEntry>();
  await forEachInBatches(
    await listZipEntries(handle, control),
    { signal: control.signal },
    (entry) => {
      const path = normalizeEntryPath(entry.name);
      if (!MACOS_METADATA_PATTERN.test(path)) entriesByPath.set(path, entry);
    },
  );
  const rootPrefix = findRootPrefix([...entriesByPath.keys()]);
  return new Map(
    [...entriesByPath]
      .filter(([path]) => path.startsWith(rootPrefix))
      .map(([path, entry]) => [path.slice(rootPrefix.length), entry]),
  );
}
