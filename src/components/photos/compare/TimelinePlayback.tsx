import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlayback } from '../../../hooks/photos/compare/usePlayback';
import { useFormatters } from '../../../hooks/useFormatters';
import type { CalendarDate } from '../../../utils/domain/calendar/calendarDate';
import type { Photo } from '../../../utils/domain/photos/photo';
import { IconButton } from '../../ui/IconButton';
import { KeepAwake } from '../../ui/KeepAwake';
import { Slider } from '../../ui/Slider';
import { Text } from '../../ui/Text';
import { CompareLayout } from './CompareLayout';
import { PlaybackView } from './PlaybackView';

const TOGGLE_BUTTONS = {
  playing: { icon: 'pause', labelKey: 'compare.pause' },
  paused: { icon: 'play', labelKey: 'compare.resume' },
  ended: { icon: 'replay', labelKey: 'compare.replay' },
} as const;

interface TimelinePlaybackProps {
  /** Ordered earliest first. */
  timeline: Photo[];
  onAlign: (photoIndex: number) => void;
}

/** Fades through all photos of a plant. */
export function TimelinePlayback({ timeline, onAlign }: TimelinePlaybackProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const playback = usePlayback(timeline.length);
  const index = playback.state.targetIndex;
  const lastIndex = timeline.length - 1;
  const getDate = (photoIndex: number): CalendarDate => (timeline[photoIndex] as Photo).takenAt;
  const dateText = formatDate(getDate(index), 'long');
  const { icon, labelKey } = TOGGLE_BUTTONS[playback.status];

  return (
    <CompareLayout
      renderStage={(frameSize) => (
        <PlaybackView timeline={timeline} playback={playback} frameSize={frameSize} />
      )}
      title={
        <Text variant="plantName" numberOfLines={1} adjustsFontSizeToFit>
          {dateText}
        </Text>
      }
      onAlign={() => {
        playback.pausePlayback();
        onAlign(index);
      }}
    >
      {playback.status === 'playing' && <KeepAwake />}
      <View>
        <Slider
          label={t('compare.scrubber')}
          value={index}
          maxValue={lastIndex}
          valueText={dateText}
          onChange={playback.showPhoto}
          onDragStart={playback.pausePlayback}
        />
        <View style={styles.range}>
          {[0, lastIndex].map((photoIndex) => (
            <Text key={photoIndex} variant="badge" color="textSecondary">
              {formatDate(getDate(photoIndex), 'shortMonthYear')}
            </Text>
          ))}
        </View>
      </View>
      <View style={styles.buttons}>
        <IconButton
          isRepeatable
          icon="skip-previous"
          label={t('photos.older')}
          isDisabled={index === 0}
          onPress={() => playback.showPhoto(index - 1)}
        />
        <IconButton
          isRepeatable
          variant="filled"
          icon={icon}
          label={t(labelKey)}
          onPress={playback.togglePlayback}
        />
        <IconButton
          isRepeatable
          icon="skip-next"
          label={t('photos.newer')}
          isDisabled={index === lastIndex}
          onPress={() => playback.showPhoto(index + 1)}
        />
      </View>
    </CompareLayout>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', justifyContent: 'space-between' },
  buttons: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
  },
});
