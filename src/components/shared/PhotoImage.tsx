import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useImageUri, useThumbnailUri } from '../../hooks/photos/useImageUri';
import { createThemedStyles } from '../../hooks/ui/useTheme';
import { useServices } from '../../hooks/useServices';
import { reportError } from '../../utils/common/reportError';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface PhotoImageProps extends Pick<
  ImageProps,
  'blurRadius' | 'cachePolicy' | 'enforceEarlyResizing' | 'onLoad'
> {
  fileName: string;
  /** Shows the stored photo, with its thumbnail while it loads. */
  isFullSize?: boolean;
  contentFit?: 'cover' | 'contain';
  /** Keeps every pixel in memory, instead of those that the view can show. */
  isZoomable?: boolean;
  /** Sets the size. By default the photo fills its parent. */
  style?: ImageProps['style'];
  onError?: () => void;
}

const FILL_STYLE = { flex: 1 };

export function MissingPhoto({
  isFullSize,
  style = FILL_STYLE,
}: Pick<PhotoImageProps, 'isFullSize' | 'style'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={[styles.image, styles.background, styles.missing, style]}>
      <Icon name="image-broken-variant" size={isFullSize ? 48 : 24} color="textSecondary" />
      {isFullSize && (
        <Text variant="badge" color="textSecondary" align="center">
          {t('photos.missing')}
        </Text>
      )}
    </View>
  );
}

interface ResolvedImageProps extends PhotoImageProps, Pick<ImageProps, 'placeholder'> {
  /** `undefined` while it resolves, and `null` for a missing file. */
  uri: string | null | undefined;
}

function ResolvedImage({
  uri,
  fileName,
  isFullSize,
  contentFit = 'cover',
  isZoomable = false,
  cachePolicy = 'memory',
  style = FILL_STYLE,
  onError,
  ...imageProps
}: ResolvedImageProps): ReactElement {
  const styles = useStyles();
  if (uri === null) return <MissingPhoto isFullSize={isFullSize} style={style} />;
  return (
    <Image
      {...imageProps}
      source={uri}
      placeholderContentFit={contentFit}
      contentFit={contentFit}
      recyclingKey={fileName}
      cachePolicy={cachePolicy}
      allowDownscaling={!isZoomable}
      accessible={false}
      onError={({ error: message }) => {
        reportError(new Error(message));
        onError?.();
      }}
      style={[styles.image, contentFit === 'cover' && styles.background, style]}
    />
  );
}

function FullSizeImage(props: Omit<ResolvedImageProps, 'uri'>): ReactElement {
  const { fileStore } = useServices();
  const uri = useImageUri(fileStore.getFileUri('photos', props.fileName)).data;
  return <ResolvedImage {...props} uri={uri} />;
}

/** Shows a stored photo, or marks a photo whose file is missing. */
export function PhotoImage({ onError, ...props }: PhotoImageProps): ReactElement {
  const { fileName, isFullSize } = props;
  const thumbnailUri = useThumbnailUri(fileName).data;
  // A thumbnail that fails to load is replaced by the photo itself.
  const [failedFileName, setFailedFileName] = useState<string | null>(null);

  if (isFullSize) return <FullSizeImage {...props} placeholder={thumbnailUri} onError={onError} />;
  if (failedFileName === fileName) return <FullSizeImage {...props} onError={onError} />;
  return (
    <ResolvedImage
      {...props}
      uri={thumbnailUri}
      onError={() => {
        setFailedFileName(fileName);
        onError?.();
      }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  image: { overflow: 'hidden', pointerEvents: 'none' },
  background: { backgroundColor: colors.surfaceMuted },
  missing: { alignItems: 'center', justifyContent: 'center', gap: 8, padding: 8 },
}));
