import * as Print from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { PrintDocument, Printer } from '../../services/Printer';
import { getNativeErrorCode } from '../getNativeErrorCode';
import { runFileWrite } from '../runFileWrite';
import { nativeFileStore } from './nativeFileStore';

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

/** Returns the URI of a PDF in the temporary directory. */
async function renderPdf({
  html,
  pageWidth,
  pageHeight,
  fileName,
}: PrintDocument): Promise<string> {
  // Without `textZoom`, Android applies the system font size to the page.
  const { uri } = await runFileWrite(() =>
    Print.printToFileAsync({ html, width: pageWidth, height: pageHeight, textZoom: 100 }),
  );
  const pdfUri = nativeFileStore.getFileUri('temporary', fileName);
  await nativeFileStore.deleteFile(pdfUri);
  await nativeFileStore.moveFile(uri, pdfUri);
  return pdfUri;
}

export const nativePrinter: Printer = {
  async printDocument(document) {
    const uri = await renderPdf(document);
    try {
      await Print.printAsync({ uri });
    } catch (error) {
      if (getNativeErrorCode(error) !== PRINT_CANCELLED_CODE) throw error;
    }
  },

  async sharePdf(document) {
    await shareAsync(await renderPdf(document), {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  },
};
