import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { PHOTO_COLUMN_COUNT } from '../../../constants/photos';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { useCareLogs } from '../../../hooks/care/useCareLogs';
import { usePhotos } from '../../../hooks/photos/usePhotos';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import type { CareLog } from '../../../utils/domain/care/careLog';
import type { Photo } from '../../../utils/domain/photos/photo';
import { isActiveStatus, type Plant } from '../../../utils/domain/plants/plant';
import { CareLogRow } from '../../care/CareLogRow';
import { WateringCard } from '../../care/WateringCard';
import type { RootScreenProps } from '../../navigation/routes';
import { PhotoCell } from '../../photos/PhotoCell';
import { PlantLoader } from '../../shared/PlantLoader';
import { QueryFallback } from '../../ui/feedback/QueryStates';
import { getSegmentPosition } from '../../ui/layout/Card';
import { List } from '../../ui/layout/List';
import { DetailsCard } from './DetailsCard';
import { type DetailTab, DetailTabs, EmptyTab } from './DetailTabs';
import { DetailTopBar } from './DetailTopBar';
import { LineageCard } from './LineageCard';
import { getCoverScrollDistance, PlantHero } from './PlantHero';

/** One list holds the header and the active tab's rows, so both are virtualized together. */
function PlantDetail({ plant }: { plant: Plant }): ReactElement {
  const styles = useStyles();
  const [tab, setTab] = useState<DetailTab>('photos');
  const [isCoverVisible, setIsCoverVisible] = useState(true);
  const photosQuery = usePhotos(plant.id);
  const careLogsQuery = useCareLogs(plant.id);
  const query = tab === 'photos' ? photosQuery : careLogsQuery;
  const items = query.data ?? [];

  return (
    <View style={styles.screen}>
      <DetailTopBar plant={plant} isOverCover={isCoverVisible} />
      <List<Photo | CareLog>
        data={items}
        numColumns={PHOTO_COLUMN_COUNT}
        overrideItemLayout={(layout, item) => {
          layout.span = 'fileName' in item ? 1 : PHOTO_COLUMN_COUNT;
        }}
        keyExtractor={({ id }) => id}
        getItemType={(item) => ('fileName' in item ? 'photo' : 'careLog')}
        renderItem={({ item, index }) =>
          'fileName' in item ? (
            <PhotoCell photo={item} index={index} />
          ) : (
            <CareLogRow careLog={item} {...getSegmentPosition(index, items.length)} />
          )
        }
        onScroll={({ nativeEvent }) =>
          setIsCoverVisible(nativeEvent.contentOffset.y < getCoverScrollDistance(plant))
        }
        ListHeaderComponent={
          <>
            <PlantHero plant={plant} />
            <View style={styles.cards}>
              {isActiveStatus(plant.status) && <WateringCard plant={plant} />}
              <DetailsCard plant={plant} />
              <LineageCard plant={plant} />
              <DetailTabs
                plantId={plant.id}
                tab={tab}
                photoCount={photosQuery.data?.length ?? 0}
                onChange={setTab}
              />
            </View>
          </>
        }
        ListEmptyComponent={query.data ? <EmptyTab tab={tab} /> : <QueryFallback query={query} />}
      />
    </View>
  );
}

export function PlantDetailScreen({ route }: RootScreenProps<'PlantDetail'>): ReactElement {
  return (
    <PlantLoader plantId={route.params.plantId}>
      {(plant) => <PlantDetail key={plant.id} plant={plant} />}
    </PlantLoader>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  cards: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
}));
