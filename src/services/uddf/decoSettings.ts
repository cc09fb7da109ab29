import type { Dive } from '@/models/dive';

import { diveKey } from './ids';
import { decimal, HUNDREDTHS } from './quantities';
import { element, link } from './xml';

/** As text, because UDDF's own `decomodel` demands tissue constants that no log holds. */
export function decoModelText({ decoModel, gfLow, gfHigh }: Dive): string | null {
  const [low, high] = [decimal(gfLow, HUNDREDTHS), decimal(gfHigh, HUNDREDTHS)];
  const factors =
    low && high ? `GF ${low}/${high}` : low ? `GF low ${low}` : high && `GF high ${high}`;
  return [decoModel, factors].filter(Boolean).join(' ') || null;
}

export function densityText({ densityKgM3 }: Dive): string | null {
  return decimal(densityKgM3, HUNDREDTHS);
}

export function hasDecoSettings(dive: Dive): boolean {
  return densityText(dive) !== null || decoModelText(dive) !== null;
}

/** A dive's line under `calculateprofile`. */
export function decoSettingsLine(dive: Dive): string {
  const key = diveKey(dive);
  const settings =
    element('density', densityText(dive)) + element('decomodel', decoModelText(dive));
  return `<profile id="profile-${key}">${link(`dive-${key}`)}${settings}</profile>`;
}
