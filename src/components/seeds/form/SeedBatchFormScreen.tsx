import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePlantsQuery } from '../../../hooks/plants/usePlants';
import { useSeedBatchDeletion } from '../../../hooks/seeds/useSeedBatchCommands';
import { useSeedBatchParents } from '../../../hooks/seeds/useSeedBatches';
import { useSeedBatchForm } from '../../../hooks/seeds/useSeedBatchForm';
import { useFormSubmission } from '../../../hooks/ui/useFormSubmission';
import { useToday } from '../../../hooks/useToday';
import { createHarvestFields } from '../../../utils/domain/seeds/harvest';
import {
  createSeedBatchFields,
  type SeedBatchFields,
  type SeedBatchSummary,
} from '../../../utils/domain/seeds/seedBatch';
import type { RootScreenProps, RootStackParams } from '../../navigation/routes';
import { ActiveFieldSuggestions } from '../../plants/form/ActiveFieldSuggestions';
import { FieldNumberField, NameField, SellerField } from '../../shared/PlantTextFields';
import { ScreenLoader } from '../../ui/feedback/ScreenLoader';
import { DeleteButton } from '../../ui/form/DeleteButton';
import { FieldRow } from '../../ui/form/FieldRow';
import { FormScreen } from '../../ui/form/FormScreen';
import { TextField } from '../../ui/form/TextField';
import { SeedBatchLoader } from '../SeedBatchLoader';
import { SeedCountField, SeedDateField, SeedNotesField } from './SeedFields';
import { SeedParentFields } from './SeedParentFields';

interface SeedBatchFormProps {
  /** `undefined` for a new batch. */
  batch?: SeedBatchSummary;
  initialFields: SeedBatchFields;
}

function SeedBatchForm({ batch, initialFields }: SeedBatchFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, saveBatch } = useSeedBatchForm(batch, initialFields);
  const { isSaving, submitForm, disableGuard } = useFormSubmission(form);
  const deleteBatch = useSeedBatchDeletion();

  function showBatch(seedBatchId: string): void {
    if (batch) navigation.goBack();
    else navigation.dispatch(StackActions.replace('SeedBatch', { seedBatchId }));
  }

  function closeFormAndBatch(): void {
    disableGuard();
    navigation.dispatch(StackActions.pop(2));
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={batch ? t('seeds.edit') : t('seeds.new')}
        isSaveDisabled={isSaving}
        onSave={() => submitForm(saveBatch, showBatch)}
        accessory={<ActiveFieldSuggestions />}
      >
        <NameField nextFieldName="seller" />
        <SeedParentFields />
        <FieldRow>
          <SellerField nextFieldName="fieldNumber" />
          <FieldNumberField nextFieldName="location" />
        </FieldRow>
        <FieldRow>
          <SeedDateField name="harvestDate" />
          <TextField name="location" nextFieldName="seedCount" label={t('fields.location')} />
        </FieldRow>
        <FieldRow>
          <SeedDateField name="sowingDate" />
          <SeedCountField name="seedCount" />
        </FieldRow>
        <FieldRow>
          <SeedDateField name="firstGerminationDate" />
          <SeedCountField name="germinatedCount" />
        </FieldRow>
        <SeedDateField name="finishedDate" />
        <SeedNotesField />
        {batch && (
          <DeleteButton
            label={t('seeds.deletion.action')}
            onPress={() => void deleteBatch(batch, closeFormAndBatch)}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}

function NewSeedBatchForm({
  cross = {},
}: Pick<RootStackParams['SeedBatchForm'], 'cross'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const plantsQuery = usePlantsQuery();
  const { seedParent, pollenParent } = useSeedBatchParents(cross);
  const fields = seedParent
    ? createHarvestFields(seedParent, pollenParent, today)
    : createSeedBatchFields('');
  return (
    <ScreenLoader title={t('seeds.new')} queries={[plantsQuery]}>
      <SeedBatchForm initialFields={fields} />
    </ScreenLoader>
  );
}

export function SeedBatchFormScreen({ route }: RootScreenProps<'SeedBatchForm'>): ReactElement {
  const { seedBatchId, cross } = route.params;
  const { t } = useTranslation();
  if (seedBatchId === undefined) return <NewSeedBatchForm cross={cross} />;
  return (
    <SeedBatchLoader title={t('seeds.edit')} seedBatchId={seedBatchId}>
      {(batch) => <SeedBatchForm batch={batch} initialFields={batch} />}
    </SeedBatchLoader>
  );
}
