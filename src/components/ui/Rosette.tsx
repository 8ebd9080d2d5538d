import { Fragment, memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { ROSETTE_HUES } from '../../constants/theme';

const LEAF_PATH = 'M0 0C-30-28-34-70 0-96C34-70 30-28 0 0';
const TIP_PATH = 'M-9-87.5L0-96L9-87.5Q0-90-9-87.5';
const TIP_COLOR = '#C9705F';
/** Smaller rosettes omit the leaf tips, which halves their node count in lists. */
const MIN_SIZE_WITH_TIPS = 72;
const GOLDEN_ANGLE = 137.5;

const LEAVES = Array.from({ length: 34 }, (_, index) => {
  const scale = 1 - index * 0.0259;
  return { index, scale, transform: `rotate(${index * GOLDEN_ANGLE}) scale(${scale})` };
});

interface RosetteProps {
  size: number;
  hue?: number;
}

/** The app's mark. */
export const Rosette = memo(function Rosette({
  size,
  hue = ROSETTE_HUES[0],
}: RosetteProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200" aria-hidden>
      {LEAVES.map(({ index, scale, transform }) => (
        <Fragment key={index}>
          <Path
            d={LEAF_PATH}
            transform={transform}
            fill={`hsl(${Math.round(hue - index * 0.7)}, 22%, ${50 + index}%)`}
            stroke={`hsl(${hue}, 26%, ${Math.round(36 + index * 0.7)}%)`}
            strokeWidth={1 / scale}
          />
          {size >= MIN_SIZE_WITH_TIPS && (
            <Path d={TIP_PATH} transform={transform} fill={TIP_COLOR} />
          )}
        </Fragment>
      ))}
    </Svg>
  );
});
