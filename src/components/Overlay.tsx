import { useSegments } from 'expo-router';
import { useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { useScene } from '@/stores/tapGuard';

import { TapGuard } from './TapGuard';

// In the order opened, so the latest is on top.
const useLayers = create<{ layers: ReadonlyMap<string, ReactNode> }>(() => ({ layers: new Map() }));

function changeLayers(change: (layers: Map<string, ReactNode>) => void): void {
  const layers = new Map(useLayers.getState().layers);
  change(layers);
  useLayers.setState({ layers });
}

/**
 * Draws its children over the whole app. It is no native modal: iOS shows only one of those at a
 * time, and drops a share sheet that opens while one is closing.
 */
export function Overlay({ children }: { children: ReactNode }): null {
  const id = useId();
  useLayoutEffect(() => changeLayers((layers) => layers.set(id, children)), [id, children]);
  useLayoutEffect(() => () => changeLayers((layers) => layers.delete(id)), [id]);
  return null;
}

export function useHasOverlay(): boolean {
  return useLayers(({ layers }) => layers.size > 0);
}

/** Holds the app and its overlays. A screen reader reaches only what is on top. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const layers = [...useLayers((state) => state.layers)];
  const scene = [useScene((state) => state.scene), useSegments()[0], ...layers.map(([id]) => id)];
  // A phone flattens a plain View, so that hiding one from screen readers would re-parent all in it.
  return (
    <TapGuard scene={scene.join()} className="flex-1">
      <View collapsable={false} className="flex-1" aria-hidden={layers.length > 0}>
        {children}
      </View>
      {layers.map(([id, layer], position) => (
        <View
          key={id}
          collapsable={false}
          className="absolute inset-0"
          aria-hidden={position < layers.length - 1}
        >
          {layer}
        </View>
      ))}
    </TapGuard>
  );
}
