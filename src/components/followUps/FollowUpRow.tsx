import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CARE_TYPE_ICONS, CARE_TYPE_TONES } from '../../constants/careTypes';
import { useCompleteFollowUps } from '../../hooks/followUps/useFollowUpCommands';
import { useFollowUpTexts } from '../../hooks/followUps/useFollowUpTexts';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout';
import { useIsStackedLayout } from '../../hooks/ui/useIsStackedLayout';
import { requiresLogForm } from '../../utils/domain/followUps/followUp';
import type { FollowUpGroup } from '../../utils/domain/followUps/followUpGroups';
import { joinDetails } from '../../utils/localization/joinDetails';
import { Button } from '../ui/Button';
import { IconBadge } from '../ui/IconBadge';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FollowUpSheet } from './FollowUpSheet';

interface FollowUpRowProps {
  group: FollowUpGroup;
  /** On a plant's own screen, the row shows the date in place of the plant. */
  isOnPlantScreen?: boolean;
  isDisabled?: boolean;
}

/** A row of a card. Done logs the care, and a tap elsewhere opens the other actions. */
export const FollowUpRow = memo(function FollowUpRow({
  group,
  isOnPlantScreen = false,
  isDisabled = false,
}: FollowUpRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const isStacked = useIsStackedLayout();
  const completeFollowUps = useCompleteFollowUps();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title, overdueText, dateText, intervalText, plantsText } = useFollowUpTexts(group);
  const { type, note } = group;
  const details = isOnPlantScreen
    ? joinDetails([overdueText ? null : dateText, intervalText, note])
    : joinDetails([plantsText, note]);
  const label = joinDetails([title, overdueText, details]);

  /** Each plant has its own values, so the form covers the first and the row keeps the others. */
  function openLogForm(): void {
    navigation.navigate('CareLogForm', {
      plantIds: group.plantIds.slice(0, 1),
      followUpIds: group.followUps.map(({ id }) => id),
      values: { type, note },
    });
  }

  return (
    <View style={!isStacked && styles.row}>
      <Touchable
        aria-label={label}
        disabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.summary, !isStacked && styles.fill]}
      >
        {!isStacked && (
          <IconBadge
            icon={CARE_TYPE_ICONS[type]}
            tone={CARE_TYPE_TONES[type]}
            iconColor={type}
            size={isCompact ? 32 : 44}
          />
        )}
        <View style={styles.fill}>
          <Text variant="button">{title}</Text>
          <View style={styles.detailLine}>
            {overdueText !== null && (
              <Text variant="label" color="danger">
                {overdueText}
              </Text>
            )}
            <Text variant="caption" color="textSecondary" numberOfLines={isStacked ? 4 : 2}>
              {details}
            </Text>
          </View>
        </View>
      </Touchable>
      <Button
        variant="tinted"
        size="small"
        label={t('followUps.done')}
        accessibilityLabel={t('followUps.doneLabel', { task: label })}
        isDisabled={isDisabled || completeFollowUps.isPending}
        onPress={requiresLogForm(type) ? openLogForm : () => completeFollowUps.mutate(group)}
        style={[styles.button, isStacked && styles.stackedButton]}
      />
      {isSheetOpen && (
        <FollowUpSheet
          group={group}
          showsPlants={!isOnPlantScreen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  fill: { flex: 1 },
  detailLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  button: { marginRight: 12 },
  stackedButton: { marginLeft: 12, marginBottom: 12 },
});
