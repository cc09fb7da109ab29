import { bytesToHex } from '@/wire/bytes';

import { toComputer } from '../../support/rig';

/** Matches a request in the classic framing by the start of its body, in hex. */
export const isRequest = (start) => (packet) =>
  toComputer(packet) && bytesToHex(packet.bytes.subarray(6)).startsWith(start);

export const isIndexOpen = isRequest('3500');
export const isDiveOpen = isRequest('3510');
export const isBlock = isRequest('36');
export const isClose = isRequest('37');
