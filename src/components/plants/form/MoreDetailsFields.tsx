import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findPlantByAccessionNumber } from '../../../utils/domain/plants/accessionNumber';
import { getFullName, type Plant } from '../../../utils/domain/plants/plant';
import type { PlantFormValues } from '../../../utils/domain/plants/plantForm';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { FieldNumberField } from '../../shared/PlantTextFields';
import { TagField } from '../../tags/TagField';
import { CollapsibleFields } from '../../ui/form/CollapsibleFields';
import { FieldRow } from '../../ui/form/FieldRow';
import { TextField } from '../../ui/form/TextField';
import { LiveText } from '../../ui/LiveText';
import { StatusFields } from './StatusFields';

const INITIAL_TAG_CHIP_COUNT = 8;

const FIELD_NAMES = [
  'status',
  'statusChangedDate',
  'statusReason',
  'salePriceAmount',
  'saleCurrency',
  'notes',
  'typedTags',
  'accessionNumber',
  'fieldNumber',
  'locality',
];

interface RepeatedNumberWarningProps {
  accessionNumber: string;
  otherPlants: Plant[];
}

function RepeatedNumberWarning({
  accessionNumber,
  otherPlants,
}: RepeatedNumberWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const otherPlant = findPlantByAccessionNumber(otherPlants, accessionNumber);
  if (!otherPlant) return null;
  return (
    <LiveText variant="caption" color="warning">
      {t('plantForm.repeatedAccessionNumber', { name: getFullName(otherPlant) })}
    </LiveText>
  );
}

export function MoreDetailsFields({ otherPlants }: { otherPlants: Plant[] }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<PlantFormValues>();
  const [status, accessionNumber, fieldNumber, locality, notes, tags, typedTags] = useWatch({
    control,
    name: ['status', 'accessionNumber', 'fieldNumber', 'locality', 'notes', 'tags', 'typedTags'],
  });
  const summary = joinDetails([
    t(`status.${status}`),
    accessionNumber && t('plants.accessionNumber', { number: accessionNumber }),
    joinDetails([
      fieldNumber,
      locality,
      notes && t('fields.notes'),
      tags.length > 0 || typedTags ? t('fields.tags') : null,
    ]) || t('plantForm.moreDetailsHint'),
  ]);
  return (
    <CollapsibleFields
      title={t('plantForm.moreDetails')}
      summary={summary}
      icon="text-box-outline"
      fieldNames={FIELD_NAMES}
    >
      <StatusFields />
      <TextField
        multiline
        name="notes"
        label={t('fields.notes')}
        placeholder={t('plantForm.notesPlaceholder')}
      />
      <TagField initialChipCount={INITIAL_TAG_CHIP_COUNT} />
      <FieldRow>
        <View style={styles.numberField}>
          <TextField
            name="accessionNumber"
            nextFieldName="fieldNumber"
            label={t('fields.accessionNumber')}
            autoCapitalize="none"
            autoCorrect={false}
          />
          <RepeatedNumberWarning
            accessionNumber={accessionNumber ?? ''}
            otherPlants={otherPlants}
          />
        </View>
        <FieldNumberField nextFieldName="locality" />
      </FieldRow>
      <TextField
        name="locality"
        label={t('fields.locality')}
        placeholder={t('plantForm.localityPlaceholder')}
        autoCorrect={false}
      />
    </CollapsibleFields>
  );
}

const styles = StyleSheet.create({ numberField: { gap: 6 } });
