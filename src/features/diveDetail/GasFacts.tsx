import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { gasName, type Dive, type Tank } from '@/models/dive';

import { FactGroup, type Facts } from './FactGroup';
import { gasText, joined, tankText } from './gasText';
import { isUnused } from './meaningful';

export function GasFacts({ dive }: { dive: Dive }): ReactElement {
  const { t } = useTranslation();
  const { measure, tankSize } = useFormat();

  const gases: Facts = dive.gases.map((gas) => [
    t('detail.gas', { number: gas.index + 1 }),
    isUnused(gas, dive) ? t('detail.unusedGas', { gas: gasText(gas) }) : gasText(gas),
  ]);
  gases.push([t('detail.unknownGas'), dive.hasUnknownGas && t('detail.impossibleMix')]);

  function tankFacts(tank: Tank): Facts {
    const { index, gasIndex, role, volumeL, workingBar, startBar, endBar } = tank;
    const gas = role !== 'oxygen' && dive.gases.find((mix) => mix.index === gasIndex);
    const [start, end] = [startBar, endBar].map((bar) => bar !== null && measure('pressure', bar));
    const pressures = start && end ? 'tankRange' : start ? 'tankStart' : end && 'tankEnd';
    return [
      [
        joined(tankText(tank), gas && gasName(gas)),
        pressures && t(`detail.${pressures}`, { start, end }),
      ],
      [
        t('detail.tankSize', { number: index + 1 }),
        volumeL !== null && tankSize(volumeL, workingBar),
      ],
    ];
  }

  return (
    <>
      <FactGroup title={t('detail.gases')} facts={gases} />
      <FactGroup title={t('detail.tanks')} facts={dive.tanks.flatMap(tankFacts)} />
    </>
  );
}
