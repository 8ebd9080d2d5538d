import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { DateAmbiguity } from '../../utils/importExport/cells/dateOrder';
import type { DateOrder } from '../../utils/importExport/cells/parseDateCell';
import { RowCard } from '../ui/layout/Card';
import { RadioRow } from '../ui/layout/ListRow';
import { Section } from '../ui/layout/Section';

interface DateOrderChoiceProps {
  ambiguity: DateAmbiguity;
  value: DateOrder;
  onChange: (dateOrder: DateOrder) => void;
}

/** Asks how to read one date of the file. The choice applies to every date. */
export function DateOrderChoice({
  ambiguity,
  value,
  onChange,
}: DateOrderChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const question = t('archive.dateOrder.question', { text: ambiguity.text });
  return (
    <Section label={question}>
      <RowCard role="radiogroup" aria-label={question}>
        {ambiguity.readings.map(({ dateOrder, date }) => (
          <RadioRow
            key={dateOrder}
            label={formatDate(date, 'long')}
            isSelected={dateOrder === value}
            onPress={() => onChange(dateOrder)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
