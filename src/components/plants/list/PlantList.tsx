import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { useWaterPlantsWithUndo } from '../../../hooks/care/useWaterPlants';
import type { PlantSection } from '../../../hooks/plants/usePlantSections';
import { useSettings } from '../../../hooks/settings/useSettings';
import { useToday } from '../../../hooks/useToday';
import { getPlannedWateringDate } from '../../../utils/domain/care/watering';
import type { OwnershipAnswer } from '../../../utils/domain/search/ownership';
import { ReminderPermissionPrompt } from '../../care/ReminderPermissionNotice';
import { BackupPrompt } from '../../importExport/BackupPrompt';
import { Button } from '../../ui/Button';
import { CardSegment, getSegmentPosition } from '../../ui/layout/Card';
import { List } from '../../ui/layout/List';
import { AddSearchedPlantButton } from './AddSearchedPlantButton';
import { GalleryRow } from './GalleryRow';
import { createListItems, type PlantListItem } from './listItems';
import { OwnershipNotice } from './OwnershipNotice';
import { PlantRow } from './PlantRow';
import { PlantSectionHeader } from './PlantSectionHeader';

interface PlantListProps {
  sections: PlantSection[];
  answer: OwnershipAnswer | null;
  searchText: string;
}

export const PlantList = memo(function PlantList({
  sections,
  answer,
  searchText,
}: PlantListProps): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const { plantLayout, locationFilter, statusFilter } = settings;
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const items = useMemo(
    () => createListItems(sections, plantLayout, isExpanded),
    [sections, plantLayout, isExpanded],
  );
  const listRef = useRef<FlashListRef<PlantListItem>>(null);
  const waterPlants = useWaterPlantsWithUndo();

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [searchText, locationFilter]);

  // The status filter changes only "All plants", which can be below the visible rows.
  const shownStatusFilterRef = useRef(statusFilter);
  useEffect(() => {
    if (shownStatusFilterRef.current === statusFilter) return;
    shownStatusFilterRef.current = statusFilter;
    void listRef.current?.scrollToIndex({ index: items.findIndex(({ key }) => key === 'all') });
  }, [items, statusFilter]);

  function renderItem({ item }: { item: PlantListItem }): ReactElement {
    const { section } = item;
    switch (item.type) {
      case 'header':
        return <PlantSectionHeader section={section} onWater={waterPlants} />;
      case 'galleryRow':
        return <GalleryRow plants={item.plants} sectionKey={section.key} />;
      case 'row':
        return (
          <PlantRow
            plant={item.plant}
            plannedDate={getPlannedWateringDate(item.plant, today, settings)}
            sectionKey={section.key}
            onWater={waterPlants}
            {...getSegmentPosition(item.index, section.plants.length)}
          />
        );
      case 'expander':
        return (
          <CardSegment isFirst={false} isLast>
            <Button
              variant="text"
              label={t('common.showAll', { total: section.plants.length })}
              onPress={() => setIsExpanded(true)}
            />
          </CardSegment>
        );
    }
  }

  return (
    <List
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={
        <View style={styles.margins}>
          {answer && <OwnershipNotice answer={answer} />}
          {!answer && <ReminderPermissionPrompt />}
          {!answer && <BackupPrompt />}
        </View>
      }
      ListFooterComponent={
        <View style={styles.margins}>
          {answer && <AddSearchedPlantButton answer={answer} searchText={searchText} />}
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({ margins: { gap: 8, paddingHorizontal: SCREEN_MARGIN } });
