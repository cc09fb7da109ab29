import { createHash } from 'node:crypto';

import type { DiveComputerLink } from '@/computers/diveComputerLink';
import type { Address } from '@/models/device';
import type { DownloadMode } from '@/models/download';
import { Fault, toFault } from '@/models/fault';
import type { Context } from '@/services/context';
import { Downloader } from '@/services/download/downloader';
import { pair } from '@/services/pairing';

import { createNodeContext } from '../node/nodeContext';
import { connectSqlite, IN_MEMORY } from '../node/sqlite';
import { VirtualTimer } from '../node/virtualTimer';
import { PeerRadio } from './peerRadio';

const CLOCK_STATUS: Partial<Record<Fault['kind'], number>> = {
  'clock-refused': 3,
  'clock-unsupported': 4,
};

async function withPeer(
  command: string,
  storeFile: string,
  job: (context: Context, timer: VirtualTimer) => Promise<number>,
): Promise<number> {
  const timer = new VirtualTimer();
  const radio = new PeerRadio(command, timer);
  try {
    const context = await createNodeContext({
      connect: () => connectSqlite(storeFile),
      radio,
      timer,
      askPin: () => radio.pinOnScreen(),
    });
    try {
      return await job(context, timer);
    } finally {
      await context.link.disconnect();
      await context.store.close();
    }
  } finally {
    radio.close();
  }
}

function firstInScan(link: DiveComputerLink, timer: VirtualTimer): Promise<Address> {
  let stopScan: () => void;
  let stopWaiting: () => void;
  return new Promise<Address>((resolve, reject) => {
    const unknown = new Fault('unsupported-model', 'The peer has the name of no known computer');
    stopWaiting = timer.after(1000, () => reject(unknown));
    stopScan = link.scan(({ computers, fault }) => {
      if (fault) reject(fault);
      if (computers.length > 0) resolve(computers[0]);
    });
  }).finally(() => {
    stopScan();
    stopWaiting();
  });
}

export function download(command: string, storeFile: string, mode: DownloadMode): Promise<number> {
  return withPeer(command, storeFile, async (context, timer) => {
    const { store } = context;
    const idsBefore = new Set((await store.dives.list()).map(({ id }) => id));
    try {
      const { device } = await pair(context, await firstInScan(context.link, timer));
      const session = await new Downloader(context).download({ deviceId: device.id, mode });
      if (session.error) throw session.error;
      const listed = await store.dives.list();
      const dives = [];
      for (const { id, startTime } of listed.filter((dive) => !idsBefore.has(dive.id))) {
        const record = await store.records.get({ kind: 'dive', id });
        if (!record) throw new Error(`The raw record of ${startTime} is damaged`);
        const { bytes, origin } = record;
        const sha256 = createHash('sha256').update(bytes).digest('hex');
        dives.push({ fingerprint: origin.fingerprint, startTime, sha256 });
      }
      const { skippedCount, unreadableCount, goneCount, owedCount } = session;
      const counts = { skippedCount, unreadableCount, goneCount, owedCount };
      const { modelNumber: model, serial } = device;
      const totals = { storedCount: listed.length, sleepMs: timer.pausedMs };
      console.log(JSON.stringify({ model, serial, ...counts, ...totals, dives }));
      return 0;
    } catch (error) {
      const { kind, message } = toFault(error);
      const totals = { storedCount: (await store.dives.list()).length, sleepMs: timer.pausedMs };
      console.error(context.link.connectionLog());
      console.log(JSON.stringify({ error: `${kind}: ${message}`, ...totals }));
      return 1;
    }
  });
}

export function setClock(command: string): Promise<number> {
  return withPeer(command, IN_MEMORY, async ({ link }, timer) => {
    try {
      await link.writeClock(await firstInScan(link, timer));
      console.log('The clock is set');
      return 0;
    } catch (error) {
      const { kind, message } = toFault(error);
      console.log(`${kind}: ${message}`);
      return CLOCK_STATUS[kind] ?? 1;
    }
  });
}
