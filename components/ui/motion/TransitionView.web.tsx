import { StyleSheet, View } from 'react-native';

import { EASING_POINTS, IDENTITY_KEYFRAME, type Keyframe, type TransitionViewProps } from './transition';

/** A CSS transition runs on the compositor, whereas `Animated` on the web sets styles from JavaScript every frame. */
export function TransitionView({ progress, from, to, durationMs, children }: TransitionViewProps) {
  const start = { ...IDENTITY_KEYFRAME, ...from };
  const end = { ...IDENTITY_KEYFRAME, ...to };
  const interpolateField = (field: keyof Keyframe) => start[field] + (end[field] - start[field]) * progress;
  const style = {
    opacity: interpolateField('opacity'),
    transform: [
      { translateY: interpolateField('translateY') },
      { rotate: `${interpolateField('rotation')}deg` },
      { scaleX: interpolateField('scaleX') },
      { scaleY: interpolateField('scaleY') },
    ],
    transitionProperty: 'opacity, transform',
    transitionDuration: `${durationMs}ms`,
    transitionTimingFunction: `cubic-bezier(${EASING_POINTS.join()})`,
  };
  return <View style={[StyleSheet.absoluteFill, style]}>{children}</View>;
}
