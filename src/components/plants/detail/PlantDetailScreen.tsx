import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SCREEN_MARGIN } from '../../../constants/theme';
import { useScrollThreshold } from '../../../hooks/ui/useScrollThreshold';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { isActiveStatus, type Plant } from '../../../utils/domain/plants/plant';
import { WateringCard } from '../../care/WateringCard';
import { PlantDueFollowUps } from '../../followUps/PlantDueFollowUps';
import type { RootScreenProps } from '../../navigation/routes';
import { PlantLoader } from '../../shared/PlantLoader';
import { DetailActionBar, MIN_ACTION_BAR_HEIGHT } from './DetailActionBar';
import { COVER_FOOTER_HEIGHT, DetailCover } from './DetailCover';
import type { DetailItem } from './detailItems';
import { DetailList } from './DetailList';
import { type DetailTab, DetailTabs } from './DetailTabs';
import { DetailTitle } from './DetailTitle';
import { DetailTopBar, TOP_BAR_HEIGHT } from './DetailTopBar';

function PlantDetail({ plant, initialTab }: { plant: Plant; initialTab: DetailTab }): ReactElement {
  const styles = useStyles();
  const [tab, setTab] = useState(initialTab);
  const listRef = useRef<FlashListRef<DetailItem>>(null);
  const { height: windowHeight } = useWindowDimensions();
  const topBarHeight = useSafeAreaInsets().top + TOP_BAR_HEIGHT;
  const cover = useScrollThreshold(topBarHeight + COVER_FOOTER_HEIGHT);
  const header = useScrollThreshold(topBarHeight);

  function showTab(newTab: DetailTab): void {
    if (header.isExceeded)
      listRef.current?.scrollToOffset({ offset: header.offset, animated: false });
    setTab(newTab);
  }

  return (
    <View style={styles.screen}>
      <DetailTopBar plant={plant} isOverCover={!cover.isExceeded}>
        {header.isExceeded && <DetailTabs tab={tab} onChange={showTab} />}
      </DetailTopBar>
      <DetailList
        ref={listRef}
        plant={plant}
        tab={tab}
        onScroll={(event) => {
          cover.handleScroll(event);
          header.handleScroll(event);
        }}
        // With this height, a switch to a shorter tab does not move the tabs.
        contentContainerStyle={{
          minHeight: header.offset + windowHeight - MIN_ACTION_BAR_HEIGHT,
          paddingBottom: 24,
        }}
        ListHeaderComponent={
          <>
            <View onLayout={header.handleLayout}>
              <DetailCover plant={plant} onLayout={cover.handleLayout} />
              <View style={styles.summary}>
                <DetailTitle plant={plant} />
                {isActiveStatus(plant.status) && <WateringCard plant={plant} />}
                <PlantDueFollowUps plantId={plant.id} />
              </View>
            </View>
            <View aria-hidden={header.isExceeded}>
              <DetailTabs tab={tab} onChange={showTab} />
            </View>
          </>
        }
      />
      <DetailActionBar plant={plant} onShowTab={showTab} />
    </View>
  );
}

export function PlantDetailScreen({ route }: RootScreenProps<'PlantDetail'>): ReactElement {
  const { plantId, initialTab = 'photos' } = route.params;
  return (
    <PlantLoader plantId={plantId}>
      {(plant) => <PlantDetail key={plant.id} plant={plant} initialTab={initialTab} />}
    </PlantLoader>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  summary: {
    gap: 8,
    marginTop: -RADII.sheet,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 16,
    paddingBottom: 12,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
}));
