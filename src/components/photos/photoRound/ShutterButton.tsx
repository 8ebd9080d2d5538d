import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { createThemedStyles, useTheme } from '../../../hooks/ui/useTheme';
import { Touchable } from '../../ui/Touchable';

export const SHUTTER_SIZE = 76;

interface ShutterButtonProps {
  isReady: boolean;
  isBusy: boolean;
  onPress: () => void;
}

export function ShutterButton({ isReady, isBusy, onPress }: ShutterButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('photoRound.shutter')}
      aria-busy={isBusy}
      disabled={!isReady || isBusy}
      onPress={() => onPress()}
      style={styles.ring}
    >
      <View style={styles.disc}>
        {(!isReady || isBusy) && <ActivityIndicator aria-hidden color={colors.background} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 3,
    borderWidth: 4,
    borderRadius: RADII.round,
    borderColor: colors.onScrim,
  },
  disc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.onScrim,
  },
}));
