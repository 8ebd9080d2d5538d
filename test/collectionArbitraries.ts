import fc from 'fast-check';

import { CARE_TYPES } from '../src/constants/careTypes';
import { MAX_CALENDAR_DATE, MAX_PRICE_AMOUNT, MIN_CALENDAR_DATE } from '../src/constants/limits';
import { NEXT_WATERING_SOURCES, PLANT_SOURCES, PLANT_STATUSES } from '../src/constants/plants';
import { applyStatusRules } from '../src/utils/domain/plant';
import { createCareLogFixture, createPlantFixture } from './recordFixtures';
import { createJpegBytes } from './zipFixtures';

const CSV_SYNTAX = [
  '"',
  ',',
  ';',
  '|',
  '\t',
  '\r',
  '\n',
  '\r\n',
  "'",
  '=',
  '+',
  '-',
  '@',
  '\\',
  ' ',
  '007',
  'sep=;',
];

/** Trimmed and not empty, as the forms store it. */
const text = fc
  .string({
    unit: fc.oneof(
      fc.constantFrom(...CSV_SYNTAX),
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    ),
    maxLength: 10,
  })
  .map((value) => value.trim())
  .filter((value) => value !== '');
const timestamp = fc
  .date({ min: new Date(MIN_CALENDAR_DATE), max: new Date(MAX_CALENDAR_DATE), noInvalidDate: true })
  .map((instant) => instant.toISOString());
const date = timestamp.map((value) => value.slice(0, 10));
const interval = fc.option(fc.integer({ min: 1, max: 365 }));

const plantFields = fc.record({
  name: text,
  variety: fc.option(text),
  source: fc.option(fc.constantFrom(...PLANT_SOURCES)),
  priceAmount: fc.option(fc.integer({ min: 0, max: MAX_PRICE_AMOUNT })),
  currency: fc.stringMatching(/^[A-Z]{3}$/),
  purchaseDate: fc.option(date),
  location: fc.option(text),
  status: fc.constantFrom(...PLANT_STATUSES),
  notes: fc.option(text),
  intervalSpring: interval,
  intervalSummer: interval,
  intervalAutumn: interval,
  intervalWinter: interval,
  nextWateringDate: fc.option(date),
  nextWateringSource: fc.constantFrom(...NEXT_WATERING_SOURCES),
  reminderEnabled: fc.boolean(),
  accessionNumber: fc.option(text),
  fieldNumber: fc.option(text),
  locality: fc.option(text),
  seller: fc.option(text),
  statusChangedDate: fc.option(date),
  statusReason: fc.option(text),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const plantHistory = fc.record({
  fields: plantFields,
  /** Selects one of the preceding plants. */
  parentNumber: fc.option(fc.nat(), { freq: 2 }),
  careLogs: fc.array(
    fc.record({
      type: fc.constantFrom(...CARE_TYPES),
      date,
      note: fc.option(text),
      createdAt: timestamp,
    }),
    { maxLength: 4 },
  ),
  photos: fc.array(
    fc.record({ takenAt: date, addedAt: timestamp, bytes: fc.uint8Array().map(createJpegBytes) }),
    { maxLength: 2 },
  ),
});

/** Any valid collection within the free limit. */
export const arbitraryCollection = fc.array(plantHistory, { maxLength: 6 }).map((histories) => {
  const plants = histories.map(({ fields }) => applyStatusRules(createPlantFixture(fields)));
  histories.forEach(({ parentNumber }, index) => {
    if (index > 0 && parentNumber !== null) {
      plants[index].parentPlantId = plants[parentNumber % index].id;
    }
  });
  return {
    plants,
    careLogs: histories.flatMap(({ careLogs }, index) =>
      careLogs.map((fields) => createCareLogFixture(plants[index], fields)),
    ),
    photos: histories.flatMap(({ photos }, index) =>
      photos.map((fields) => ({ ...fields, plantId: plants[index].id })),
    ),
  };
});
