import type { ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CARE_TYPE_ICONS, CARE_TYPES, MULTI_PLANT_CARE_TYPES } from '../../../constants/careTypes';
import { useCareLogForm } from '../../../hooks/care/useCareLogForm';
import { usePlantsWithIds } from '../../../hooks/plants/usePlants';
import { canHaveFollowUp } from '../../../utils/domain/followUps/followUp';
import { isActiveStatus } from '../../../utils/domain/plants/plant';
import { FollowUpFields } from '../../followUps/FollowUpFields';
import type { RootScreenProps } from '../../navigation/routes';
import { PlantNameOrCount } from '../../shared/PlantNameOrCount';
import { ChipGroup } from '../../ui/form/ChipGroup';
import { DeleteButton } from '../../ui/form/DeleteButton';
import { FormScreen } from '../../ui/form/FormScreen';
import { TextField } from '../../ui/form/TextField';
import { DateAndPhotoFields, LogDateField } from './DateAndPhotoFields';
import { KeepDryField } from './KeepDryField';
import { PollenParentField } from './PollenParentField';
import { SizeFields } from './SizeFields';

export function CareLogFormScreen({
  route: { params: draft },
}: RootScreenProps<'CareLogForm'>): ReactElement {
  const { plantIds, careLog } = draft;
  const { t } = useTranslation();
  const plants = usePlantsWithIds(plantIds);
  const singlePlant = plants.length === 1 ? plants[0] : undefined;
  const { form, pickedPhotos, isSaving, saveLog, confirmDeletion } = useCareLogForm(
    draft,
    singlePlant,
  );
  const { value: type, onChange: setType } = useController({
    control: form.control,
    name: 'type',
  }).field;

  return (
    <FormProvider {...form}>
      <FormScreen
        title={careLog ? t('careLog.edit') : t('careLog.add')}
        subtitle={<PlantNameOrCount plants={plants} />}
        isSaveDisabled={isSaving}
        onSave={saveLog}
      >
        <ChipGroup
          label={t('careLog.type')}
          options={(singlePlant ? CARE_TYPES : MULTI_PLANT_CARE_TYPES).map((value) => ({
            value,
            label: t(`careType.${value}`),
            icon: CARE_TYPE_ICONS[value],
          }))}
          value={type}
          onChange={setType}
        />
        {type === 'measurement' && singlePlant && (
          <SizeFields plantId={singlePlant.id} shouldFocus={careLog?.type !== 'measurement'} />
        )}
        {type === 'pollination' && <PollenParentField seedParent={singlePlant} />}
        {singlePlant ? (
          <DateAndPhotoFields plantId={singlePlant.id} draft={draft} pickedPhotos={pickedPhotos} />
        ) : (
          <LogDateField />
        )}
        <TextField
          multiline
          name="note"
          label={t('common.note')}
          placeholder={t('common.optional')}
        />
        {!careLog &&
          canHaveFollowUp(type) &&
          plants.some(({ status }) => isActiveStatus(status)) && (
            <>
              <KeepDryField />
              <FollowUpFields />
            </>
          )}
        {careLog && (
          <DeleteButton
            label={t('careLog.delete')}
            onPress={() => void confirmDeletion(careLog.id)}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}
