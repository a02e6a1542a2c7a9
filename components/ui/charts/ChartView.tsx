import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { GUTTER, MAX_CONTENT_WIDTH } from '@/constants/layout';

import { BarPlot, type BarPlotProps } from './BarPlot';
import { LinePlot, type LinePlotProps } from './LinePlot';
import { AXIS_WIDTH } from './plotFrame';
import { Text } from '../display/Text';

/** The screen's gutter, and a card's border and padding. */
const CARD_CONTENT_INSET = 2 * GUTTER + 1;

type PlotProps = ({ kind: 'bar' } & BarPlotProps) | ({ kind: 'line' } & LinePlotProps);

export default function ChartView(props: PlotProps & { startLabel: string; endLabel: string }) {
  // Starts at the width of a card's content, so that the plot need not wait a frame for its layout.
  const [width, setWidth] = useState(
    Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * CARD_CONTENT_INSET,
  );
  const plotWidth = width - AXIS_WIDTH;
  const hasOneLabel = props.startLabel === props.endLabel;
  return (
    <View
      onLayout={(event) => event.nativeEvent.layout.width > 0 && setWidth(event.nativeEvent.layout.width)}
    >
      {props.kind === 'bar' ? (
        <BarPlot {...props} width={plotWidth} />
      ) : (
        <LinePlot {...props} width={plotWidth} />
      )}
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
