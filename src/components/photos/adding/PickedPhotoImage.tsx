import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useImageUri } from '../../../hooks/photos/useImageUri';
import { createThemedStyles } from '../../../hooks/ui/useTheme';

/** Fills its parent with a photo that is not stored yet. */
export function PickedPhotoImage({ uri }: { uri: string }): ReactElement {
  const styles = useStyles();
  const imageUri = useImageUri(uri).data;
  return <Image source={imageUri} cachePolicy="none" enforceEarlyResizing style={styles.image} />;
}

const useStyles = createThemedStyles((colors) => ({
  image: { flex: 1, pointerEvents: 'none', backgroundColor: colors.surfaceMuted },
}));
