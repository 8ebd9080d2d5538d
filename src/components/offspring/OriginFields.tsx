import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePlantFormatters } from '../../hooks/plants/usePlantFormatters';
import { getPropagationLogType } from '../../utils/domain/offspring/offspring';
import type { Plant } from '../../utils/domain/plants/plant';
import type { PlantFormValues } from '../../utils/domain/plants/plantForm';
import type { SeedBatchSummary } from '../../utils/domain/seeds/seedBatch';
import { joinDetails } from '../../utils/localization/joinDetails';
import { SeedBatchHeading } from '../seeds/SeedBatchHeading';
import { PlantSummary } from '../shared/PlantSummary';
import { RowCard } from '../ui/layout/Card';
import { SwitchRow } from '../ui/layout/ListRow';
import { QuantityField, type QuantityFieldProps } from './QuantityField';

interface PropagationFieldsProps extends QuantityFieldProps {
  parent: Plant;
}

/** The top of the plant form for Propagate. */
export function PropagationFields({
  parent,
  ...quantityProps
}: PropagationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { describeAccessionNumber } = usePlantFormatters();
  const { field } = useController<PlantFormValues, 'isLeaf'>({ name: 'isLeaf' });
  const logType = getPropagationLogType(field.value);
  return (
    <RowCard>
      <PlantSummary
        plant={parent}
        details={joinDetails([t('lineage.parent'), describeAccessionNumber(parent)])}
      />
      <QuantityField {...quantityProps} />
      <SwitchRow
        label={t('lineage.fromLeaf')}
        description={t('lineage.parentLog', { entry: t(`careDone.${logType}`) })}
        isOn={field.value}
        onChange={field.onChange}
      />
    </RowCard>
  );
}

interface PottingFieldsProps extends QuantityFieldProps {
  seedBatch: SeedBatchSummary;
}

/** The top of the plant form for Pot up. */
export function PottingFields(props: PottingFieldsProps): ReactElement {
  return (
    <RowCard>
      <SeedBatchHeading batch={props.seedBatch} />
      <QuantityField {...props} />
    </RowCard>
  );
}
