import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import type { Token } from '@/hooks/usePalette';

import type { Overlay, Trace } from './traces';

export function colourOf(overlay: Overlay): Token {
  return overlay === 'deco' ? 'dangerInk' : overlay;
}

/** A trace's value in the diver's units. */
export function useTraceText(): (kind: Trace['kind'], value: number) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (kind, value) => {
    switch (kind) {
      case 'temperature':
        return format.measure('temperature', value);
      case 'ndl':
      case 'tts':
        return format.duration(value);
      case 'ppo2':
        return t('units.oxygenPressure', { bar: value.toFixed(2) });
      case 'cns':
        return t('units.percent', { percent: Math.round(value) });
      case 'ceiling':
      case 'stop':
        return format.measure('depth', value);
      case 'tank':
        return format.measure('pressure', value);
    }
  };
}
