import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/theme';
import { useFigurePlants } from '../../hooks/insights/useInsights';
import { setSelection } from '../../hooks/stores/useSelectionStore';
import { useFormatters } from '../../hooks/useFormatters';
import {
  describeFigurePlant,
  describeYear,
  getFigureDefinition,
  getFigureTitle,
} from '../../utils/localization/figureTexts';
import { joinDetails } from '../../utils/localization/joinDetails';
import type { RootScreenProps } from '../navigation/routes';
import { PlantSubsetScreen } from '../plants/list/PlantSubsetScreen';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/feedback/EmptyState';
import { QueryFallback } from '../ui/feedback/QueryStates';
import { IconButton } from '../ui/IconButton';
import { Screen, ScreenContent } from '../ui/layout/Screen';
import { ScreenHeader } from '../ui/layout/ScreenHeader';
import { Text } from '../ui/Text';

/** The plants behind one figure of Insights, below its definition. */
export function FigureScreen({ navigation, route }: RootScreenProps<'Figure'>): ReactElement {
  const { figure, year } = route.params;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { data, query } = useFigurePlants(figure, year);
  const title = getFigureTitle(figure, t, formatters);

  if (!data || data.plants.length === 0) {
    return (
      <Screen>
        <ScreenHeader title={title} subtitle={describeYear(year, t)} />
        <ScreenContent>
          {data ? (
            <EmptyState
              growthForm="trailing"
              title={t('locations.emptyTitle')}
              message={t('insights.emptyMessage')}
            >
              <Button
                variant="tinted"
                label={t('common.done')}
                onPress={() => navigation.goBack()}
              />
            </EmptyState>
          ) : (
            <QueryFallback query={query} />
          )}
        </ScreenContent>
      </Screen>
    );
  }

  const { plants, period, activities } = data;
  return (
    <PlantSubsetScreen
      plants={plants}
      header={
        <ScreenHeader
          title={title}
          subtitle={joinDetails([
            describeYear(year, t),
            t('plants.count', { count: plants.length }),
          ])}
          trailing={
            <IconButton
              icon="checkbox-multiple-marked-circle-outline"
              label={t('selection.start')}
              onPress={() => setSelection([])}
            />
          }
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
