import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { fullModelName } from '@/models/device';
import type { Dive } from '@/models/dive';
import type { Profile } from '@/models/profile';
import { peakOf } from '@/models/series';
import { offsetOf } from '@/models/wallClock';

import { FactGroup, type Facts } from './FactGroup';
import { joined } from './gasText';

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

  return <FactGroup title={t('detail.details')} facts={details} />;
}
