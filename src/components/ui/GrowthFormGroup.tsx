import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GrowthFormImage } from './GrowthFormImage';

/** Three drawings side by side. `size` is that of the middle one. */
export function GrowthFormGroup({ size }: { size: number }): ReactElement {
  const sideSize = size * 0.75;
  return (
    <View style={styles.group}>
      <GrowthFormImage form="rosette" size={sideSize} />
      <GrowthFormImage form="columnar" size={size} style={{ marginHorizontal: -size / 4 }} />
      <GrowthFormImage form="globular" size={sideSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
});
