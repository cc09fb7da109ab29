import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { cubicFeetHeld, DISPLAY_UNITS, inUnit, unitFor, type Quantity } from '@/models/units';
import { useSettings } from '@/stores/settings';

export interface Format {
  /** An SI value in the diver's unit, such as `98.4 ft`. */
  measure(quantity: Quantity, siValue: number): string;
  /** The same without its symbol. */
  digits(quantity: Quantity, siValue: number): string;
  /** Such as `80 cu ft at 3000 psi`, `12.0 L, rated 232 bar` or `0.42 cu ft water volume`. */
  tankSize(volumeL: number, workingBar: number | null): string;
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
    const digits: Format['digits'] = (quantity, si) => inUnit(si, unitFor(quantity, settings));
    const measure: Format['measure'] = (quantity, si) =>
      `${digits(quantity, si)} ${symbol(quantity)}`;
    return {
      symbol,
      digits,
      measure,
      tankSize(volumeL, workingBar) {
        const volume = measure('volume', volumeL);
        if (!workingBar) return t('detail.waterVolume', { volume });
        const pressure = measure('pressure', workingBar);
        if (unitFor('volume', settings) === 'L')
          return t('detail.ratedVolume', { volume, pressure });
        const held = `${Number(cubicFeetHeld(volumeL, workingBar).toFixed(1))} ${symbol('volume')}`;
        return t('detail.gasHeld', { held, pressure });
      },
      convert: (quantity, value) => DISPLAY_UNITS[unitFor(quantity, settings)].fromSi(value),
      duration(total) {
        const [minutes, seconds] = [Math.floor(Math.round(total) / 60), Math.round(total) % 60];
        if (seconds === 0) return t('units.minutes', { minutes });
        return t(minutes === 0 ? 'units.seconds' : 'units.minutesAndSeconds', { minutes, seconds });
      },
    };
  }, [t, settings]);
}
