import type { Timer } from '@/wire/timer';

import { familyById, recognise, recogniseAs, type Recognition } from '../catalog';
import type { NearbyComputer, OtherDevice, ReachedComputer, Scan } from '../diveComputerLink';
import type { Sighting } from './scanner';

const SILENT_ROW_MS = 10_000;

interface Heard extends Sighting, OtherDevice {
  name: string;
  match: Recognition | null;
  seenAt: number;
}

function toComputer({ bleId, name, rssi }: Heard, match: Recognition): NearbyComputer {
  const { family, label, isSupported } = match;
  return { bleId, advertisedName: name, family: family.id, label, isSupported, rssi };
}

/** The named devices in range, by id and in the order found. */
export class NearbyList {
  /** When a supported computer was last heard, or else the scan began. */
  lastFindAt = 0;
  private readonly timer: Timer;
  private readonly heard = new Map<string, Heard>();

  constructor(timer: Timer) {
    this.timer = timer;
  }

  /** Gives whether that is news of a dive computer. Other news can wait for the next refresh. */
  hear({ name, ...sighting }: Sighting): boolean {
    if (!name) return false;
    const before = this.heard.get(sighting.bleId);
    // A busy place sends hundreds of packets a second, nearly all of them repeats.
    const isRepeat = before?.name === name && before.services.length === sighting.services.length;
    const match = isRepeat ? before.match : recognise(name, sighting.services);
    this.note({ ...sighting, name, match });
    return !isRepeat && match !== null;
  }

  hold({ bleId, advertisedName: name, family }: ReachedComputer): void {
    const match = recogniseAs(familyById(family), name);
    this.note({ bleId, name, rssi: null, services: [], match });
  }

  /** After a time in which nothing could be heard. */
  renew(): void {
    this.lastFindAt = this.timer.now();
    this.heard.forEach((row) => (row.seenAt = this.lastFindAt));
  }

  dropSilent(): void {
    const since = this.timer.now() - SILENT_ROW_MS;
    this.heard.forEach(({ seenAt }, bleId) => seenAt < since && this.heard.delete(bleId));
  }

  clear(): void {
    this.heard.clear();
  }

  rows(): Pick<Scan, 'computers' | 'others'> {
    const all = [...this.heard.values()];
    return {
      computers: all.flatMap((row) => (row.match ? toComputer(row, row.match) : [])),
      others: all.filter(({ match }) => !match).map(({ name, services }) => ({ name, services })),
    };
  }

  private note(row: Omit<Heard, 'seenAt'>): void {
    const seenAt = this.timer.now();
    this.heard.set(row.bleId, { ...row, seenAt });
    if (row.match?.isSupported) this.lastFindAt = seenAt;
  }
}
