import { REPLY_FAULTS, nullOn } from '@/wire/retry';

import type { Driver, DriverContext } from '../family';
import { Channel } from './channel';
import { readClockDrift, setClock } from './clock';
import { DiveIndex } from './diveIndex';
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
      let reader: DiveReader | undefined;
      for (
        let number = 0, slots;
        visitor.wantsOlder() && (slots = await index.page(number));
        number++
      ) {
        for (const slot of slots) {
          visitor.show({
            ...slot,
            size: slot.durationSec,
            async read(report) {
              await refreshFirmware();
              reader ??= new DiveReader(channel, await readBaseAddress(channel));
              return reader.read(slot, report);
            },
          });
        }
      }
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
