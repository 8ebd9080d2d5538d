import { Platform } from 'react-native';

import {
  fakeDevice,
  readDeviceFiles,
  setUpFakeDevice,
} from '../../../../test/fakes/nativeModules/fakeDevice';
import { nativePrinter } from './nativePrinter';

const DOCUMENT = { fileName: 'labels.pdf', html: '<p>Aloe</p>', pageWidth: 595, pageHeight: 842 };

setUpFakeDevice();

it('prints the document at its page size, without the system font scale', async () => {
  await nativePrinter.printDocument(DOCUMENT);

  expect(fakeDevice.printedContents.map((content) => JSON.parse(content))).toEqual([
    { html: '<p>Aloe</p>', width: 595, height: 842, textZoom: 100 },
  ]);
});

it('resolves when the print dialog is cancelled', async () => {
  fakeDevice.printOutcome = 'cancelled';

  await expect(nativePrinter.printDocument(DOCUMENT)).resolves.toBeUndefined();
});

// Android resolves as soon as the dialog opens.
if (Platform.OS === 'ios') {
  it('rejects when the print job fails', async () => {
    fakeDevice.printOutcome = 'failed';

    await expect(nativePrinter.printDocument(DOCUMENT)).rejects.toMatchObject({
      code: 'ERR_PRINTING_JOB_FAILED',
    });
  });
}

it('shares a PDF under the file name of the document', async () => {
  await nativePrinter.sharePdf(DOCUMENT);

  expect(fakeDevice.sharedFiles).toMatchObject([
    { fileName: 'labels.pdf', mimeType: 'application/pdf' },
  ]);
});

it('replaces the previous PDF of the same name', async () => {
  await nativePrinter.sharePdf(DOCUMENT);

  await nativePrinter.sharePdf({ ...DOCUMENT, html: '<p>Lithops</p>' });

  expect(readDeviceFiles('cache')).toEqual({
    'temporary/labels.pdf': expect.stringContaining('Lithops'),
  });
});

it('rejects with storageFull when the PDF does not fit on the disk', async () => {
  fakeDevice.availableByteCount = 0;

  await expect(nativePrinter.sharePdf(DOCUMENT)).rejects.toMatchObject({ code: 'storageFull' });
});
