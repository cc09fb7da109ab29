import type { RecordedGas } from '@/models/dive';
import { Fault } from '@/models/fault';
import { newSample, type Sample } from '@/models/sample';
import { METRES_PER_FOOT } from '@/models/units';
import type { ByteReader } from '@/wire/byteReader';

import type { Profile } from './sampleStream';

export const AIR_O2_PCT = 21;
const NO_TRANSMITTER = 10_000;
const FREEDIVE_SAMPLE_SIZE = 4;
const DEPTH_TOLERANCE_M = 1;

export function splitRecord(
  record: ByteReader,
  headSize: number,
  footSize: number,
): { body: ByteReader; foot: ByteReader } {
  const bodySize = record.length - headSize - footSize;
  if (bodySize < 0) {
    throw new Fault('bad-record', `The record is cut short: it has only ${record.length} bytes`);
  }
  return { body: record.part(headSize, bodySize), foot: record.part(headSize + bodySize) };
}

export function hasTransmitter(record: ByteReader, pressureMarkAt: number | undefined): boolean {
  return pressureMarkAt !== undefined && record.u16le(pressureMarkAt) !== NO_TRANSMITTER;
}

/** Every slot, used or not. A spare slot that holds no possible gas ends the list, not the dive. */
export function listGasSlots(slots: RecordedGas[]): RecordedGas[] {
  const gases = slots.map((slot) => ({ ...slot, o2Pct: slot.o2Pct || AIR_O2_PCT }));
  const impossible = gases.findIndex(({ o2Pct, hePct }) => o2Pct + hePct > 100);
  return impossible > 0 ? gases.slice(0, impossible) : gases;
}

/** A depth each second and nothing else. It is how older models store a freedive. */
export function readFreedive(body: ByteReader, feetPerStep: number): Profile {
  const samples: Sample[] = [];
  for (let at = 0; at + FREEDIVE_SAMPLE_SIZE <= body.length; at += FREEDIVE_SAMPLE_SIZE) {
    const steps = body.u16le(at);
    if (steps === 0xffff && body.u16le(at + 2) === 0xffff) continue;
    samples.push(newSample(samples.length + 1, steps * feetPerStep * METRES_PER_FOOT));
  }
  return { samples, rawDurationSec: samples.length };
}

/** The test of a sample layout that no real record has confirmed. */
export function reachesDepth({ samples }: Profile, maxDepthM: number): boolean {
  const deepestM = samples.reduce((deepest, { depthM }) => Math.max(deepest, depthM), 0);
  return Math.abs(deepestM - maxDepthM) <= DEPTH_TOLERANCE_M;
}
