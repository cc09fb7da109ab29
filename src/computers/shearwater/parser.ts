import type { RecordedDive } from '@/models/dive';
import type { DiveMode } from '@/models/sample';
import { isRealOffset, wallClock, type WallClock } from '@/models/wallClock';

import type { ParseContext } from '../family';
import { listGases } from './gases';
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
  const isLoop = mode === 'ccr' || mode === 'scr';
  const density = layout.u16('density') || null;
  log.markModeChanges(mode);
  return {
    number: layout.u16('number'),
    startTime: readStartTime(layout, version, modelNumber),
    mode,
    rawDurationSec: layout.isLegacy
      ? layout.u16('duration') * 60
      : layout.bytes.u24be(layout.at('duration')),
    durationIsWholeMinutes: layout.isLegacy,
    maxDepthM: (layout.u16('maxDepth') / (layout.isLegacy ? 1 : 10)) * log.metresPerUnit,
    surfacePressureBar: layout.u16('surfacePressure') / 1000 || null,
    salinity: density === null ? null : density === FRESH_WATER_KG_M3 ? 'fresh' : 'salt',
    densityKgM3: density,
    ...readDecoSettings(layout),
    gases: mode === 'freedive' ? [] : listGases(layout, log.gasSwitches, isLoop),
    tanks: log.tanks.listTanks(isLoop),
    samples: log.samples,
  };
}

/** The stored time is the local wall clock already. Only a Teric says which zone that was. */
function readStartTime(layout: Layout, version: number, connectedModel: number): WallClock {
  const localSec = layout.bytes.u32be(layout.at('startTime'));
  const model = layout.has('model') ? layout.u8('model') : connectedModel;
  if (model !== TERIC || version < 9 || !layout.has('zoneMinutes')) return wallClock(localSec);
  const offsetMin = layout.bytes.s32be(layout.at('zoneMinutes')) + 60 * layout.u8('summerHours');
  return wallClock(localSec, isRealOffset(offsetMin) ? offsetMin : null);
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
