import { MAX_ERROR_LOG_ENTRY_COUNT } from '../../../constants/errorLog';
import { TaskCancelledError } from '../../common/taskControl';
import type { ErrorLogFile } from '../../services/ErrorLogFile';
import type { Services } from '../../services/Services';
import { describeError } from './describeError';

export interface ErrorLog {
  /** Never throws. A repeated error replaces its earlier entry. */
  recordError: (error: unknown) => void;
  countEntries: () => number;
  shareLog: () => Promise<void>;
}

const ENTRY_SEPARATOR = '\n\n';

function readEntries(file: ErrorLogFile): string[] {
  try {
    return file.readText().split(ENTRY_SEPARATOR).filter(Boolean);
  } catch {
    // An unreadable log must not prevent the launch. The next error replaces it.
    return [];
  }
}

/** An entry is one header line, followed by the description. */
function getDescription(entry: string): string {
  return entry.slice(entry.indexOf('\n') + 1);
}

/** Omits the colon, because metro-symbolicate reads `10:30` as a source position. */
function formatMinute(instant: Date): string {
  return `${instant.toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length).replace(':', '')}Z`;
}

/** Keeps the latest distinct errors in `errorLogFile`, newest first. It needs no database. */
export function createErrorLog(
  { clock, errorLogFile, sharing }: Pick<Services, 'clock' | 'errorLogFile' | 'sharing'>,
  versionDescription: string,
): ErrorLog {
  let entries = readEntries(errorLogFile);

  function writeEntries(): void {
    errorLogFile.writeText(entries.join(ENTRY_SEPARATOR));
  }

  function addEntry(description: string): void {
    const newEntry = `${formatMinute(clock.getNow())} ${versionDescription}\n${description}`;
    // Limits an error that repeats for thousands of photos to one write per minute.
    if (entries.includes(newEntry)) return;
    const otherEntries = entries.filter((entry) => getDescription(entry) !== description);
    entries = [newEntry, ...otherEntries].slice(0, MAX_ERROR_LOG_ENTRY_COUNT);
    writeEntries();
  }

  return {
    recordError(error) {
      if (error instanceof TaskCancelledError) return;
      try {
        addEntry(describeError(error));
      } catch {
        // Reporting this failure would recurse. The entry stays in memory for the next write.
      }
    },
    countEntries: () => entries.length,
    async shareLog() {
      writeEntries();
      await sharing.shareFile(errorLogFile.uri);
    },
  };
}
