import { SimulatedOstc } from '@/standin/ostc/computer';
import { bytesToHex } from '@/wire/bytes';

import { asSortedHex } from '../../support/rig';

export const SHORT = { durationSec: 60 };

export const ostc = (count = 0, options = {}) => new SimulatedOstc(options).logDives(count, SHORT);

const CREDIT_UUIDS = /^0000000[34]-|d704$/;

export const isGrant = ({ direction, uuid }) =>
  direction === 'to-computer' && CREDIT_UUIDS.test(uuid);
export const isWrite = ({ direction, uuid }) =>
  direction === 'to-computer' && !CREDIT_UUIDS.test(uuid);
export const isData = ({ direction, uuid }) => direction === 'to-phone' && !CREDIT_UUIDS.test(uuid);
export const isEchoOf = (command) => (packet) =>
  isData(packet) && bytesToHex(packet.bytes) === command;

/** From now on, the packets that match, in hex. Any mishap that is set up stays. */
export function watch(rig, matches) {
  const packets = [];
  const { interfere } = rig.radio;
  rig.radio.interfere = (packet) => {
    if (matches(packet)) packets.push(bytesToHex(packet.bytes));
    return interfere?.(packet);
  };
  return packets;
}

/** What a test expects of `outcome` after a faultless download. */
export const faultless = (rig, dives = rig.computer.dives) => ({
  records: asSortedHex(dives),
  violations: [],
});

export async function outcome(rig) {
  await rig.download();
  return { records: await rig.storedRecords(), violations: rig.radio.violations };
}
