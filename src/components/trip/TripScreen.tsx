import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlants } from '../../hooks/plants/usePlants';
import { useSettings } from '../../hooks/settings/useSettings';
import {
  type SitterSheetStatus,
  useDeleteTrip,
  useSitterSheetStatus,
} from '../../hooks/trip/useSitterSheet';
import { useToday } from '../../hooks/useToday';
import { isActiveStatus } from '../../utils/domain/plants/plant';
import type { RootScreenProps } from '../navigation/routes';
import { EmptyState } from '../ui/feedback/EmptyState';
import { QueryFallback } from '../ui/feedback/QueryStates';
import { IconButton } from '../ui/IconButton';
import { Screen, ScreenContent } from '../ui/layout/Screen';
import { ScreenHeader } from '../ui/layout/ScreenHeader';
import { TripPlanView } from './TripPlanView';
import { TripReturnView } from './TripReturnView';

interface TripContentProps {
  status: SitterSheetStatus;
  onTripEnd: () => void;
}

function TripContent({ status, onTripEnd }: TripContentProps): ReactElement {
  const { t } = useTranslation();
  const hasActivePlants = usePlants().some((plant) => isActiveStatus(plant.status));
  if (status.hasReturned && status.unloggedWaterings) {
    return <TripReturnView waterings={status.unloggedWaterings} onTripEnd={onTripEnd} />;
  }
  return hasActivePlants ? (
    <TripPlanView status={status} onTripEnd={onTripEnd} />
  ) : (
    <ScreenContent>
      <EmptyState title={t('trip.noPlantsTitle')} message={t('trip.noPlantsMessage')} />
    </ScreenContent>
  );
}

export function TripScreen({ navigation }: RootScreenProps<'Trip'>): ReactElement {
  const { t } = useTranslation();
  const { trip } = useSettings();
  const today = useToday();
  const query = useSitterSheetStatus();

  function closeScreen(): void {
    // The user can leave the screen while the write is pending.
    if (navigation.isFocused()) navigation.goBack();
  }

  const deleteTrip = useDeleteTrip(closeScreen);
  const hasTrip = trip !== null && trip.returnDate > today;
  return (
    <Screen>
      <ScreenHeader
        title={t('trip.title')}
        trailing={
          hasTrip && (
            <IconButton
              icon="trash-can-outline"
              label={t('trip.delete')}
              onPress={() => void deleteTrip()}
            />
          )
        }
      />
      {query.data ? (
        <TripContent status={query.data} onTripEnd={closeScreen} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
