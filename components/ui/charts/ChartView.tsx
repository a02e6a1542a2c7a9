import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';

import type { Accent } from '@/constants/colors';
import { GUTTER, MAX_CONTENT_WIDTH } from '@/constants/layout';
import { FONTS } from '@/constants/typography';

import { getAxis } from './chartAxis';
import { Text } from '../display/Text';
import { useColors } from '../display/Theme';

const PLOT_HEIGHT = 140;
const AXIS_WIDTH = 40;
const EDGE_SPACING = 8;
const MAX_MARKED_POINTS = 24;
/** The screen's gutter, and a card's border and padding. */
const CARD_CONTENT_INSET = 2 * GUTTER + 1;

export interface ChartProps {
  kind: 'line' | 'bar';
  accent: Accent;
  /** A line's points are spaced by `position`. Bars are evenly spaced. */
  points: { position: number; value: number }[];
  startLabel: string;
  endLabel: string;
  /** What a screen reader says instead of the chart. */
  description: string;
}

/** Replaces the empty text element that the library would lay out under every point. */
const renderNoLabel = () => null;

function Plot({ kind, accent, points, width }: ChartProps & { width: number }) {
  const colors = useColors();
  const values = points.map((point) => point.value);
  const axis = getAxis(kind === 'bar' ? [0, ...values] : values);
  const innerWidth = width - 2 * EDGE_SPACING;
  const sharedProps = {
    width,
    height: PLOT_HEIGHT,
    disableScroll: true,
    initialSpacing: EDGE_SPACING,
    endSpacing: 0,
    noOfSections: axis.labels.length - 1,
    maxValue: axis.max - axis.min,
    yAxisLabelTexts: axis.labels,
    yAxisLabelWidth: AXIS_WIDTH,
    yAxisTextStyle: { color: colors.muted, fontFamily: FONTS.regular, fontSize: 12 },
    yAxisThickness: 0,
    xAxisColor: colors.border,
    xAxisLabelsHeight: 0,
    rulesColor: colors.border,
    rulesType: 'solid',
  };

  if (kind === 'bar') {
    const slotWidth = innerWidth / points.length;
    return (
      <BarChart
        {...sharedProps}
        disablePress
        data={values.map((value) => ({ value, labelComponent: renderNoLabel }))}
        barWidth={slotWidth * 0.65}
        spacing={slotWidth * 0.35}
        barBorderTopLeftRadius={4}
        barBorderTopRightRadius={4}
        frontColor={colors[accent]}
      />
    );
  }

  const span = (points.at(-1)?.position ?? 0) - (points[0]?.position ?? 0);
  const data = points.map(({ position, value }, index) => {
    const nextPoint = points[index + 1];
    return {
      value: value - axis.min,
      labelComponent: renderNoLabel,
      spacing: nextPoint ? ((nextPoint.position - position) / (span || 1)) * innerWidth : EDGE_SPACING,
    };
  });
  return (
    <LineChart
      {...sharedProps}
      data={data}
      initialSpacing={span === 0 ? width / 2 : EDGE_SPACING}
      color={colors[accent]}
      thickness={2.5}
      dataPointsColor={colors[accent]}
      dataPointsRadius={4}
      hideDataPoints={points.length > MAX_MARKED_POINTS}
    />
  );
}

export default function ChartView(props: ChartProps) {
  // Starts at the width of a card's content, so that the plot need not wait a frame for its layout.
  const [width, setWidth] = useState(
    Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * CARD_CONTENT_INSET,
  );
  const hasOneLabel = props.startLabel === props.endLabel;
  return (
    <View
      accessible
      role="img"
      aria-label={props.description}
      onLayout={(event) => event.nativeEvent.layout.width > 0 && setWidth(event.nativeEvent.layout.width)}
    >
      <View
        aria-hidden
        className="overflow-hidden"
        style={{ height: PLOT_HEIGHT + 24, pointerEvents: 'none' }}
      >
        <Plot {...props} width={width - AXIS_WIDTH} />
      </View>
      <View
        className={hasOneLabel ? 'items-center' : 'flex-row justify-between'}
        style={{ paddingLeft: AXIS_WIDTH }}
      >
        <Text variant="caption" color="muted">
          {props.startLabel}
        </Text>
        {!hasOneLabel && (
          <Text variant="caption" color="muted">
            {props.endLabel}
          </Text>
        )}
      </View>
    </View>
  );
}
