import type { Profile } from '@/models/profile';
import type { DiveMode } from '@/models/sample';
import type { Series } from '@/models/series';

import { rowsText, type Column, type NumberColumns } from '../formats/columns';
import { decimal, HUNDREDTHS, THOUSANDTHS, type Unit } from '../formats/decimal';
import { setpointsOf } from '../formats/setpoints';
import { stopsOf } from '../formats/stops';
import { modeColumn, readingsOf, switchColumn } from './breathingColumns';
import type { CylinderPlan } from './cylinders';
import { limitsOf, stopColumn } from './decoColumns';
import { eventColumns } from './eventColumns';
import { cellId } from './ids';
import { KELVIN_FROM_CELSIUS, PASCAL_FROM_BAR, SECONDS } from './quantities';
import { mergeRepeatedTimes } from './repeatedTimes';

/** A dive's `samples`, a waypoint to a line. */
export function samplesText(
  recorded: Profile,
  mode: DiveMode,
  plan: CylinderPlan,
  numbers: NumberColumns,
): string {
  if (recorded.tSec.length === 0) return '';
  const columns = columnsOf(mergeRepeatedTimes(recorded), mode, plan, numbers);
  const waypoints = rowsText(columns, '          <waypoint>', '</waypoint>\n');
  return `        <samples>\n${waypoints}        </samples>\n`;
}

/** In the order that the schema fixes. */
function columnsOf(
  profile: Profile,
  mode: DiveMode,
  plan: CylinderPlan,
  numbers: NumberColumns,
): (Column | null)[] {
  function column(
    name: string,
    unit: Unit,
    series?: Series,
    attribute = '',
    slot = 0,
  ): Column | null {
    return numbers.of(`${name}${slot}`, series, {
      open: attribute ? `<${name} ${attribute}>` : `<${name}>`,
      digits: (value) => decimal(value, unit),
      close: `</${name}>`,
    });
  }
  const stops = stopsOf(profile);
  const { alarms, markers } = eventColumns(profile, stops);
  return [
    alarms,
    column('cns', HUNDREDTHS, profile.cnsPct),
    stopColumn(stops),
    column('calculatedpo2', PASCAL_FROM_BAR, profile.ppo2Bar),
    column('depth', THOUSANDTHS, profile.depthM),
    column('divetime', SECONDS, profile.tSec),
    markers,
    column('setpo2', PASCAL_FROM_BAR, setpointsOf(profile, mode), 'setby="computer"'),
    switchColumn(profile, plan),
    ...readingsOf(profile, plan).map(({ ref, bar }, slot) =>
      column('tankpressure', PASCAL_FROM_BAR, bar, `ref="${ref}"`, slot),
    ),
    column('temperature', KELVIN_FROM_CELSIUS, profile.tempC),
    modeColumn(profile, mode),
    ...profile.cellBar.map((bar, slot) =>
      column('measuredpo2', PASCAL_FROM_BAR, bar, `ref="${cellId(slot)}"`, slot),
    ),
    column('nodecotime', SECONDS, limitsOf(profile, mode, stops)),
  ];
}
