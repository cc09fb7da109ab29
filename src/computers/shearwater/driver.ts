import { REPLY_FAULTS, nullOn } from '@/wire/retry';

import type { Driver, DriverContext } from '../family';
import { choose, takeAll } from '../walk';
import { Channel } from './channel';
import { readClockDrift, setClock } from './clock';
import { DiveIndex, type Slot } from './diveIndex';
import { DiveReader } from './diveReader';
import { identify, readBaseAddress, readFirmware, readSerial } from './identify';

const LAST_CLOSE_TIMEOUT_MS = 1000;

export async function openDriver(context: DriverContext): Promise<Driver> {
  const channel = await Channel.open(context.wire);
  const index = new DiveIndex(channel);
  let identity = await identify(channel, context);

  /** A remembered identity has the firmware of the last visit. It is read again at most once. */
  async function refreshFirmware(): Promise<void> {
    if (!context.remembered.includes(identity)) return;
    identity = { ...identity, firmware: await readFirmware(channel) };
  }

  return {
    identity: () => identity,

    isSameComputer: async () => (await readSerial(channel)) === identity.serial,

    async walk(visitor) {
      const wanted: Slot[] = [];
      for (let number = 0, slots; (slots = await index.page(number)); number++) {
        const choice = choose(visitor, slots);
        wanted.push(...choice.wanted);
        if (choice.isStopped) break;
      }
      if (wanted.length === 0) return;
      await refreshFirmware();
      const reader = new DiveReader(channel, await readBaseAddress(channel));
      await takeAll(
        visitor,
        wanted,
        (slot) => slot.durationSec,
        (slot, report) => reader.read(slot, report),
      );
    },

    async readStatus() {
      await refreshFirmware();
      const clockDriftSec = await readClockDrift(channel, identity.modelNumber);
      return { batteryVolts: null, clockDriftSec };
    },

    async setClock() {
      await setClock(channel, identity.modelNumber);
      return 'set';
    },

    async goodbye() {
      if (channel.mayHoldTransfer) {
        await nullOn(REPLY_FAULTS, channel.closeTransfer(LAST_CLOSE_TIMEOUT_MS));
      }
      await channel.leaveBluetoothMode();
    },
  };
}
