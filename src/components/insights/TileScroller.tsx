import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/theme';

/** The row is not virtualized. The section's header opens the rest. */
export const MAX_TILE_COUNT = 8;

/** A row of tiles that scrolls to the screen edges from inside the screen margins. */
export function TileScroller({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SCREEN_MARGIN },
  content: { flexGrow: 1, gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
