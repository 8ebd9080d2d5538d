import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useImageUri, useSortingThumbnailUri } from '../../hooks/photos/useImageUri';
import { reportError } from '../../utils/common/reportError';
import type { SortingPhoto } from '../../utils/domain/photoSorting/libraryPhoto';
import { MissingPhoto } from '../shared/PhotoImage';

interface SortingImageProps extends Pick<ImageProps, 'onLoad'> {
  photo: SortingPhoto;
  /** Shows the whole original, with its thumbnail while it loads. */
  isFullSize?: boolean;
}

/** Fills its parent with a photo that is not stored yet, or marks one that cannot be read. */
export function SortingImage({
  photo,
  isFullSize = false,
  onLoad,
}: SortingImageProps): ReactElement {
  const thumbnailUri = useSortingThumbnailUri(photo).data;
  const originalUri = useImageUri(isFullSize ? photo.uri : null).data;
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const uri = isFullSize ? originalUri : thumbnailUri;

  if (uri === null || uri === failedUri) return <MissingPhoto isFullSize={false} />;
  return (
    <Image
      source={uri}
      placeholder={isFullSize ? thumbnailUri : null}
      placeholderContentFit="contain"
      contentFit={isFullSize ? 'contain' : 'cover'}
      recyclingKey={photo.uri}
      cachePolicy={isFullSize ? 'none' : 'memory'}
      // Without it, iOS decodes an original in full: 200 MB for 50 megapixels.
      enforceEarlyResizing
      accessible={false}
      onLoad={onLoad}
      onError={({ error: message }) => {
        reportError(new Error(message));
        setFailedUri(uri ?? null);
      }}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({ image: { flex: 1, pointerEvents: 'none' } });
