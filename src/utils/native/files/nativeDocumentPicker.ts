import { randomUUID } from 'expo-crypto';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../../services/DocumentPicker';
import { runFileWrite } from '../runFileWrite';
import { nativeFileStore } from './nativeFileStore';

/** A document provider can end the stream early without an error, so the sizes are compared. */
async function copyFromProvider(
  { uri, size }: DocumentPickerAsset,
  targetUri: string,
): Promise<void> {
  const targetFile = new File(targetUri);
  await runFileWrite(() => {
    targetFile.parentDirectory.create({ intermediates: true, idempotent: true });
    return new File(uri).copy(targetFile);
  });
  if (targetFile.size < (size ?? 0)) {
    throw new Error(
      `Copy of "${uri}" is incomplete: expected ${size} bytes, actual ${targetFile.size}`,
    );
  }
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument(validateSelection) {
    // No type filter: providers disagree on the MIME types of CSV and ZIP files.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;

    // On iOS `asset.uri` is a copy that belongs to the app. On Android it is the user's original.
    const isOwnCopy = Platform.OS === 'ios';
    const uri = nativeFileStore.getFileUri('temporary', randomUUID());
    try {
      validateSelection({ fileName: asset.name, byteSize: asset.size ?? null });
      await (isOwnCopy ? nativeFileStore.moveFile(asset.uri, uri) : copyFromProvider(asset, uri));
      return { uri, fileName: asset.name };
    } catch (error) {
      await nativeFileStore.deleteFile(isOwnCopy ? asset.uri : uri);
      throw error;
    }
  },
};
