import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SEED_DATE_FIELDS } from '../../../constants/seeds';
import { useToday } from '../../../hooks/useToday';
import { DateField } from '../../ui/form/DateField';
import { TextField } from '../../ui/form/TextField';

interface SeedDateFieldProps {
  name: (typeof SEED_DATE_FIELDS)[number];
  isRequired?: boolean;
}

export function SeedDateField({ name, isRequired }: SeedDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <DateField
      name={name}
      label={t(`seeds.fields.${name}`)}
      isRequired={isRequired}
      maximumDate={today}
    />
  );
}

interface SeedCountFieldProps {
  name: 'seedCount' | 'germinatedCount';
  autoFocus?: boolean;
}

export function SeedCountField({ name, autoFocus }: SeedCountFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      selectTextOnFocus
      autoFocus={autoFocus}
      name={name}
      label={t(`seeds.fields.${name}`)}
      placeholder={t('seeds.unknown')}
      inputMode="numeric"
    />
  );
}

export function SeedNotesField(): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      multiline
      name="notes"
      label={t('fields.notes')}
      placeholder={t('seeds.notesPlaceholder')}
    />
  );
}
