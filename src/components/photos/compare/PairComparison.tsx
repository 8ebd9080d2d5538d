import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoAspectRatio } from '../../../hooks/photos/usePhotoAspectRatio';
import type { Size } from '../../../utils/common/geometry';
import type { Photo } from '../../../utils/domain/photos/photo';
import {
  listCandidates,
  PAIR_ROLES,
  type PhotoPair,
  replacePairIndex,
} from '../../../utils/domain/photos/photoPair';
import { describeTimeSpan } from '../../../utils/localization/timeSpan';
import { LiveText } from '../../ui/LiveText';
import { CompareLayout } from './CompareLayout';
import { PhotoStrip } from './PhotoStrip';
import { RevealView } from './RevealView';
import { SideBySideView } from './SideBySideView';

interface PairComparisonProps {
  view: 'slider' | 'sideBySide';
  /** Ordered earliest first. */
  timeline: Photo[];
  pair: PhotoPair;
  onChange: (pair: PhotoPair) => void;
  onAlign: () => void;
}

export function PairComparison({
  view,
  timeline,
  pair,
  onChange,
  onAlign,
}: PairComparisonProps): ReactElement {
  const { t } = useTranslation();
  const olderPhoto = timeline[pair.older] as Photo;
  const newerPhoto = timeline[pair.newer] as Photo;
  const aspectRatios = [
    usePhotoAspectRatio(olderPhoto.fileName),
    usePhotoAspectRatio(newerPhoto.fileName),
  ];
  // The slider would hide half of the message that replaces an unreadable photo.
  const hasSlider = view === 'slider' && !aspectRatios.includes(null);

  function renderStage(frameSize: Size, stageSize: Size): ReactElement {
    return hasSlider ? (
      <RevealView olderPhoto={olderPhoto} newerPhoto={newerPhoto} frameSize={frameSize} />
    ) : (
      <SideBySideView photos={[olderPhoto, newerPhoto]} stageSize={stageSize} />
    );
  }

  return (
    <CompareLayout
      renderStage={renderStage}
      title={
        // A second line would move the strips under the finger.
        <LiveText variant="plantName" numberOfLines={1} adjustsFontSizeToFit>
          {describeTimeSpan(olderPhoto.takenAt, newerPhoto.takenAt, t)}
        </LiveText>
      }
      onAlign={onAlign}
    >
      {PAIR_ROLES.map((role) => (
        <PhotoStrip
          key={role}
          label={t(`compare.${role}`)}
          photos={listCandidates(timeline, role)}
          selectedPhoto={timeline[pair[role]] as Photo}
          onSelect={(photo) =>
            onChange(replacePairIndex(pair, role, timeline.indexOf(photo), timeline.length))
          }
        />
      ))}
    </CompareLayout>
  );
}
