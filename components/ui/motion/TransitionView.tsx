import { useEffect, useMemo, useRef } from 'react';
import { Animated, Easing, StyleSheet, useAnimatedValue } from 'react-native';

import { EASING_POINTS, IDENTITY_KEYFRAME, type Keyframe, type TransitionViewProps } from './transition';

/** A layer that fills its parent, and animates each change of `progress` on the UI thread. */
export function TransitionView({ progress, from, to, durationMs, children }: TransitionViewProps) {
  const animatedProgress = useAnimatedValue(progress);
  const targetRef = useRef(progress);

  useEffect(() => {
    if (targetRef.current === progress) return;
    targetRef.current = progress;
    Animated.timing(animatedProgress, {
      toValue: progress,
      duration: durationMs,
      easing: Easing.bezier(...EASING_POINTS),
      useNativeDriver: true,
    }).start();
  }, [animatedProgress, progress, durationMs]);

  const animatedStyle = useMemo(() => {
    const keyframes = [from, to].map((keyframe) => ({ ...IDENTITY_KEYFRAME, ...keyframe }));
    const interpolateRange = (outputRange: number[] | string[]) =>
      animatedProgress.interpolate({ inputRange: [0, 1], outputRange });
    const interpolateField = (field: keyof Keyframe) =>
      interpolateRange(keyframes.map((keyframe) => keyframe[field]));
    return {
      opacity: interpolateField('opacity'),
      transform: [
        { translateY: interpolateField('translateY') },
        { rotate: interpolateRange(keyframes.map(({ rotation }) => `${rotation}deg`)) },
        { scaleX: interpolateField('scaleX') },
        { scaleY: interpolateField('scaleY') },
      ],
    };
  }, [animatedProgress, from, to]);

  return <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>;
}
