import { BOUNDS, isWithin } from '@/models/bounds';
import { UNKNOWN_GAS } from '@/models/sample';

const isGiven = (value) =>
  Array.isArray(value) ? value.length > 0 : value !== null && value !== undefined;

/** By our field: whether a fixture that lacks it by name still accounts for it. */
const ACCOUNTED_FOR = {
  number: () => true,
  durationIsWholeMinutes: () => true,
  isStartTimeGuessed: (_dive, value) => !value,
  mode: (_dive, value) => value === 'unknown',
  salinity: (dive) => 'water' in dive || 'densityKgM3' in dive,
  'tanks.index': () => true,
  'tanks.role': (tank) => 'usage' in tank,
  'samples.cellsBar': (sample) => 'cells' in sample,
  'samples.ppo2Bar': (sample) => 'cells' in sample,
  'samples.ceilingM': (sample) => sample.stopKind === 'deco',
  'samples.modeChange': (_sample, _value, dive) => ['ccr', 'scr'].includes(dive.mode),
};

/** The names of the fields, such as `samples.ceilingM`, that a parser gave and its fixture lacks. */
export function inventedFields(recorded, expected) {
  const found = new Set<string>();
  function compare(prefix, ours, theirs = {}) {
    for (const [name, value] of Object.entries(ours)) {
      const field = prefix + name;
      if (!isGiven(value) || name in theirs) continue;
      if (!ACCOUNTED_FOR[field]?.(theirs, value, expected)) found.add(field);
    }
  }
  const { tanks = [], ...dive } = recorded;
  compare('', dive, expected);
  dive.samples.forEach((sample, at) => compare('samples.', sample, expected.samples?.[at]));
  for (const tank of tanks) {
    const same = expected.tanks?.find(({ index }, at) => (index ?? at) === tank.index);
    compare('tanks.', tank, same);
  }
  return [...found];
}

const BOUNDS_BY_FIELD = {
  ...BOUNDS,
  tSec: BOUNDS.timeSec,
  durationSec: BOUNDS.timeSec,
  rawDurationSec: BOUNDS.timeSec,
  stopTimeSec: BOUNDS.timeSec,
  ttsSec: BOUNDS.timeSec,
  maxDepthM: BOUNDS.diveDepthM,
  avgDepthM: BOUNDS.diveDepthM,
  ceilingM: BOUNDS.diveDepthM,
  stopDepthM: BOUNDS.diveDepthM,
  minTempC: BOUNDS.tempC,
  maxTempC: BOUNDS.tempC,
  surfaceTempC: BOUNDS.tempC,
  gfLow: BOUNDS.gradientFactor,
  gfHigh: BOUNDS.gradientFactor,
  cellsBar: BOUNDS.ppo2Bar,
  bar: BOUNDS.tankBar,
  startBar: BOUNDS.tankBar,
  endBar: BOUNDS.tankBar,
};

/** Whatever cannot be true in a decoded dive, as `field value`. */
export function impossibleValues(dive) {
  const found: string[] = [];
  const gasBounds = [UNKNOWN_GAS, dive.gases.length - 1];
  function visit(value, field) {
    if (typeof value === 'number') {
      const bounds = field === 'gasIndex' ? gasBounds : BOUNDS_BY_FIELD[field];
      if (!(bounds ? isWithin(value, bounds) : Number.isFinite(value))) {
        found.push(`${field} ${value}`);
      }
    } else if (Array.isArray(value)) for (const item of value) visit(item, field);
    else if (value && typeof value === 'object') for (const name in value) visit(value[name], name);
  }
  visit(dive, '');
  if (dive.gases.some((gas) => gas.o2Pct + gas.hePct > 100)) found.push('a gas over 100 %');
  if (dive.samples.some(({ tSec }, at) => tSec < dive.samples[at - 1]?.tSec)) {
    found.push('time going back');
  }
  if (Number.isNaN(Date.parse(dive.startTime))) found.push(`startTime ${dive.startTime}`);
  return found;
}
