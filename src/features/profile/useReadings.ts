import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import type { Token } from '@/hooks/usePalette';
import type { Profile } from '@/models/profile';

import { readingAt, type Trace } from './traces';
import { colourOf, useTraceText } from './useTraceText';

export interface Reading {
  label: string;
  colour: Token;
  /** Null in a gap, and before the chart is touched. */
  text: string | null;
}

function minutesAndSeconds(tSec: number): string {
  return `${Math.floor(tSec / 60)}:${String(Math.floor(tSec % 60)).padStart(2, '0')}`;
}

/** All that the dive recorded at one sample, whether or not its line is switched on. */
export function useReadings(profile: Profile, traces: Trace[], sample: number | null): Reading[] {
  const { t } = useTranslation();
  const format = useFormat();
  const traceText = useTraceText();

  function textOf(trace: Trace): string | null {
    const at = sample === null ? null : readingAt(trace, sample);
    if (at === null) return null;
    const text = traceText(trace.kind, trace.values[at] as number);
    const stopSec = trace.kind === 'stop' && profile.stopTimeSec?.[at];
    return stopSec ? `${text}, ${format.duration(stopSec)}` : text;
  }

  const isTouched = sample !== null;
  return [
    {
      label: t('chart.time'),
      colour: 'muted',
      text: isTouched ? minutesAndSeconds(profile.tSec[sample]) : null,
    },
    {
      label: t('chart.depth'),
      colour: 'link',
      text: isTouched ? format.measure('depth', profile.depthM[sample]) : null,
    },
    ...traces.map((trace) => ({
      label:
        trace.tankIndex === undefined
          ? t(`chart.${trace.kind}`)
          : t('detail.tank', { number: trace.tankIndex + 1 }),
      colour: colourOf(trace.overlay),
      text: textOf(trace),
    })),
  ];
}
