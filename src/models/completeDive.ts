import type { DiveSummary, GasMix, RecordedDive } from './dive';
import { diveTimeSec } from './diveTime';
import { UNKNOWN_GAS, type Sample } from './sample';
import { listTanks } from './tanks';

/** Derives what every family derives alike, from a dive that `possibleDive` has passed. */
export function completeDive(dive: RecordedDive): DiveSummary {
  const durationSec = diveTimeSec(dive);
  const gases = listGases(dive);
  const seen = surveySamples(dive.samples, gases, durationSec);
  // A freedive record can be a whole session, whose samples are mostly rests at the surface.
  const sampledAverage = dive.mode === 'freedive' ? null : seen.avgDepthM;
  return {
    number: dive.number ?? null,
    startTime: dive.startTime,
    isStartTimeGuessed: dive.isStartTimeGuessed ?? false,
    durationSec,
    rawDurationSec: Math.round(dive.rawDurationSec),
    maxDepthM: dive.maxDepthM ?? seen.maxDepthM,
    avgDepthM: dive.avgDepthM ?? sampledAverage,
    minTempC: dive.minTempC ?? seen.minTempC,
    maxTempC: dive.maxTempC ?? seen.maxTempC,
    surfaceTempC: dive.surfaceTempC ?? null,
    surfacePressureBar: dive.surfacePressureBar ?? null,
    salinity: dive.salinity ?? null,
    densityKgM3: dive.densityKgM3 ?? null,
    mode: dive.mode,
    decoModel: dive.decoModel ?? null,
    gfLow: dive.gfLow ?? null,
    gfHigh: dive.gfHigh ?? null,
    gases,
    hasUnknownGas: seen.hasUnknownGas,
    tanks: listTanks(dive),
    cellCount: seen.cellCount,
  };
}

function listGases({ gases = [] }: RecordedDive): GasMix[] {
  return gases.map(({ o2Pct, hePct, isDiluent = false }, index) => ({
    index,
    o2Pct,
    hePct,
    isDiluent,
    firstUsedSec: null,
  }));
}

type Survey = Pick<
  DiveSummary,
  'maxDepthM' | 'avgDepthM' | 'minTempC' | 'maxTempC' | 'cellCount' | 'hasUnknownGas'
>;

/** One pass over the samples, which also notes when each gas is first used. */
function surveySamples(samples: Sample[], gases: GasMix[], durationSec: number): Survey {
  let maxDepthM = 0;
  let minTempC: number | null = null;
  let maxTempC: number | null = null;
  let cellCount = 0;
  let hasUnknownGas = false;
  let depthSeconds = 0;
  let coveredSec = 0;
  let previousSec = 0;
  let previousDepthM = 0;
  for (let at = 0; at < samples.length; at++) {
    const { tSec, depthM, tempC, gasIndex, cellsBar } = samples[at];
    if (gasIndex === UNKNOWN_GAS) hasUnknownGas = true;
    else if (gasIndex !== null) gases[gasIndex].firstUsedSec ??= tSec;
    if (depthM > maxDepthM) maxDepthM = depthM;
    if (cellsBar.length > cellCount) cellCount = cellsBar.length;
    // After the dive the computer measures air, not water.
    if (tSec <= durationSec) {
      depthSeconds += ((depthM + previousDepthM) / 2) * (tSec - previousSec);
      coveredSec = tSec;
      if (tempC !== null) {
        if (minTempC === null || tempC < minTempC) minTempC = tempC;
        if (maxTempC === null || tempC > maxTempC) maxTempC = tempC;
      }
    }
    previousSec = tSec;
    previousDepthM = depthM;
  }
  const avgDepthM = coveredSec > 0 ? Math.max(0, depthSeconds / coveredSec) : null;
  return { maxDepthM, avgDepthM, minTempC, maxTempC, cellCount, hasUnknownGas };
}
