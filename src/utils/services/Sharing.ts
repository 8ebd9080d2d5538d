export interface Sharing {
  /** Opens the share sheet. Resolves identically on success and on cancel. */
  shareFile(uri: string, fileType: 'zip' | 'pdf'): Promise<void>;
}
