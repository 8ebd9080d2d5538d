import { PLANTS_TABLE } from '../../../constants/archive';
import type { ReadHandle } from '../../services/FileStore';
import { ImportRefusalError } from '../importPlan';
import type { ZipEntry } from '../zip/zipEntry';
import { listZipEntries } from '../zip/zipReader';

/** Keyed by `normalizeEntryPath` of the path relative to the directory that holds `plants.csv`. */
export type ArchiveEntries = ReadonlyMap<string, ZipEntry>;

const MACOS_METADATA_PATTERN = /(^|\/)(__macosx\/|\._)/;

/** Some Windows tools separate directories with backslashes. */
export function normalizeEntryPath(entryName: string): string {
  return entryName.replaceAll('\\', '/').toLowerCase();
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
  if (outermostPath === undefined) {
    throw new ImportRefusalError('tableUnreadable', `No entry is "${fileName}"`, { fileName });
  }
  if (nextPath !== undefined && getPathDepth(nextPath) === getPathDepth(outermostPath)) {
    throw new ImportRefusalError('notAnExport', `Found "${outermostPath}" and "${nextPath}"`);
  }
  return outermostPath.slice(0, -fileName.length);
}

export async function readArchiveEntries(handle: ReadHandle): Promise<ArchiveEntries> {
  const entriesByPath = new Map<string, ZipEntry>();
  for (const entry of await listZipEntries(handle)) {
    const path = normalizeEntryPath(entry.name);
    if (!MACOS_METADATA_PATTERN.test(path)) entriesByPath.set(path, entry);
  }
  const rootPrefix = findRootPrefix([...entriesByPath.keys()]);
  return new Map(
    [...entriesByPath]
      .filter(([path]) => path.startsWith(rootPrefix))
      .map(([path, entry]) => [path.slice(rootPrefix.length), entry]),
  );
}
