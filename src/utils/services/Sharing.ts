/** Passes a file to a destination outside the app. */
export interface Sharing {
  /** Opens the share sheet. Resolves identically on success and on cancel. */
  shareFile(uri: string): Promise<void>;
  /**
   * Copies the file to a directory that the user picks, without replacing a file there. Resolves
   * to `true` once the copy is verified, and to `false` when the user cancels.
   */
  saveToDirectory(uri: string): Promise<boolean>;
}
