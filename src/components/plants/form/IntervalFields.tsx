import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  INTERVAL_PRESETS,
  SEASON_ICONS,
  SEASON_INTERVAL_FIELDS,
  SEASONS,
} from '../../../constants/watering';
import { INTERVAL_FIELD_NAMES, useIntervalFields } from '../../../hooks/plants/useIntervalFields';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import type { Season } from '../../../utils/domain/care/seasons';
import { getPresetIntervals } from '../../../utils/domain/care/suggestWateringSchedule';
import type { PlantFormValues } from '../../../utils/domain/plants/plantForm';
import { getValidationMessage } from '../../../utils/localization/errorMessages';
import { ChipGroup } from '../../ui/form/ChipGroup';
import { FieldError } from '../../ui/form/Field';
import { TextField } from '../../ui/form/TextField';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

function IntervalField({ season }: { season: Season }): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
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
      containerStyle={isStacked ? styles.halfColumn : styles.quarterColumn}
      style={styles.input}
    />
  );
}

/** The presets and the four intervals. */
export function IntervalFields(): ReactElement {
  const { t } = useTranslation();
  const { matchesIntervals, setIntervals } = useIntervalFields();
  const { errors } = useFormState<PlantFormValues>();
  const firstError = INTERVAL_FIELD_NAMES.map((name) => errors[name]).find(Boolean);
  return (
    <View style={styles.group}>
      <ChipGroup
        label={t('plantForm.growsIn')}
        options={INTERVAL_PRESETS.map((preset) => ({
          value: preset,
          label: t(`plantForm.presets.${preset.id}`),
        }))}
        value={
          INTERVAL_PRESETS.find((preset) => matchesIntervals(getPresetIntervals(preset))) ?? null
        }
        onChange={(preset) => setIntervals(getPresetIntervals(preset))}
      />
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
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  quarterColumn: { flex: 1 },
  halfColumn: { flexGrow: 1, flexBasis: '40%' },
  seasonLabel: { alignItems: 'center', gap: 2 },
  input: { paddingHorizontal: 0, textAlign: 'center' },
});
