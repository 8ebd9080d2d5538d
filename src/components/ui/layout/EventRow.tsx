import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { ColorName, Tone } from '../../../constants/theme';
import { useIsCompactLayout } from '../../../hooks/ui/useIsCompactLayout';
import type { IconName } from '../Icon';
import { IconBadge } from '../IconBadge';
import { Text } from '../Text';

/** For the parent of `EventRowContent`. */
export const EVENT_ROW_STYLE: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
  paddingHorizontal: 12,
  paddingVertical: 10,
};

export interface EventRowContentProps {
  icon: IconName;
  tone: Tone;
  iconColor?: ColorName;
  title: string;
  /** Shown at the end of the row or, in a compact layout, beside the title. */
  date?: string;
  description: string | null;
}

/** An entry of a history, such as a care log. */
export function EventRowContent({
  title,
  date,
  description,
  ...badgeProps
}: EventRowContentProps): ReactElement {
  const isCompactLayout = useIsCompactLayout();
  const dateText = date !== undefined && (
    <Text variant="callout" color="textSecondary">
      {date}
    </Text>
  );
  return (
    <>
      <IconBadge {...badgeProps} size={isCompactLayout ? 32 : 44} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="button">{title}</Text>
          {isCompactLayout && dateText}
        </View>
        {description !== null && (
          <Text variant="callout" color="textSecondary" numberOfLines={4}>
            {description}
          </Text>
        )}
      </View>
      {!isCompactLayout && dateText}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
