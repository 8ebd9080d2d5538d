import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWateringRound } from '../../../hooks/locations/useWateringRound';
import { usePlants } from '../../../hooks/plants/usePlants';
import { useScreenQueryPause } from '../../../hooks/stores/useQueryPauseStore';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  groupPlantsByLocation,
  type LocationGroup,
} from '../../../utils/domain/locations/location';
import type { RootScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { Screen, ScreenContent } from '../../ui/layout/Screen';
import { BackButton, ScreenHeader } from '../../ui/layout/ScreenHeader';
import { RoundFooter } from './RoundFooter';
import { RoundGrid } from './RoundGrid';
import { RoundHeader } from './RoundHeader';
import { RoundSummary } from './RoundSummary';

function TitleHeader(): ReactElement {
  const { t } = useTranslation();
  return <ScreenHeader title={t('round.title')} leading={<BackButton icon="close" />} />;
}

function Round({ steps }: { steps: LocationGroup[] }): ReactElement {
  const round = useWateringRound(steps);
  const stepIndex = round.results.length;
  const step = steps[stepIndex];
  useScreenQueryPause();
  return (
    <Screen>
      {step ? (
        <>
          <RoundHeader
            stepIndex={stepIndex}
            stepCount={steps.length}
            onSkip={() => round.completeStep('skip')}
          />
          <RoundGrid step={step} dryIds={round.dryIds} onToggle={round.toggleDry} />
        </>
      ) : (
        <>
          <TitleHeader />
          <RoundSummary steps={steps} results={round.results} />
        </>
      )}
      <RoundFooter steps={steps} round={round} />
    </Screen>
  );
}

/** Opens only from screens that list plants, so the plants have loaded. */
export function WateringRoundScreen({
  navigation,
  route,
}: RootScreenProps<'WateringRound'>): ReactElement {
  const { t } = useTranslation();
  const { collator } = useFormatters();
  const plants = usePlants();
  // The steps are fixed at the start, because a watered plant stops being due.
  const [steps] = useState(() => {
    const plantIds = new Set(route.params.plantIds);
    const duePlants = plants.filter(({ id }) => plantIds.has(id));
    return groupPlantsByLocation(duePlants, collator);
  });

  if (steps.length > 0) return <Round steps={steps} />;
  return (
    <Screen>
      <TitleHeader />
      <ScreenContent>
        <EmptyState title={t('round.emptyTitle')} message={t('round.emptyMessage')}>
          <Button variant="tinted" label={t('common.done')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScreenContent>
    </Screen>
  );
}
