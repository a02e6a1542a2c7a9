import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import type { Accent } from '@/constants/colors';

import { EDGE_SPACING, PLOT_CONTAINER_STYLE, renderNoLabel, usePlotFrame } from './plotFrame';
import { useColors } from '../display/Theme';

const MAX_MARKED_POINTS = 24;

export interface LinePlotProps {
  accent: Accent;
  /** Spaced by `position`. A dot marks `value`, and the line passes through `lineValue`. */
  points: { position: number; value: number; lineValue: number }[];
  /** Drawn as a dashed horizontal line. */
  targetValue?: number;
  /** What a screen reader says instead of the chart. */
  description: string;
}

export function LinePlot({
  accent,
  points,
  targetValue,
  description,
  width,
}: LinePlotProps & { width: number }) {
  const colors = useColors();
  const values = points.flatMap(({ value, lineValue }) => [value, lineValue]).concat(targetValue ?? []);
  const { axis, frameProps } = usePlotFrame(values, width);
  const span = (points.at(-1)?.position ?? 0) - (points[0]?.position ?? 0);
  const pixelsPerPosition = (width - 2 * EDGE_SPACING) / (span || 1);

  const createSeries = (field: 'value' | 'lineValue') =>
    points.map((point, index) => {
      const nextPoint = points[index + 1];
      return {
        value: point[field] - axis.min,
        labelComponent: renderNoLabel,
        spacing: nextPoint ? (nextPoint.position - point.position) * pixelsPerPosition : EDGE_SPACING,
      };
    });

  return (
    <View accessible role="img" aria-label={description}>
      <View aria-hidden style={PLOT_CONTAINER_STYLE}>
        <LineChart
          {...frameProps}
          initialSpacing={span === 0 ? width / 2 : EDGE_SPACING}
          data={createSeries('lineValue')}
          color1={colors[accent]}
          thickness1={2.5}
          hideDataPoints1
          data2={points.length > MAX_MARKED_POINTS ? undefined : createSeries('value')}
          color2="transparent"
          dataPointsColor2={colors[accent]}
          // The library sizes the room under the x-axis by the first series' radius, so both series share one.
          dataPointsRadius={3.5}
          showReferenceLine1={targetValue !== undefined}
          referenceLine1Position={(targetValue ?? axis.min) - axis.min}
          referenceLine1Config={{
            type: 'dashed',
            color: colors.primary,
            thickness: 2,
            dashWidth: 6,
            dashGap: 5,
          }}
        />
      </View>
    </View>
  );
}
