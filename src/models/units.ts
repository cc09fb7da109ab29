// Exact factors, for parsers whose records are imperial.
export const METRES_PER_FOOT = 0.3048;
export const BAR_PER_PSI = 0.0689475729;

export function celsiusFromFahrenheit(fahrenheit: number): number {
  return (fahrenheit - 32) / 1.8;
}
