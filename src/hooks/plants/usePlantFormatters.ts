import { useTranslation } from 'react-i18next';
import { type CalendarDate, countDaysBetween } from '../../utils/domain/calendar/calendarDate';
import type { Plant } from '../../utils/domain/plants/plant';
import type { StatusOption } from '../../utils/domain/plants/plantFilter';
import { describeAccessionNumber } from '../../utils/localization/accessionTexts';
import { useFormatters } from '../useFormatters';
import { useToday } from '../useToday';

interface PlantFormatters {
  describeAccessionNumber: (plant: Pick<Plant, 'accessionNumber'>) => string | null;
  describePrice: (plant: Plant) => string | null;
  describeSalePrice: (plant: Plant) => string | null;
  describeStatusOption: (option: StatusOption) => string;
  /** "3 days late", "Today", "Tomorrow" or "In 5 days". */
  describeDueDate: (date: CalendarDate) => string;
}

export function usePlantFormatters(): PlantFormatters {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const today = useToday();
  return {
    describeAccessionNumber: (plant) => describeAccessionNumber(plant, t),
    describePrice: ({ priceAmount, currency }) =>
      priceAmount === null ? null : formatPrice(priceAmount, currency),
    describeSalePrice: ({ salePriceAmount, saleCurrency }) =>
      salePriceAmount === null || saleCurrency === null
        ? null
        : formatPrice(salePriceAmount, saleCurrency),
    describeStatusOption: (option) =>
      option === 'living' ? t('plants.living') : t(`status.${option}`),
    describeDueDate: (date) => {
      const dayCount = countDaysBetween(today, date);
      if (dayCount < 0) return t('watering.daysLate', { count: -dayCount });
      if (dayCount === 0) return t('common.today');
      return dayCount === 1 ? t('common.tomorrow') : t('watering.inDays', { count: dayCount });
    },
  };
}
