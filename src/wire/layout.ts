import { Fault } from '@/models/fault';

import type { Characteristic, GattTable, PacketSource, Property, WriteTarget } from './gatt';

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** A driver's pinned service, with its characteristics' UUIDs in any other fields, at any depth. */
export interface Layout {
  service: string;
}

function characteristicsOf(layout: Layout): string[] {
  const text = JSON.stringify(layout, (key, value) => (key === 'service' ? undefined : value));
  return text.match(UUID) ?? [];
}

/** Prefers a layout that is there as pinned, then one under another service, then part of one. */
export function pickLayout<Choice extends Layout>(table: GattTable, choices: Choice[]): Choice {
  const isHeldBy = (service: string, choice: Choice): boolean => {
    const pinned = characteristicsOf(choice);
    return pinned.length > 0 && pinned.every((uuid) => table[service]?.[uuid]);
  };
  const found =
    choices.find((choice) => isHeldBy(choice.service, choice)) ??
    choices.find((choice) => Object.keys(table).some((service) => isHeldBy(service, choice))) ??
    choices.find(({ service }) => service in table);
  if (!found) throw new Fault('service-missing', 'The dive computer service is missing');
  return found;
}

/** Where the computer really has a pinned characteristic. */
export function placed<Pinned extends Characteristic>(table: GattTable, pinned: Pinned): Pinned {
  if (table[pinned.service]?.[pinned.uuid]) return pinned;
  const service = Object.keys(table).find((other) => table[other][pinned.uuid]);
  return service ? { ...pinned, service } : pinned;
}

export function propertiesOf(table: GattTable, pinned: Characteristic): readonly Property[] {
  const { service, uuid } = placed(table, pinned);
  return table[service]?.[uuid] ?? [];
}

/** The pinned kind of write, unless the characteristic takes only the other. */
export function asWritable(table: GattTable, pinned: WriteTarget): WriteTarget {
  const only = onlyOne(propertiesOf(table, pinned), 'write', 'write-without-response');
  return { ...placed(table, pinned), withResponse: only ? only === 'write' : pinned.withResponse };
}

/** The pinned way to receive, unless the characteristic has only the other. */
export function asListenable(table: GattTable, pinned: PacketSource): PacketSource {
  const only = onlyOne(propertiesOf(table, pinned), 'notify', 'indicate');
  return { ...placed(table, pinned), mode: only ?? pinned.mode };
}

function onlyOne<Kind extends Property>(
  properties: readonly Property[],
  ...kinds: Kind[]
): Kind | null {
  const offered = kinds.filter((kind) => properties.includes(kind));
  return offered.length === 1 ? offered[0] : null;
}
