import type { Dive } from '@/models/dive';
import type { Profile } from '@/models/profile';

import type { NumberColumns } from '../formats/columns';
import { decimal, HUNDREDTHS } from '../formats/decimal';
import { numberText } from '../formats/remarks';
import { indented } from '../formats/xml';
import { planCylinders, type TankData } from './cylinders';
import { container, element, link } from './elements';
import { diveKey } from './ids';
import { noteText } from './note';
import {
  CUBIC_METRES_FROM_LITRES,
  KELVIN_FROM_CELSIUS,
  PASCAL_FROM_BAR,
  SECONDS,
} from './quantities';
import { samplesText } from './waypoints';

/** One dive, in a repetition group of its own. */
export function diveText(
  dive: Dive,
  profile: Profile,
  computerKey: string,
  numbers: NumberColumns,
): string {
  const key = diveKey(dive);
  const plan = planCylinders(dive);
  return [
    indented(2, [`<repetitiongroup id="group-${key}">`, `  <dive id="dive-${key}">`]),
    indented(4, [...beforeLines(dive, computerKey), ...plan.cylinders.flatMap(tankLines)]),
    samplesText(profile, dive.mode, plan, numbers),
    indented(4, afterLines(dive, profile)),
    indented(2, ['  </dive>', '</repetitiongroup>']),
  ].join('');
}

function beforeLines(dive: Dive, computerKey: string): string[] {
  return container('informationbeforedive', [
    element('divenumber', numberText(dive)),
    element('internaldivenumber', numberText(dive)),
    element('datetime', dive.startTime),
    `<equipmentused>${link(`dc-${computerKey}`)}</equipmentused>`,
    element('surfacepressure', decimal(dive.surfacePressureBar, PASCAL_FROM_BAR)),
  ]);
}

function tankLines({ tank, mix }: TankData): string[] {
  return container('tankdata', [
    mix ? link(mix.id) : '',
    element('tankvolume', decimal(tank?.volumeL || null, CUBIC_METRES_FROM_LITRES)),
    required('tankpressurebegin', decimal(tank && tank.startBar, PASCAL_FROM_BAR)),
    element('tankpressureend', decimal(tank && tank.endBar, PASCAL_FROM_BAR)),
  ]);
}

function afterLines(dive: Dive, profile: Profile): string[] {
  return container('informationafterdive', [
    element('lowesttemperature', decimal(dive.minTempC, KELVIN_FROM_CELSIUS)),
    required('greatestdepth', decimal(dive.maxDepthM, HUNDREDTHS)),
    // Importers read only the first paragraph.
    `<notes>${element('para', noteText(dive, profile))}</notes>`,
    required('diveduration', decimal(dive.durationSec, SECONDS)),
    element('averagedepth', decimal(dive.avgDepthM, HUNDREDTHS)),
  ]);
}

/** For what the schema demands even when it is unknown. */
function required(name: string, number: string | null): string {
  return element(name, number ?? '0');
}
