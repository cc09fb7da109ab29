import type { DiveSummary, GasMix } from '@/models/dive';
import { isSameGas } from '@/models/gasTracker';
import type { Profile } from '@/models/profile';

interface DiveAndProfile<Summary> {
  dive: Summary;
  profile: Profile;
}

/**
 * A dive without what means nothing. A computer logs its gas and deco settings, and filler for their
 * series, also in the modes that use neither; and an empty gas slot reads as air.
 */
export function meaningful<Summary extends DiveSummary>({
  dive,
  profile,
}: DiveAndProfile<Summary>): DiveAndProfile<Summary> {
  if (dive.mode !== 'gauge' && dive.mode !== 'freedive') {
    const gases = dive.gases.filter((gas) => !isEmptySlot(gas, dive));
    return { dive: { ...dive, gases }, profile };
  }
  const isGauge = dive.mode === 'gauge';
  const { tSec, depthM, tempC, events, cellBar } = profile;
  // A gauge on a rebreather measures its ppO2, which needs no gas setting.
  const isMeasured = isGauge && (cellBar.length > 0 || !!profile.setpointBar);
  return {
    dive: {
      ...dive,
      decoModel: null,
      gfLow: null,
      gfHigh: null,
      gases: [],
      hasUnknownGas: false,
      tanks: isGauge ? dive.tanks : [],
    },
    profile: {
      ...{ tSec, depthM, tempC, events, cellBar, gasSwitches: {}, modeChanges: {} },
      tankBar: isGauge ? profile.tankBar : {},
      ppo2Bar: isMeasured ? profile.ppo2Bar : undefined,
    },
  };
}

/** Where the samples never name a gas, nothing can be said of which were used. */
export function isUnused(gas: GasMix, { gases }: DiveSummary): boolean {
  return gas.firstUsedSec === null && gases.some(({ firstUsedSec }) => firstUsedSec !== null);
}

function isEmptySlot(gas: GasMix, dive: DiveSummary): boolean {
  if (gas.firstUsedSec !== null || dive.tanks.some((tank) => tank.gasIndex === gas.index)) {
    return false;
  }
  const isAir = gas.o2Pct === 21 && gas.hePct === 0;
  const repeats = dive.gases.some(
    (other) => isSameGas(other, gas) && (other.index < gas.index || other.firstUsedSec !== null),
  );
  return repeats || (isAir && isUnused(gas, dive));
}
