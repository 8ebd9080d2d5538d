import { createProgressCounter, type TaskControl } from '../../../common/taskControl';
import type { ReadHandle } from '../../../services/FileStore';
import { ARCHIVE_TABLES } from '../format/archiveTables';
import type { ArchiveEntries } from './archiveEntries';

/** A preview reads each table to verify it, to count its rows and to validate them. */
const PREVIEW_PASS_COUNT = 3;

/** Returns a handle whose reads report the progress of a preview. */
export function trackReadProgress(
  handle: ReadHandle,
  entries: ArchiveEntries,
  control: TaskControl,
): ReadHandle {
  const tableByteSize = ARCHIVE_TABLES.reduce(
    (sum, { fileName }) => sum + (entries.get(fileName)?.compressedByteSize ?? 0),
    0,
  );
  const reportByteProgress = createProgressCounter(control, PREVIEW_PASS_COUNT * tableByteSize);
  return {
    ...handle,
    readBytes(byteOffset, byteCount) {
      reportByteProgress(byteCount);
      return handle.readBytes(byteOffset, byteCount);
    },
  };
}
