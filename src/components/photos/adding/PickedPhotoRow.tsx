import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { useImageUri } from '../../../hooks/photos/useImageUri';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import type { PickedPhoto } from '../../../utils/domain/photos/photo';

const MAX_PREVIEW_COUNT = 3;

export function PickedPhotoPreview({
  uri,
  style,
}: {
  uri: string;
  style?: ImageStyle;
}): ReactElement {
  const styles = useStyles();
  const imageUri = useImageUri(uri).data;
  return (
    <Image
      source={imageUri}
      cachePolicy="none"
      enforceEarlyResizing
      style={[styles.preview, style]}
    />
  );
}

/** Previews the first of `photos`. */
export function PickedPhotoRow({ photos }: { photos: PickedPhoto[] }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {photos.slice(0, MAX_PREVIEW_COUNT).map(({ uri }) => (
        <PickedPhotoPreview key={uri} uri={uri} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 8 },
  preview: {
    width: 68,
    height: 68,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceMuted,
  },
}));
