import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsStackedLayout } from '../../hooks/ui/useIsStackedLayout';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconBadge } from '../ui/IconBadge';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { TripGroup } from './tripSections';

const BADGES = {
  watering: { icon: 'water', tone: 'water' },
  dry: { icon: 'water-off', tone: 'danger' },
} as const;

interface TripGroupRowProps {
  group: TripGroup;
  isExpanded: boolean;
  onToggle: () => void;
  onWater: (plantIds: string[]) => void;
}

export function TripGroupRow({
  group,
  isExpanded,
  onToggle,
  onWater,
}: TripGroupRowProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const countText = t('plants.count', { count: group.plants.length });
  return (
    <View style={!isStacked && styles.row}>
      <Touchable
        aria-label={`${group.title}, ${countText}`}
        aria-expanded={isExpanded}
        onPress={() => onToggle()}
        style={styles.toggle}
      >
        {!isStacked && <IconBadge {...BADGES[group.kind]} />}
        <View style={styles.texts}>
          <Text variant="button" color={BADGES[group.kind].tone}>
            {group.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {countText}
          </Text>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
      </Touchable>
      {group.hasWaterButton && (
        <Button
          size="small"
          variant="tinted"
          tone="water"
          label={t('watering.waterAll')}
          style={isStacked ? styles.stackedButton : styles.button}
          onPress={() => onWater(group.plants.map(({ id }) => id))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  toggle: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  texts: { flex: 1 },
  button: { marginRight: 12 },
  stackedButton: { marginHorizontal: 12, marginBottom: 12 },
});
