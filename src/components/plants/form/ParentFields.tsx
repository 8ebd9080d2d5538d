import type { Plant } from '../../../utils/domain/plant';
import type { PlantFormValues } from '../../../utils/domain/plantForm';
import { PlantSummary } from '../PlantSummary';
import type { ReactElement } from 'react';
import { RowCard } from '../../ui/Card';
import { SwitchRow } from '../../ui/ListRow';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export function ParentFields({ parent }: { parent: Plant }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<PlantFormValues, 'shouldLogPropagation'>({
    name: 'shouldLogPropagation',
  });
  return (
    <RowCard>
      <PlantSummary plant={parent} details={t('lineage.parent')} />
      <SwitchRow label={t('lineage.logOnParent')} isOn={field.value} onChange={field.onChange} />
    </RowCard>
  );
}
