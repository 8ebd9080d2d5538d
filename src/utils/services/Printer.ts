export interface PrintDocument {
  html: string;
  /** In points (1/72 inch). */
  pageWidth: number;
  pageHeight: number;
}

export interface Printer {
  /** Opens the system print dialog. Resolves identically on success and on cancel. */
  printDocument(document: PrintDocument): Promise<void>;
  /** Renders a PDF named `fileName` and opens it in the share sheet. */
  sharePdf(document: PrintDocument, fileName: string): Promise<void>;
}
