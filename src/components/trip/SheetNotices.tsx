import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SHEET_ENTRY_COUNT, MAX_SHEET_WATERED_PLANT_COUNT } from '../../constants/trip';
import { useLogSitterSheet } from '../../hooks/trip/useSitterSheet';
import {
  countWaterings,
  type SitterSheet,
  type UnloggedWaterings,
} from '../../utils/domain/trip/trip';
import {
  countSheetEntries,
  countSitterPlants,
  isSheetOutdated,
  isSheetTooLarge,
  type TripPlan,
} from '../../utils/domain/trip/tripPlan';
import { Button } from '../ui/Button';
import { Notice } from '../ui/feedback/Notice';

export function SheetLimitNotice({ plan }: { plan: TripPlan }): ReactElement | null {
  const { t } = useTranslation();
  if (!isSheetTooLarge(plan)) return null;
  return (
    <Notice
      icon="alert-circle-outline"
      tone="danger"
      title={t('errors.sheetTooLarge')}
      message={t('trip.limitMessage', {
        maxEntryCount: MAX_SHEET_ENTRY_COUNT,
        maxPlantCount: MAX_SHEET_WATERED_PLANT_COUNT,
        entryCount: countSheetEntries(plan),
        plantCount: countSitterPlants(plan),
      })}
    />
  );
}

interface OutdatedSheetNoticeProps {
  plan: TripPlan;
  sheet: SitterSheet;
}

export function OutdatedSheetNotice({
  plan,
  sheet,
}: OutdatedSheetNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const isOutdated = useMemo(() => isSheetOutdated(sheet, plan), [sheet, plan]);
  if (!isOutdated) return null;
  return (
    <Notice
      icon="printer-alert"
      tone="warning"
      title={t('trip.outdatedTitle')}
      message={t('trip.outdatedMessage')}
    />
  );
}

interface EarlyReturnNoticeProps {
  waterings: UnloggedWaterings;
  onLogged: () => void;
}

export function EarlyReturnNotice({ waterings, onLogged }: EarlyReturnNoticeProps): ReactElement {
  const { t } = useTranslation();
  const logSitterSheet = useLogSitterSheet(onLogged);
  return (
    <Notice
      icon="home-outline"
      tone="water"
      title={t('trip.earlyReturnTitle')}
      message={t('trip.earlyReturnMessage')}
    >
      <Button
        variant="text"
        tone="water"
        label={t('trip.log', { count: countWaterings(waterings.days) })}
        isBusy={logSitterSheet.isPending}
        onPress={logSitterSheet.mutate}
      />
    </Notice>
  );
}
