import type { RecordedDive } from '@/models/dive';
import { diveStart, type DiveStart } from '@/models/diveStart';
import { Fault } from '@/models/fault';
import { deepestM } from '@/models/deepest';
import { isLoop, type DiveMode } from '@/models/sample';

import type { ParseContext } from '../family';
import { trackGases } from './gases';
import { DECO_MODEL, Layout } from './layout';
import { TERIC } from './models';
import { SampleLog } from './samples';

const MODES: Partial<Record<number, DiveMode>> = {
  0: 'ccr',
  1: 'oc',
  2: 'gauge',
  3: 'gauge',
  4: 'scr',
  5: 'ccr',
  6: 'oc',
  7: 'freedive',
  12: 'oc',
};
const FRESH_WATER_KG_M3 = 1000;

export function parse(record: Uint8Array, { modelNumber }: ParseContext): RecordedDive {
  const layout = new Layout(record);
  const version = layout.u8('logVersion');
  const log = new SampleLog(layout, version);
  const mode = version < 8 ? log.impliedMode : (MODES[layout.u8('mode')] ?? 'unknown');
  const density = layout.u16('density') || null;
  // Without an interval no sample has a time.
  const samples = log.intervalMs > 0 ? log.samples : [];
  return {
    number: layout.u16('number'),
    ...readStart(layout, version, modelNumber),
    mode,
    ...readExtent(layout, log),
    surfacePressureBar: layout.u16('surfacePressure') / 1000 || null,
    salinity: density === null ? null : density === FRESH_WATER_KG_M3 ? 'fresh' : 'salt',
    densityKgM3: density,
    ...readDecoSettings(layout),
    gases: mode === 'freedive' ? [] : trackGases(layout, log.supplies, mode),
    tanks: log.tanks.listTanks(isLoop(mode)),
    samples,
  };
}

/** The stored time is the local wall clock already. Only a Teric says which zone that was. */
function readStart(layout: Layout, version: number, connectedModel: number): DiveStart {
  const localSec = layout.bytes.u32be(layout.at('startTime'));
  const model = layout.has('model') ? layout.u8('model') : connectedModel;
  if (model !== TERIC || version < 9 || !layout.has('zoneMinutes')) return diveStart(localSec);
  const offsetMin = layout.bytes.s32be(layout.at('zoneMinutes')) + 60 * layout.u8('summerHours');
  return diveStart(localSec, { offsetMin });
}

function readExtent(
  layout: Layout,
  { samples, metresPerUnit, intervalMs }: SampleLog,
): Pick<RecordedDive, 'rawDurationSec' | 'durationIsWholeMinutes' | 'maxDepthM'> {
  if (!layout.has('duration')) {
    if (samples.length > 0 && intervalMs > 0)
      return { rawDurationSec: samples[samples.length - 1].tSec };
    throw new Fault('bad-record', 'The record ends before its profile');
  }
  const maxDepth = layout.u16('maxDepth') * metresPerUnit;
  if (!layout.isLegacy) {
    return { rawDurationSec: layout.bytes.u24be(layout.at('duration')), maxDepthM: maxDepth / 10 };
  }
  return {
    rawDurationSec: layout.u16('duration') * 60,
    durationIsWholeMinutes: true,
    // The stored figure drops the fraction.
    maxDepthM: Math.max(maxDepth, deepestM(samples)),
  };
}

function readDecoSettings(layout: Layout): Pick<RecordedDive, 'decoModel' | 'gfLow' | 'gfHigh'> {
  const conservatism = `+${layout.u8('vpmConservatism')}`;
  switch (layout.u8('decoModel')) {
    case DECO_MODEL.buhlmann:
      return {
        decoModel: 'Bühlmann ZHL-16C',
        gfLow: layout.u8('gfLow'),
        gfHigh: layout.u8('gfHigh'),
      };
    case DECO_MODEL.vpm:
      return { decoModel: `VPM-B ${conservatism}` };
    case DECO_MODEL.vpmWithSurfacingGf:
      return { decoModel: `VPM-B/GFS ${conservatism}, ${layout.u8('vpmSurfacingGf')} %` };
    case DECO_MODEL.dciem:
      return { decoModel: 'DCIEM' };
    default:
      return {};
  }
}
