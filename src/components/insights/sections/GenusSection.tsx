import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Insights } from '../../../hooks/insights/useInsights';
import { useFormatters } from '../../../hooks/useFormatters';
import { countOwnedByGenus } from '../../../utils/domain/insights/summary';
import { getGrowthForm } from '../../../utils/domain/plants/growthForm';
import { describeReferenceDate } from '../../../utils/localization/figureTexts';
import { GrowthFormImage } from '../../ui/GrowthFormImage';
import { Card } from '../../ui/layout/Card';
import { Text } from '../../ui/Text';
import { FigureLink } from '../FigureLink';
import { GenusName } from '../GenusName';
import { InsightSection } from '../InsightSection';
import { MAX_TILE_COUNT, TileScroller } from '../TileScroller';

export function GenusSection({ plants, period }: Insights): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const genera = countOwnedByGenus(plants, period);
  if (genera.every(({ name }) => name === null)) return null;
  return (
    <InsightSection
      title={t('insights.genera')}
      detail={describeReferenceDate(period, t)}
      onOpen={() => navigation.navigate('Genera', { year: period.year })}
    >
      <TileScroller>
        {genera.slice(0, MAX_TILE_COUNT).map(({ name: genus, plantCount }) => (
          <FigureLink
            key={genus ?? ''}
            figure={{ kind: 'genus', genus }}
            year={period.year}
            value={formatNumber(plantCount)}
            style={styles.link}
          >
            <Card style={styles.tile}>
              <GrowthFormImage form={getGrowthForm(genus ?? '')} size={56} />
              <GenusName genus={genus} variant="plantCaption" />
              <Text variant="calloutStrong">{formatNumber(plantCount)}</Text>
            </Card>
          </FigureLink>
        ))}
      </TileScroller>
    </InsightSection>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1 },
  tile: { alignItems: 'center', gap: 2, minWidth: 92, padding: 8 },
});
