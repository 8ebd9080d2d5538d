import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { BottomBar } from './BottomBar';

interface ContainerProps {
  children?: ReactNode;
}

/** The root of a screen. Its content starts below the status bar. */
export function Screen({ children }: ContainerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>;
}

/** Scrolling content within the screen margins, with a gap between children. */
export function ScreenContent({ children }: ContainerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 24 }]}
    >
      {children}
    </ScrollView>
  );
}

/** Actions pinned below the content, clear of the home indicator. */
export function ScreenFooter({ children }: ContainerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <BottomBar style={[styles.footer, { paddingBottom: insets.bottom + 12 }]}>{children}</BottomBar>
  );
}

/** A `ScreenFooter` on its own surface, below content that scrolls up to it. */
export function ActionBar({ children }: ContainerProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.actionBar}>
      <ScreenFooter>{children}</ScreenFooter>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  actionBar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
}));
