import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlant } from '../../hooks/plants/usePlants';
import type { Plant } from '../../utils/domain/plants/plant';
import { EmptyState } from '../ui/feedback/EmptyState';
import { QueryFallback } from '../ui/feedback/QueryStates';
import { Screen } from '../ui/layout/Screen';
import { ScreenHeader } from '../ui/layout/ScreenHeader';

interface PlantLoaderProps {
  plantId: string;
  children: (plant: Plant) => ReactElement;
}

/** Renders a screen for one plant, or its loading, error or deleted state. */
export function PlantLoader({ plantId, children }: PlantLoaderProps): ReactElement {
  const { t } = useTranslation();
  const query = usePlant(plantId);
  if (query.data) return children(query.data);
  return (
    <Screen>
      <ScreenHeader />
      {query.data === null ? (
        <EmptyState
          icon="leaf-off"
          tone="neutral"
          title={t('plantDetail.deletedTitle')}
          message={t('plantDetail.deletedMessage')}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
