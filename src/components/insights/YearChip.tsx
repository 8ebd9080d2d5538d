import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Insights } from '../../hooks/insights/useInsights';
import { useToday } from '../../hooks/useToday';
import { listYears } from '../../utils/domain/insights/summary';
import { describeYear } from '../../utils/localization/figureTexts';
import { Chip } from '../ui/Chip';
import { OptionSheet } from '../ui/sheet/OptionSheet';

interface YearChipProps {
  insights: Insights | undefined;
  /** `null` for all time. */
  year: number | null;
  onChange: (year: number | null) => void;
}

export function YearChip({ insights, year, onChange }: YearChipProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const field = t('insights.period');
  const label = describeYear(year, t);
  return (
    <>
      <Chip
        hasMenu
        label={label}
        accessibilityLabel={t('common.fieldValue', { field, value: label })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={field}
          options={[
            null,
            ...listYears(insights?.plants ?? [], insights?.history.years ?? [], today),
          ].map((value) => ({ value, label: describeYear(value, t) }))}
          value={year}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
