import type { PrintDocument, Printer } from '../../src/utils/services/Printer';

export class FakePrinter implements Printer {
  readonly printedDocuments: PrintDocument[] = [];
  readonly sharedDocuments: PrintDocument[] = [];

  async printDocument(document: PrintDocument): Promise<void> {
    this.printedDocuments.push(document);
  }

  async sharePdf(document: PrintDocument): Promise<void> {
    this.sharedDocuments.push(document);
  }
}
