import { Fault } from '@/models/fault';
import { hex, littleEndian } from '@/wire/bytes';
import { phoneTime, type Timer } from '@/wire/timer';

import type { ClockOutcome } from '../family';
import { nearestZone } from '../zoneTable';
import type { Channel } from './channel';
import { EPOCH_SEC } from './layout';

const KEEP_AWAY_ZONE = 0xff;
const WRONG_LENGTH = 0x20;
const WRONG_VALUE = 0x30;

export async function setClock(channel: Channel, timer: Timer): Promise<ClockOutcome> {
  let outcome: ClockOutcome = 'set';

  /** In a zone that the computer lacks, its UTC is shifted so that the wall time comes out right. */
  function timeAndHomeZone(): number[] {
    const { localSec, offsetMin } = phoneTime(timer);
    const zone = nearestZone(offsetMin);
    outcome = zone.offsetMin === offsetMin ? 'set' : 'set-in-nearest-zone';
    return [...littleEndian(localSec - zone.offsetMin * 60 - EPOCH_SEC, 4), zone.row];
  }

  let refusal = await channel.setClock(() => [...timeAndHomeZone(), KEEP_AWAY_ZONE]);
  // Older firmware has no away zone, or cannot leave it alone.
  if (refusal === WRONG_LENGTH || refusal === WRONG_VALUE) {
    refusal = await channel.setClock(timeAndHomeZone);
  }
  if (refusal === null) return outcome;
  throw new Fault('clock-refused', `The computer refuses the time, reason ${hex(refusal)}`);
}
