import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Insights } from '../../../hooks/insights/useInsights';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { describeTimeSpan } from '../../../utils/localization/timeSpan';
import { PhotoImage } from '../../shared/PhotoImage';
import { PlantLinkRow } from '../../shared/PlantLinkRow';
import { CornerBadge } from '../../ui/Badge';
import { RowCard } from '../../ui/layout/Card';
import { Touchable } from '../../ui/Touchable';
import { InsightSection } from '../InsightSection';

export function PhotoPairSection({
  plants,
  history: { photoPair },
}: Insights): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDateStamp } = useFormatters();
  const plant = photoPair && plants.find(({ id }) => id === photoPair[0].plantId);
  if (!plant) return null;
  const [olderPhoto, newerPhoto] = photoPair;
  return (
    <InsightSection title={t('insights.photoSpan')}>
      <RowCard>
        <Touchable
          aria-label={joinDetails([
            t('compare.title'),
            ...photoPair.map(({ takenAt }) => formatDate(takenAt)),
          ])}
          onPress={() =>
            navigation.navigate('Compare', {
              plantId: plant.id,
              photoIds: [olderPhoto.id, newerPhoto.id],
            })
          }
          style={styles.pair}
        >
          {photoPair.map(({ id, fileName, takenAt }) => (
            <View key={id} style={styles.photo}>
              <PhotoImage fileName={fileName} />
              <CornerBadge tone="overlay" label={formatDateStamp(takenAt)} />
            </View>
          ))}
        </Touchable>
        <PlantLinkRow
          plant={plant}
          details={describeTimeSpan(olderPhoto.takenAt, newerPhoto.takenAt, t)}
        />
      </RowCard>
    </InsightSection>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 2 },
  photo: { flex: 1, aspectRatio: 1 },
});
