import { deepestM } from '@/models/deepest';
import { newSample, type Sample } from '@/models/sample';
import { METRES_PER_FOOT } from '@/models/units';
import type { ByteReader } from '@/wire/byteReader';

import type { RecordedProfile } from './sampleStream';

const SAMPLE_SIZE = 4;
const DEPTH_TOLERANCE_M = 1;

/** A depth each second and nothing else. It is how older models store a freedive. */
export function readFreedive(body: ByteReader, feetPerStep: number): RecordedProfile {
  const samples: Sample[] = [];
  for (let at = 0; at + SAMPLE_SIZE <= body.length; at += SAMPLE_SIZE) {
    const steps = body.u16le(at);
    if (steps === 0xffff && body.u16le(at + 2) === 0xffff) continue;
    samples.push(newSample(samples.length + 1, steps * feetPerStep * METRES_PER_FOOT));
  }
  return { samples, rawDurationSec: samples.length };
}

/** The test of a sample layout that no real record has confirmed. */
export function reachesDepth({ samples }: RecordedProfile, maxDepthM: number): boolean {
  return Math.abs(deepestM(samples) - maxDepthM) <= DEPTH_TOLERANCE_M;
}
