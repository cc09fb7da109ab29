import X from 'lucide-react-native/icons/x';
import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/useBackButton';
import { guardTaps } from '@/stores/tapGuard';

import { Captioned } from './Captioned';
import { HeaderButton } from './HeaderButton';
import { Overlay } from './Overlay';
import { SheetToast } from './Toast';

const RISE = 160;
const DRAG_TO_CLOSE = 80;
const MOTION = { duration: 200 };
const UNNOTICED_MS = 150;

interface Props {
  title: string;
  subtitle?: string;
  /** Without it the sheet stays until one of its own buttons ends it. */
  onClose?(): void;
  /** For the back button, if a stray tap must not close the sheet. Left out, it is `onClose`. */
  onBack?(): void;
  /** It covers the screen at once but rises a little later, so that a short job does not flash. */
  mayBeBrief?: boolean;
  children: ReactNode;
}

export function Sheet(props: Props): ReactElement {
  return (
    <Overlay>
      <SheetFrame {...props} />
    </Overlay>
  );
}

function SheetFrame(props: Props): ReactElement {
  const { title, subtitle, onClose, onBack = onClose, mayBeBrief, children } = props;
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const drop = useSharedValue(RISE);
  const motion = useAnimatedStyle(() => ({
    opacity: mayBeBrief && drop.get() === RISE ? 0 : 1,
    transform: [{ translateY: drop.get() }],
  }));
  useEffect(
    () => drop.set(withDelay(mayBeBrief ? UNNOTICED_MS : 0, withTiming(0, MOTION))),
    [drop, mayBeBrief],
  );
  useBackButton(onBack);
  // A new title or height is a new step, with other buttons where the last ones were.
  useLayoutEffect(guardTaps, [title]);

  const drag = Gesture.Pan()
    .enabled(!!onClose)
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > DRAG_TO_CLOSE ? onClose?.() : drop.set(withTiming(0, MOTION)),
    );

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, overflow: 'hidden' }}>
      <Pressable
        aria-hidden
        focusable={false}
        onPress={onClose}
        className="absolute inset-0 bg-scrim"
      />
      <Animated.View style={[{ flexShrink: 1, marginTop: 'auto', paddingTop: top + 12 }, motion]}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onBack}
          onLayout={guardTaps}
          className="shrink rounded-t-sheet border-t border-line bg-page"
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false} className="px-5 pb-1 pt-2.5">
              <View className="h-[5px] w-12 self-center rounded-full bg-line" />
              <View className="mt-2 min-h-11 flex-row items-center gap-3">
                <Captioned
                  look="heading"
                  role="heading"
                  aria-live="polite"
                  caption={subtitle}
                  className="flex-1"
                >
                  {title}
                </Captioned>
                {onClose && <HeaderButton label={t('common.close')} icon={X} onPress={onClose} />}
              </View>
            </View>
          </GestureDetector>
          <SheetToast />
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              gap: 14,
              padding: 20,
              paddingTop: 12,
              paddingBottom: 20 + bottom,
            }}
          >
            {children}
          </ScrollView>
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
