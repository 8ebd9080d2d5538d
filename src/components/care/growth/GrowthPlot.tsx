import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../../hooks/ui/useTheme';
import type { GrowthPoint, GrowthSeries } from '../../../utils/domain/growth/growthSeries';

const PLOT_HEIGHT = 84;
const LINE_WIDTH = 2;
const DOT_RADIUS = 4;
/** Keeps a dot at an edge inside the plot. */
const INSET = DOT_RADIUS + LINE_WIDTH;
/** The height of the area below the smallest size. */
const BASE_HEIGHT = 14;
/** More dots would hide the line, so a longer series marks only its last point. */
const MAX_DOT_COUNT = 20;
const SAMPLE_WIDTH = 28;

/** The second series is dashed, so that the lines differ without colour. */
function SeriesLine({ path, seriesIndex }: { path: string; seriesIndex: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors.primary}
      strokeWidth={LINE_WIDTH}
      strokeLinejoin="round"
      strokeDasharray={seriesIndex > 0 ? [4, 3] : undefined}
    />
  );
}

function Dot({ x, y }: { x: number; y: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Circle
      cx={x}
      cy={y}
      r={DOT_RADIUS}
      fill={colors.surface}
      stroke={colors.primary}
      strokeWidth={LINE_WIDTH}
    />
  );
}

/** Identifies a series in the legend. */
export function LineSample({ seriesIndex }: { seriesIndex: number }): ReactElement {
  return (
    <Svg width={SAMPLE_WIDTH} height={2 * INSET}>
      <SeriesLine path={`M0 ${INSET}H${SAMPLE_WIDTH - INSET}`} seriesIndex={seriesIndex} />
      <Dot x={SAMPLE_WIDTH - INSET} y={INSET} />
    </Svg>
  );
}

export function GrowthPlot({ seriesList }: { seriesList: GrowthSeries[] }): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const getX = ({ timeFraction }: GrowthPoint): number =>
    INSET + timeFraction * (width - 2 * INSET);
  const getY = ({ sizeFraction }: GrowthPoint): number =>
    INSET + (1 - sizeFraction) * (PLOT_HEIGHT - INSET - BASE_HEIGHT);

  const shapes = seriesList.map(({ points, firstPoint, lastPoint }) => {
    const linePath = `M${points.map((point) => `${getX(point)} ${getY(point)}`).join('L')}`;
    return {
      linePath,
      areaPath: `${linePath}V${PLOT_HEIGHT}H${getX(firstPoint)}Z`,
      dots: points.length > MAX_DOT_COUNT ? [lastPoint] : points,
    };
  });

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width={width} height={PLOT_HEIGHT}>
        <Path d={shapes[0]?.areaPath} fill={colors.primaryTint} />
        {shapes.map(({ linePath, dots }, seriesIndex) => (
          <G key={seriesIndex}>
            <SeriesLine path={linePath} seriesIndex={seriesIndex} />
            {dots.map((point, index) => (
              <Dot key={index} x={getX(point)} y={getY(point)} />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}
