import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../services/Sharing';

// Android: ERR_PICKER_CANCELLED. iOS: ERR_FILE_PICKING_CANCELLED.
const CANCELLATION_CODE_PATTERN = /^ERR_.*_CANCELLED$/;

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    const { code = '' } = error as { code?: string };
    if (CANCELLATION_CODE_PATTERN.test(code)) return null;
    throw error;
  }
}

function findUnusedFileName({ name, extension }: File, usedNames: string[]): string {
  const baseName = name.slice(0, name.length - extension.length);
  let fileName = name;
  for (let copyNumber = 2; usedNames.includes(fileName); copyNumber += 1) {
    fileName = `${baseName}-${copyNumber}${extension}`;
  }
  return fileName;
}

/** `copy` does not return the new URI, which on Android only the document provider knows. */
async function copyAndVerify(source: File, directory: Directory): Promise<void> {
  const previousUris = new Set(directory.list().map(({ uri }) => uri));

  function listNewFiles(): File[] {
    const files = directory.list().filter((child) => child instanceof File);
    return files.filter(({ uri }) => !previousUris.has(uri));
  }

  try {
    await source.copy(directory);
    const { md5 } = source;
    if (md5 === null || !listNewFiles().some((file) => file.md5 === md5)) {
      throw new Error(`No new file in "${directory.uri}" has MD5 ${md5}`);
    }
  } catch (error) {
    // A partial copy would pass for a backup.
    listNewFiles()
      .find(({ name }) => name === source.name)
      ?.delete();
    throw error;
  }
}

export const nativeSharing: Sharing = {
  shareFile: (uri) => shareAsync(uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' }),

  async saveToDirectory(uri) {
    const directory = await pickDirectory();
    if (!directory) return false;

    // A copy into a directory takes the name of its source.
    const source = new File(uri);
    const originalName = source.name;
    const usedNames = directory.list().map(({ name }) => name);
    const copyName = findUnusedFileName(source, usedNames);
    if (copyName !== originalName) source.rename(copyName);
    try {
      await copyAndVerify(source, directory);
    } finally {
      if (copyName !== originalName) source.rename(originalName);
    }
    return true;
  },
};
