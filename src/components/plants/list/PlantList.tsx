import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedRef, useScrollOffset } from 'react-native-reanimated';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { useWaterPlantsWithUndo } from '../../../hooks/care/useWaterPlants';
import type { PlantSection, PlantSectionKey } from '../../../hooks/plants/usePlantSections';
import { useHistoryIndex } from '../../../hooks/search/useHistoryIndex';
import { useSettings } from '../../../hooks/settings/useSettings';
import { useIsSelecting } from '../../../hooks/stores/useSelectionStore';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import type { OwnershipResult } from '../../../utils/domain/search/ownership';
import { ReminderPermissionPrompt } from '../../care/ReminderPermissionNotice';
import { BackupPrompt } from '../../importExport/BackupPrompt';
import { TripPrompt } from '../../trip/TripPrompt';
import { List } from '../../ui/layout/List';
import { FilterSpacer } from '../filter/FilterSpacer';
import { CollapsingHeader } from '../listHeader/CollapsingHeader';
import { LetterJumpButton } from '../listHeader/LetterJumpButton';
import { PlantListTitleBar } from '../listHeader/PlantListTitleBar';
import { ShortcutRow } from '../listHeader/ShortcutRow';
import { HistorySearchFailure, HistorySearchProgress } from '../search/HistorySearchStatus';
import { OwnershipNotice } from '../search/OwnershipNotice';
import { SearchBar } from '../search/SearchBar';
import { SearchFooter } from '../search/SearchFooter';
import { createListItems, indexInitials, type PlantListItem } from './listItems';
import { PlantListCell } from './PlantListCell';
import { SelectionHeader } from './SelectionHeader';

/** The height of the title bar at the default text size. It applies until the bar is measured. */
const INITIAL_TITLE_HEIGHT = 60;

interface PlantListProps {
  sections: PlantSection[];
  ownershipResult: OwnershipResult | null;
  /** `null` while the search field is closed. */
  searchText: string | null;
}

export const PlantList = memo(function PlantList({
  sections,
  ownershipResult,
  searchText,
}: PlantListProps): ReactElement {
  const { plantLayout, locationFilter } = useSettings();
  const isSelecting = useIsSelecting();
  const waterPlants = useWaterPlantsWithUndo();
  const query = searchText ?? '';
  const isHistoryPending = useHistoryIndex({ shouldLoad: false }).isPending;
  // This is the only answer that a log note or caption can change.
  const isAnswerPending = isHistoryPending && ownershipResult?.ownershipStatus === 'notOwned';

  const columnCount = useIsStackedLayout() ? 1 : 2;
  const galleryColumnCount = plantLayout === 'gallery' ? columnCount : null;
  const [expandedKeys, setExpandedKeys] = useState<PlantSectionKey[]>([]);
  const items = useMemo(
    // The answer would push down the rows that were listed before it.
    () => (isAnswerPending ? [] : createListItems(sections, { galleryColumnCount, expandedKeys })),
    [isAnswerPending, sections, galleryColumnCount, expandedKeys],
  );
  const indexesByInitial = useMemo(() => indexInitials(items), [items]);

  const hasTitle = isSelecting || searchText === null;
  const [measuredTitleHeight, setMeasuredTitleHeight] = useState(INITIAL_TITLE_HEIGHT);
  const titleHeight = hasTitle ? measuredTitleHeight : 0;

  const listRef = useAnimatedRef<FlashListRef<PlantListItem>>();
  const scrollOffset = useScrollOffset(listRef);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [listRef, query, locationFilter]);

  // A jump skips rows, whose heights stay estimates until scrolling up measures them. The list
  // compensates for that only until `items` changes, so that it never follows a row that has moved.
  const [itemsAtLastJump, setItemsAtLastJump] = useState<PlantListItem[] | null>(null);

  function scrollToItem(index: number): void {
    setItemsAtLastJump(items);
    void listRef.current?.scrollToIndex({
      index,
      animated: false,
      viewOffset: isSelecting ? -titleHeight : 0,
    });
  }

  function setSectionExpanded(sectionKey: PlantSectionKey, isExpanded: boolean): void {
    setExpandedKeys((keys) =>
      isExpanded ? [...keys, sectionKey] : keys.filter((key) => key !== sectionKey),
    );
    if (!isExpanded) listRef.current?.scrollToTop({ animated: false });
  }

  return (
    <View style={styles.container}>
      <CollapsingHeader
        overlapHeight={titleHeight}
        scrollOffset={scrollOffset}
        isPinned={isSelecting}
      >
        {hasTitle && (
          <View onLayout={({ nativeEvent }) => setMeasuredTitleHeight(nativeEvent.layout.height)}>
            {isSelecting ? <SelectionHeader sections={sections} /> : <PlantListTitleBar />}
          </View>
        )}
        <SearchBar
          accessory={
            indexesByInitial.size > 1 && (
              <LetterJumpButton indexesByInitial={indexesByInitial} onJump={scrollToItem} />
            )
          }
        />
      </CollapsingHeader>
      <List
        ref={listRef}
        data={items}
        maintainVisibleContentPosition={{ disabled: items !== itemsAtLastJump }}
        renderItem={({ item }) => (
          <PlantListCell item={item} onWater={waterPlants} onExpandedChange={setSectionExpanded} />
        )}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        ListHeaderComponent={
          <View style={[styles.margins, { paddingTop: titleHeight }]}>
            {ownershipResult ? (
              <>
                {!isAnswerPending && (
                  <OwnershipNotice ownershipResult={ownershipResult} searchText={query} />
                )}
                <HistorySearchFailure />
              </>
            ) : (
              <>
                <ShortcutRow />
                <TripPrompt />
                <ReminderPermissionPrompt />
                <BackupPrompt />
              </>
            )}
          </View>
        }
        ListFooterComponent={
          <View style={styles.margins}>
            {ownershipResult === null && <FilterSpacer sections={sections} />}
            {ownershipResult && isHistoryPending && <HistorySearchProgress />}
            {ownershipResult &&
              !isHistoryPending &&
              ownershipResult.ownershipStatus !== 'number' && (
                <SearchFooter
                  ownershipStatus={ownershipResult.ownershipStatus}
                  searchText={query}
                />
              )}
          </View>
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  margins: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
