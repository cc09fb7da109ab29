import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import type { Token } from '@/hooks/usePalette';
import { gasName, type DiveSummary } from '@/models/dive';
import type { Profile } from '@/models/profile';
import { peakOf } from '@/models/series';

import { tankText } from '../diveDetail/gasText';
import { gasAt, readingAt, setpointAt, type Trace } from './traces';
import { useTraceText } from './useTraceText';

export interface Reading {
  label: string;
  colour: Token;
  /** Null in a drop-out. */
  text: string | null;
}

function minutesAndSeconds(tSec: number): string {
  return `${Math.floor(tSec / 60)}:${String(Math.floor(tSec % 60)).padStart(2, '0')}`;
}

/** All that the dive recorded at one sample, whether or not its line is switched on. */
export function useReadings(
  dive: DiveSummary,
  profile: Profile,
  traces: Trace[],
  sample: number | null,
): Reading[] {
  const { t } = useTranslation();
  const format = useFormat();
  const traceText = useTraceText();
  if (sample === null) return [];

  const textOf = (trace: Trace): string | null => {
    const at = readingAt(profile.tSec, trace, sample);
    if (at === null) return null;
    const text = traceText(trace.kind, trace.values[at] as number);
    const stopSec = trace.kind === 'stop' && profile.stopTimeSec?.[at];
    return stopSec ? `${text}, ${format.duration(stopSec)}` : text;
  };

  const readings: Reading[] = [
    { label: t('chart.time'), colour: 'muted', text: minutesAndSeconds(profile.tSec[sample]) },
    {
      label: t('chart.depth'),
      colour: 'link',
      text: format.measure('depth', profile.depthM[sample]),
    },
  ];
  if (Object.keys(profile.gasSwitches).length > 0) {
    const index = gasAt(profile, sample);
    const gas = dive.gases.find((mix) => mix.index === index);
    readings.push({
      label: t(gas?.isDiluent ? 'chart.diluent' : 'chart.gas'),
      colour: 'muted',
      text: gas ? gasName(gas) : index === undefined ? null : t('detail.unknownGas'),
    });
  }
  if (peakOf(profile.setpointBar) !== null) {
    const bar = setpointAt(profile, dive.mode, sample);
    const text = bar ? traceText('ppo2', bar) : null;
    readings.push({ label: t('chart.setpoint'), colour: 'muted', text });
  }
  for (const trace of traces) {
    const tank = dive.tanks.find(({ index }) => index === trace.tankIndex);
    const label = tank ? tankText(tank) : t(`chart.${trace.kind}`);
    readings.push({ label, colour: trace.overlay, text: textOf(trace) });
  }
  return readings;
}
