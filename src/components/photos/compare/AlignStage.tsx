import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ComposedGesture, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { FRAME_ASPECT_RATIO } from '../../../constants/photos';
import type { AlignmentEditor } from '../../../hooks/photos/compare/useAlignmentEditor';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { fitAspectRatio, type Point, scaleSize, type Size } from '../../../utils/common/geometry';
import {
  DEFAULT_ALIGNMENT,
  getPhotoRect,
  getPhotoTransform,
} from '../../../utils/domain/photos/alignment';
import type { PairRole } from '../../../utils/domain/photos/photoPair';
import { MissingPhoto, PhotoImage } from '../../shared/PhotoImage';

/** The rest of the stage shows the parts of the photos that lie outside the frame. */
const FRAME_STAGE_FRACTION = 0.8;
/** An image is decoded at its layout size. This keeps it sharp while it is enlarged. */
const LAYOUT_SCALE = 2;
/** The older photo lies on top. The photo that moves is the more visible one. */
const OLDER_OPACITIES = { older: 0.65, newer: 0.35 };

function createAlignGesture(
  { changeAlignment }: AlignmentEditor,
  stageSize: Size,
  frameWidth: number,
): ComposedGesture {
  function toPivot(x: number, y: number): Point {
    'worklet';
    return {
      x: (x - stageSize.width / 2) / frameWidth,
      y: (y - stageSize.height / 2) / frameWidth,
    };
  }
  return Gesture.Simultaneous(
    Gesture.Pan()
      .averageTouches(true)
      .minDistance(0)
      .onChange(({ changeX, changeY }) =>
        changeAlignment({ translation: { x: changeX / frameWidth, y: changeY / frameWidth } }),
      ),
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      changeAlignment({ scale: scaleChange, pivot: toPivot(focalX, focalY) }),
    ),
    Gesture.Rotation().onChange(({ rotationChange, anchorX, anchorY }) =>
      changeAlignment({ rotation: rotationChange, pivot: toPivot(anchorX, anchorY) }),
    ),
  );
}

interface MovablePhotoProps {
  editor: AlignmentEditor;
  frameSize: Size;
  opacity: number;
}

function MovablePhoto({ editor, frameSize, opacity }: MovablePhotoProps): ReactElement {
  const styles = useStyles();
  const { photo, aspectRatio, alignment } = editor;
  const transformStyle = useAnimatedStyle(() => ({
    transform: getPhotoTransform(alignment.get() ?? DEFAULT_ALIGNMENT, frameSize, LAYOUT_SCALE),
  }));
  if (!aspectRatio) {
    return (
      <View style={[StyleSheet.absoluteFill, { opacity }]}>
        {aspectRatio === null && <MissingPhoto isFullSize />}
      </View>
    );
  }
  const rect = getPhotoRect(aspectRatio, frameSize, LAYOUT_SCALE);
  return (
    <Animated.View style={[styles.photo, rect, { opacity }, transformStyle]}>
      <PhotoImage isFullSize contentFit="contain" fileName={photo.fileName} />
    </Animated.View>
  );
}

interface AlignStageProps {
  editors: Record<PairRole, AlignmentEditor>;
  movingRole: PairRole;
  stageSize: Size;
}

/** Shows both photos uncropped, and drags, pinches and rotates one on the UI thread. */
export function AlignStage({ editors, movingRole, stageSize }: AlignStageProps): ReactElement {
  const styles = useStyles();
  const frameSize = fitAspectRatio(FRAME_ASPECT_RATIO, scaleSize(stageSize, FRAME_STAGE_FRACTION));
  const maskWidth = Math.max(
    stageSize.width - frameSize.width,
    stageSize.height - frameSize.height,
  );
  return (
    <GestureDetector gesture={createAlignGesture(editors[movingRole], stageSize, frameSize.width)}>
      <View collapsable={false} style={styles.stage}>
        <View style={frameSize}>
          <MovablePhoto editor={editors.newer} frameSize={frameSize} opacity={1} />
          <MovablePhoto
            editor={editors.older}
            frameSize={frameSize}
            opacity={OLDER_OPACITIES[movingRole]}
          />
          <View style={[styles.mask, { inset: -maskWidth, borderWidth: maskWidth }]} />
          <View style={styles.outline} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  photo: { position: 'absolute' },
  mask: { position: 'absolute', borderColor: colors.scrim },
  outline: { position: 'absolute', inset: 0, borderWidth: 1, borderColor: colors.onScrim },
}));
