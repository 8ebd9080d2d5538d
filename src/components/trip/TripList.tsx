import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/theme';
import { useWaterPlantsWithUndo } from '../../hooks/care/useWaterPlants';
import { usePlantFormatters } from '../../hooks/plants/usePlantFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import type { Plant } from '../../utils/domain/plants/plant';
import { joinDetails } from '../../utils/localization/joinDetails';
import { PlantLinkRow } from '../shared/PlantLinkRow';
import { CardSegment } from '../ui/layout/Card';
import { List } from '../ui/layout/List';
import { SectionHeader } from '../ui/layout/Section';
import { Text } from '../ui/Text';
import { TripGroupRow } from './TripGroupRow';
import { createTripItems, type TripItem } from './tripItems';
import type { TripGroup, TripSection } from './tripSections';

function Heading({ section }: { section: TripSection }): ReactElement {
  return (
    <View style={styles.heading}>
      <SectionHeader title={section.title} detail={section.detail} />
      {section.hint ? (
        <Text variant="callout" color="textSecondary" style={styles.hint}>
          {section.hint}
        </Text>
      ) : null}
    </View>
  );
}

function PlantRow({ plant, group }: { plant: Plant; group: TripGroup }): ReactElement {
  const { describeAccessionNumber } = usePlantFormatters();
  const details = joinDetails([describeAccessionNumber(plant), group.describePlant(plant)]);
  return <PlantLinkRow isCompact plant={plant} details={details} />;
}

interface TripListProps {
  sections: TripSection[];
  header: ReactNode;
  footer?: ReactNode;
}

export function TripList({ sections, header, footer }: TripListProps): ReactElement {
  const { collator } = useFormatters();
  const waterPlants = useWaterPlantsWithUndo();
  const [expandedByKey, setExpandedByKey] = useState<Record<string, boolean>>({});
  const items = useMemo(
    () => createTripItems(sections, expandedByKey, collator),
    [sections, expandedByKey, collator],
  );

  function renderItem({ item }: { item: TripItem }): ReactElement {
    if (item.type === 'heading') return <Heading section={item.section} />;
    return (
      <CardSegment {...item.position}>
        {item.type === 'plant' ? (
          <PlantRow plant={item.plant} group={item.group} />
        ) : (
          <TripGroupRow
            group={item.group}
            isExpanded={item.isExpanded}
            onToggle={() => setExpandedByKey({ ...expandedByKey, [item.key]: !item.isExpanded })}
            onWater={waterPlants}
          />
        )}
      </CardSegment>
    );
  }

  return (
    <List
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
  hint: { marginLeft: 2, marginBottom: 8 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 20 },
});
