import type { ReactElement } from 'react';
import type { PlantSectionKey } from '../../../hooks/plants/usePlantSections';
import { useSettings } from '../../../hooks/settings/useSettings';
import { useToday } from '../../../hooks/useToday';
import { isPlantResting } from '../../../utils/domain/care/snooze';
import { getPlannedWateringDate } from '../../../utils/domain/care/watering';
import type { PlantSortKey } from '../../../utils/domain/plants/plantSort';
import { DueFollowUpSection } from '../../followUps/DueFollowUpSection';
import { GalleryRow } from './GalleryRow';
import { GroupHeading } from './GroupHeading';
import type { PlantListItem } from './listItems';
import { PlantRow } from './PlantRow';
import { AllPlantsHeader, PlantSectionHeader } from './PlantSectionHeader';
import { SectionFooter } from './SectionFooter';

/** "All plants" shows the value that it is sorted by, and a search result shows the price. */
function getExtraField(sectionKey: PlantSectionKey, sortKey: PlantSortKey): PlantSortKey | null {
  if (sectionKey === 'all') return sortKey;
  return sectionKey === 'owned' || sectionKey === 'similar' ? 'priceAmount' : null;
}

interface PlantListCellProps {
  item: PlantListItem;
  onWater: (plantIds: string[]) => void;
  onExpandedChange: (sectionKey: PlantSectionKey, isExpanded: boolean) => void;
}

export function PlantListCell({
  item,
  onWater,
  onExpandedChange,
}: PlantListCellProps): ReactElement {
  const settings = useSettings();
  const today = useToday();
  const { section } = item;
  const extraField = getExtraField(section.key, settings.sortKey);

  switch (item.type) {
    case 'sectionHeader':
      return <PlantSectionHeader section={section} onWater={onWater} />;
    case 'allPlantsHeader':
      return (
        <>
          <DueFollowUpSection />
          <AllPlantsHeader plantCount={section.plants.length} />
        </>
      );
    case 'groupHeading':
      return <GroupHeading group={item.group} />;
    case 'galleryRow':
      return (
        <GalleryRow plants={item.plants} columnCount={item.columnCount} extraField={extraField} />
      );
    case 'row':
      return (
        <PlantRow
          plant={item.plant}
          plannedDate={getPlannedWateringDate(item.plant, today, settings)}
          isResting={isPlantResting(item.plant, today, settings)}
          sectionKey={section.key}
          extraField={extraField}
          onWater={onWater}
          {...item.position}
        />
      );
    case 'sectionFooter':
      return (
        <SectionFooter
          item={item}
          onToggle={() => onExpandedChange(section.key, !item.isExpanded)}
        />
      );
  }
}
