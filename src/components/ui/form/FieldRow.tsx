import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactLayout } from '../../../hooks/ui/useIsCompactLayout';

/** Fields in equal columns, or one below the other in a compact layout. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const hasColumns = !useIsCompactLayout();
  return (
    <View style={[styles.fields, hasColumns && styles.columns]}>
      {Children.map(
        children,
        (field) => field && <View style={hasColumns && styles.column}>{field}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 12 },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
