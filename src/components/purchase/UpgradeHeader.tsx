import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/ui/useTheme';
import { GrowthFormGroup } from '../ui/GrowthFormGroup';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface UpgradeHeaderProps {
  illustration: 'offer' | 'unlocked' | 'none';
  title: string;
  message: string;
}

export function UpgradeHeader({ illustration, title, message }: UpgradeHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {illustration !== 'none' && (
        <View style={styles.illustration}>
          <View>
            <GrowthFormGroup size={128} />
            {illustration === 'unlocked' && (
              <View style={styles.checkBadge}>
                <Icon name="check" color="onPrimary" />
              </View>
            )}
          </View>
        </View>
      )}
      <Text variant="headline" role="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { gap: 4, marginBottom: 4 },
  illustration: { alignItems: 'center', marginBottom: 8 },
  checkBadge: {
    position: 'absolute',
    right: 2,
    bottom: 0,
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: RADII.round,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
