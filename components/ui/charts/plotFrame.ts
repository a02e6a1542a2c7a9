import { FONTS } from '@/constants/typography';

import { getAxis } from './chartAxis';
import { useColors } from '../display/Theme';

const PLOT_HEIGHT = 140;
export const AXIS_WIDTH = 40;
export const EDGE_SPACING = 8;

/** For the view around a plot. The library draws its outermost axis labels and dots beyond `PLOT_HEIGHT`. */
export const PLOT_CONTAINER_STYLE = {
  height: PLOT_HEIGHT + 24,
  overflow: 'hidden',
  pointerEvents: 'none',
} as const;

/** Replaces the empty text element that the library would lay out under every point. */
export const renderNoLabel = () => null;

/** The axis that covers `values`, and the library's props that a bar plot and a line plot share. */
export function usePlotFrame(values: number[], width: number) {
  const colors = useColors();
  const axis = getAxis(values);
  const frameProps = {
    width,
    height: PLOT_HEIGHT,
    disableScroll: true,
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
  return { axis, frameProps };
}
