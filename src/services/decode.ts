import { familyById } from '@/computers/catalog';
import { completeDive } from '@/models/completeDive';
import type { Identity } from '@/models/device';
import type { DiveSummary } from '@/models/dive';
import { Fault, toFault } from '@/models/fault';
import { possibleDive } from '@/models/possibleDive';
import { packProfile, toProfile } from '@/models/profile';
import type { Sample } from '@/models/sample';
import { MAX_TRANSFER_BYTES } from '@/wire/packetQueue';
import type { Timer } from '@/wire/timer';

import type { Context } from './context';
import type { ParsedDive } from './store/diveWrites';

export interface RawRecord {
  bytes: Uint8Array;
  computer: Pick<Identity, 'family' | 'modelNumber'>;
  /** From an earlier parse, so that travel never moves a dive. */
  assumedOffsetMin?: number | null;
}

export interface DecodedDive {
  summary: DiveSummary;
  samples: Sample[];
  assumedOffsetMin: number | null;
}

/** Throws a `bad-record` that names the cause. */
export function decode(record: RawRecord, timer: Timer): DecodedDive {
  if (record.bytes.length > MAX_TRANSFER_BYTES) {
    throw new Fault('bad-record', `The record is longer than ${MAX_TRANSFER_BYTES} bytes`);
  }
  let assumedOffsetMin = record.assumedOffsetMin ?? null;
  const recorded = familyById(record.computer.family).parse(record.bytes, {
    modelNumber: record.computer.modelNumber,
    assumeOffsetMin: (utcSec) => (assumedOffsetMin ??= timer.utcOffsetMin(utcSec * 1000)),
  });
  const dive = possibleDive(recorded);
  return { summary: completeDive(dive), samples: dive.samples, assumedOffsetMin };
}

/** Gives the fault rather than throw it, so that not even a parser's bug blocks the other dives. */
export function parseForStore(
  record: RawRecord,
  { timer, parserVersion }: Pick<Context, 'timer' | 'parserVersion'>,
): ParsedDive | Fault {
  try {
    const { summary, samples, assumedOffsetMin } = decode(record, timer);
    const packedSamples = packProfile(toProfile(samples));
    return { summary, packedSamples, assumedOffsetMin, parserVersion };
  } catch (error) {
    return toFault(error, 'bad-record');
  }
}
