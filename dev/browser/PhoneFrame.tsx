import { type ReactElement, type ReactNode, useSyncExternalStore } from 'react';
import { Dimensions, type ScaledSize, ScrollView, StyleSheet, View } from 'react-native';

const PHONE_SIZE = { width: 390, height: 844 };
const WIDE_WINDOW_QUERY = matchMedia('(min-width: 760px)');

function subscribeToWindowWidth(onChange: () => void): () => void {
  WIDE_WINDOW_QUERY.addEventListener('change', onChange);
  return () => WIDE_WINDOW_QUERY.removeEventListener('change', onChange);
}

/** Makes `useWindowDimensions` describe the previewed phone. Call before rendering. */
export function emulatePhoneWindow(fontScale: number): void {
  function overrideDimensions({ window }: { window: ScaledSize }): void {
    Object.assign(window, { fontScale }, WIDE_WINDOW_QUERY.matches && PHONE_SIZE);
  }
  overrideDimensions({ window: Dimensions.get('window') });
  Dimensions.addEventListener('change', overrideDimensions);
}

/** In a wide window, shows `children` at phone size beside `panel`. Otherwise they fill it. */
export function PhoneFrame({
  panel,
  children,
}: {
  panel: ReactNode;
  children: ReactNode;
}): ReactElement {
  const isFramed = useSyncExternalStore(subscribeToWindowWidth, () => WIDE_WINDOW_QUERY.matches);
  return (
    <View style={[styles.window, isFramed && styles.wideWindow]}>
      <View style={isFramed ? styles.phone : styles.window}>{children}</View>
      {isFramed && <ScrollView style={styles.panel}>{panel}</ScrollView>}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  wideWindow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    padding: 16,
    backgroundColor: '#D9D4C7',
  },
  phone: {
    ...PHONE_SIZE,
    maxHeight: '100%',
    borderRadius: 28,
    overflow: 'hidden',
    boxShadow: '0 16px 48px rgba(28, 38, 32, 0.25)',
  },
  panel: { flexGrow: 0, width: 304, maxHeight: '100%' },
});
