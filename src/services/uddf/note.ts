import { fullModelName } from '@/models/device';
import type { Dive, DiveSource } from '@/models/dive';
import type { Profile } from '@/models/profile';
import type { DiveMode } from '@/models/sample';
import { peakOf } from '@/models/series';

import { decimal, HUNDREDTHS } from '../formats/decimal';
import { decoModelText, GUESSED_START } from '../formats/remarks';
import { densityText } from './decoSettings';

const MODE_WORDS: Record<DiveMode, string | null> = {
  oc: 'open circuit',
  ccr: 'closed circuit',
  scr: 'semi-closed circuit',
  gauge: 'gauge',
  freedive: 'freedive',
  unknown: null,
};

/** What UDDF has no field for, or importers do not read. It is part of the format, so in English. */
export function noteText(dive: Dive, profile: Profile): string {
  const water = [dive.salinity, withUnit(densityText(dive), 'kg/m³')].filter(Boolean).join(', ');
  const ttsSec = peakOf(profile.ttsSec);
  // Without stops the ceiling is in the waypoints.
  const ceilingM = profile.stopDepthM ? peakOf(profile.ceilingM) : null;
  const facts = [
    ['Computer', computerText(dive.source)],
    ['Start time', dive.isStartTimeGuessed && GUESSED_START],
    ['Mode', MODE_WORDS[dive.mode]],
    ['Deco model', decoModelText(dive)],
    ['Water', water],
    ['Highest temperature', withUnit(decimal(dive.maxTempC, HUNDREDTHS), '°C')],
    [
      'Longest time to surface',
      withUnit(decimal(ttsSec && Math.ceil(ttsSec / 60), HUNDREDTHS), 'min'),
    ],
    ['Deepest ceiling', withUnit(decimal(ceilingM, HUNDREDTHS), 'm')],
  ];
  return facts
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}.`)
    .join(' ');
}

function computerText(source: DiveSource): string {
  const serial = source.serial && `, serial ${source.serial}`;
  return `${fullModelName(source)} (${source.name})${serial}`;
}

function withUnit(number: string | null, unit: string): string | null {
  return number && `${number} ${unit}`;
}
