import { describe, expect, it } from '@jest/globals';

import { brandsOf, FAMILIES, recognise } from '@/computers/catalog';
import { pair } from '@/services/pairing';
import { STAND_INS } from '@/standin/registry';

import { SHORT } from '../../support/perdix';
import { createRig, expectInList } from '../../support/rig';

const NEW_NAME = 'Zeta 9';
const COMMON = ['0000180a-0000-1000-8000-00805f9b34fb', '6e400001-b5a3-f393-e0a9-e50e24dcca9e'];
const OWNERS = FAMILIES.filter(({ ownServices }) => ownServices?.length);

async function scanOf(rig) {
  let scan;
  const stop = rig.link.scan((latest) => (scan = latest));
  await rig.timer.advance(1500);
  stop();
  return scan;
}

describe('recognising a computer', () => {
  it.each(['Suunto Ocean 2604C3003306', 'Suunto Nautic 2604C3003306', 'TC1', 'Predator'])(
    'knows %s, which it cannot read',
    (name) => expect(recognise(name)).toMatchObject({ isSupported: false }),
  );

  it('takes nothing from a service that strangers have too', () => {
    expect(recognise(NEW_NAME, COMMON)).toBeNull();
  });

  it("gives no family a service of its own that another's computers have", () => {
    const claims = Object.entries(STAND_INS).flatMap(([id, specimens]) =>
      specimens
        .flatMap((specimen) => Object.keys(specimen.create().services))
        .map((service) => recognise(NEW_NAME, [service])?.family.id)
        .filter((owner) => owner && owner !== id)
        .map((owner) => `${owner} claims a service of ${id}`),
    );
    expect(claims).toEqual([]);
  });

  it('lets a name that it can read outweigh a service', () => {
    const services = OWNERS.flatMap(({ ownServices }) => ownServices);
    expect(recognise('Perdix 2', services).label).toBe('Shearwater Perdix 2');
  });
});

describe.each(OWNERS)('a $id computer under a new name', (family) => {
  it.each(STAND_INS[family.id])(
    'shows its brand, and the $title is read as itself or refused',
    async ({ create, mtus }) => {
      const computer = create().logDives(1, SHORT);
      const rig = await createRig(computer, { mtu: mtus?.at(-1) });
      const known = await rig.pair();
      await rig.restart();
      await rig.store.devices.remove(known.id);
      const scan = rig.radio.scan.bind(rig.radio);
      const services = [...COMMON, family.ownServices[0]];
      rig.radio.scan = (onSeen) =>
        scan((seen) => onSeen({ ...seen, localName: NEW_NAME, services }));

      const [row] = (await scanOf(rig)).computers;
      expect(row).toMatchObject({ label: brandsOf(family), advertisedName: NEW_NAME });
      const { device, kind } = await pair(rig.context, row).catch((fault) => fault);
      if (!device) return expect(kind).toBe('unsupported-model');
      const readAs = ({ key, modelNumber }) => [
        key,
        family.parse(computer.dives[0], { modelNumber, assumeOffsetMin: () => 0 }),
      ];
      expect(readAs(device)).toEqual(readAs(known));
      rig.device = device;
      await rig.restart();
      await rig.download();
      await expectInList(rig);
    },
  );
});
