import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_PLANT_QUANTITY } from '../../constants/limits';
import { usePlantCapacity } from '../../hooks/purchase/usePlantCapacity';
import { useSettings } from '../../hooks/settings/useSettings';
import { useIsStackedLayout } from '../../hooks/ui/useIsStackedLayout';
import { parseIntegerText } from '../../utils/common/text';
import { listAccessionNumbers } from '../../utils/domain/offspring/accessionSequence';
import {
  calculateGerminatedCountAfterPotting,
  clampQuantity,
  createQuantitySchema,
} from '../../utils/domain/offspring/quantity';
import { collectAccessionNumbers } from '../../utils/domain/plants/accessionNumber';
import type { Plant } from '../../utils/domain/plants/plant';
import type { PlantFormValues } from '../../utils/domain/plants/plantForm';
import { calculateRemainingCapacity } from '../../utils/domain/purchase/entitlement';
import type { SeedBatchSummary } from '../../utils/domain/seeds/seedBatch';
import { describeAccessionNumbers } from '../../utils/localization/accessionTexts';
import { getValidationMessage } from '../../utils/localization/errorMessages';
import { FieldError } from '../ui/form/Field';
import { TextField } from '../ui/form/TextField';
import { IconButton } from '../ui/IconButton';
import { LiveText } from '../ui/LiveText';
import { Text } from '../ui/Text';

/** Holds three digits at the default text size. */
const INPUT_WIDTH = 56;

export interface QuantityFieldProps {
  /** The plants whose accession numbers the new ones skip. */
  otherPlants: Plant[];
  hasPhotos: boolean;
  /** The batch whose seedlings are potted up. */
  seedBatch?: SeedBatchSummary;
}

function QuantityStepper({ typedQuantity }: { typedQuantity: number }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { setValue } = useFormContext<PlantFormValues>();

  function changeQuantity(difference: number): void {
    const text = String(clampQuantity(typedQuantity + difference));
    setValue('quantity', text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        isRepeatable
        icon="minus"
        label={t('plantForm.decreaseQuantity')}
        isDisabled={typedQuantity <= 1}
        onPress={() => changeQuantity(-1)}
      />
      <TextField
        isErrorHidden
        selectTextOnFocus
        name="quantity"
        label={t('plantForm.quantity')}
        labelElement={<></>}
        inputMode="numeric"
        containerStyle={{ width: INPUT_WIDTH * Math.min(2, Math.max(1, fontScale)) }}
        style={styles.input}
      />
      <IconButton
        isRepeatable
        icon="plus"
        label={t('plantForm.increaseQuantity')}
        isDisabled={typedQuantity >= MAX_PLANT_QUANTITY}
        onPress={() => changeQuantity(1)}
      />
    </View>
  );
}

function NumberPreview({
  quantity,
  otherPlants,
}: {
  quantity: number;
  otherPlants: Plant[];
}): ReactElement {
  const { t } = useTranslation();
  const { deletedAccessionNumbers } = useSettings();
  const firstNumber = useWatch<PlantFormValues, 'accessionNumber'>({ name: 'accessionNumber' });
  const usedNumbers = [...collectAccessionNumbers(otherPlants), ...deletedAccessionNumbers];
  const numbers = listAccessionNumbers(firstNumber?.trim() ?? null, quantity, usedNumbers);
  return (
    <LiveText variant="caption" color="textSecondary">
      {describeAccessionNumbers(numbers, t) || t('plantForm.unnumbered')}
    </LiveText>
  );
}

/** Returns the effects of saving `quantity` plants that a user may not expect. */
function useQuantityWarnings(
  quantity: number,
  { otherPlants, hasPhotos, seedBatch }: QuantityFieldProps,
): string[] {
  const { t } = useTranslation();
  const capacity = usePlantCapacity().data;
  // Unlike the stored count, `otherPlants` excludes the new plants while the saved form closes.
  const remainingCapacity = capacity
    ? calculateRemainingCapacity(capacity, otherPlants.length)
    : Infinity;
  const warnings: string[] = [];
  if (quantity > remainingCapacity) {
    warnings.push(t('plantForm.remainingCapacity', { count: remainingCapacity }));
  }
  if (seedBatch && quantity > 0) {
    const previous = seedBatch.germinatedCount;
    const next = calculateGerminatedCountAfterPotting(seedBatch, quantity);
    if (next !== previous) warnings.push(t('seeds.raisesCount', { previous, next }));
  }
  if (hasPhotos && quantity > 1) warnings.push(t('plantForm.photosForFirst'));
  return warnings;
}

/** The number of plants to add, with their accession numbers and the other effects of saving. */
export function QuantityField(props: QuantityFieldProps): ReactElement {
  const { otherPlants, seedBatch } = props;
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const { errors } = useFormState<PlantFormValues>({ name: 'quantity' });
  const text = useWatch<PlantFormValues, 'quantity'>({ name: 'quantity' });
  const typedQuantity = parseIntegerText(text) || 0;
  const quantity = createQuantitySchema(seedBatch).safeParse(typedQuantity).data ?? 0;
  const warnings = useQuantityWarnings(quantity, props);
  const numberPreview = quantity > 0 && (
    <NumberPreview quantity={quantity} otherPlants={otherPlants} />
  );
  // Texts of changing height are beside or below the stepper, so that it never moves.
  return (
    <View style={styles.field}>
      <View style={isStacked ? styles.column : styles.row}>
        <View style={!isStacked && styles.texts}>
          <Text>{t('plantForm.quantity')}</Text>
          {!isStacked && numberPreview}
        </View>
        <QuantityStepper typedQuantity={typedQuantity} />
      </View>
      {isStacked && numberPreview}
      <FieldError message={getValidationMessage(errors.quantity, t)} />
      {warnings.map((warning, index) => (
        <LiveText key={index} variant="caption" color="warning">
          {warning}
        </LiveText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, paddingHorizontal: 14, paddingVertical: 8 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  column: { gap: 6 },
  texts: { flex: 1, paddingTop: 4 },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  input: { paddingHorizontal: 0, textAlign: 'center' },
});
