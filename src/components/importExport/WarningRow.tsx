import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface WarningRowProps {
  title: string;
  children: ReactNode;
}

export function WarningRow({ title, children }: WarningRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name="alert-circle-outline" color="warning" />
      </View>
      <View style={styles.texts}>
        <Text variant="calloutStrong">{title}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  icon: { marginTop: 8 },
  texts: { flex: 1, gap: 2 },
});
