import { addCalendarDays, type CalendarDate, listWeeks } from '../../domain/calendar/calendarDate';
import type { TripPlan } from '../../domain/trip/tripPlan';
import { escapeHtml } from '../html';
import { STEPS_HEIGHT, TITLE_HEIGHT, WEEK_HEIGHT, WEEKDAY_ROW_HEIGHT } from './sheetMetrics';
import type { SheetOptions } from './sheetSections';

const STEPS = ['find', 'water', 'tick'] as const;

function renderCalendar(
  weeks: CalendarDate[][],
  { trip, sitterDays }: TripPlan,
  { t, formatters: { formatDate } }: SheetOptions,
): string {
  const plantCountsByDate = new Map(sitterDays.map(({ date, plants }) => [date, plants.length]));

  function renderDay(date: CalendarDate): string {
    if (date <= trip.departureDate || date >= trip.returnDate) return '<div></div>';
    const dateText = escapeHtml(formatDate(date, 'dayMonthOnly'));
    const count = plantCountsByDate.get(date);
    return count === undefined
      ? `<div class="away">${dateText}</div>`
      : `<div class="visit"><b>${dateText}</b>${escapeHtml(t('plants.count', { count }))}</div>`;
  }

  const weekdays = (weeks[0] ?? []).map(
    (date) => `<div>${escapeHtml(formatDate(date, 'narrowWeekday'))}</div>`,
  );
  const rows = weeks.map((dates) => `<div class="week">${dates.map(renderDay).join('')}</div>`);
  return `<div class="weekdays">${weekdays.join('')}</div>${rows.join('')}`;
}

/** Returns the top of the first page: the title and, if there is work, instructions and visits. */
export function renderIntro(
  plan: TripPlan,
  options: SheetOptions,
): { html: string; height: number } {
  const { t, formatters } = options;
  const dates = t('sitterSheet.dates', {
    departureDate: formatters.formatDate(plan.trip.departureDate, 'weekdayDayMonth'),
    returnDate: formatters.formatDate(plan.trip.returnDate, 'weekdayDayMonth'),
  });
  const header = `<header><h1>${escapeHtml(t('sitterSheet.title'))}</h1><p>${escapeHtml(dates)}</p></header>`;
  if (plan.sitterDays.length === 0) return { html: header, height: TITLE_HEIGHT };

  const steps = STEPS.map((step, index) => {
    const title = escapeHtml(t(`sitterSheet.steps.${step}.title`));
    return `<li><b>${index + 1}. ${title}</b>${escapeHtml(t(`sitterSheet.steps.${step}.text`))}</li>`;
  });
  const weeks = listWeeks(
    addCalendarDays(plan.trip.departureDate, 1),
    plan.trip.returnDate,
    formatters.firstWeekday,
  );
  return {
    html: `${header}<ol>${steps.join('')}</ol>${renderCalendar(weeks, plan, options)}`,
    height: TITLE_HEIGHT + STEPS_HEIGHT + WEEKDAY_ROW_HEIGHT + weeks.length * WEEK_HEIGHT,
  };
}
