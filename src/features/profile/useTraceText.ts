import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import type { Quantity } from '@/models/units';

import type { Trace } from './traces';

/** A trace's value in the diver's units, or a range of them, such as `19.0 – 27.0 °C`. */
export function useTraceText(): (kind: Trace['kind'], ...values: number[]) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (kind, ...values) => {
    const each = (digits: (value: number) => string | number): string =>
      [...new Set(values.map(digits))].join(' – ');
    const measure = (quantity: Quantity): string =>
      `${each((value) => format.digits(quantity, value))} ${format.symbol(quantity)}`;
    switch (kind) {
      case 'temperature':
        return measure('temperature');
      // In whole minutes, each rounded to the safe side, as a computer shows them.
      case 'ndl':
        return t('units.minutes', { minutes: each((sec) => Math.floor(sec / 60)) });
      case 'tts':
        return t('units.minutes', { minutes: each((sec) => Math.ceil(sec / 60)) });
      case 'ppo2':
        return t('units.oxygenPressure', { bar: each((bar) => bar.toFixed(2)) });
      case 'cns':
        return t('units.percent', { percent: each(Math.round) });
      case 'ceiling':
      case 'stop':
        return measure('depth');
      case 'tank':
        return measure('pressure');
    }
  };
}
