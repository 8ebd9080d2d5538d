import type { ReactElement, ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  INTERVAL_PRESETS,
  SEASON_ICONS,
  SEASON_INTERVAL_FIELDS,
  SEASONS,
} from '../../../constants/watering';
import type { Season } from '../../../utils/domain/care/seasons';
import type { PlantFormValues } from '../../../utils/domain/plants/plantForm';
import { getValidationMessage } from '../../../utils/localization/errorMessages';
import { ChipGroup } from '../../ui/form/ChipGroup';
import { FieldError } from '../../ui/form/Field';
import { TextField } from '../../ui/form/TextField';
import { Icon } from '../../ui/Icon';
import { RowCard } from '../../ui/layout/Card';
import { Text } from '../../ui/Text';

type IntervalPreset = (typeof INTERVAL_PRESETS)[number];

const FIELD_NAMES = SEASONS.map((season) => SEASON_INTERVAL_FIELDS[season]);

function getPresetText(preset: IntervalPreset, season: Season): string {
  return String(preset.days[season] ?? '');
}

function IntervalField({ season }: { season: Season }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      isErrorHidden
      name={SEASON_INTERVAL_FIELDS[season]}
      label={t('plantForm.intervalLabel', { season: t(`season.${season}`) })}
      labelElement={
        <View style={styles.seasonLabel}>
          <Icon name={SEASON_ICONS[season]} size={16} color="textSecondary" />
          <Text variant="caption" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
            {t(`season.${season}`)}
          </Text>
        </View>
      }
      placeholder="–"
      inputMode="numeric"
      selectTextOnFocus
      containerStyle={styles.column}
      style={styles.input}
    />
  );
}

/** The presets and the four intervals. `children` are further rows of the same card. */
export function IntervalFields({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<PlantFormValues>();
  const texts = useWatch({ control, name: FIELD_NAMES });
  const { errors } = useFormState({ control });
  const firstError = FIELD_NAMES.map((name) => errors[name]).find(Boolean);
  const matchingPreset = INTERVAL_PRESETS.find((preset) =>
    SEASONS.every((season, index) => texts[index] === getPresetText(preset, season)),
  );

  function applyPreset(preset: IntervalPreset): void {
    for (const season of SEASONS) {
      setValue(SEASON_INTERVAL_FIELDS[season], getPresetText(preset, season), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  return (
    <View style={styles.group}>
      <ChipGroup
        label={t('plantForm.growsIn')}
        options={INTERVAL_PRESETS.map((preset) => ({
          value: preset,
          label: t(`plantForm.presets.${preset.id}`),
        }))}
        value={matchingPreset ?? null}
        onChange={applyPreset}
      />
      <RowCard>
        <View style={styles.intervals}>
          <View style={styles.columns}>
            {SEASONS.map((season) => (
              <IntervalField key={season} season={season} />
            ))}
          </View>
          <FieldError message={getValidationMessage(firstError, t)} />
          <Text variant="caption" color="textSecondary">
            {t('plantForm.intervalHint')}
          </Text>
        </View>
        {children}
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  intervals: { gap: 8, padding: 12 },
  columns: { flexDirection: 'row', gap: 6 },
  column: { flex: 1 },
  seasonLabel: { alignItems: 'center', gap: 2 },
  input: { paddingHorizontal: 0, textAlign: 'center' },
});
