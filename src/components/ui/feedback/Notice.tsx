import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, type Tone } from '../../../constants/theme';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import { useTheme } from '../../../hooks/ui/useTheme';
import { Icon, type IconName } from '../Icon';
import { LiveText } from '../LiveText';
import { Text } from '../Text';

export interface NoticeProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  titleVariant?: 'button' | 'title';
  message?: string;
  /** Continues the message with an element. */
  detail?: ReactNode;
  /** Actions, shown below the message. */
  children?: ReactNode;
}

/** A tinted box that explains a state. */
export function Notice({
  icon,
  tone = 'primary',
  title,
  titleVariant = 'button',
  message,
  detail,
  children,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const isStacked = useIsStackedLayout();
  return (
    <View
      style={[
        styles.notice,
        isStacked && styles.stackedNotice,
        { backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Icon name={icon} size={titleVariant === 'title' ? 28 : 22} color={tone} />
      <View style={styles.texts}>
        <LiveText variant={titleVariant}>{title}</LiveText>
        {message !== undefined && <Text variant="callout">{message}</Text>}
        {detail}
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 12, padding: 14, borderRadius: RADII.card },
  stackedNotice: { flexDirection: 'column', gap: 4 },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 20,
    marginBottom: -8,
    marginLeft: -2,
  },
});
