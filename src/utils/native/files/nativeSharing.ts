import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { BYTES_PER_MEBIBYTE } from '../../../constants/archive';
import { reportError } from '../../common/reportError';
import type { Sharing } from '../../services/Sharing';
import { getNativeErrorCode } from '../getNativeErrorCode';
import { runFileWrite } from '../runFileWrite';

// Android: ERR_PICKER_CANCELLED. iOS: ERR_FILE_PICKING_CANCELLED.
const CANCELLATION_CODE_PATTERN = /^ERR_.*_CANCELLED$/;
const NAME_CONFLICT_CODE = 'ERR_DESTINATION_ALREADY_EXISTS';
const MAX_COPY_NUMBER = 99;
const MAX_HASHED_BYTE_SIZE = 128 * BYTES_PER_MEBIBYTE;

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODE_PATTERN.test(getNativeErrorCode(error))) return null;
    throw error;
  }
}

/** `md5` blocks the JavaScript thread, and on iOS can hold the whole file in memory. */
function isCompleteCopy(copy: File, source: File): boolean {
  return (
    copy.size === source.size &&
    (source.size > MAX_HASHED_BYTE_SIZE || (source.md5 ?? '') === copy.md5)
  );
}

/**
 * `copy` does not return the new URI, and on Android `File.name` can be an opaque document id. The
 * copy is therefore found among the files that `directory` has gained.
 */
async function copyAndVerify(source: File, directory: Directory): Promise<void> {
  const previousUris = new Set(directory.list().map(({ uri }) => uri));

  function listNewFiles(): File[] {
    const files = directory.list().filter((child) => child instanceof File);
    return files.filter(({ uri }) => !previousUris.has(uri));
  }

  /** With several candidates, one belongs to another app and none can safely be deleted. */
  async function deletePartialCopy(): Promise<void> {
    const candidates = listNewFiles().filter(({ type }) => type === source.type);
    if (candidates.length === 1) candidates[0]?.delete();
  }

  try {
    await source.copy(directory);
    if (!listNewFiles().some((file) => isCompleteCopy(file, source))) {
      throw new Error(`No new file in "${directory.uri}" matches "${source.uri}"`);
    }
  } catch (error) {
    // The user cannot distinguish a partial copy from a valid backup.
    await deletePartialCopy().catch(reportError);
    throw error;
  }
}

/**
 * A copy into a directory takes the name of its source, so each conflict renames `source`. Android
 * providers can hide names behind document ids, in which case only the copy reveals a conflict.
 */
async function copyUnderUnusedName(source: File, directory: Directory): Promise<void> {
  const { name, extension } = source;
  const baseName = name.slice(0, -extension.length);
  const usedNames = directory.list().map((child) => child.name);
  for (let copyNumber = 2; copyNumber <= MAX_COPY_NUMBER; copyNumber += 1) {
    try {
      if (!usedNames.includes(source.name)) return await copyAndVerify(source, directory);
    } catch (error) {
      if (getNativeErrorCode(error) !== NAME_CONFLICT_CODE) throw error;
    }
    source.rename(`${baseName}-${copyNumber}${extension}`);
  }
  throw new Error(`"${directory.uri}" has no unused name for "${name}"`);
}

export const nativeSharing: Sharing = {
  shareFile: (uri) => shareAsync(uri, { mimeType: new File(uri).type }),

  async saveToDirectory(uri) {
    const directory = await pickDirectory();
    if (!directory) return false;

    const source = new File(uri);
    const originalName = source.name;
    try {
      await runFileWrite(() => copyUnderUnusedName(source, directory));
    } finally {
      if (source.name !== originalName) source.rename(originalName);
    }
    return true;
  },
};
