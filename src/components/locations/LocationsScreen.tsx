import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocations } from '../../hooks/locations/useLocations';
import { useIsStackedLayout } from '../../hooks/ui/useIsStackedLayout';
import { useToday } from '../../hooks/useToday';
import { filterDuePlants } from '../../utils/domain/care/watering';
import { Button } from '../ui/Button';
import { Notice } from '../ui/feedback/Notice';
import { FOOTER_BUTTON_STYLE, ButtonBar } from '../ui/layout/ButtonBar';
import { Grid } from '../ui/layout/Grid';
import { Screen } from '../ui/layout/Screen';
import { ScreenHeader } from '../ui/layout/ScreenHeader';
import { EmptyLocationScreen } from './EmptyLocationScreen';
import { LocationCard } from './LocationCard';
import { StartRoundButton } from './StartRoundButton';

export function LocationsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { plants, groups } = useLocations();
  const today = useToday();
  const duePlants = useMemo(() => filterDuePlants(plants, today), [plants, today]);
  const columnCount = useIsStackedLayout() ? 1 : 2;
  if (plants.length === 0) return <EmptyLocationScreen title={t('locations.title')} />;

  const hasNamedLocation = groups.some(({ location }) => location !== null);
  return (
    <Screen>
      <ScreenHeader
        title={t('locations.title')}
        subtitle={t('plants.count', { count: plants.length })}
      />
      <Grid
        data={groups}
        columnCount={columnCount}
        columnGap={12}
        renderCell={(group) => <LocationCard {...group} />}
        header={
          hasNamedLocation ? null : (
            <Notice
              icon="map-marker-outline"
              title={t('locations.hintTitle')}
              message={t('locations.hintMessage')}
            />
          )
        }
      />
      <ButtonBar>
        <StartRoundButton duePlants={duePlants} style={FOOTER_BUTTON_STYLE} />
        <Button
          variant="tinted"
          icon="bag-suitcase-outline"
          label={t('trip.title')}
          style={FOOTER_BUTTON_STYLE}
          onPress={() => navigation.navigate('Trip')}
        />
      </ButtonBar>
    </Screen>
  );
}
