import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { ActionBar } from './Screen';

export const FOOTER_BUTTON_STYLE: ViewStyle = { flexGrow: 1, paddingHorizontal: 10 };

/** Buttons with `FOOTER_BUTTON_STYLE` share a line, and wrap when their labels do not fit. */
export function ButtonBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <ActionBar>
      <View style={styles.buttons}>{children}</View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
});
