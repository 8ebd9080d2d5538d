import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Cancels the padding of list rows, so that they align with the title of a sheet. */
export function SheetRows(props: Pick<ViewProps, 'role' | 'children'>): ReactElement {
  return <View style={styles.rows} {...props} />;
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -14 } });
