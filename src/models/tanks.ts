import type { RecordedDive, Tank } from './dive';
import { lastUnderWater } from './diveTime';
import { inferTankGases } from './inferTankGas';

interface Span {
  firstSec: number;
  firstBar: number;
  endBar: number;
}

/** The record's own start and end pressures win over the readings. */
export function listTanks(dive: RecordedDive): Tank[] {
  const { tanks = [] } = dive;
  const spans = spansOfReadings(dive);
  const indexes = new Set([...tanks.map((tank) => tank.index), ...Object.keys(spans).map(Number)]);
  const all = [...indexes]
    .sort((a, b) => a - b)
    .map((index): Tank => {
      const listed = tanks.find((tank) => tank.index === index);
      const span = spans[index];
      return {
        index,
        gasIndex: listed?.gasIndex ?? null,
        role: listed?.role ?? null,
        volumeL: listed?.volumeL ?? null,
        workingBar: listed?.workingBar ?? null,
        startBar: listed?.startBar ?? span?.firstBar ?? null,
        endBar: listed?.endBar ?? span?.endBar ?? null,
        firstReadingSec: span?.firstSec ?? null,
      };
    });
  inferTankGases(all, dive);
  return all;
}

/** A tank ends at its last reading under water: by a later one the valve may be shut. */
function spansOfReadings({ samples }: RecordedDive): Partial<Record<number, Span>> {
  const lastWet = lastUnderWater(samples);
  const spans: Partial<Record<number, Span>> = {};
  for (let at = 0; at < samples.length; at++) {
    const { tSec, tankPressures } = samples[at];
    for (let reading = 0; reading < tankPressures.length; reading++) {
      const { tankIndex, bar } = tankPressures[reading];
      const span = (spans[tankIndex] ??= { firstSec: tSec, firstBar: bar, endBar: bar });
      if (at <= lastWet || lastWet < 0) span.endBar = bar;
    }
  }
  return spans;
}
