import { jest } from '@jest/globals';

import { shearwater } from '@/computers/shearwater';
import { walkByPosition } from '@/computers/walkByPosition';
import { Fault } from '@/models/fault';
import { wallClock } from '@/models/wallClock';
import { scriptDive } from '@/standin/diveScript';

import { changeDriver, rigWith, SHORT } from './perdix';

/**
 * The rig around a log whose dives go by number and fail on demand, for the rules of the download
 * itself. Only the walk is scripted. `entryReads` and `transfers` are those of the last download.
 */
export async function numberedLog(count, { hasWholeIndex = false, ...traits } = {} as any) {
  shearwater.hasWeakIdentity ??= false;
  for (const [name, value] of Object.entries(traits)) jest.replaceProperty(shearwater, name, value);
  changeDriver((_driver, { wire }) => ({ walk: (visitor) => walk(log, wire, visitor) }));
  const rig = await rigWith();
  const { download } = rig;
  const log = Object.assign(rig, {
    hasWholeIndex,
    /** Those on the computer, oldest first. */
    numbers: [],
    /** By number, the fault that each of its transfers meets. */
    failing: new Map(),
    fingerprints: new Map(),
    damagedEntries: new Set(),
    visibleCount: Infinity,
    transferMs: 0,
    dive(more, changes = {}) {
      for (let added = 0; added < more; added++) {
        rig.goDiving(1, { ...SHORT, ...changes });
        log.numbers.push(rig.computer.dives.length);
      }
    },
    erase: (number) => log.numbers.splice(log.numbers.indexOf(number), 1),
    listed: async () => (await rig.store.dives.list()).map(({ number }) => number),
    download(mode, request) {
      Object.assign(log, { entryReads: [], transfers: [] });
      return download(mode, request);
    },
  });
  log.dive(count);
  return log;
}

async function walk(log, wire, visitor) {
  const numbers = [...log.numbers].reverse().slice(0, log.visibleCount);
  if (numbers.length < log.numbers.length) visitor.leaveUnfinished();
  const entryAt = async (position) => {
    const number = numbers[position];
    log.entryReads.push(number);
    if (log.damagedEntries.has(number)) return 'dive-damaged';
    return {
      fingerprint: log.fingerprints.get(number) ?? String(number),
      tiebreaker: '',
      startTime: () => wallClock(scriptDive(number).startSec),
      async read() {
        log.transfers.push(number);
        log.onTransfer?.(number);
        await wire.pause(log.transferMs);
        const kind = log.failing.get(number);
        if (kind) throw new Fault(kind, `Dive ${number} fails`);
        return log.computer.dives[number - 1];
      },
    };
  };
  if (!log.hasWholeIndex) return walkByPosition({ count: numbers.length, entryAt }, visitor);
  for (const position of numbers.keys()) visitor.show(await entryAt(position));
}
