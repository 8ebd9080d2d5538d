import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MONTH_NUMBERS, SEASON_ICONS, SEASON_MODES, SEASONS } from '../../constants/watering';
import { useSettings, useUpdateSeasons } from '../../hooks/settings/useSettings';
import { useFormSubmission } from '../../hooks/ui/useFormSubmission';
import { useFormatters } from '../../hooks/useFormatters';
import {
  areSeasonStartMonthsValid,
  getInitialCustomMonths,
  getSeasonStartMonths,
  type Season,
  type SeasonConfig,
  type SeasonMode,
} from '../../utils/domain/care/seasons';
import type { RootScreenProps } from '../navigation/routes';
import { FieldError } from '../ui/form/Field';
import { FormScreen } from '../ui/form/FormScreen';
import { RowCard } from '../ui/layout/Card';
import { ListRow, RadioRow } from '../ui/layout/ListRow';
import { Section } from '../ui/layout/Section';
import { OptionSheet } from '../ui/sheet/OptionSheet';
import { Text } from '../ui/Text';
import { SeasonPreview } from './SeasonPreview';

export function SeasonsScreen({ navigation }: RootScreenProps<'Seasons'>): ReactElement {
  const { t } = useTranslation();
  const { formatMonthName } = useFormatters();
  const { seasonMode, customSeasonStartMonths } = useSettings();
  const updateSeasons = useUpdateSeasons();
  const form = useForm<SeasonConfig>({ defaultValues: { seasonMode, customSeasonStartMonths } });
  const config = useWatch({ control: form.control }) as SeasonConfig;
  const { isSaving, submitForm } = useFormSubmission(form);
  const [editedSeason, setEditedSeason] = useState<Season | null>(null);
  const isCustom = config.seasonMode === 'custom';
  const startMonths = getSeasonStartMonths(config);
  const isValid = areSeasonStartMonthsValid(startMonths);

  function changeMode(mode: SeasonMode): void {
    if (mode === 'custom') form.setValue('customSeasonStartMonths', getInitialCustomMonths(config));
    form.setValue('seasonMode', mode, { shouldDirty: true });
  }

  function saveSeasons(): void {
    // Outside custom mode the edited months are hidden, and may be invalid.
    submitForm(
      () => updateSeasons.mutateAsync(isCustom ? config : { ...config, customSeasonStartMonths }),
      () => navigation.goBack(),
    );
  }

  return (
    <FormScreen
      title={t('seasons.title')}
      isSaveDisabled={isSaving || !isValid}
      onSave={saveSeasons}
    >
      <Text color="textSecondary">{t('seasons.hint')}</Text>
      <RowCard role="radiogroup">
        {SEASON_MODES.map((mode) => (
          <RadioRow
            key={mode}
            label={t(`seasons.modes.${mode}`)}
            isSelected={mode === config.seasonMode}
            onPress={() => changeMode(mode)}
          />
        ))}
      </RowCard>
      {isCustom && (
        <Section label={t('seasons.firstMonth')}>
          <RowCard>
            {SEASONS.map((season) => (
              <ListRow
                key={season}
                icon={SEASON_ICONS[season]}
                label={t(`season.${season}`)}
                value={formatMonthName(startMonths[season], 'month')}
                onPress={() => setEditedSeason(season)}
              />
            ))}
          </RowCard>
        </Section>
      )}
      {isValid ? (
        <SeasonPreview startMonths={startMonths} />
      ) : (
        <FieldError message={t('seasons.invalid')} />
      )}
      {editedSeason && (
        <OptionSheet
          title={t(`season.${editedSeason}`)}
          options={MONTH_NUMBERS.map((month) => ({
            value: month,
            label: formatMonthName(month, 'month'),
          }))}
          value={startMonths[editedSeason]}
          onChange={(month) =>
            form.setValue(`customSeasonStartMonths.${editedSeason}`, month, { shouldDirty: true })
          }
          onClose={() => setEditedSeason(null)}
        />
      )}
    </FormScreen>
  );
}
