import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, type Tone } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import type { IconName } from '../Icon';
import { IconBadge } from '../IconBadge';
import { Rosette } from '../Rosette';
import { Text } from '../Text';

interface EmptyStateProps {
  /** Replaces the large rosette with a compact icon. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Actions, shown below the message. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        {icon ? (
          <IconBadge icon={icon} tone={tone} size={64} />
        ) : (
          <View style={styles.rosetteCircle}>
            <Rosette size={184} />
          </View>
        )}
      </View>
      <Text variant={icon ? 'title' : 'headline'} role="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, justifyContent: 'center', gap: 8, padding: 24 },
  illustration: { alignSelf: 'center', marginBottom: 8 },
  rosetteCircle: {
    padding: 22,
    marginBottom: 8,
    borderRadius: RADII.round,
    backgroundColor: colors.primaryTint,
  },
  actions: { gap: 4, marginTop: 16 },
}));
