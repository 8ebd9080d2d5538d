import type { TFunction } from 'i18next';
import type { ReminderTexts } from '../domain/care/reminderSchedule';

const SUMMARY_NAME_COUNT = 3;

export function createReminderTexts(t: TFunction): ReminderTexts {
  return {
    getPlantTitle: (name) => t('watering.waterPlant', { name }),
    getSummaryTitle: (count) => t('reminders.summaryTitle', { count }),
    getSummaryBody: (allNames) => {
      const names = allNames.slice(0, SUMMARY_NAME_COUNT).join(t('common.listSeparator'));
      const count = allNames.length - SUMMARY_NAME_COUNT;
      return count > 0 ? t('reminders.summaryBody', { names, count }) : names;
    },
  };
}
