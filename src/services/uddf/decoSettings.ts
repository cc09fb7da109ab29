import type { Dive } from '@/models/dive';

import { decimal, HUNDREDTHS } from '../formats/decimal';
import { decoModelText } from '../formats/remarks';
import { element, link } from './elements';
import { diveKey } from './ids';

export function densityText({ densityKgM3 }: Dive): string | null {
  return decimal(densityKgM3, HUNDREDTHS);
}

export function hasDecoSettings(dive: Dive): boolean {
  return densityText(dive) !== null || decoModelText(dive) !== null;
}

/**
 * A dive's line under `calculateprofile`. The model is text, because UDDF's own `decomodel` demands
 * tissue constants that no log holds.
 */
export function decoSettingsLine(dive: Dive): string {
  const key = diveKey(dive);
  const settings =
    element('density', densityText(dive)) + element('decomodel', decoModelText(dive));
  return `<profile id="profile-${key}">${link(`dive-${key}`)}${settings}</profile>`;
}
