/** Turns one of our values into a format's unit: `value * factor + offset`, rounded to `1 / steps`. */
export interface Unit {
  factor: number;
  offset: number;
  steps: number;
}

export function unit(decimals: number, factor = 1, offset = 0): Unit {
  return { factor, offset, steps: 10 ** decimals };
}

export const WHOLE = unit(0);
export const HUNDREDTHS = unit(2);
export const THOUSANDTHS = unit(3);

// From here on JavaScript prints an exponent, as it does below the sixth decimal.
const PLAIN_LIMIT = 1e21;

/** Plain decimal text. Null for what is unknown, or is nothing that a sensor can have measured. */
export function decimal(value: number | null, { factor, offset, steps }: Unit): string | null {
  if (value === null) return null;
  const rounded = Math.round((value * factor + offset) * steps) / steps;
  return rounded < PLAIN_LIMIT && rounded > -PLAIN_LIMIT ? `${rounded}` : null;
}
