import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../ui/form/TextField';

// The text fields that the forms of plants, seed batches and wishes have in common.

interface PlantTextFieldProps {
  /** The field that the return key focuses. */
  nextFieldName: string;
}

/** Takes the focus if the form opened without a name. */
export function NameField({ nextFieldName }: PlantTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formState } = useFormContext<{ name: string }>();
  return (
    <TextField
      name="name"
      nextFieldName={nextFieldName}
      label={t('fields.name')}
      placeholder={t('plantForm.namePlaceholder')}
      autoFocus={formState.defaultValues?.name === ''}
      autoCorrect={false}
    />
  );
}

export function SellerField({ nextFieldName }: PlantTextFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name="seller"
      nextFieldName={nextFieldName}
      label={t('fields.seller')}
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}

export function FieldNumberField({ nextFieldName }: PlantTextFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name="fieldNumber"
      nextFieldName={nextFieldName}
      label={t('fields.fieldNumber')}
      placeholder={t('plantForm.fieldNumberPlaceholder')}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
