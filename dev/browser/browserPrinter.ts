import type { PrintDocument, Printer } from '../../src/utils/services/Printer';

/** Opens the document in a new tab, from which the browser can print it or save a PDF. */
async function openDocument({ html }: PrintDocument): Promise<void> {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

export const browserPrinter: Printer = { printDocument: openDocument, sharePdf: openDocument };
