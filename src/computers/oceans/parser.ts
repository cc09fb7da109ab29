import type { RecordedDive } from '@/models/dive';
import { diveStart } from '@/models/diveStart';
import { Fault } from '@/models/fault';
import { newSample, type DiveMode, type Sample } from '@/models/sample';

import { isOpening, linesOf, readClosing, readOpening } from './lines';

const MODES: readonly DiveMode[] = ['oc', 'freedive'];
const USUAL_INTERVAL_SEC = 10;
const STOP = { deco: 0x20, safety: 0x40 };
// A longer pause gets a sample at each end only, so that a garbled one cannot fill the memory.
const MOST_SURFACE_SAMPLES = 360;

export function parse(record: Uint8Array): RecordedDive {
  const lines = linesOf(record);
  const opening = readOpening(lines.find(isOpening));
  const closing = lines.map(readClosing).find((fields) => fields !== null);
  if (!opening || !closing) {
    throw new Fault('bad-record', "The dive's first or last line is missing or garbled");
  }
  const mode = MODES[opening.modeCode] ?? 'unknown';
  const intervalSec = readInterval(lines);
  return {
    ...diveStart(opening.startSec),
    number: opening.number,
    mode,
    maxDepthM: wholeNumber(closing[0]) / 100,
    rawDurationSec: wholeNumber(closing[1]),
    gases: mode === 'oc' ? [{ o2Pct: opening.o2Pct, hePct: 0 }] : [],
    samples: intervalSec > 0 ? readSamples(lines, intervalSec) : [],
  };
}

/** NaN for anything else, which counts as an impossible value. */
function wholeNumber(text = ''): number {
  return /^\d+$/.test(text) ? Number(text) : NaN;
}

function readInterval(lines: string[]): number {
  const line = lines.find((each) => each.startsWith('divelog'));
  if (line === undefined) return USUAL_INTERVAL_SEC;
  if (!line.startsWith('divelog v1,'))
    throw new Fault('bad-record', "The log's version is unknown");
  return wholeNumber(/,(\d+)s/.exec(line)?.[1]);
}

/** A sample's line that is garbled takes its time, but gives no sample. */
function readSamples(lines: string[], intervalSec: number): Sample[] {
  const samples: Sample[] = [];
  let tSec = 0;
  for (const line of lines) {
    const pause = /^continue (\d+),(\d+)/.exec(line);
    if (pause) {
      const count = Math.floor(Number(pause[2]) / intervalSec);
      const step = count > MOST_SURFACE_SAMPLES ? count - 1 : 1;
      // A count too large to be exact would never be reached.
      for (let nth = 1; nth <= count && Number.isSafeInteger(count); nth += step) {
        samples.push(newSample(tSec + nth * intervalSec, 0));
      }
      samples.push(newSample((tSec += (count + 1) * intervalSec), Number(pause[1]) / 100));
    } else if (/^[^a-z].*,/.test(line)) {
      tSec += intervalSec;
      const fields = /^(\d+),(-?\d+),(\d+)/.exec(line);
      if (fields) samples.push(readSample(tSec, fields));
    }
  }
  return samples;
}

/** A stop has neither depth nor time. */
function readSample(tSec: number, [, depthCm, tempC, flags]: string[]): Sample {
  const sample = newSample(tSec, Number(depthCm) / 100);
  sample.tempC = Number(tempC);
  if (Number(flags) & STOP.deco) sample.stopKind = 'deco';
  else if (Number(flags) & STOP.safety) sample.stopKind = 'safety';
  return sample;
}
