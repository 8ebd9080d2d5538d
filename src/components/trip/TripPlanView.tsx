import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaperSize } from '../../hooks/printing/usePaperSize';
import { usePrintSitterSheet } from '../../hooks/printing/usePrinting';
import type { SitterSheetStatus } from '../../hooks/trip/useSitterSheet';
import { useTripDraft } from '../../hooks/trip/useTripDraft';
import { useTripPlan } from '../../hooks/trip/useTripPlan';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { isSheetTooLarge } from '../../utils/domain/trip/tripPlan';
import { PaperSizeField } from '../printing/PaperSizeField';
import { PrintFooter } from '../printing/PrintFooter';
import { RestingSeasonSwitch } from './RestingSeasonSwitch';
import { EarlyReturnNotice, OutdatedSheetNotice, SheetLimitNotice } from './SheetNotices';
import { TripDateFields } from './TripDateFields';
import { TripIntro } from './TripIntro';
import { TripList } from './TripList';
import { createPlanSections } from './tripSections';

interface TripPlanViewProps {
  status: SitterSheetStatus;
  onTripEnd: () => void;
}

export function TripPlanView({ status, onTripEnd }: TripPlanViewProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const paperSize = usePaperSize();
  const printCommand = usePrintSitterSheet();
  const draft = useTripDraft();
  const sheet = status.hasReturned ? null : status.sheet;
  const plan = useTripPlan(draft.trip, sheet);
  const sections = useMemo(
    () => (plan ? createPlanSections(plan, { t, formatters, today }) : []),
    [plan, t, formatters, today],
  );

  return (
    <>
      <TripList
        // The plan starts at the top, however far the introduction was scrolled.
        key={plan ? 'plan' : 'intro'}
        sections={sections}
        header={
          <>
            <TripDateFields draft={draft} isDisabled={printCommand.isRunning} />
            {status.unloggedWaterings && (
              <EarlyReturnNotice waterings={status.unloggedWaterings} onLogged={onTripEnd} />
            )}
            {!draft.trip && <TripIntro draft={draft} />}
            {plan && (
              <RestingSeasonSwitch plan={plan} draft={draft} isDisabled={printCommand.isRunning} />
            )}
            {plan && <SheetLimitNotice plan={plan} />}
            {plan && sheet && <OutdatedSheetNotice plan={plan} sheet={sheet} />}
          </>
        }
        footer={plan && <PaperSizeField />}
      />
      {plan && (
        <PrintFooter
          printCommand={printCommand}
          printLabel={t('trip.print')}
          progressLabel={t('trip.preparing')}
          isDisabled={isSheetTooLarge(plan)}
          onStart={(output) =>
            printCommand.startCommand({ plan, output, paperSize, t, formatters })
          }
        />
      )}
    </>
  );
}
