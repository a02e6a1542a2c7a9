import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import type { Accent } from '@/constants/colors';

import { AXIS_WIDTH, PLOT_CONTAINER_STYLE, renderNoLabel, usePlotFrame } from './plotFrame';
import { useColors } from '../display/Theme';

const BAR_WIDTH_RATIO = 0.65;
const MAX_BAR_WIDTH = 32;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface BarPlotProps {
  accent: Accent;
  values: number[];
  /** What a screen reader says instead of the chart. */
  description: string;
  selectedIndex: number;
  /** What a screen reader says for the selected bar. */
  selectedText: string;
  onSelect: (index: number) => void;
}

/** A bar can be narrower than a finger, so the whole plot is one control that selects the nearest bar. */
export function BarPlot({
  accent,
  values,
  description,
  selectedIndex,
  selectedText,
  onSelect,
  width,
}: BarPlotProps & { width: number }) {
  const colors = useColors();
  const { frameProps } = usePlotFrame([0, ...values], width);
  const lastIndex = values.length - 1;
  const slotWidth = width / values.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO);
  const highlightWidth = barWidth / BAR_WIDTH_RATIO;
  const selectIndex = (index: number) => onSelect(Math.min(lastIndex, Math.max(0, index)));

  return (
    <View
      accessible
      role="slider"
      aria-label={description}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={selectedIndex}
      aria-valuetext={selectedText}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        selectIndex(Math.floor((nativeEvent.locationX - AXIS_WIDTH) / slotWidth))
      }
    >
      <View aria-hidden style={PLOT_CONTAINER_STYLE}>
        <View
          className="absolute bottom-2 top-0 rounded-lg"
          style={{
            left: AXIS_WIDTH + slotWidth * (selectedIndex + 0.5) - highlightWidth / 2,
            width: highlightWidth,
            backgroundColor: colors[`${accent}Tint`],
          }}
        />
        <BarChart
          {...frameProps}
          disablePress
          data={values.map((value) => ({ value, labelComponent: renderNoLabel }))}
          // The library applies `initialSpacing` to two nested views, so each bar is centred within its own slot.
          initialSpacing={0}
          spacing={0}
          barWidth={slotWidth}
          frontColor="transparent"
          barInnerComponent={() => (
            <View
              className="flex-1 self-center rounded-t"
              style={{ width: barWidth, backgroundColor: colors[accent] }}
            />
          )}
        />
      </View>
    </View>
  );
}
