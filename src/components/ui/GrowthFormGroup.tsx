import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GrowthFormImage } from './GrowthFormImage';

/** The blank part of a drawing's height below its pot. */
const BOTTOM_PADDING_FRACTION = 1 / 12;

/** Three drawings on one baseline. `size` is that of the middle one. */
export function GrowthFormGroup({ size }: { size: number }): ReactElement {
  const sideSize = size * 0.75;
  const sideStyle = { marginBottom: (size - sideSize) * BOTTOM_PADDING_FRACTION };
  return (
    <View style={styles.group}>
      <GrowthFormImage form="rosette" size={sideSize} style={sideStyle} />
      <GrowthFormImage form="columnar" size={size} style={{ marginHorizontal: -size / 4 }} />
      <GrowthFormImage form="globular" size={sideSize} style={sideStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
});
