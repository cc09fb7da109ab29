import type { Dive, Salinity } from '@/models/dive';
import type { Profile } from '@/models/profile';
import { dateOf, offsetOf } from '@/models/wallClock';

import type { NumberColumns } from '../formats/columns';
import { decoModelText, GUESSED_START, numberText } from '../formats/remarks';
import { emptyElement, indented, startTag } from '../formats/xml';
import { breathingOf, diveTypeOf } from './breathing';
import { diveIdText, modelText, serialText } from './computer';
import { cylinderLine, planCylinders } from './cylinders';
import { eventLines } from './events';
import { measure, timeText } from './quantities';
import { samplesText } from './samples';

const DENSITIES: Partial<Record<Salinity, number>> = { fresh: 1000, salt: 1030 };
const MOST_CHARTED_CELLS = 3;

/** It has no notes, which a merge would append to the diver's own. */
export function diveText(dive: Dive, profile: Profile, numbers: NumberColumns): string {
  const type = diveTypeOf(dive, profile);
  const breathing = breathingOf(dive, profile, type);
  const { cylinders, positions } = planCylinders(dive, type, breathing);
  const isLoop = type === 'CCR' || type === 'PSCR';
  const { cellBar, ppo2Bar } = profile;
  // Without a cell the chart would show the setpoint in place of the measured ppO2.
  const cells = isLoop && cellBar.length === 0 && ppo2Bar ? [ppo2Bar] : cellBar;

  const start = startTag('dive', {
    number: numberText(dive),
    date: dateOf(dive.startTime),
    time: dive.startTime.slice(11, 19),
    // A dive of no length would be added again by each import.
    duration: timeText(Math.max(1, dive.durationSec)),
  });
  const computer = startTag('divecomputer', {
    model: modelText(dive.source),
    diveid: diveIdText(dive),
    dctype: type,
    no_o2sensors:
      isLoop && cells.length > 0 ? `${Math.min(cells.length, MOST_CHARTED_CELLS)}` : null,
  });
  return [
    `${start}\n`,
    indented(1, [...cylinders.map(cylinderLine), computer]),
    indented(2, [...figureLines(dive), ...extraLines(dive)]),
    indented(2, eventLines(profile, type, breathing, positions)),
    samplesText(dive, profile, cylinders, cells, numbers),
    '  </divecomputer>\n</dive>\n',
  ].join('');
}

function figureLines(dive: Dive): string[] {
  const density = dive.densityKgM3 ?? (dive.salinity && DENSITIES[dive.salinity]);
  const figures = {
    depth: { max: measure(dive.maxDepthM, ' m'), mean: measure(dive.avgDepthM, ' m') },
    temperature: { water: measure(dive.minTempC, ' C'), air: measure(dive.surfaceTempC, ' C') },
    surface: { pressure: measure(dive.surfacePressureBar, ' bar') },
    water: { salinity: measure(density, ' g/l') },
  };
  return Object.entries(figures)
    .filter(([, attributes]) => Object.values(attributes).some(Boolean))
    .map(([name, attributes]) => emptyElement(name, attributes));
}

function extraLines(dive: Dive): string[] {
  const extras = {
    Serial: serialText(dive.source),
    'FW Version': dive.source.firmware,
    'Time offset from UTC [s]': offsetText(dive),
    'Start time': dive.isStartTimeGuessed ? GUESSED_START : null,
    'Dive mode': dive.mode === 'gauge' ? 'gauge' : null,
    'Deco model': decoModelText(dive),
    'Highest temperature': measure(dive.maxTempC, ' C'),
  };
  return Object.entries(extras)
    .filter(([, value]) => value)
    .map(([key, value]) => emptyElement('extradata', { key, value }));
}

/** `+7200` */
function offsetText({ startTime }: Dive): string | null {
  const offset = offsetOf(startTime);
  if (offset === null) return null;
  const [hours, minutes] = offset.slice(1).split(':').map(Number);
  return `${offset[0]}${hours * 3600 + minutes * 60}`;
}
