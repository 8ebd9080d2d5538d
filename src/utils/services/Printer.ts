export interface PrintDocument {
  fileName: string;
  html: string;
  /** In points (1/72 inch). */
  pageWidth: number;
  pageHeight: number;
}

export interface Printer {
  /** Opens the system print dialog. Resolves identically on success and on cancel. */
  printDocument(document: PrintDocument): Promise<void>;
  /** Renders a PDF and opens it in the share sheet. */
  sharePdf(document: PrintDocument): Promise<void>;
}

export type PrintOutput = 'print' | 'share';

export function outputDocument(
  printer: Printer,
  document: PrintDocument,
  output: PrintOutput,
): Promise<void> {
  return output === 'print' ? printer.printDocument(document) : printer.sharePdf(document);
}
