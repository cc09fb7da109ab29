import { fullModelName } from '@/models/device';
import { gasName, type DiveSource } from '@/models/dive';

import type { LogGenerator } from '../formats/logJob';
import { indented } from '../formats/xml';
import type { Mix } from './cylinders';
import { container, element } from './elements';
import { cellId, gaslessTankId } from './ids';
import type { Inventory } from './inventory';

/** All that comes before the dives, inside the root. */
export function headText(generator: LogGenerator, inventory: Inventory): string {
  const owner = [
    '<personal><firstname/><lastname/></personal>',
    ...container('equipment', equipmentLines(inventory)),
  ];
  return indented(1, [
    ...container('generator', [
      element('name', generator.name),
      element('type', 'converter'),
      element('version', generator.version),
      element('datetime', generator.createdAt),
    ]),
    ...container('diver', container('owner', owner, 'owner')),
    ...container('gasdefinitions', [...inventory.mixes.values()].map(mixLine)),
  ]);
}

function equipmentLines({ computers, cellCount, gaslessTankCount }: Inventory): string[] {
  const cells = Array.from(
    { length: cellCount },
    (_, at) => `<o2sensor id="${cellId(at)}"><name>Cell ${at + 1}</name></o2sensor>`,
  );
  const tanks = Array.from(
    { length: gaslessTankCount },
    (_, at) => `<tank id="${gaslessTankId(at)}"><name>Tank ${at + 1}</name></tank>`,
  );
  return [
    ...[...computers.values()].flatMap(({ idKey, source }) => computerLines(idKey, source)),
    ...(cellCount > 0
      ? container('rebreather', ['<name>Rebreather</name>', ...cells], 'rebreather')
      : []),
    ...tanks,
  ];
}

function computerLines(idKey: string, source: DiveSource): string[] {
  const { name, brand, serial, firmware } = source;
  const details = [
    element('name', name),
    `<manufacturer id="maker-${idKey}">${element('name', brand)}</manufacturer>`,
    element('model', fullModelName(source)),
    element('serialnumber', serial || null),
    firmware ? `<notes>${element('para', `Firmware: ${firmware}`)}</notes>` : '',
  ];
  return container('divecomputer', details, `dc-${idKey}`);
}

function mixLine({ id, o2Permille, hePermille }: Mix): string {
  const name = element('name', gasName({ o2Pct: o2Permille / 10, hePct: hePermille / 10 }));
  const n2Permille = 1000 - o2Permille - hePermille;
  const fractions = `<o2>${o2Permille / 1000}</o2><n2>${n2Permille / 1000}</n2><he>${hePermille / 1000}</he>`;
  return `<mix id="${id}">${name}${fractions}</mix>`;
}
