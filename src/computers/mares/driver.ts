import type { Identity } from '@/models/device';
import { Fault, isFault } from '@/models/fault';
import { littleEndian } from '@/wire/bytes';
import { retry } from '@/wire/retry';
import { phoneTime, type Timer } from '@/wire/timer';

import type { ClockOutcome, DiveVisitor, Driver, DriverContext } from '../family';
import { Channel, TRIES } from './channel';
import { FlashLogbook } from './flash/logbook';
import { advertisesAsModern, BRAND, FAMILY, lacksBluetooth, modelCalled } from './models';
import { ObjectLogbook } from './objects/logbook';
import { ObjectReader } from './objects/reader';

const IDENTIFY = { code: 0xc2, label: 'identity' };
const IDENTITY = { size: 140, product: 0x46, productSize: 16, firmware: 0x56, firmwareSize: 8 };
const SET_CLOCK = 0xb0;
const CLOCK_TRIES = 2;

interface Logbook {
  readSerial(): Promise<string>;
  walk(visitor: DiveVisitor): Promise<void>;
}

interface Nameplate {
  name: string;
  firmware: string | null;
  cameInPieces: boolean;
}

/** Nothing remembered is of use: a clip keeps its name and id whichever computer it sits on. */
export async function openDriver({ wire, advertisedName }: DriverContext): Promise<Driver> {
  const channel = await Channel.open(wire);
  const { name, firmware, cameInPieces } = await readNameplate(channel);
  const model = modelCalled(name);
  // Every model since 2023 has differed from the last only in name and number.
  if (!model && (lacksBluetooth(name) || !advertisesAsModern(advertisedName))) {
    throw new Fault('unsupported-model', `The Mares "${name}" is not supported`);
  }
  const variant = model?.variant ?? 'modern';
  channel.hasLargePackets = variant === 'modern';
  const objects = new ObjectLogbook(new ObjectReader(channel, cameInPieces), variant === 'modern');
  const modelNumber = model?.number ?? (await objects.readModelNumber());
  const logbook: Logbook = variant === 'clip' ? new FlashLogbook(channel, modelNumber) : objects;
  const serial = await logbook.readSerial();
  const identity: Identity = {
    key: `${FAMILY}:${modelNumber}:${serial}`,
    family: FAMILY,
    modelNumber,
    brand: BRAND,
    model: model?.product ?? (name || advertisedName),
    serial,
    firmware,
    supportsClockSet: variant !== 'clip',
  };

  return {
    identity: () => identity,
    isSameComputer: async () =>
      (await readNameplate(channel)).name === name && (await logbook.readSerial()) === serial,
    walk: (visitor) => logbook.walk(visitor),
    setClock: () => setClock(channel, wire.timer),
  };
}

async function readNameplate(channel: Channel): Promise<Nameplate> {
  const block = await retry({ tries: TRIES }, () =>
    channel.attempt(async () => {
      const body = await channel.ask(IDENTIFY, IDENTITY.size);
      if (channel.wasReplyCut) await channel.requireSilence();
      return body;
    }),
  );
  return {
    name: block.ascii(IDENTITY.product, IDENTITY.productSize),
    firmware: block.ascii(IDENTITY.firmware, IDENTITY.firmwareSize) || null,
    cameInPieces: channel.wasReplyCut,
  };
}

/** The protocol has no word for a refusal: the computer just leaves the reply unfinished. */
async function setClock(channel: Channel, timer: Timer): Promise<ClockOutcome> {
  const args = (): number[] => littleEndian(phoneTime(timer).localSec, 4);
  try {
    await retry({ tries: CLOCK_TRIES }, () =>
      channel.attempt(() => channel.ask({ code: SET_CLOCK, label: 'set clock', args }, 0)),
    );
    return 'set';
  } catch (error) {
    if (!isFault(error, 'no-answer')) throw error;
    throw new Fault('clock-refused', 'The computer did not confirm the time');
  }
}
