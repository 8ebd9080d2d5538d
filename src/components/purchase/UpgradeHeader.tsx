import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/ui/useTheme';
import { Icon } from '../ui/Icon';
import { Rosette } from '../ui/Rosette';
import { Text } from '../ui/Text';

const VIOLET_HUE = 285;
const BROWN_HUE = 32;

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
        <View style={styles.rosettes}>
          <Rosette size={76} hue={VIOLET_HUE} />
          <View>
            <Rosette size={120} />
            {illustration === 'unlocked' && (
              <View style={styles.checkBadge}>
                <Icon name="check" color="onPrimary" />
              </View>
            )}
          </View>
          <Rosette size={76} hue={BROWN_HUE} />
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
  rosettes: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    marginBottom: 8,
  },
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
