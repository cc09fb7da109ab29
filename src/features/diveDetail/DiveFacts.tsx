import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { useFormat } from '@/hooks/useFormat';
import { fullModelName } from '@/models/device';
import { gasName, type Dive, type GasMix, type Tank } from '@/models/dive';
import type { Profile } from '@/models/profile';
import { peakOf } from '@/models/series';
import { offsetOf } from '@/models/wallClock';

type Facts = (readonly [label: string, value: string | false | null])[];

function joined(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** What the computer did not record is left out, and so is a group with nothing in it. */
function FactGroup({ title, facts }: { title: string; facts: Facts }): ReactElement | null {
  const rows = facts.flatMap(([label, value]) =>
    value ? <Fact key={label} label={label} value={value} /> : [],
  );
  return rows.length > 0 ? <Group title={title}>{rows}</Group> : null;
}

export function DiveFacts({ dive, profile }: { dive: Dive; profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const { measure, duration } = useFormat();
  const ttsSec = peakOf(profile.ttsSec);
  const { source, salinity, densityKgM3: density, gfLow, gfHigh, surfacePressureBar } = dive;
  const temperature = (celsius: number | null): string | false =>
    celsius !== null && measure('temperature', celsius);

  const details: Facts = [
    [t('detail.mode'), dive.mode !== 'unknown' && t(`detail.modes.${dive.mode}`)],
    [t('detail.maxTemp'), temperature(dive.maxTempC)],
    [t('detail.surfaceTemp'), temperature(dive.surfaceTempC)],
    [
      t('detail.salinity'),
      joined(
        salinity && t(`detail.water.${salinity}`),
        density !== null && t('units.density', { density }),
      ),
    ],
    [
      t('detail.surfacePressure'),
      surfacePressureBar !== null &&
        t('units.millibar', { mbar: Math.round(surfacePressureBar * 1000) }),
    ],
    [t('detail.decoModel'), dive.decoModel],
    [
      t('detail.gradientFactors'),
      (gfLow ?? gfHigh) !== null && [gfLow, gfHigh].map((gf) => gf ?? t('chart.noValue')).join('/'),
    ],
    [t('detail.longestTts'), ttsSec !== null && duration(ttsSec)],
    [t('detail.utcOffset'), offsetOf(dive.startTime)],
    [
      t('detail.device'),
      dive.deviceId ? source.name : t('dives.removedDevice', { name: source.name }),
    ],
    [t('device.model'), fullModelName(source)],
  ];

  // Where the samples never name a gas, nothing can be said of which were used.
  const knowsUse = dive.gases.some((gas) => gas.firstUsedSec !== null);
  function gasFact(gas: GasMix): Facts[number] {
    const name = joined(gasName(gas), gas.isDiluent && t('detail.tankRoles.diluent'));
    const isUnused = knowsUse && gas.firstUsedSec === null;
    return [
      t('detail.gas', { number: gas.index + 1 }),
      isUnused ? t('detail.unusedGas', { gas: name }) : name,
    ];
  }

  function tankFact({ index, gasIndex, role, volumeL, startBar, endBar }: Tank): Facts[number] {
    const [start, end] = [startBar, endBar].map((bar) => bar !== null && measure('pressure', bar));
    const pressures = start && end ? 'tankRange' : start ? 'tankStart' : end && 'tankEnd';
    return [
      joined(
        t('detail.tank', { number: index + 1 }),
        role && t(`detail.tankRoles.${role}`),
        gasIndex !== null && gasName(dive.gases[gasIndex]),
      ),
      joined(
        pressures && t(`detail.${pressures}`, { start, end }),
        volumeL !== null && measure('volume', volumeL),
      ),
    ];
  }

  return (
    <>
      <FactGroup title={t('detail.details')} facts={details} />
      <FactGroup title={t('detail.gases')} facts={dive.gases.map(gasFact)} />
      <FactGroup title={t('detail.tanks')} facts={dive.tanks.map(tankFact)} />
    </>
  );
}
