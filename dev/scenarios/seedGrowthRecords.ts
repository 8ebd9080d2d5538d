import type { CommandContext } from '../../src/utils/commands/CommandContext';
import { insertCareLogs } from '../../src/utils/database/queries/careLogQueries';
import { addCalendarDays } from '../../src/utils/domain/calendar/calendarDate';
import { type CareLog, EMPTY_CARE_LOG_DETAILS } from '../../src/utils/domain/care/careLog';
import { isActiveStatus, type PlantRecord } from '../../src/utils/domain/plants/plant';
import { readClock } from '../../src/utils/services/Clock';

type GrowthRecord = Pick<CareLog, 'plantId' | 'type'> & Partial<CareLog> & { ageDays: number };

/** Of this many generated plants, one has the records. */
const PLANTS_PER_FLOWERING = 5;
const PLANTS_PER_MEASUREMENT = 12;
const PLANTS_PER_POLLINATION = 50;

function createMeasurement(
  plantId: string,
  ageDays: number,
  widthMillimeters: number | null,
  heightMillimeters: number | null = null,
): GrowthRecord {
  return { plantId, type: 'measurement', ageDays, widthMillimeters, heightMillimeters };
}

function createFlowering(
  plantId: string,
  ageDays: number,
  note: string | null = null,
): GrowthRecord {
  return { plantId, type: 'flowering', ageDays, note };
}

/** Several ages equal those of the demo photos, so that their logs show a photo. */
const DEMO_RECORDS: GrowthRecord[] = [
  createFlowering('demo-1', 414, 'First ring of flowers'),
  createFlowering('demo-1', 9),
  createFlowering('demo-2', 16, 'One long spike'),
  createMeasurement('demo-3', 440, 45),
  createMeasurement('demo-3', 354, 55),
  createMeasurement('demo-3', 268, 72),
  createMeasurement('demo-3', 181, 82),
  createMeasurement('demo-3', 110, 96),
  createMeasurement('demo-3', 9, 115),
  createFlowering('demo-3', 125, 'First flower open'),
  createFlowering('demo-3', 95, 'Two stalks'),
  { plantId: 'demo-3', type: 'pollination', ageDays: 100, pollenPlantId: 'demo-8' },
  createMeasurement('demo-4', 400, 120, 70),
  createMeasurement('demo-4', 204, 165, 95),
  createMeasurement('demo-4', 120, 170, 110),
  createMeasurement('demo-4', 9, 210, 130),
  createFlowering('demo-5', 95, 'Yellow flower'),
  createFlowering('demo-6', 9),
  createMeasurement('demo-7', 240, null, 180),
  createMeasurement('demo-7', 9, null, 265),
  createFlowering('demo-8', 104),
];

function listGeneratedRecords({ id: plantId }: PlantRecord, index: number): GrowthRecord[] {
  const ageDays = 1 + ((index * 7) % 359);
  const records: GrowthRecord[] = [];
  if (index % PLANTS_PER_FLOWERING === 0) {
    records.push(createFlowering(plantId, ageDays), createFlowering(plantId, ageDays + 380));
  }
  if (index % PLANTS_PER_POLLINATION === 0) {
    records.push({ plantId, type: 'pollination', ageDays, pollenPlantId: plantId });
  }
  if (index % PLANTS_PER_MEASUREMENT === 0) {
    const widths = [85, 70, 62, 40];
    records.push(
      ...widths.map((width, step) => createMeasurement(plantId, ageDays + step * 180, width)),
    );
  }
  return records;
}

function insertGrowthRecords(
  { database, clock, generateId }: CommandContext,
  records: GrowthRecord[],
): Promise<void> {
  const { now, today } = readClock(clock);
  const careLogs = records.map(({ ageDays, ...fields }) => ({
    ...EMPTY_CARE_LOG_DETAILS,
    id: generateId(),
    date: addCalendarDays(today, -ageDays),
    note: null,
    createdAt: now,
    ...fields,
  }));
  return database.runTransaction((session) => insertCareLogs(session, careLogs));
}

export function seedDemoGrowthRecords(context: CommandContext): Promise<void> {
  return insertGrowthRecords(context, DEMO_RECORDS);
}

export function seedGeneratedGrowthRecords(
  context: CommandContext,
  plants: PlantRecord[],
): Promise<void> {
  const activePlants = plants.filter(({ status }) => isActiveStatus(status));
  return insertGrowthRecords(context, activePlants.flatMap(listGeneratedRecords));
}
