/** Turns one of our values into UDDF's unit: `value * factor + offset`, rounded to `1 / steps`. */
export interface Unit {
  factor: number;
  offset: number;
  steps: number;
}

function unit(decimals: number, factor = 1, offset = 0): Unit {
  return { factor, offset, steps: 10 ** decimals };
}

export const HUNDREDTHS = unit(2);
export const SAMPLE_METRES = unit(3);
// As fine as a profile keeps them, so that times which differ stay different.
export const SECONDS = unit(4);
export const PASCAL_FROM_BAR = unit(0, 100_000);
export const KELVIN_FROM_CELSIUS = unit(2, 1, 273.15);
export const CUBIC_METRES_FROM_LITRES = unit(6, 0.001);

// From here on JavaScript prints an exponent, as it does below the sixth decimal.
const PLAIN_LIMIT = 1e21;

/** Plain decimal text. Null for what is unknown, or is nothing that a sensor can have measured. */
export function decimal(value: number | null, { factor, offset, steps }: Unit): string | null {
  if (value === null) return null;
  const rounded = Math.round((value * factor + offset) * steps) / steps;
  return rounded < PLAIN_LIMIT && rounded > -PLAIN_LIMIT ? `${rounded}` : null;
}
