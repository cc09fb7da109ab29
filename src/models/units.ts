import type { Settings } from './settings';

// For parsers whose records are imperial.
export const METRES_PER_FOOT = 0.3048;
export const BAR_PER_PSI = 0.0689475729;
export const LITRES_PER_CUBIC_FOOT = 28.3168;

export function celsiusFromFahrenheit(fahrenheit: number): number {
  return (fahrenheit - 32) / 1.8;
}

const BAR_PER_ATMOSPHERE = 1.01325;

/** What a diver means by a tank's cubic feet: the gas that it holds at its working pressure. */
export function cubicFeetHeld(volumeL: number, workingBar: number): number {
  return (volumeL * workingBar) / BAR_PER_ATMOSPHERE / LITRES_PER_CUBIC_FOOT;
}

export type Quantity = 'depth' | 'temperature' | 'pressure' | 'volume';

interface DisplayUnit {
  fromSi(value: number): number;
  decimals: number;
}

export const DISPLAY_UNITS = {
  m: { fromSi: (metres) => metres, decimals: 1 },
  ft: { fromSi: (metres) => metres * 3.28084, decimals: 1 },
  C: { fromSi: (celsius) => celsius, decimals: 1 },
  F: { fromSi: (celsius) => celsius * 1.8 + 32, decimals: 1 },
  bar: { fromSi: (bar) => bar, decimals: 0 },
  psi: { fromSi: (bar) => bar * 14.5038, decimals: 0 },
  L: { fromSi: (litres) => litres, decimals: 1 },
  cuft: { fromSi: (litres) => litres / LITRES_PER_CUBIC_FOOT, decimals: 2 },
} satisfies Record<string, DisplayUnit>;

export type UnitName = keyof typeof DISPLAY_UNITS;

export const UNIT_CHOICES = {
  depth: { setting: 'depthUnit', metric: 'm', imperial: 'ft' },
  temperature: { setting: 'tempUnit', metric: 'C', imperial: 'F' },
  pressure: { setting: 'pressureUnit', metric: 'bar', imperial: 'psi' },
  volume: { setting: 'volumeUnit', metric: 'L', imperial: 'cuft' },
} as const;

export function unitFor(quantity: Quantity, settings: Settings): UnitName {
  const choices = UNIT_CHOICES[quantity];
  return settings[choices.setting] ?? choices[settings.unitSystem];
}

/** The number alone, such as `98.4`. */
export function inUnit(siValue: number, unit: UnitName): string {
  const { fromSi, decimals } = DISPLAY_UNITS[unit];
  // The second rounding turns -0.0 into 0.0.
  return Number(fromSi(siValue).toFixed(decimals)).toFixed(decimals);
}
