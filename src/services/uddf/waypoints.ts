import type { Profile } from '@/models/profile';
import type { DiveMode } from '@/models/sample';

import { modeColumn, readingsOf, setpointsOf, switchColumn } from './breathingColumns';
import type { Column, NumberColumns } from './columns';
import type { CylinderPlan } from './cylinders';
import { limitsOf, stopColumn, stopsOf } from './decoColumns';
import { eventColumns } from './eventColumns';
import { cellId } from './ids';
import {
  HUNDREDTHS,
  KELVIN_FROM_CELSIUS,
  PASCAL_FROM_BAR,
  SAMPLE_METRES,
  SECONDS,
} from './quantities';
import { mergeRepeatedTimes } from './repeatedTimes';

/** What the waypoints of a whole file share. */
export interface WaypointStyle {
  numbers: NumberColumns;
  alarmsLast: boolean;
}

const OPEN = '        <samples>\n          <waypoint>';
const BETWEEN = '</waypoint>\n          <waypoint>';
const CLOSE = '</waypoint>\n        </samples>\n';

/** A dive's `samples`, a waypoint to a line. */
export function samplesText(
  recorded: Profile,
  mode: DiveMode,
  plan: CylinderPlan,
  style: WaypointStyle,
): string {
  if (recorded.tSec.length === 0) return '';
  const profile = mergeRepeatedTimes(recorded);
  const columns = columnsOf(profile, mode, plan, style).filter((column) => column !== null);
  const { length } = profile.tSec;
  // One array and one join, with a column's parts a row's width apart.
  const width = columns.length + 1;
  const parts = new Array<string>(length * width + 1).fill(BETWEEN);
  columns.forEach((column, place) => {
    for (let at = 0, to = place + 1; at < length; at++, to += width) parts[to] = column[at];
  });
  parts[0] = OPEN;
  parts[length * width] = CLOSE;
  return parts.join('');
}

/** In the order that the schema fixes. Null for an element that the dive never has. */
function columnsOf(
  profile: Profile,
  mode: DiveMode,
  plan: CylinderPlan,
  { numbers, alarmsLast }: WaypointStyle,
): (Column | null)[] {
  const { alarms, markers } = eventColumns(profile);
  const stops = stopsOf(profile);
  const columns = [
    numbers.of('cns', HUNDREDTHS, profile.cnsPct),
    stopColumn(stops),
    numbers.of('calculatedpo2', PASCAL_FROM_BAR, profile.ppo2Bar),
    numbers.of('depth', SAMPLE_METRES, profile.depthM),
    numbers.of('divetime', SECONDS, profile.tSec),
    markers,
    numbers.of('setpo2', PASCAL_FROM_BAR, setpointsOf(profile, mode), 'setby="computer"'),
    switchColumn(profile, plan),
    ...readingsOf(profile, plan).map(({ ref, bar }, slot) =>
      numbers.of('tankpressure', PASCAL_FROM_BAR, bar, `ref="${ref}"`, slot),
    ),
    numbers.of('temperature', KELVIN_FROM_CELSIUS, profile.tempC),
    modeColumn(profile, mode),
    ...profile.cellBar.map((bar, slot) =>
      numbers.of('measuredpo2', PASCAL_FROM_BAR, bar, `ref="${cellId(slot)}"`, slot),
    ),
    numbers.of('nodecotime', SECONDS, limitsOf(profile, mode, stops)),
  ];
  return alarmsLast ? [...columns, alarms] : [alarms, ...columns];
}
