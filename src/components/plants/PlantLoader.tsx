import { EmptyState } from '../ui/EmptyState';
import type { Plant } from '../../utils/domain/plant';
import { QueryFallback } from '../ui/QueryStates';
import type { ReactElement } from 'react';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { usePlant } from '../../hooks/usePlants';
import { useTranslation } from 'react-i18next';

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
