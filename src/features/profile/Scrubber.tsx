import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePalette } from '@/hooks/usePalette';

import { PLOT } from './ProfilePlot';

const SLOP = 8;
const LONGEST_TAP_MS = 10_000;

interface Props {
  width: number;
  /** From 0 at the start of the dive to 1 at its last sample. */
  onScrub(fraction: number): void;
  children: ReactNode;
}

/** The cursor follows the finger on the UI thread. An upright drag only scrolls the page. */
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
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(follow)
    .onUpdate(follow);
  const tap = Gesture.Tap().maxDistance(SLOP).maxDuration(LONGEST_TAP_MS).onStart(follow);
  // It is laid out in the middle, which is the same place on a phone that mirrors its layouts.
  const middle = width / 2;
  const cursor = useAnimatedStyle(() => ({
    opacity: fraction.get() < 0 ? 0 : 0.7,
    transform: [{ translateX: left + fraction.get() * span - middle }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View collapsable={false}>
        {children}
        <Animated.View
          testID="cursor"
          style={[
            {
              position: 'absolute',
              left: middle - 0.5,
              top,
              bottom,
              width: 1,
              backgroundColor: ink,
            },
            cursor,
          ]}
        />
      </View>
    </GestureDetector>
  );
}
