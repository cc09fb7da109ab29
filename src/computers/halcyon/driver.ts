import { Fault } from '@/models/fault';
import type { DiveEntry } from '@/models/fingerprint';
import { calendarTimeOf } from '@/models/wallClock';
import { ByteReader } from '@/wire/byteReader';
import { bytesToHex, splitBytes } from '@/wire/bytes';
import { phoneTime } from '@/wire/timer';

import type { Driver, DriverContext } from '../family';
import { choose, takeAll } from '../walk';
import { Channel } from './channel';
import { readDiveFile, readIndexFile } from './files';
import type { Command } from './frames';
import { readFirstStatus, readStatus } from './status';

const SET_CLOCK: Command = { code: 0x07, label: 'set clock' };
const ENTRY = { fileId: 16, fingerprint: 20, size: 32 };

interface Listing extends DiveEntry {
  fileId: number;
}

export async function openDriver({ wire }: DriverContext): Promise<Driver> {
  const channel = await Channel.open(wire);
  const { identity } = await readFirstStatus(channel);

  function localTime(): number[] {
    const { localSec } = phoneTime(wire.timer);
    const { year, month, day, hour, minute, second } = calendarTimeOf(localSec);
    return [year - 2000, month, day, hour, minute, second];
  }

  return {
    identity: () => identity,

    isSameComputer: async () => (await readStatus(channel)).identity.key === identity.key,

    async walk(visitor) {
      const { wanted } = choose(visitor, listDives(await readIndexFile(channel)));
      await takeAll(
        visitor,
        wanted,
        () => 1,
        ({ fileId }, report) => readDiveFile(channel, fileId, report),
      );
    },

    async readStatus() {
      return { batteryVolts: (await readStatus(channel)).batteryVolts, clockDriftSec: null };
    },

    async setClock() {
      const reply = await channel.persist(() => channel.ask(SET_CLOCK, localTime));
      if ('body' in reply) return 'set';
      throw new Fault('clock-refused', `The computer refuses the time, reason ${reply.refusal}`);
    },
  };
}

/** Newest first. The index runs from the oldest, with any remainder at its front. */
function listDives(index: Uint8Array): Listing[] {
  const seen = new Set<string>();
  return splitBytes(index.subarray(index.length % ENTRY.size), ENTRY.size)
    .map((bytes) => {
      const entry = new ByteReader(bytes, 'reply');
      const fileId = entry.u16le(ENTRY.fileId);
      const fingerprint = bytesToHex(entry.slice(ENTRY.fingerprint, 4));
      // Nobody knows whether a dive keeps its file id, so the id only ever breaks a tie.
      const facts = seen.has(fingerprint) ? `file ${fileId}` : '';
      seen.add(fingerprint);
      return { fingerprint, facts, fileId };
    })
    .reverse();
}
