import type { TFunction } from 'i18next';
import type { ReminderTexts } from '../domain/care/reminderSchedule';
import { getFullName } from '../domain/plants/plant';

const SUMMARY_NAME_COUNT = 3;

export function createReminderTexts(t: TFunction): ReminderTexts {
  return {
    getPlantTitle: (name) => t('watering.waterPlant', { name }),
    getSummaryTitle: (count) => t('reminders.summaryTitle', { count }),
    getSummaryBody: (plants) => {
      const names = plants
        .slice(0, SUMMARY_NAME_COUNT)
        .map(getFullName)
        .join(t('common.listSeparator'));
      const count = plants.length - SUMMARY_NAME_COUNT;
      return count > 0 ? t('reminders.summaryBody', { names, count }) : names;
    },
  };
}
