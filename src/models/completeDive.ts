import type { DiveSummary, GasMix, RecordedDive, Tank } from './dive';
import { diveTimeSec } from './diveTime';
import { Fault } from './fault';
import type { Sample } from './sample';

/** Derives what every family derives alike, and refuses a dive that cannot be true. */
export function completeDive(dive: RecordedDive): DiveSummary {
  const durationSec = diveTimeSec(dive);
  const gases = listGases(dive);
  const seen = surveySamples(dive.samples, gases, durationSec);
  // A freedive record can be a whole session, whose samples are mostly rests at the surface.
  const sampledAverage = dive.mode === 'freedive' ? null : seen.avgDepthM;
  return {
    number: dive.number ?? null,
    startTime: dive.startTime,
    durationSec,
    rawDurationSec: Math.round(nonNegative(dive.rawDurationSec, 'duration')),
    maxDepthM: nonNegative(dive.maxDepthM ?? seen.maxDepthM, 'greatest depth'),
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
    tanks: listTanks(dive, gases.length),
    cellCount: seen.cellCount,
  };
}

function nonNegative(value: number, what: string): number {
  if (Number.isFinite(value) && value >= 0) return value;
  throw new Fault('bad-record', `The dive's ${what} is impossible`);
}

function listGases({ gases = [] }: RecordedDive): GasMix[] {
  return gases.map(({ o2Pct, hePct, isDiluent = false }, index) => {
    if (!(o2Pct >= 0 && hePct >= 0 && o2Pct + hePct <= 100)) {
      throw new Fault('bad-record', `Gas ${index + 1} adds up to more than 100 %`);
    }
    return { index, o2Pct, hePct, isDiluent, firstUsedSec: null };
  });
}

type Survey = Pick<DiveSummary, 'maxDepthM' | 'avgDepthM' | 'minTempC' | 'maxTempC' | 'cellCount'>;

/** One pass over the samples, which also notes when each gas is first used. */
function surveySamples(samples: Sample[], gases: GasMix[], durationSec: number): Survey {
  let maxDepthM = 0;
  let minTempC: number | null = null;
  let maxTempC: number | null = null;
  let cellCount = 0;
  let depthSeconds = 0;
  let coveredSec = 0;
  let previousSec = 0;
  let previousDepthM = 0;
  for (let at = 0; at < samples.length; at++) {
    const { tSec, depthM, tempC, gasIndex, cellsBar } = samples[at];
    if (!(tSec >= previousSec) || !Number.isFinite(tSec + depthM)) {
      throw new Fault('bad-record', `Sample ${at + 1} has an impossible time or depth`);
    }
    if (gasIndex !== null) {
      if (!gases[gasIndex]) throw new Fault('bad-record', `Sample ${at + 1} names an unknown gas`);
      gases[gasIndex].firstUsedSec ??= tSec;
    }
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
  return { maxDepthM, avgDepthM, minTempC, maxTempC, cellCount };
}

/** The record's own start and end pressures win over the first and last reading. */
function listTanks({ tanks = [], samples }: RecordedDive, gasCount: number): Tank[] {
  const spans: Partial<Record<number, { firstSec: number; firstBar: number; lastBar: number }>> =
    {};
  for (let at = 0; at < samples.length; at++) {
    const { tSec, tankPressures } = samples[at];
    for (let reading = 0; reading < tankPressures.length; reading++) {
      const { tankIndex, bar } = tankPressures[reading];
      (spans[tankIndex] ??= { firstSec: tSec, firstBar: bar, lastBar: bar }).lastBar = bar;
    }
  }
  const indexes = new Set([...tanks.map((tank) => tank.index), ...Object.keys(spans).map(Number)]);
  return [...indexes]
    .sort((a, b) => a - b)
    .map((index) => {
      const listed = tanks.find((tank) => tank.index === index);
      const span = spans[index];
      const gasIndex = listed?.gasIndex ?? null;
      return {
        index,
        gasIndex: gasIndex !== null && gasIndex < gasCount ? gasIndex : null,
        role: listed?.role ?? null,
        volumeL: listed?.volumeL ?? null,
        startBar: listed?.startBar ?? span?.firstBar ?? null,
        endBar: listed?.endBar ?? span?.lastBar ?? null,
        firstReadingSec: span?.firstSec ?? null,
      };
    });
}
