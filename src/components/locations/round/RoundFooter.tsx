import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARE_TYPE_ICONS, CARE_TYPE_TONES } from '../../../constants/careTypes';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { useLocationFormatter } from '../../../hooks/locations/useLocations';
import type { WateringRound } from '../../../hooks/locations/useWateringRound';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import type { LocationGroup } from '../../../utils/domain/locations/location';
import { describeStepAction, describeStepResult } from '../../../utils/localization/roundTexts';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { ActionBar } from '../../ui/layout/Screen';
import { Text } from '../../ui/Text';
import { Toggle } from '../../ui/Toggle';
import { Touchable } from '../../ui/Touchable';
import { StepButton } from './StepButton';

interface RoundFooterProps {
  steps: LocationGroup[];
  round: WateringRound;
}

/** Unlike a toast, it covers no plant and stays until the next step. */
function UndoRow({ steps, round }: RoundFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const formatLocation = useLocationFormatter();
  const isStacked = useIsStackedLayout();
  const step = steps[round.results.length - 1];
  const result = round.results.at(-1);
  if (!round.canUndo || !step || !result) return null;

  const buttonProps = { label: t('common.undo'), onPress: round.undoStep };
  return (
    <View style={styles.row}>
      <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.label}>
        {t('common.fieldValue', {
          field: formatLocation(step.location),
          value: describeStepResult(result, t),
        })}
      </Text>
      {isStacked ? (
        <IconButton icon="undo" {...buttonProps} />
      ) : (
        <Button variant="text" {...buttonProps} />
      )}
    </View>
  );
}

export function RoundFooter({ steps, round }: RoundFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // One batch of fertilizer serves several locations, so `hasFertilizer` persists across steps.
  const [hasFertilizer, setHasFertilizer] = useState(false);
  const stepIndex = round.results.length;
  const step = steps[stepIndex];

  if (!step) {
    return (
      <ActionBar>
        <UndoRow steps={steps} round={round} />
        <StepButton label={t('common.done')} onPress={() => navigation.goBack()} />
      </ActionBar>
    );
  }

  const wateredCount = step.plants.length - round.dryIds.size;
  return (
    <ActionBar>
      <View style={styles.options}>
        <UndoRow steps={steps} round={round} />
        <Touchable
          role="switch"
          aria-label={t('round.withFertilizer')}
          aria-checked={hasFertilizer}
          onPress={() => setHasFertilizer(!hasFertilizer)}
          style={styles.row}
        >
          <Icon name={CARE_TYPE_ICONS.fertilizing} color={CARE_TYPE_TONES.fertilizing} />
          <Text style={styles.label}>{t('round.withFertilizer')}</Text>
          <Toggle isOn={hasFertilizer} />
        </Touchable>
      </View>
      <StepButton
        key={stepIndex}
        tone="water"
        icon={wateredCount > 0 ? 'water' : 'water-off-outline'}
        label={describeStepAction(wateredCount, steps[stepIndex + 1], t)}
        isBusy={round.isSaving}
        onPress={() => round.completeStep(hasFertilizer ? 'waterWithFertilizer' : 'water')}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  options: { marginTop: -6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: MIN_TOUCH_SIZE },
  label: { flex: 1 },
});
