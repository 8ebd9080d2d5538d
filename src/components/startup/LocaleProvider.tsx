import { useCalendars, useLocales } from 'expo-localization';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SYSTEM_FONT_LANGUAGES } from '../../constants/languages';
import { useSettings } from '../../hooks/settings/useSettings';
import { SystemFontContext } from '../../hooks/ui/useTextStyle';
import { FormattersContext } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { getLengthUnit } from '../../utils/domain/growth/length';
import { createI18n } from '../../utils/localization/createI18n';
import { createFormatters } from '../../utils/localization/formatters';
import { resolveLocale } from '../../utils/localization/resolveLocale';

/** expo-localization numbers weekdays from 1 (Sunday) to 7. */
const MONDAY = 2;

export function LocaleProvider({ children }: { children: ReactNode }): ReactElement {
  const today = useToday();
  const deviceLocales = useLocales();
  const [calendar] = useCalendars();
  const deviceTags = deviceLocales.map(({ languageTag }) => languageTag);
  const { language, locale } = resolveLocale(deviceTags, useSettings().language);
  const decimalSeparator = deviceLocales[0].decimalSeparator === ',' ? ',' : '.';
  const lengthUnit = getLengthUnit(deviceLocales[0]);
  const firstWeekday = (calendar.firstWeekday ?? MONDAY) - 1;
  const uses24HourClock = calendar.uses24hourClock;

  const i18n = useMemo(() => createI18n(language), [language]);
  const formatters = useMemo(
    () =>
      createFormatters(
        { locale, decimalSeparator, lengthUnit, firstWeekday, uses24HourClock },
        today,
      ),
    [locale, decimalSeparator, lengthUnit, firstWeekday, uses24HourClock, today],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>
        <SystemFontContext value={SYSTEM_FONT_LANGUAGES.includes(language)}>
          {children}
        </SystemFontContext>
      </FormattersContext>
    </I18nextProvider>
  );
}
