import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCareLogs } from '../../../hooks/care/useCareLogs';
import { DIMENSIONS } from '../../../utils/domain/care/careLog';
import type { CareLogFormValues } from '../../../utils/domain/care/careLogForm';
import { FieldRow } from '../../ui/form/FieldRow';
import { TextField } from '../../ui/form/TextField';
import { Text } from '../../ui/Text';

interface SizeFieldsProps {
  plantId: string;
  /** Focuses the width, or the height if the plant's last measurement had only that. */
  shouldFocus: boolean;
}

export function SizeFields({ plantId, shouldFocus }: SizeFieldsProps): ReactElement | null {
  const { t } = useTranslation();
  const lengthUnit = useWatch<CareLogFormValues, 'lengthUnit'>({ name: 'lengthUnit' });
  const { data: careLogs, isFetched } = useCareLogs(plantId);
  // An input reads `autoFocus` only when it mounts.
  if (!isFetched) return null;

  const lastMeasurement = careLogs?.find(({ type }) => type === 'measurement');
  const initialDimension = lastMeasurement?.widthMillimeters === null ? 'height' : 'width';
  const unitText = t(`growth.unit.${lengthUnit}`);
  return (
    <FieldRow>
      {DIMENSIONS.map((dimension) => (
        <TextField
          key={dimension}
          name={dimension}
          // The width shows the error of a measurement without a size.
          dependentName="width"
          label={t(`growth.dimension.${dimension}`)}
          accessibilityHint={unitText}
          inputMode="decimal"
          autoFocus={shouldFocus && dimension === initialDimension}
          accessory={
            <Text variant="label" color="textSecondary" style={styles.unit}>
              {unitText}
            </Text>
          }
        />
      ))}
    </FieldRow>
  );
}

const styles = StyleSheet.create({ unit: { marginRight: 12 } });
