import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSeedBatchParents } from '../../../hooks/seeds/useSeedBatches';
import { createCrossName } from '../../../utils/domain/seeds/crossName';
import type { SeedBatchParents } from '../../../utils/domain/seeds/seedBatch';
import type { SeedBatchFormValues } from '../../../utils/domain/seeds/seedBatchForm';
import { PlantField } from '../../shared/plantPicker/PlantField';

function getCrossName({ seedParent, pollenParent }: SeedBatchParents): string {
  return seedParent ? createCrossName(seedParent, pollenParent) : '';
}

/** The two parents. The batch's name follows them, unless the user has typed another. */
export function SeedParentFields(): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<SeedBatchFormValues>();
  const [seedParentId, pollenParentId] = useWatch({
    control,
    name: ['seedParentId', 'pollenParentId'],
  });
  const parents = useSeedBatchParents({ seedParentId, pollenParentId });

  function updateName(change: Partial<SeedBatchParents>): void {
    const name = getValues('name').trim();
    const newName = getCrossName({ ...parents, ...change });
    if (name === '' || name === getCrossName(parents)) {
      setValue('name', newName, { shouldDirty: true, shouldValidate: newName !== '' });
    }
  }

  return (
    <>
      <PlantField
        name="seedParentId"
        label={t('seeds.fields.seedParent')}
        placeholder={t('seeds.noParent')}
        onSelect={(seedParent) => updateName({ seedParent })}
      />
      {(seedParentId ?? pollenParentId) !== null && (
        <PlantField
          name="pollenParentId"
          label={t('seeds.fields.pollenParent')}
          placeholder={t('seeds.unknown')}
          onSelect={(pollenParent) => updateName({ pollenParent })}
        />
      )}
    </>
  );
}
