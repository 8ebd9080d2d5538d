import { Paths } from 'expo-file-system';
import { AppError } from '../domain/errors';
import { LOW_SPACE_BYTE_COUNT } from '../services/FileStore';

const DISK_FULL_PATTERN = /ENOSPC|no space|enough space|out of space/i;

/**
 * Runs `write`, and rejects with `storageFull` when it fails for lack of space. No native error
 * code means "disk full" and iOS translates its messages, so the free space counts as evidence.
 */
export async function runFileWrite<Result>(write: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    if (DISK_FULL_PATTERN.test(String(error)) || Paths.availableDiskSpace < LOW_SPACE_BYTE_COUNT) {
      throw new AppError(
        'storageFull',
        `File write failed with availableDiskSpace ${Paths.availableDiskSpace}`,
        { cause: error },
      );
    }
    throw error;
  }
}
