// Checks a user's file: imports it into an empty, unlocked collection and prints the result.
import { copyFileSync, mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { DEFAULT_CURRENCY } from '../src/constants/languages';
import type { CommandContext } from '../src/utils/commands/CommandContext';
import { exportArchive } from '../src/utils/commands/importExport/exportArchive';
import { importArchive, previewArchive } from '../src/utils/commands/importExport/importArchive';
import { serializePriceAmount } from '../src/utils/domain/plants/price';
import { getLocaleDateOrder } from '../src/utils/importExport/cells/dateOrder';
import { detectImportFileType } from '../src/utils/importExport/importFileType';
import type { ImportResult } from '../src/utils/importExport/importPlan';
import { ImportRefusalError } from '../src/utils/importExport/ImportRefusalError';
import { getRefusalText } from '../src/utils/importExport/refusalText';
import { getLegacyEncoding } from '../src/utils/importExport/tables/decodeText';
import { createI18n } from '../src/utils/localization/createI18n';
import type { Clock } from '../src/utils/services/Clock';
import { toFilePath, toFileUri } from '../test/fakes/NodeFileStore';
import { readSnapshot } from '../test/fixtures/archiveFixtures';
import { createJpegCopier } from './createJpegCopier';
import { importSpreadsheet } from './importSpreadsheet';
import { withEmptyCollection } from './withEmptyCollection';

const USAGE =
  'Usage: npm run -s import-file -- FILE [--locale de-DE] [--export OUT.zip] [--counts]';

const TIMESTAMP_KEYS = ['createdAt', 'updatedAt', 'addedAt'];

/** A phone reports its region's currency. Node's `Intl` has no such lookup. */
const REGIONS_BY_CURRENCY = {
  EUR: 'AT BE DE ES FI FR GR IE IT LU NL PT',
  AUD: 'AU',
  BRL: 'BR',
  CAD: 'CA',
  CHF: 'CH',
  CNY: 'CN',
  GBP: 'GB',
  HKD: 'HK',
  JPY: 'JP',
  KRW: 'KR',
  MXN: 'MX',
  NZD: 'NZ',
  TWD: 'TW',
  ZAR: 'ZA',
};

const systemClock: Clock = {
  getNow: () => new Date(),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};

function getLocaleCurrency(locale: string): string {
  const { region } = new Intl.Locale(locale).maximize();
  const [currency = DEFAULT_CURRENCY] =
    Object.entries(REGIONS_BY_CURRENCY).find(([, regions]) => region && regions.includes(region)) ??
    [];
  return currency;
}

async function importFile(
  context: CommandContext,
  filePath: string,
  locale: string,
): Promise<ImportResult> {
  const uri = toFileUri(path.resolve(filePath));
  const document = { uri, fileName: path.basename(filePath) };
  const currency = getLocaleCurrency(locale);
  if ((await detectImportFileType(context.fileStore, document, 'spreadsheet')) === 'spreadsheet') {
    return importSpreadsheet(context, document, { locale, currency });
  }
  const readingOptions = { defaultCurrency: currency, localeDateOrder: getLocaleDateOrder(locale) };
  const preview = await previewArchive(context, {
    uri,
    legacyEncoding: getLegacyEncoding(locale),
    ...readingOptions,
  });
  return importArchive(context, { uri, preview, mode: 'all' });
}

function omitGeneratedFields(record: object): object {
  const isGenerated = (key: string): boolean =>
    key === 'id' || key.endsWith('Id') || TIMESTAMP_KEYS.includes(key);
  return Object.fromEntries(Object.entries(record).filter(([key]) => !isGenerated(key)));
}

function formatAmount(amount: number | null): string | null {
  return amount === null ? null : serializePriceAmount(amount);
}

function countRecords({ addedCounts, skippedRecords }: ImportResult): object {
  return { ...addedCounts, skippedRecords: skippedRecords.length };
}

async function listRecords(context: CommandContext, result: ImportResult): Promise<object> {
  const { plants, skippedRecords } = result;
  const { careLogs, followUps, photos, seedBatches, wishlistItems } = await readSnapshot(context);
  return {
    plants: plants.map((plant) => ({
      ...omitGeneratedFields(plant),
      priceAmount: formatAmount(plant.priceAmount),
      salePriceAmount: formatAmount(plant.salePriceAmount),
    })),
    careLogs: careLogs.map(omitGeneratedFields),
    followUps: followUps.map(omitGeneratedFields),
    seedBatches: seedBatches.map(omitGeneratedFields),
    wishlistItems: wishlistItems.map(omitGeneratedFields),
    // A photo's file name is its new id.
    photos: photos.map(({ fileName, ...photo }) => omitGeneratedFields(photo)),
    skippedRecords,
  };
}

function describeError(error: unknown): string {
  if (!(error instanceof ImportRefusalError)) return String(error);
  const { title, message } = getRefusalText(error, createI18n('en').t);
  return `${title}\n${message}`;
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: {
      locale: { type: 'string', default: 'en-US' },
      export: { type: 'string' },
      counts: { type: 'boolean' },
    },
    allowPositionals: true,
  });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) throw new Error(USAGE);
  if (!statSync(filePath).isFile()) throw new Error(`FILE "${filePath}" is not a regular file`);

  await withEmptyCollection(async (emptyCollection) => {
    const imageProcessor = createJpegCopier(emptyCollection.fileStore);
    const context = { ...emptyCollection, clock: systemClock, imageProcessor };
    const result = await importFile(context, filePath, values.locale);
    if (values.export !== undefined) {
      const { uri } = await exportArchive(context, { includesPhotos: true });
      mkdirSync(path.dirname(values.export), { recursive: true });
      copyFileSync(toFilePath(uri), values.export);
    }
    const output = values.counts ? countRecords(result) : await listRecords(context, result);
    console.log(JSON.stringify(output, null, 2));
  });
}

main().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
