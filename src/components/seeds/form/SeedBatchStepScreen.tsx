import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSeedBatchForm } from '../../../hooks/seeds/useSeedBatchForm';
import { useFormSubmission } from '../../../hooks/ui/useFormSubmission';
import { useToday } from '../../../hooks/useToday';
import { parseIntegerText } from '../../../utils/common/text';
import type { SeedBatchFields, SeedBatchSummary } from '../../../utils/domain/seeds/seedBatch';
import type { RootScreenProps } from '../../navigation/routes';
import { ActiveFieldSuggestions } from '../../plants/form/ActiveFieldSuggestions';
import { FieldRow } from '../../ui/form/FieldRow';
import { FormScreen } from '../../ui/form/FormScreen';
import { TextField } from '../../ui/form/TextField';
import { RowCard } from '../../ui/layout/Card';
import { Text } from '../../ui/Text';
import { SeedBatchHeading } from '../SeedBatchHeading';
import { SeedBatchLoader } from '../SeedBatchLoader';
import { SeedCountField, SeedDateField, SeedNotesField } from './SeedFields';

interface StepProps {
  title: string;
  batch: SeedBatchSummary;
}

function SowingStep({ title, batch }: StepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, saveBatch } = useSeedBatchForm(batch, { ...batch, sowingDate: useToday() });
  const { isSaving, submitForm } = useFormSubmission(form);
  return (
    <FormProvider {...form}>
      <FormScreen
        title={title}
        isSaveDisabled={isSaving}
        onSave={() => submitForm(saveBatch, () => navigation.goBack())}
        accessory={<ActiveFieldSuggestions />}
      >
        <RowCard>
          <SeedBatchHeading batch={batch} />
        </RowCard>
        <FieldRow>
          <SeedDateField isRequired name="sowingDate" />
          <SeedCountField name="seedCount" />
        </FieldRow>
        <TextField
          name="location"
          label={t('fields.location')}
          placeholder={t('plantForm.locationPlaceholder')}
        />
        <SeedNotesField />
      </FormScreen>
    </FormProvider>
  );
}

function CountingStep({ title, batch }: StepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { firstGerminationDate } = batch;
  const { form, saveBatch } = useSeedBatchForm(batch, {
    ...batch,
    firstGerminationDate: firstGerminationDate ?? today,
  });
  const { isSaving, submitForm } = useFormSubmission(form);
  const typedCount = useWatch({
    control: form.control,
    name: 'germinatedCount',
    compute: parseIntegerText,
  });
  const hasDateField = 'firstGerminationDate' in form.formState.errors || typedCount !== 0;

  /** Without a seedling, the proposed date of the first one does not apply. */
  function saveCount(fields: SeedBatchFields): Promise<string> {
    return saveBatch(fields.germinatedCount === 0 ? { ...fields, firstGerminationDate } : fields);
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={title}
        isSaveDisabled={isSaving}
        onSave={() => submitForm(saveCount, () => navigation.goBack())}
      >
        <RowCard>
          <SeedBatchHeading batch={batch} />
        </RowCard>
        <FieldRow>
          <SeedCountField autoFocus name="germinatedCount" />
          <SeedCountField name="seedCount" />
        </FieldRow>
        <Text variant="caption" color="textSecondary">
          {t('seeds.countHint')}
        </Text>
        {hasDateField && <SeedDateField name="firstGerminationDate" />}
      </FormScreen>
    </FormProvider>
  );
}

/** Sow or Count seedlings: the few fields of the batch form that one step needs. */
export function SeedBatchStepScreen({ route }: RootScreenProps<'SeedBatchStep'>): ReactElement {
  const { seedBatchId, step } = route.params;
  const { t } = useTranslation();
  const title = step === 'sow' ? t('seeds.sow') : t('seeds.countSeedlings');
  const Step = step === 'sow' ? SowingStep : CountingStep;
  return (
    <SeedBatchLoader title={title} seedBatchId={seedBatchId}>
      {(batch) => <Step title={title} batch={batch} />}
    </SeedBatchLoader>
  );
}
