import type { Dive } from '@/models/dive';
import type { Profile } from '@/models/profile';
import type { Series } from '@/models/series';

import { rowsText, type Column, type NumberColumns, type Spelling } from '../formats/columns';
import { decimal, WHOLE } from '../formats/decimal';
import { setpointsOf } from '../formats/setpoints';
import type { UsedCylinder } from './cylinders';
import { decoSeriesOf } from './decoSeries';
import { digits, minutesAndSeconds } from './quantities';

type Kind = Omit<Spelling, 'open'>;

const MOST_CELLS = 6;
// `pressure5` is not read, but the sixth curve arrives this way if it comes ahead of the others.
const SIXTH_PRESSURE = 'sensor="5" pressure';

const unlessZero = (value: number): string | null => (value > 0 ? digits(value) : null);

const TIME: Kind = { digits: minutesAndSeconds, close: ' min"' };
// Subsurface takes a depth under 0, and a pressure of 0, for a missing one.
const DEPTH: Kind = { digits: (metres) => digits(Math.max(0, metres)), close: ' m"' };
const PRESSURE: Kind = { digits: unlessZero, close: ' bar"' };
// Every other value lasts until it is given again.
const DURATION: Kind = { ...TIME, onlyChanges: true };
const STOP_DEPTH: Kind = { ...DEPTH, onlyChanges: true };
const CELL: Kind = { ...PRESSURE, onlyChanges: true };
const OXYGEN: Kind = { digits, close: ' bar"', onlyChanges: true };
const TEMPERATURE: Kind = { digits, close: ' C"', onlyChanges: true };
const PERCENT: Kind = { digits: (pct) => decimal(pct, WHOLE), close: '%"', onlyChanges: true };
const FLAG: Kind = { digits, close: '"', onlyChanges: true };

/**
 * Every sample is kept, though whole seconds make times repeat: without its surface samples a
 * freedive's rests would count as dive time.
 */
export function samplesText(
  { mode }: Dive,
  profile: Profile,
  cylinders: UsedCylinder[],
  cells: Series[],
  numbers: NumberColumns,
): string {
  const column = (name: string, kind: Kind, series: Series | undefined): Column | null =>
    numbers.of(name, series, { open: ` ${name}="`, ...kind });
  const curves = cylinders.map(({ tank }) => (tank ? profile.tankBar[tank.index] : undefined));
  const deco = decoSeriesOf(profile, mode);
  const columns = [
    column('time', TIME, profile.tSec),
    column('depth', DEPTH, profile.depthM),
    column(SIXTH_PRESSURE, PRESSURE, curves[5]),
    ...curves.slice(0, 5).map((bar, at) => column(`pressure${at}`, PRESSURE, bar)),
    column('temp', TEMPERATURE, profile.tempC),
    column('cns', PERCENT, profile.cnsPct),
    column('in_deco', FLAG, deco.inDeco),
    column('stopdepth', STOP_DEPTH, deco.stopDepthM),
    column('stoptime', DURATION, deco.stopTimeSec),
    column('ndl', DURATION, deco.ndlSec),
    column('tts', DURATION, deco.ttsSec),
    // The setpoint, despite its name.
    column('po2', OXYGEN, setpointsOf(profile, mode)),
    ...cells.slice(0, MOST_CELLS).map((bar, at) => column(`sensor${at + 1}`, CELL, bar)),
    column('dc_supplied_ppo2', OXYGEN, profile.ppo2Bar),
  ];
  return rowsText(columns, '    <sample', '/>\n');
}
