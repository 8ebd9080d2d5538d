import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import type { PhotoRound } from '../../../hooks/photos/photoRound/usePhotoRound';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import type { Photo } from '../../../utils/domain/photos/photo';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { BottomBar } from '../../ui/layout/BottomBar';
import { LiveText } from '../../ui/LiveText';
import { Text } from '../../ui/Text';
import { OpacityControl } from './OpacityControl';
import { SHUTTER_SIZE, ShutterButton } from './ShutterButton';
import { LastShotButton, SkipButton } from './SideButtons';

interface CameraControlsProps {
  round: PhotoRound;
  plantId: string;
  /** `undefined` until it has been read. */
  lastPhoto: Photo | null | undefined;
  isReviewing: boolean;
  isCameraReady: boolean;
  onCapture: () => void;
}

function ReviewButtons({
  round,
  plantId,
}: Pick<CameraControlsProps, 'round' | 'plantId'>): ReactElement {
  const { t } = useTranslation();
  const retakeProps = {
    icon: 'camera-retake-outline' as const,
    label: t('photoRound.retake'),
    onPress: () => round.openStep({ plantId, mode: 'camera' }),
  };
  return (
    <>
      {useIsStackedLayout() ? (
        <IconButton {...retakeProps} />
      ) : (
        <Button variant="tinted" style={styles.reviewButton} {...retakeProps} />
      )}
      <Button
        label={round.plants.length > 1 ? t('photoRound.keep') : t('common.done')}
        onPress={() => round.skipPlant(plantId)}
        style={styles.reviewButton}
      />
    </>
  );
}

/** Both rows keep their height in every state, so that the shutter never moves. */
export function CameraControls({
  round,
  plantId,
  lastPhoto,
  isReviewing,
  isCameraReady,
  onCapture,
}: CameraControlsProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isStacked = useIsStackedLayout();
  const shot = round.shotsByPlantId.get(plantId);
  const captionProps = { variant: 'caption', color: 'textSecondary', align: 'center' } as const;

  function renderUpperRow(): ReactElement | null {
    if (isReviewing && shot) {
      return <LiveText {...captionProps}>{t(`photoRound.status.${shot.status}`)}</LiveText>;
    }
    if (lastPhoto !== null) return <OpacityControl />;
    return isStacked ? null : <Text {...captionProps}>{t('photoRound.firstPhotoHint')}</Text>;
  }

  return (
    <BottomBar style={[styles.bar, { paddingBottom: insets.bottom + 8 }]}>
      <View style={styles.upperRow}>{renderUpperRow()}</View>
      <View style={styles.lowerRow}>
        {isReviewing ? (
          <ReviewButtons round={round} plantId={plantId} />
        ) : (
          <>
            <View style={styles.side}>
              <LastShotButton round={round} />
            </View>
            <ShutterButton isReady={isCameraReady} isBusy={round.isCapturing} onPress={onCapture} />
            <View style={styles.side}>
              <SkipButton round={round} plantId={plantId} />
            </View>
          </>
        )}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1 },
  upperRow: { height: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 24 },
  lowerRow: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SHUTTER_SIZE,
    maxHeight: SHUTTER_SIZE + 48,
    paddingHorizontal: 12,
  },
  side: { flex: 1, alignItems: 'center' },
  reviewButton: { flexGrow: 1, paddingHorizontal: 12 },
});
