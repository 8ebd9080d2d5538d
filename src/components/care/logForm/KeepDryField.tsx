import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import type { CareLogFormValues } from '../../../utils/domain/care/careLogForm';
import { getDryPeriodEndDate, KEEP_DRY_DAY_COUNT } from '../../../utils/domain/care/keepDry';
import { RowCard } from '../../ui/layout/Card';
import { SwitchRow } from '../../ui/layout/ListRow';

/** Renders nothing unless the log form holds a recent repotting. */
export function KeepDryField(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { field } = useController<CareLogFormValues, 'keepsDry'>({ name: 'keepsDry' });
  const [type, date] = useWatch<CareLogFormValues, ['type', 'date']>({ name: ['type', 'date'] });
  const endDate = getDryPeriodEndDate({ type, date }, today);
  if (endDate === null) return null;
  return (
    <RowCard>
      <SwitchRow
        icon="water-off-outline"
        tone="water"
        label={t('careLog.keepDry', { count: KEEP_DRY_DAY_COUNT })}
        description={t('careLog.keepDryUntil', { date: formatDate(endDate, 'dayMonth') })}
        isOn={field.value}
        onChange={field.onChange}
      />
    </RowCard>
  );
}
