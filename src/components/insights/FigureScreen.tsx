import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/theme';
import { useFigurePlants } from '../../hooks/insights/useInsights';
import { useFormatters } from '../../hooks/useFormatters';
import {
  describeFigurePlant,
  describeYear,
  getFigureDefinition,
  getFigureTitle,
} from '../../utils/localization/figureTexts';
import { joinDetails } from '../../utils/localization/joinDetails';
import type { RootScreenProps } from '../navigation/routes';
import { PlantSubsetHeader } from '../plants/list/PlantSubsetHeader';
import { PlantSubsetScreen } from '../plants/list/PlantSubsetScreen';
import { EmptySubsetScreen } from '../shared/EmptySubsetScreen';
import { Text } from '../ui/Text';

/** The plants behind one figure of Insights, below its definition. */
export function FigureScreen({ route }: RootScreenProps<'Figure'>): ReactElement {
  const { figure, year } = route.params;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { data, query } = useFigurePlants(figure, year);
  const title = getFigureTitle(figure, t, formatters);

  if (!data || data.plants.length === 0) {
    return (
      <EmptySubsetScreen
        title={title}
        subtitle={describeYear(year, t)}
        heading={t('locations.emptyTitle')}
        message={t('insights.emptyMessage')}
        query={query}
      />
    );
  }

  const { plants, period, activities } = data;
  return (
    <PlantSubsetScreen
      plants={plants}
      header={
        <PlantSubsetHeader
          title={title}
          subtitle={joinDetails([
            describeYear(year, t),
            t('plants.count', { count: plants.length }),
          ])}
        />
      }
      listHeader={
        <Text variant="callout" color="textSecondary" style={styles.definition}>
          {getFigureDefinition(figure, period, t)}
        </Text>
      }
      describePlant={(plant) =>
        describeFigurePlant(plant, figure, { period, activities, t, formatters })
      }
    />
  );
}

const styles = StyleSheet.create({
  definition: { paddingHorizontal: SCREEN_MARGIN + 2, paddingTop: 4, paddingBottom: 12 },
});
