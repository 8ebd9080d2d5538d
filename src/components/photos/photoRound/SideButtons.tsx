import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../../constants/theme';
import type { PhotoRound } from '../../../hooks/photos/photoRound/usePhotoRound';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import { getFullName } from '../../../utils/domain/plants/plant';
import { IconBadge } from '../../ui/IconBadge';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { ShotImage } from './ShotImage';
import { ShotStatusBadge } from './ShotStatusBadge';

const SYMBOL_SIZE = 48;

interface SideButtonProps {
  label: string;
  accessibilityLabel?: string;
  isBusy: boolean;
  onPress: () => void;
  children: ReactElement;
}

/** A control beside the shutter. With large text only its symbol fits. */
function SideButton({
  label,
  accessibilityLabel = label,
  isBusy,
  onPress,
  children,
}: SideButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={styles.button}
    >
      {children}
      {!useIsStackedLayout() && (
        <Text variant="label" color="primary">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function LastShotButton({ round }: { round: PhotoRound }): ReactElement | null {
  const { t } = useTranslation();
  const shot = round.shots.at(-1);
  const plant = round.plants.find(({ id }) => id === shot?.plantId);
  if (!shot || !plant) return null;
  return (
    <SideButton
      label={t('photoRound.retake')}
      accessibilityLabel={t('photoRound.review', { name: getFullName(plant) })}
      isBusy={round.isCapturing}
      onPress={() => round.openStep({ plantId: plant.id, mode: 'review' })}
    >
      <View style={styles.thumbnail}>
        <ShotImage shot={shot} />
        {shot.status === 'failed' && (
          <View style={styles.badge}>
            <ShotStatusBadge status="failed" size={28} />
          </View>
        )}
      </View>
    </SideButton>
  );
}

interface SkipButtonProps {
  round: PhotoRound;
  plantId: string;
}

/** During a retake it keeps the earlier shot. */
export function SkipButton({ round, plantId }: SkipButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const isRetake = round.shotsByPlantId.has(plantId);
  if (!isRetake && round.plants.length === 1) return null;
  return (
    <SideButton
      label={isRetake ? t('photoRound.keep') : t('round.skip')}
      isBusy={round.isCapturing}
      onPress={() => round.skipPlant(plantId)}
    >
      <IconBadge icon={isRetake ? 'check' : 'skip-next-outline'} size={SYMBOL_SIZE} />
    </SideButton>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: 4, minWidth: 64 },
  badge: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  thumbnail: {
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    borderRadius: RADII.field,
    overflow: 'hidden',
  },
});
