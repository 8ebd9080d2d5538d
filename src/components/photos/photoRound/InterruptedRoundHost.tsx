import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useInterruptedRound } from '../../../hooks/photos/photoRound/useRoundRecovery';
import { usePlantsById } from '../../../hooks/plants/usePlants';
import { useSheetRegistration } from '../../../hooks/stores/useOpenSheets';
import { usePhotoProgressStore } from '../../../hooks/stores/usePhotoProgressStore';
import { usePhotoQueueStore } from '../../../hooks/stores/usePhotoQueueStore';
import { useBackButton } from '../../../hooks/ui/useBackButton';
import { Button } from '../../ui/Button';
import { IconBadge } from '../../ui/IconBadge';
import { LiveText } from '../../ui/LiveText';
import { Text } from '../../ui/Text';
import { PhotoDialog } from '../adding/PhotoDialog';

interface RoundPromptProps {
  plantIds: string[];
  onContinue: () => void;
  onEnd: () => void;
}

function InterruptedRoundDialog({ plantIds, onContinue, onEnd }: RoundPromptProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useSheetRegistration();
  useBackButton(true, onEnd);

  function continueRound(): void {
    onContinue();
    navigation.navigate('PhotoRound', { plantIds });
  }

  return (
    <PhotoDialog>
      <View style={[styles.group, styles.texts]}>
        <IconBadge icon="camera-outline" size={56} />
        <LiveText variant="title" role="heading" align="center">
          {t('photoRound.interruptedTitle')}
        </LiveText>
        <Text color="textSecondary" align="center">
          {t('photoRound.interruptedMessage', { count: plantIds.length })}
        </Text>
      </View>
      <View style={styles.group}>
        <Button label={t('photoRound.continue')} onPress={continueRound} />
        <Button variant="tinted" label={t('photoRound.end')} onPress={onEnd} />
      </View>
    </PhotoDialog>
  );
}

/** Waits until the user has decided about the photos that the round left in the queue. */
function InterruptedRoundPrompt({ plantIds, ...handlers }: RoundPromptProps): ReactElement | null {
  const plantsById = usePlantsById();
  const isAdding = usePhotoProgressStore(({ progress }) => progress !== null);
  const hasQueuePrompt = usePhotoQueueStore(
    ({ batches, isPostponed }) =>
      !isPostponed && batches.some(({ plantId }) => plantsById.has(plantId)),
  );
  const existingIds = plantIds.filter((id) => plantsById.has(id));
  if (isAdding || hasQueuePrompt || existingIds.length === 0) return null;
  return <InterruptedRoundDialog plantIds={existingIds} {...handlers} />;
}

/** Offers at launch to continue a photo round during which the app was closed. */
export function InterruptedRoundHost(): ReactElement | null {
  const { remainingIds, resumeRound, endRound } = useInterruptedRound();
  if (remainingIds.length === 0) return null;
  return (
    <InterruptedRoundPrompt plantIds={remainingIds} onContinue={resumeRound} onEnd={endRound} />
  );
}

const styles = StyleSheet.create({ group: { gap: 8 }, texts: { alignItems: 'center' } });
