import type { TFunction } from 'i18next';
import type { ReminderTexts } from '../domain/care/reminderSchedule';
import { getFullName, type Plant } from '../domain/plants/plant';
import { joinDetails } from './joinDetails';

const SUMMARY_NAME_COUNT = 3;

function listPlantNames(plants: Plant[], t: TFunction): string {
  const names = plants
    .slice(0, SUMMARY_NAME_COUNT)
    .map(getFullName)
    .join(t('common.listSeparator'));
  const count = plants.length - SUMMARY_NAME_COUNT;
  return count > 0 ? t('reminders.summaryBody', { names, count }) : names;
}

export function createReminderTexts(t: TFunction): ReminderTexts {
  return {
    getPlantTitle: (name) => t('watering.waterPlant', { name }),
    getSummaryTitle: (count) => t('reminders.summaryTitle', { count }),
    getSummaryBody: (plants) => listPlantNames(plants, t),
    getFollowUpContent: (groups, plants) => {
      const names = listPlantNames(plants, t);
      const [group] = groups;
      if (group && groups.length === 1) {
        return {
          title: t(`followUps.action.${group.type}`),
          body: joinDetails([names, group.note]),
        };
      }
      return { title: t('followUps.count', { count: groups.length }), body: names };
    },
  };
}
