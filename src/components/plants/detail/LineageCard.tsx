import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlantFormatters } from '../../../hooks/plants/usePlantFormatters';
import type { Lineage } from '../../../hooks/plants/usePlants';
import type { Plant } from '../../../utils/domain/plants/plant';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { PlantLinkRow } from '../../shared/PlantLinkRow';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/layout/Card';
import { Text } from '../../ui/Text';

const COLLAPSED_CHILD_COUNT = 3;

function RelativeRow({ plant, relation }: { plant: Plant; relation: string }): ReactElement {
  const { t } = useTranslation();
  const { describeAccessionNumber } = usePlantFormatters();
  return (
    <PlantLinkRow
      plant={plant}
      detailsPrefix={
        <Text variant="label" color="primary">
          {relation}
        </Text>
      }
      details={joinDetails([describeAccessionNumber(plant), t(`status.${plant.status}`)])}
    />
  );
}

export function LineageCard({ lineage: { parent, children } }: { lineage: Lineage }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleChildren = isExpanded ? children : children.slice(0, COLLAPSED_CHILD_COUNT);

  return (
    <RowCard>
      {parent && <RelativeRow plant={parent} relation={t('lineage.parent')} />}
      {visibleChildren.map((child) => (
        <RelativeRow key={child.id} plant={child} relation={t('lineage.offspring')} />
      ))}
      {visibleChildren.length < children.length && (
        <Button
          variant="text"
          label={t('common.showAll', { total: children.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowCard>
  );
}
