import { Fault, readsCleanly } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { asciiBytes } from '@/wire/bytes';
import { crc16Xmodem } from '@/wire/checksums';

import { headerSize, isSession, VERSION_SIZE } from './header';

/** A block is its tag, a payload, the payload's checksum and the tag again. */
const TAG_SIZE = 4;
const CHECKSUM_SIZE = 2;

const tag = (letters: string): number => new ByteReader(asciiBytes(letters), 'record').u32le(0);

export const TAG = {
  diveStart: tag('DSTR'),
  sample: tag('DPRS'),
  wideSample: tag('SDPT'),
  tank: tag('AIRS'),
  sessionStart: tag('FSTR'),
  dip: tag('FHDR'),
};

const SCUBA_PAYLOADS = new Map([
  [TAG.diveStart, 48],
  [tag('TISS'), 128],
  [TAG.sample, 24],
  [TAG.wideSample, 68],
  [TAG.tank, 6],
  [tag('DEND'), 152],
]);
const SESSION_PAYLOADS = new Map([
  [TAG.sessionStart, 40],
  [TAG.dip, 12],
  [tag('FEND'), 28],
]);

/** The record from its profile's version bytes on. */
export function findProfile(record: ByteReader): ByteReader {
  const expected = headerSize(record);
  const [payloads, opening] = isSession(record)
    ? [SESSION_PAYLOADS, TAG.sessionStart]
    : [SCUBA_PAYLOADS, TAG.diveStart];
  const firstBlock = expected + VERSION_SIZE;
  if (record.length === firstBlock || payloads.has(record.u32le(firstBlock))) {
    return record.part(expected);
  }
  // Firmware updates have changed the header's size before.
  for (let at = VERSION_SIZE; at + TAG_SIZE <= record.length; at++) {
    if (record.u32le(at) === opening) return record.part(at - VERSION_SIZE);
  }
  throw new Fault('bad-record', 'The record has no profile');
}

/** `isSound` is false for a block whose checksum is wrong. */
type Visit = (tag: number, payloadAt: number, isSound: boolean) => void;

export function forEachScubaBlock(profile: ByteReader, visit: Visit): void {
  forEachBlock(profile, SCUBA_PAYLOADS, true, visit);
}

/** Nobody has confirmed how a session's blocks are summed, so their checksums are not held to. */
export function forEachSessionBlock(profile: ByteReader, visit: Visit): void {
  forEachBlock(profile, SESSION_PAYLOADS, false, visit);
}

function forEachBlock(
  profile: ByteReader,
  payloads: Map<number, number>,
  isSummed: boolean,
  visit: Visit,
): void {
  for (let at = VERSION_SIZE; at < profile.length;) {
    const opening = profile.u32le(at);
    const size = payloads.get(opening);
    if (size === undefined) throw badBlock(at, 'an unknown tag');
    const payloadAt = at + TAG_SIZE;
    const sumAt = payloadAt + size;
    if (profile.u32le(sumAt + CHECKSUM_SIZE) !== opening) throw badBlock(at, 'a wrong closing tag');
    const isSound =
      !isSummed || crc16Xmodem(profile.slice(payloadAt, size)) === profile.u16le(sumAt);
    visit(opening, payloadAt, isSound);
    at = sumAt + CHECKSUM_SIZE + TAG_SIZE;
  }
}

function badBlock(at: number, flaw: string): Fault {
  return new Fault('bad-record', `The profile's block at byte ${at} has ${flaw}`);
}

export function isProfileSound(record: ByteReader): boolean {
  const forEach = isSession(record) ? forEachSessionBlock : forEachScubaBlock;
  let areAllSound = true;
  const note: Visit = (_tag, _at, isSound) => (areAllSound &&= isSound);
  return readsCleanly(() => forEach(findProfile(record), note)) && areAllSound;
}
