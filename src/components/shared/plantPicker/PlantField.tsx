import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import type { PlantChoice } from '../../../hooks/plants/usePlantChoices';
import { usePlants } from '../../../hooks/plants/usePlants';
import { useOpenPlantPicker } from '../../../hooks/stores/usePlantPickerStore';
import { getFullName, type Plant } from '../../../utils/domain/plants/plant';
import { getValidationMessage } from '../../../utils/localization/errorMessages';
import { Field } from '../../ui/form/Field';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { PlantChoiceSummary } from './PlantChoiceSummary';

interface PlantFieldProps {
  /** The name of a nullable plant id in the surrounding `FormProvider`. */
  name: string;
  label: string;
  /** Replaces "Not set". */
  placeholder?: string;
  suggestions?: PlantChoice[];
  /** Called after the value has changed, with `null` when it was cleared. */
  onSelect?: (plant: Plant | null) => void;
}

/** A form field that shows one plant, and opens the picker. */
export function PlantField({
  name,
  label,
  placeholder,
  suggestions,
  onSelect,
}: PlantFieldProps): ReactElement {
  const { t } = useTranslation();
  const openPlantPicker = useOpenPlantPicker();
  const { field, fieldState } = useController({ name });
  const plant = usePlants().find(({ id }) => id === field.value);
  const emptyText = placeholder ?? t('common.notSet');

  function selectPlant(selectedPlant: Plant | null): void {
    field.onChange(selectedPlant?.id ?? null);
    onSelect?.(selectedPlant);
  }

  return (
    <Field label={label} error={getValidationMessage(fieldState.error, t)}>
      <Touchable
        aria-label={`${label}, ${plant ? getFullName(plant) : emptyText}`}
        onPress={() =>
          openPlantPicker({
            title: label,
            suggestions,
            selectedPlantId: field.value,
            onSelect: selectPlant,
          })
        }
        style={[styles.fill, !plant && styles.emptyValue]}
      >
        {plant ? (
          <PlantChoiceSummary isCompact plant={plant} />
        ) : (
          <>
            <Text color="textSecondary" style={styles.fill}>
              {emptyText}
            </Text>
            <Icon name="chevron-right" size={20} color="textSecondary" />
          </>
        )}
      </Touchable>
      {plant && (
        <IconButton
          variant="subtle"
          icon="close-circle"
          label={t('common.clearField', { label })}
          onPress={() => selectPlant(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  emptyValue: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
  },
});
