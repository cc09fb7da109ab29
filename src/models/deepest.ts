import { BOUNDS } from './bounds';
import type { Sample } from './sample';

/** The greatest depth that the samples can truly have reached; 0 if there is none. */
export function deepestM(samples: readonly Sample[]): number {
  const limitM = BOUNDS.depthM[1];
  let deepest = 0;
  for (let at = 0; at < samples.length; at++) {
    const { depthM } = samples[at];
    if (depthM > deepest && depthM <= limitM) deepest = depthM;
  }
  return deepest;
}
