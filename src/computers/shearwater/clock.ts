import { Fault } from '@/models/fault';
import { nullOn, REPLY_FAULTS_OR_REFUSAL } from '@/wire/retry';
import { phoneTime } from '@/wire/timer';

import { asClockWrite } from '../clockWrite';
import type { ClockOutcome } from '../family';
import type { Channel } from './channel';
import { TERIC } from './models';

const LOCAL_TIME = 0x9030;
const UTC_TIME = 0x9031;
const ZONE_MINUTES = 0x9032;
const SUMMER_HOURS = 0x9033;
const READ_TIMEOUT_MS = 1500;
const START_OF_2011_SEC = 1_293_840_000;
const TICK_MS = 1000;

export function setClock(channel: Channel, modelNumber: number): Promise<ClockOutcome> {
  return asClockWrite(
    channel.lockstep.run(async () => {
      const now = phoneTime(channel.wire.timer);
      if (modelNumber !== TERIC) return channel.write(LOCAL_TIME, now.localSec);
      await channel.write(UTC_TIME, now.utcSec);
      await channel.write(ZONE_MINUTES, now.offsetMin);
      // The zone already includes summer time.
      await channel.write(SUMMER_HOURS, 0);
    }),
  );
}

/** No computer is known to allow this read, so only a value that ticks is believed. */
export function readClockDrift(channel: Channel, modelNumber: number): Promise<number | null> {
  return nullOn(REPLY_FAULTS_OR_REFUSAL, measureDrift(channel, modelNumber));
}

async function measureDrift(channel: Channel, modelNumber: number): Promise<number | null> {
  const { wire } = channel;
  const isTeric = modelNumber === TERIC;
  const read = async (identifier: number): Promise<number> => {
    const value = await channel.read(identifier, { tries: 1, timeoutMs: READ_TIMEOUT_MS });
    if (value.length !== 4) throw new Fault('bad-reply', 'The value is no clock');
    return identifier === ZONE_MINUTES ? value.s32be(0) : value.u32be(0);
  };
  const clock = isTeric ? UTC_TIME : LOCAL_TIME;
  const first = await read(clock);
  const firstAt = wire.timer.now();
  if (first < START_OF_2011_SEC) return null;
  await wire.pause(TICK_MS);
  const second = await read(clock);
  const { localSec } = phoneTime(wire.timer);
  const elapsedSec = (wire.timer.now() - firstAt) / 1000;
  if (second <= first || second - first > elapsedSec + 2) return null;
  const zoneSec = isTeric ? (await read(ZONE_MINUTES)) * 60 + (await read(SUMMER_HOURS)) * 3600 : 0;
  return second + zoneSec - localSec;
}
