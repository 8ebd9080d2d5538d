import type { CommandContext } from '../../src/utils/commands/CommandContext';
import { insertFollowUps } from '../../src/utils/database/queries/followUpQueries';
import { addCalendarDays, type CalendarDate } from '../../src/utils/domain/calendar/calendarDate';
import type { FollowUp } from '../../src/utils/domain/followUps/followUp';
import { isActiveStatus, type PlantRecord } from '../../src/utils/domain/plants/plant';
import { readClock } from '../../src/utils/services/Clock';
import type { DemoPlant } from './demoPlants';

/** Each applies to the living plants whose name starts with `namePrefix`. */
const GENERATED_FOLLOW_UPS = [
  {
    namePrefix: 'Crassula ovata',
    type: 'pesticide',
    dueInDays: -2,
    note: 'Scale',
    repeatDayCount: null,
  },
  {
    namePrefix: 'Aloe',
    type: 'fertilizing',
    dueInDays: 0,
    note: 'Half strength',
    repeatDayCount: 28,
  },
  {
    namePrefix: 'Copiapoa',
    type: 'pesticide',
    dueInDays: 3,
    note: 'Red spider',
    repeatDayCount: null,
  },
  { namePrefix: 'Echeveria', type: 'fertilizing', dueInDays: 9, note: null, repeatDayCount: 14 },
  {
    namePrefix: 'Ariocarpus',
    type: 'other',
    dueInDays: 12,
    note: 'Turn the pots',
    repeatDayCount: 14,
  },
] as const;

export function createDemoFollowUps(
  { otherCare }: DemoPlant,
  plantId: string,
  today: CalendarDate,
): FollowUp[] {
  return otherCare.flatMap(([type, ageDays, note, followUp], index) => {
    if (!followUp) return [];
    return {
      id: `${plantId}-${index}`,
      plantId,
      type,
      dueDate: addCalendarDays(today, followUp.dayCount - ageDays),
      note,
      repeatDayCount: followUp.isRepeating ? followUp.dayCount : null,
    };
  });
}

export function seedGeneratedFollowUps(
  { database, clock, generateId }: CommandContext,
  plants: PlantRecord[],
): Promise<void> {
  const { today } = readClock(clock);
  const followUps = GENERATED_FOLLOW_UPS.flatMap(({ namePrefix, dueInDays, ...fields }) => {
    const dueDate = addCalendarDays(today, dueInDays);
    return plants
      .filter(({ name, status }) => name.startsWith(namePrefix) && isActiveStatus(status))
      .map((plant) => ({ ...fields, id: generateId(), plantId: plant.id, dueDate }));
  });
  return database.runTransaction((session) => insertFollowUps(session, followUps));
}
