import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Keyframe } from '@/components/ui/motion/transition';
import { TransitionView } from '@/components/ui/motion/TransitionView';
import { useReducedMotion } from '@/hooks/device/useReducedMotion';

interface EntranceTransitionProps {
  from: Partial<Keyframe>;
  durationMs: number;
  children: ReactNode;
}

/** A layer that centres `children` in its parent, and animates them in after its first layout. */
export function EntranceTransition({ from, durationMs, children }: EntranceTransitionProps) {
  const isMotionReduced = useReducedMotion();
  const [hasLayout, setHasLayout] = useState(false);
  const content = (
    <View className="flex-1 items-center justify-center" onLayout={() => setHasLayout(true)}>
      {children}
    </View>
  );
  if (isMotionReduced) return <View style={StyleSheet.absoluteFill}>{content}</View>;
  return (
    <TransitionView progress={hasLayout ? 1 : 0} from={from} durationMs={durationMs}>
      {content}
    </TransitionView>
  );
}
