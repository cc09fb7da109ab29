import { BOUNDS, ifWithin, isWithin } from './bounds';
import type { RecordedDive, RecordedGas, RecordedTank } from './dive';
import { Fault } from './fault';
import { possibleSamples } from './possibleSamples';

/**
 * Leaves out whatever cannot be true, so that one garbled field never costs a dive. Only a record
 * with no usable depth or duration is refused. It takes the samples over and changes them.
 */
export function possibleDive(dive: RecordedDive): RecordedDive {
  const gases: RecordedGas[] = [];
  const keptGasIndexes = (dive.gases ?? []).map((gas) =>
    isPossibleGas(gas) ? gases.push(gas) - 1 : undefined,
  );
  const samples = possibleSamples(dive.samples, keptGasIndexes);

  const recordedSec = ifWithin(dive.rawDurationSec, BOUNDS.timeSec);
  const rawDurationSec = recordedSec ?? samples.at(-1)?.tSec;
  if (rawDurationSec === undefined) {
    throw new Fault('bad-record', "The dive's duration is impossible");
  }
  const maxDepthM = ifWithin(dive.maxDepthM, BOUNDS.diveDepthM);
  const hadDepth = typeof dive.maxDepthM === 'number' || dive.samples.length > 0;
  if (hadDepth && maxDepthM === null && samples.length === 0) {
    throw new Fault('bad-record', "The dive's greatest depth is impossible");
  }

  return {
    ...dive,
    rawDurationSec,
    maxDepthM,
    number: ifWithin(dive.number, BOUNDS.diveNumber),
    avgDepthM: ifWithin(dive.avgDepthM, BOUNDS.diveDepthM),
    minTempC: ifWithin(dive.minTempC, BOUNDS.tempC),
    maxTempC: ifWithin(dive.maxTempC, BOUNDS.tempC),
    surfaceTempC: ifWithin(dive.surfaceTempC, BOUNDS.tempC),
    surfacePressureBar: ifWithin(dive.surfacePressureBar, BOUNDS.surfacePressureBar),
    densityKgM3: ifWithin(dive.densityKgM3, BOUNDS.densityKgM3),
    gfLow: ifWithin(dive.gfLow, BOUNDS.gradientFactor),
    gfHigh: ifWithin(dive.gfHigh, BOUNDS.gradientFactor),
    gases,
    tanks: dive.tanks?.map((tank) => possibleTank(tank, keptGasIndexes)),
    samples,
  };
}

function isPossibleGas({ o2Pct, hePct }: RecordedGas): boolean {
  return isWithin(o2Pct, BOUNDS.o2Pct) && isWithin(hePct, [0, 100 - o2Pct]);
}

function possibleTank(tank: RecordedTank, keptGasIndexes: (number | undefined)[]): RecordedTank {
  return {
    ...tank,
    gasIndex: keptGasIndexes[tank.gasIndex ?? -1] ?? null,
    volumeL: ifWithin(tank.volumeL, BOUNDS.volumeL),
    workingBar: ifWithin(tank.workingBar, BOUNDS.workingBar),
    startBar: ifWithin(tank.startBar, BOUNDS.tankBar),
    endBar: ifWithin(tank.endBar, BOUNDS.tankBar),
  };
}
