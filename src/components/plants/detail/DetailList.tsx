import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { useCareLogs } from '../../../hooks/care/useCareLogs';
import { usePlantFollowUpGroups } from '../../../hooks/followUps/useFollowUps';
import { usePhotoColumnCount } from '../../../hooks/photos/usePhotoColumnCount';
import { usePhotos } from '../../../hooks/photos/usePhotos';
import { usePhotosByDate } from '../../../hooks/photos/usePhotosByDate';
import { useToday } from '../../../hooks/useToday';
import { toggleSetValue } from '../../../utils/common/toggleSetValue';
import { type CareLogEntry, isWateringRun } from '../../../utils/domain/care/careLogSections';
import type { Plant } from '../../../utils/domain/plants/plant';
import { CareLogRow, WateringRunRow } from '../../care/CareLogRow';
import { GrowthCard } from '../../care/growth/GrowthCard';
import { FollowUpRow } from '../../followUps/FollowUpRow';
import { PhotoCell } from '../../photos/PhotoCell';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { QueryFallback } from '../../ui/feedback/QueryStates';
import { CardSegment } from '../../ui/layout/Card';
import { List, type ListProps } from '../../ui/layout/List';
import { Text } from '../../ui/Text';
import {
  createCareLogItems,
  createFollowUpItems,
  createGrowthItems,
  createPhotoItems,
  type DetailItem,
} from './detailItems';
import { DetailsTab } from './DetailsTab';
import type { DetailTab } from './DetailTabs';

function EmptyTab({ tab }: { tab: 'photos' | 'careLog' }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      growthForm={tab === 'photos' ? 'seedling' : 'shrub'}
      title={t(`${tab}.emptyTitle`)}
      message={t(`${tab}.emptyMessage`)}
    />
  );
}

interface DetailListProps extends Omit<ListProps<DetailItem>, 'data' | 'renderItem'> {
  plant: Plant;
  tab: DetailTab;
}

/** One list holds the header and the content of `tab`, so that they scroll together. */
export function DetailList({ plant, tab, ...listProps }: DetailListProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const followUpGroups = usePlantFollowUpGroups(plant.id);
  const columnCount = usePhotoColumnCount();
  const photosQuery = usePhotos(plant.id);
  const photosByDate = usePhotosByDate(plant.id);
  const careLogsQuery = useCareLogs(plant.id);
  const [expandedRunIds, setExpandedRunIds] = useState(new Set<string>());
  const items = useMemo(() => {
    if (tab === 'photos') return createPhotoItems(photosQuery.data ?? []);
    if (tab !== 'careLog' || !careLogsQuery.data) return [];
    const upcomingGroups = followUpGroups.filter(({ dueDate }) => dueDate > today);
    return [
      ...createGrowthItems(careLogsQuery.data),
      ...createFollowUpItems(upcomingGroups, t('followUps.upcoming')),
      ...createCareLogItems(careLogsQuery.data, expandedRunIds),
    ];
  }, [tab, photosQuery.data, careLogsQuery.data, expandedRunIds, followUpGroups, today, t]);

  function renderEntry(entry: CareLogEntry): ReactElement {
    if (!isWateringRun(entry)) {
      return <CareLogRow careLog={entry} photo={photosByDate.get(entry.date)} />;
    }
    const isExpanded = expandedRunIds.has(entry.id);
    return (
      <WateringRunRow
        run={entry}
        isExpanded={isExpanded}
        onToggle={() => setExpandedRunIds(toggleSetValue(expandedRunIds, entry.id))}
      />
    );
  }

  function renderItem({ item, index }: { item: DetailItem; index: number }): ReactElement {
    switch (item.type) {
      case 'photo':
        return (
          <PhotoCell
            photo={item.photo}
            columnIndex={index % columnCount}
            columnCount={columnCount}
          />
        );
      case 'growth':
        return <GrowthCard {...item.summary} />;
      case 'heading':
        return (
          <Text
            variant="label"
            color="textSecondary"
            role="heading"
            style={[styles.heading, index > 0 && styles.laterHeading]}
          >
            {item.text}
          </Text>
        );
      case 'followUp':
        return (
          <CardSegment {...item.position}>
            <FollowUpRow isOnPlantScreen group={item.group} />
          </CardSegment>
        );
      case 'careLogEntry':
        return <CardSegment {...item.position}>{renderEntry(item.entry)}</CardSegment>;
    }
  }

  function renderWithoutItems(): ReactElement {
    if (tab === 'details') return <DetailsTab plant={plant} />;
    const query = tab === 'photos' ? photosQuery : careLogsQuery;
    return query.data ? <EmptyTab tab={tab} /> : <QueryFallback query={query} />;
  }

  return (
    <List
      {...listProps}
      data={items}
      numColumns={columnCount}
      overrideItemLayout={(layout, { type }) => {
        layout.span = type === 'photo' ? 1 : columnCount;
      }}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      ListEmptyComponent={<View>{renderWithoutItems()}</View>}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_MARGIN + 2, paddingBottom: 6 },
  laterHeading: { paddingTop: 16 },
});
