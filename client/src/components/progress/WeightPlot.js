import { getAxisPosition } from '@tsugimeshi/core';
import Svg, { Circle, G, Line, Path, Polygon, Polyline } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme.js';

export const PLOT_HEIGHT_PX = 200;
export const PLOT_INSET_PX = { x: 6, y: 10 };
const MAX_LARGE_DOT_COUNT = 40;
const ZIGZAG_PX = { step: 7, amplitude: 2 };

const listZigzagPoints = (y, width) =>
  Array.from(
    { length: Math.ceil(width / ZIGZAG_PX.step) + 1 },
    (_, index) => `${index * ZIGZAG_PX.step},${y + (-1) ** index * ZIGZAG_PX.amplitude}`,
  );

// The dots share one path, because each SVG element is a native view.
const createDotPath = (x, y, radius) =>
  `M${x - radius},${y}a${radius},${radius} 0 1 0 ${2 * radius},0a${radius},${radius} 0 1 0 ${-2 * radius},0`;

/** The grid, target, weigh-ins and trend line of a `graph` from `buildWeightGraph`. */
export function WeightPlot({ graph: { points, ticks, target, axisBreak, dayCount }, width }) {
  const { colors } = useTheme();
  const toX = (day) => PLOT_INSET_PX.x + (day / dayCount) * (width - 2 * PLOT_INSET_PX.x);
  const toY = (value) =>
    PLOT_INSET_PX.y + (1 - getAxisPosition(ticks, value)) * (PLOT_HEIGHT_PX - 2 * PLOT_INSET_PX.y);
  const getRuleProps = (value) => ({ x1: 0, x2: width, y1: toY(value), y2: toY(value) });
  const trendLine = points.map(({ day, trend }) => `${toX(day)},${toY(trend)}`).join(' ');
  const baseline = [points.at(-1), points[0]].map(({ day }) => `${toX(day)},${toY(ticks[0])}`);
  const dotRadius = points.length > MAX_LARGE_DOT_COUNT ? 1.8 : 3;
  const dots = points.map(({ day, value }) => createDotPath(toX(day), toY(value), dotRadius));
  const zigzag = axisBreak !== null && listZigzagPoints(toY(axisBreak), width).join(' ');

  return (
    <Svg width={width} height={PLOT_HEIGHT_PX}>
      {ticks.map((tick) => (
        <Line key={tick} {...getRuleProps(tick)} stroke={colors.divider} />
      ))}
      <Polygon points={[trendLine, ...baseline].join(' ')} fill={colors.decoration} opacity={0.1} />
      {zigzag && (
        <G fill="none">
          <Polyline points={zigzag} stroke={colors.inputBorder} strokeWidth={6} opacity={0.5} />
          <Polyline points={zigzag} stroke={colors.card} strokeWidth={4} strokeLinecap="square" />
        </G>
      )}
      {target !== null && (
        <Line
          {...getRuleProps(target)}
          stroke={colors.blue}
          strokeWidth={2}
          strokeDasharray="6 5"
        />
      )}
      <Path d={dots.join('')} fill={colors.inputBorder} />
      <Polyline
        points={trendLine}
        fill="none"
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={toX(points.at(-1).day)}
        cy={toY(points.at(-1).trend)}
        r={4.5}
        fill={colors.card}
        stroke={colors.primary}
        strokeWidth={3}
      />
    </Svg>
  );
}
