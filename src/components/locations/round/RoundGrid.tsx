import type { FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocationFormatter } from '../../../hooks/locations/useLocations';
import { useTileColumnCount } from '../../../hooks/ui/useTileColumnCount';
import type { LocationGroup } from '../../../utils/domain/locations/location';
import type { Plant } from '../../../utils/domain/plants/plant';
import { Grid } from '../../ui/layout/Grid';
import { LiveText } from '../../ui/LiveText';
import { Text } from '../../ui/Text';
import { RoundTile } from './RoundTile';

interface RoundGridProps {
  step: LocationGroup;
  dryIds: ReadonlySet<string>;
  onToggle: (plantId: string) => void;
}

/** Stays mounted for the whole round, so that a step recycles the tiles of the previous one. */
export const RoundGrid = memo(function RoundGrid({
  step,
  dryIds,
  onToggle,
}: RoundGridProps): ReactElement {
  const { t } = useTranslation();
  const formatLocation = useLocationFormatter();
  const columnCount = useTileColumnCount(step.plants.length);

  const gridRef = useRef<FlashListRef<Plant[]>>(null);
  useLayoutEffect(() => {
    gridRef.current?.scrollToTop({ animated: false });
  }, [step]);

  return (
    <Grid
      ref={gridRef}
      data={step.plants}
      columnCount={columnCount}
      columnGap={8}
      renderCell={(plant) => (
        <RoundTile plant={plant} isDry={dryIds.has(plant.id)} onToggle={onToggle} />
      )}
      header={
        <View style={styles.heading}>
          <LiveText variant="headline" role="heading">
            {formatLocation(step.location)}
          </LiveText>
          <Text variant="caption" color="textSecondary">
            {t('round.hint')}
          </Text>
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 2,
    paddingTop: 8,
  },
});
