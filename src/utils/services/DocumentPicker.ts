export interface PickedDocument {
  /** A copy in the `temporary` directory, which the caller deletes. */
  uri: string;
  /** The name of the user's original file. */
  fileName: string;
}

export interface DocumentSelection {
  fileName: string;
  /** `null` when the document provider does not report it. */
  byteSize: number | null;
}

export interface DocumentPicker {
  /**
   * Resolves to `null` when the user cancels. `validateSelection` runs before the file is copied,
   * and throws to refuse it.
   */
  pickDocument(
    validateSelection: (selection: DocumentSelection) => void,
  ): Promise<PickedDocument | null>;
}
