import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DISPLAY_UNITS, inUnit, unitFor, type Quantity } from '@/models/units';
import { useSettings } from '@/stores/settings';

export interface Format {
  /** An SI value in the diver's unit, such as `98.4 ft`. */
  measure(quantity: Quantity, siValue: number): string;
  convert(quantity: Quantity, siValue: number): number;
  symbol(quantity: Quantity): string;
  /** Such as `48 min 12 s`, or `48 min`. */
  duration(seconds: number): string;
}

export function useFormat(): Format {
  const { t } = useTranslation();
  const settings = useSettings();
  return useMemo(() => {
    const symbol: Format['symbol'] = (quantity) => t(`units.${unitFor(quantity, settings)}`);
    return {
      symbol,
      measure: (quantity, value) =>
        `${inUnit(value, unitFor(quantity, settings))} ${symbol(quantity)}`,
      convert: (quantity, value) => DISPLAY_UNITS[unitFor(quantity, settings)].fromSi(value),
      duration(total) {
        const [minutes, seconds] = [Math.floor(total / 60), Math.round(total % 60)];
        if (seconds === 0) return t('units.minutes', { minutes });
        return t(minutes === 0 ? 'units.seconds' : 'units.minutesAndSeconds', { minutes, seconds });
      },
    };
  }, [t, settings]);
}
