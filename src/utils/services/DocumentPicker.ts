export interface PickedDocument {
  /** A copy in the `temporary` directory, which the caller deletes. */
  uri: string;
  /** The name of the user's original file. */
  fileName: string;
}

export interface DocumentPicker {
  /** Resolves to `null` when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
