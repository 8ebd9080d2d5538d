import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { Card } from '../../ui/layout/Card';

interface PhotoDialogProps {
  /** The dialog blocks touches at once, and stays invisible for this long. */
  fadeInDelayMs?: number;
  children: ReactNode;
}

/** A card over the whole app. Unlike a sheet, it stays open during navigation. */
export function PhotoDialog({ fadeInDelayMs = 0, children }: PhotoDialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      aria-modal
      entering={FadeIn.delay(fadeInDelayMs).duration(MOTION_DURATION_MS)}
      style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Card style={styles.card}>{children}</Card>
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  content: { flexGrow: 1, justifyContent: 'center', padding: 24 },
  card: { gap: 16, padding: 20 },
}));
