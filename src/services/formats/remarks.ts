import type { Dive } from '@/models/dive';

import { decimal, HUNDREDTHS } from './decimal';

// These texts are part of the formats, so in English.

export const GUESSED_START = "guessed, because the computer's date was impossible";

/** Such as "Bühlmann ZHL-16C GF 35/75". */
export function decoModelText({ decoModel, gfLow, gfHigh }: Dive): string | null {
  const [low, high] = [decimal(gfLow, HUNDREDTHS), decimal(gfHigh, HUNDREDTHS)];
  const factors =
    low && high ? `GF ${low}/${high}` : low ? `GF low ${low}` : high && `GF high ${high}`;
  return [decoModel, factors].filter(Boolean).join(' ') || null;
}

/** Logbooks count from 1, and take 0 for no number. */
export function numberText({ number }: Dive): string | null {
  return number !== null && Number.isSafeInteger(number) && number >= 1 ? `${number}` : null;
}
