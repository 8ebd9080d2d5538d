import { type CalendarDate, countDaysBetween, getDateParts } from '../domain/calendar/calendarDate';
import type { TimeOfDay } from '../domain/calendar/timeZone';
import type { LengthUnit } from '../domain/growth/length';

const DATE_STYLES = {
  /** 14 Jul */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 14 Jul, for a date whose year stands in a heading. */
  dayMonthOnly: { day: 'numeric', month: 'short' },
  /** 14/07/2027 */
  numeric: { day: 'numeric', month: 'numeric', year: 'numeric' },
  /** 14 Jul 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 14 July 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Wed 14 July */
  shortWeekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'long' },
  /** Wednesday 14 July */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  narrowMonth: { month: 'narrow' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** "28 Sept 2027" fits a cell of the photo grid; "28 de set. de 2027" and CJK dates do not. */
const FITTING_STAMP_PATTERN = /^[ -~]{1,12}$/;

type DateStyle = keyof typeof DATE_STYLES;
type MonthStyle = 'month' | 'shortMonth' | 'narrowMonth';

const OPTIONAL_YEAR_STYLES: DateStyle[] = ['dayMonth', 'shortWeekdayDayMonth', 'weekdayDayMonth'];

/** Within half a year of today, a day and a month identify one date. */
const MAX_DAY_COUNT_WITHOUT_YEAR = 182;

interface LocalePreferences {
  locale: string;
  decimalSeparator: string;
  lengthUnit: LengthUnit;
  /** 0 (Sunday) to 6. */
  firstWeekday: number;
  /** `null` leaves the choice to `locale`. */
  uses24HourClock: boolean | null;
}

export interface Formatters extends LocalePreferences {
  collator: Intl.Collator;
  /** A style of day and month adds the year to a date more than half a year from today. */
  formatDate: (date: CalendarDate, style?: DateStyle) => string;
  /** A whole date that is short enough for a thumbnail. */
  formatDateStamp: (date: CalendarDate) => string;
  /** `month` is 1 (January) to 12. */
  formatMonthName: (month: number, style: MonthStyle) => string;
  formatTime: (time: TimeOfDay) => string;
  formatNumber: (value: number) => string;
  /** `priceAmount` is in hundredths. */
  formatPrice: (priceAmount: number, currency: string) => string;
}

/** Constructing an `Intl` format is a slow native call on Hermes. */
function memoizeByOptions<Options, Format>(
  createFormat: (options: Options) => Format,
): (options: Options) => Format {
  const formatsByKey = new Map<string, Format>();
  return (options) => {
    const key = JSON.stringify(options);
    const format = formatsByKey.get(key) ?? createFormat(options);
    formatsByKey.set(key, format);
    return format;
  };
}

export function createFormatters(preferences: LocalePreferences, today: CalendarDate): Formatters {
  const { locale, uses24HourClock } = preferences;
  // Values are built and formatted in UTC, so the device's time zone cannot shift them.
  const getDateFormat = memoizeByOptions(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(locale, { ...options, calendar: 'gregory', timeZone: 'UTC' }),
  );
  const getNumberFormat = memoizeByOptions(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
  );

  function formatDate(date: CalendarDate, style: DateStyle = 'medium'): string {
    const { year, month, day } = getDateParts(date);
    const needsYear =
      OPTIONAL_YEAR_STYLES.includes(style) &&
      Math.abs(countDaysBetween(today, date)) > MAX_DAY_COUNT_WITHOUT_YEAR;
    const format = getDateFormat({ ...DATE_STYLES[style], ...(needsYear && { year: 'numeric' }) });
    return format.format(Date.UTC(year, month - 1, day));
  }

  function formatMonthName(month: number, style: MonthStyle): string {
    const name = getDateFormat(DATE_STYLES[style]).format(Date.UTC(2000, month - 1));
    // Twelve narrow Japanese or Korean names, such as "12月", do not fit on a line.
    return style === 'narrowMonth' && name.length > 1 ? String(month) : name;
  }

  function formatTime({ hour, minute }: TimeOfDay): string {
    const hourCycle = uses24HourClock ? 'h23' : 'h12';
    return getDateFormat({
      hour: uses24HourClock === false ? 'numeric' : '2-digit',
      minute: '2-digit',
      ...(uses24HourClock !== null && { hourCycle }),
    }).format(Date.UTC(2000, 0, 1, hour, minute));
  }

  function formatPrice(priceAmount: number, currency: string): string {
    // A currency without minor units, such as JPY, would otherwise round an entered fraction.
    const fractionOptions = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
    return getNumberFormat({
      style: 'currency',
      currency,
      ...(priceAmount % 100 !== 0 && fractionOptions),
    }).format(priceAmount / 100);
  }

  const stampStyle = FITTING_STAMP_PATTERN.test(formatDate('2027-09-28')) ? 'medium' : 'numeric';

  return {
    ...preferences,
    collator: new Intl.Collator(locale, { numeric: true }),
    formatDate,
    formatDateStamp: (date) => formatDate(date, stampStyle),
    formatMonthName,
    formatTime,
    formatNumber: (value) => getNumberFormat({}).format(value),
    formatPrice,
  };
}
