import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../../constants/theme';
import type { PickedPhoto } from '../../../utils/domain/photos/photo';
import { PickedPhotoImage } from './PickedPhotoImage';

const MAX_PREVIEW_COUNT = 3;

/** Previews the first of `photos`. */
export function PickedPhotoRow({ photos }: { photos: PickedPhoto[] }): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      {photos.slice(0, MAX_PREVIEW_COUNT).map(({ uri }) => (
        <View key={uri} style={styles.preview}>
          <PickedPhotoImage uri={uri} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 8 },
  preview: { width: 68, height: 68, borderRadius: RADII.field, overflow: 'hidden' },
});
