import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { useIsStackedLayout } from '../../hooks/ui/useIsStackedLayout';
import type { IconName } from '../ui/Icon';
import { IconBadge } from '../ui/IconBadge';
import { LiveText } from '../ui/LiveText';
import { Text } from '../ui/Text';

interface StepHeadingProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** The top of each step of an import or export. Large text takes the room of the icon. */
export function StepHeading({ icon, tone, title, message }: StepHeadingProps): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <View style={styles.heading}>
      {!isStacked && <IconBadge icon={icon} tone={tone} size={84} />}
      <LiveText variant="headline" role="heading" align="center" style={styles.title}>
        {title}
      </LiveText>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 4, paddingHorizontal: 8, paddingBottom: 4 },
  title: { marginTop: 12 },
});
