import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  INTERVAL_PRESETS,
  SEASON_ICONS,
  SEASON_INTERVAL_FIELDS,
  SEASON_TONES,
  SEASONS,
} from '../../constants/watering';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout';
import type { Season } from '../../utils/domain/care/seasons';
import type { IntervalPreset } from '../../utils/domain/care/suggestWateringSchedule';
import type { PlantFormValues } from '../../utils/domain/plants/plantForm';
import { getValidationMessage } from '../../utils/localization/errorMessages';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/form/ChipGroup';
import { FieldError } from '../ui/form/Field';
import { TextField } from '../ui/form/TextField';
import { Icon } from '../ui/Icon';
import { RowCard } from '../ui/layout/Card';
import { Text } from '../ui/Text';

interface SeasonRowProps {
  season: Season;
  placeholder: string;
  isResting: boolean;
  onRestChange: (isResting: boolean) => void;
}

const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

function SeasonRow({ season, placeholder, isResting, onRestChange }: SeasonRowProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { control, setValue } = useFormContext<PlantFormValues>();
  const { errors } = useFormState({ control });
  const name = SEASON_INTERVAL_FIELDS[season];
  const seasonName = t(`season.${season}`);

  function changeSeason(text: string, shouldRest: boolean): void {
    setValue(name, text, SET_VALUE_OPTIONS);
    onRestChange(shouldRest);
  }

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <View style={[styles.label, isCompact && styles.fullLine]}>
          <Icon name={SEASON_ICONS[season]} color={SEASON_TONES[season]} />
          <Text>{seasonName}</Text>
        </View>
        <View style={[styles.controls, isCompact && styles.fullLine]}>
          <TextField
            isErrorHidden
            name={name}
            label={t('plantForm.intervalLabel', { season: seasonName })}
            labelElement={<></>}
            placeholder={placeholder}
            inputMode="numeric"
            selectTextOnFocus
            onChangeText={(text) => changeSeason(text, false)}
            containerStyle={styles.field}
            style={styles.input}
          />
          <Chip
            role="checkbox"
            label={t('watering.rest')}
            accessibilityLabel={`${seasonName}, ${t('watering.rest')}`}
            isSelected={isResting}
            onPress={() => changeSeason('', !isResting)}
          />
        </View>
      </View>
      <FieldError message={getValidationMessage(errors[name], t)} />
    </View>
  );
}

interface BulkIntervalFieldsProps {
  /** False when no plant has an interval that could be kept. */
  hasStoredIntervals: boolean;
  restingSeasons: Season[];
  onRestingSeasonsChange: (seasons: Season[]) => void;
}

/** Each season gets an interval, becomes a rest, or stays as each plant has it. */
export function BulkIntervalFields({
  hasStoredIntervals,
  restingSeasons,
  onRestingSeasonsChange,
}: BulkIntervalFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<PlantFormValues>();
  const values = useWatch({ control });
  const matchingPreset = INTERVAL_PRESETS.find(({ days }) =>
    SEASONS.every((season) =>
      days[season] === null
        ? restingSeasons.includes(season)
        : values[SEASON_INTERVAL_FIELDS[season]] === String(days[season]),
    ),
  );

  function applyPreset({ days }: IntervalPreset): void {
    for (const season of SEASONS) {
      setValue(SEASON_INTERVAL_FIELDS[season], String(days[season] ?? ''), SET_VALUE_OPTIONS);
    }
    onRestingSeasonsChange(SEASONS.filter((season) => days[season] === null));
  }

  function changeRest(season: Season, isResting: boolean): void {
    const otherSeasons = restingSeasons.filter((otherSeason) => otherSeason !== season);
    onRestingSeasonsChange(isResting ? [...otherSeasons, season] : otherSeasons);
  }

  return (
    <>
      <ChipGroup
        label={t('plantForm.growsIn')}
        options={INTERVAL_PRESETS.map((value) => ({
          value,
          label: t(`plantForm.presets.${value.id}`),
        }))}
        value={matchingPreset ?? null}
        onChange={applyPreset}
      />
      <RowCard>
        {SEASONS.map((season) => (
          <SeasonRow
            key={season}
            season={season}
            placeholder={
              hasStoredIntervals && !restingSeasons.includes(season) ? t('bulk.keepInterval') : '–'
            }
            isResting={restingSeasons.includes(season)}
            onRestChange={(isResting) => changeRest(season, isResting)}
          />
        ))}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: 14, paddingVertical: 8 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 12, flexGrow: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fullLine: { width: '100%' },
  field: { width: 100, flexGrow: 1 },
  input: { paddingHorizontal: 0, textAlign: 'center' },
});
