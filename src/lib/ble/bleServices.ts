import type { BleManager, Characteristic } from 'react-native-ble-plx';

import type { GattTable, Property } from '@/wire/gatt';

const FLAGS: [Property, keyof Characteristic][] = [
  ['read', 'isReadable'],
  ['write', 'isWritableWithResponse'],
  ['write-without-response', 'isWritableWithoutResponse'],
  ['notify', 'isNotifiable'],
  ['indicate', 'isIndicatable'],
];

/** After discovery the library answers from memory, so this costs nothing on the air. */
export async function listServices(manager: BleManager, bleId: string): Promise<GattTable> {
  const table: GattTable = {};
  for (const service of await manager.servicesForDevice(bleId)) {
    const held = (table[service.uuid] ??= {});
    for (const found of await manager.characteristicsForDevice(bleId, service.uuid)) {
      held[found.uuid] = FLAGS.filter(([, flag]) => found[flag]).map(([property]) => property);
    }
  }
  return table;
}
