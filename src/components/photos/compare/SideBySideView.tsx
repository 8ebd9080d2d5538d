import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FRAME_ASPECT_RATIO } from '../../../constants/photos';
import { MAX_PINNED_FONT_SCALE, RADII } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { useFormatters } from '../../../hooks/useFormatters';
import { fitAspectRatio, type Size } from '../../../utils/common/geometry';
import type { Photo } from '../../../utils/domain/photos/photo';
import { Text } from '../../ui/Text';
import { AlignedPhoto } from './AlignedPhoto';

const GAP = 4;
/** Holds one line at `MAX_PINNED_FONT_SCALE`, with the space above it. */
const DATE_HEIGHT = 38;

interface SideBySideViewProps {
  photos: [older: Photo, newer: Photo];
  stageSize: Size;
}

export function SideBySideView({ photos, stageSize }: SideBySideViewProps): ReactElement {
  const styles = useStyles();
  const { formatDateStamp } = useFormatters();
  const frameSize = fitAspectRatio(FRAME_ASPECT_RATIO, {
    width: (stageSize.width - 3 * GAP) / 2,
    height: stageSize.height - DATE_HEIGHT,
  });
  return (
    <View style={styles.row}>
      {photos.map((photo) => (
        <View key={photo.id} style={styles.column}>
          <View style={styles.frame}>
            <AlignedPhoto photo={photo} frameSize={frameSize} />
          </View>
          <Text variant="calloutStrong" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {formatDateStamp(photo.takenAt)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: GAP },
  column: { alignItems: 'center', gap: 8 },
  frame: { borderRadius: RADII.field, backgroundColor: colors.surfaceMuted, overflow: 'hidden' },
}));
