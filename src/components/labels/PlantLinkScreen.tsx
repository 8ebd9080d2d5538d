import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlantsQuery } from '../../hooks/plants/usePlants';
import { createOpenPlantAction } from '../navigation/createOpenPlantAction';
import { PLANT_LIST_PARAMS, type RootScreenProps } from '../navigation/routes';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/feedback/EmptyState';
import { QueryFallback } from '../ui/feedback/QueryStates';
import { Screen } from '../ui/layout/Screen';
import { ScreenHeader } from '../ui/layout/ScreenHeader';

/** The target of a label's QR code. It forwards to the plant, or explains that there is none. */
export function PlantLinkScreen({ navigation, route }: RootScreenProps<'PlantLink'>): ReactElement {
  const { t } = useTranslation();
  const query = usePlantsQuery();
  const plantId = query.data?.find(
    (plant) => plant.originalPlantId === route.params.originalPlantId,
  )?.id;

  useEffect(() => {
    if (plantId) navigation.dispatch((state) => createOpenPlantAction(state, plantId));
  }, [navigation, plantId]);

  return (
    <Screen>
      <ScreenHeader />
      {query.data && !plantId ? (
        <EmptyState
          icon="qrcode-remove"
          tone="warning"
          title={t('labels.unknownTitle')}
          message={t('labels.unknownMessage')}
        >
          <Button
            label={t('plants.view')}
            onPress={() => navigation.popTo('Tabs', PLANT_LIST_PARAMS)}
          />
        </EmptyState>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
