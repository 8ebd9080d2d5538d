import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripDraft } from '../../hooks/trip/useTripDraft';
import { countPlantsDueWhileResting, type TripPlan } from '../../utils/domain/trip/tripPlan';
import { RowCard } from '../ui/layout/Card';
import { SwitchRow } from '../ui/layout/ListRow';

interface RestingSeasonSwitchProps {
  plan: TripPlan;
  draft: TripDraft;
  isDisabled: boolean;
}

/** The choice that a plant's screen offers when its date falls in a season with no interval. */
export function RestingSeasonSwitch({
  plan,
  draft,
  isDisabled,
}: RestingSeasonSwitchProps): ReactElement | null {
  const { t } = useTranslation();
  const plantCount = useMemo(() => countPlantsDueWhileResting(plan), [plan]);
  if (plantCount === 0) return null;
  return (
    <RowCard>
      <SwitchRow
        icon="weather-night"
        tone="dormant"
        label={t('trip.skipRest')}
        description={t('trip.dueWhileResting', { count: plantCount })}
        isOn={draft.fields.skipsRestingSeason}
        isDisabled={isDisabled}
        onChange={(skipsRestingSeason) => draft.updateFields({ skipsRestingSeason })}
      />
    </RowCard>
  );
}
