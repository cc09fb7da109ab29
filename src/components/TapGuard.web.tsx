import { useLayoutEffect, useRef, type MouseEvent, type ReactElement } from 'react';
import { View } from 'react-native';

import { GUARD_MS, useTapGuard } from '@/hooks/useTapGuard';

import type { TapGuardProps } from './TapGuard';

let touchedAt = 0;
addEventListener('pointerdown', (event) => (touchedAt = event.timeStamp), { capture: true });

/**
 * A browser presses on `click`, which goes to whatever is under the finger when it lifts. An unseen
 * cover keeps ignored taps from looking pressed, and is what a browser test's click waits out.
 */
export function TapGuard({ scene, className, children }: TapGuardProps): ReactElement {
  const isTooSoon = useTapGuard(scene);
  const cover = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const timing = { duration: GUARD_MS, fill: 'backwards' } as const;
    const covering = cover.current?.animate({ visibility: ['visible', 'visible'] }, timing);
    // Or it would count from the start of the frame, and after a slow one end before the guard.
    if (covering) covering.startTime = performance.now();
  }, [scene]);

  function dropIfTooSoon(click: MouseEvent): void {
    const isFromKeyboard = click.detail === 0;
    if (isFromKeyboard || !isTooSoon(touchedAt)) return;
    click.stopPropagation();
    click.preventDefault();
  }

  return (
    <div style={{ display: 'contents' }} onClickCapture={dropIfTooSoon}>
      <View className={className}>
        {children}
        <div
          ref={cover}
          data-testid="tap-guard"
          // Or a field that has just taken the focus would lose it.
          onMouseDown={(press) => press.preventDefault()}
          style={{ position: 'absolute', inset: 0, visibility: 'hidden' }}
        />
      </View>
    </div>
  );
}
