import { useEffect } from 'react';
import { reportError } from '../../utils/common/reportError';

import type { PickedDocument } from '../../utils/services/DocumentPicker';
import { useServices } from '../useServices';

/** Deletes the app's copy of `document` on unmount. After a failure, the next launch deletes it. */
export function useDocumentCleanup({ uri }: PickedDocument): void {
  const { fileStore } = useServices();
  useEffect(() => () => void fileStore.deleteFile(uri).catch(reportError), [fileStore, uri]);
}
