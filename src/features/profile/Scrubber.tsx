import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePalette } from '@/hooks/usePalette';

import { PLOT } from './ProfilePlot';

interface Props {
  width: number;
  /** From 0 at the start of the dive to 1 at its last sample. */
  onScrub(fraction: number): void;
  children: ReactNode;
}

/** The cursor follows the finger on the UI thread. An upward drag still scrolls the page. */
export function Scrubber({ width, onScrub, children }: Props): ReactElement {
  const { ink } = usePalette();
  const fraction = useSharedValue(-1);
  const span = width - PLOT.left - PLOT.right;
  const { left, top, bottom } = PLOT;

  const follow = ({ x }: { x: number }): void => {
    'worklet';
    fraction.set(Math.min(1, Math.max(0, (x - left) / span)));
    scheduleOnRN(onScrub, fraction.get());
  };
  const pan = Gesture.Pan()
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onBegin(follow)
    .onUpdate(follow);
  const cursor = useAnimatedStyle(() => ({
    opacity: fraction.get() < 0 ? 0 : 0.7,
    transform: [{ translateX: fraction.get() * span }],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {children}
        <Animated.View
          style={[
            { position: 'absolute', left, top, bottom, width: 1, backgroundColor: ink },
            cursor,
          ]}
        />
      </View>
    </GestureDetector>
  );
}
