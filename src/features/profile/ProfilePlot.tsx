import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { G, Line, Path, Text as SvgText } from 'react-native-svg';

import { useFormat } from '@/hooks/useFormat';
import { usePalette } from '@/hooks/usePalette';
import type { Profile } from '@/models/profile';
import { rangeOf } from '@/models/series';

import { outlineOf, plotOf, scale, ticksUpTo, type Scale } from './geometry';
import { TankBadge } from './TankBadge';
import { rangeOfOverlay, type Trace } from './traces';

export const PLOT = { left: 30, right: 4, top: 20, bottom: 22 };
const LONGEST_IN_SECONDS = 240;
const LABEL = { fontSize: 11, fontFamily: 'Inter_400Regular' };
const TANK_DASHES = [undefined, [7, 4], [1, 4], [9, 4, 1, 4], [4, 7], [14, 5]];
const STROKE = { fill: 'none', strokeLinejoin: 'round', strokeLinecap: 'round' } as const;

interface Props {
  profile: Profile;
  /** Those switched on. */
  traces: Trace[];
  width: number;
  height: number;
}

export const ProfilePlot = memo(function ProfilePlot({
  profile,
  traces,
  width,
  height,
}: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const format = useFormat();
  const [right, bottom] = [width - PLOT.right, height - PLOT.bottom];
  const endSec = profile.tSec[profile.tSec.length - 1];
  const x = scale([0, endSec], [PLOT.left, right]);
  const plot = plotOf(profile.tSec, x);

  const deepest = Math.max(1, rangeOf(profile.depthM)[1]) * 1.06;
  const depthY = scale([0, deepest], [PLOT.top, bottom]);
  const depth = outlineOf(plot, profile.depthM, Infinity, depthY);
  const unitsPerMetre = format.convert('depth', 1);
  const secondsPerTick = endSec > LONGEST_IN_SECONDS ? 60 : 1;

  const yFor = ({ overlay }: Trace): Scale =>
    overlay === 'deco'
      ? depthY
      : scale(rangeOfOverlay(traces, overlay), [bottom - 8, PLOT.top + 8]);
  const tanks = traces.filter(({ overlay }) => overlay === 'tank');
  const label = { ...LABEL, fill: palette.muted };

  return (
    <Svg width={width} height={height}>
      <SvgText {...label} x={PLOT.left - 6} y={9} textAnchor="end">
        {format.symbol('depth')}
      </SvgText>
      {ticksUpTo(deepest * unitsPerMetre, 6).map((tick) => {
        const y = depthY(tick / unitsPerMetre);
        return (
          <G key={tick}>
            <Line x1={PLOT.left} x2={right} y1={y} y2={y} stroke={palette.line} />
            <SvgText {...label} x={PLOT.left - 6} y={y + 4} textAnchor="end">
              {String(tick)}
            </SvgText>
          </G>
        );
      })}
      {ticksUpTo(endSec / secondsPerTick, 6)
        .filter((tick) => x(tick * secondsPerTick) < right - 32)
        .map((tick) => (
          <SvgText
            key={tick}
            {...label}
            x={x(tick * secondsPerTick)}
            y={height - 5}
            textAnchor="middle"
          >
            {String(tick)}
          </SvgText>
        ))}
      <SvgText {...label} x={right} y={height - 5} textAnchor="end">
        {t(secondsPerTick === 1 ? 'units.secondAxis' : 'units.minuteAxis')}
      </SvgText>

      <Path d={depth.area} fill={palette.link} fillOpacity={0.14} />
      <Path testID="trace-depth" {...STROKE} d={depth.line} stroke={palette.link} strokeWidth={2} />
      {traces.map((trace) => {
        const { line, area } = outlineOf(plot, trace.values, trace.reachSec, yFor(trace));
        const colour = palette[trace.overlay];
        return (
          <G key={`${trace.kind}${trace.tankIndex}`} testID={`trace-${trace.kind}`}>
            {trace.overlay === 'deco' && <Path d={area} fill={colour} fillOpacity={0.14} />}
            <Path
              {...STROKE}
              d={line}
              stroke={colour}
              strokeDasharray={TANK_DASHES[tanks.indexOf(trace)]}
              strokeWidth={trace.kind === 'stop' ? 0.8 : 1.6}
            />
          </G>
        );
      })}
      {tanks.map((trace, place) => {
        // Spread along the dive, so that the badges of lines that run together stay apart.
        const read = [...trace.values.keys()].filter((at) => trace.values[at] !== null);
        const at = read[Math.floor((read.length * (place + 1)) / (tanks.length + 1))];
        const y = yFor(trace)(trace.values[at] as number);
        return <TankBadge key={place} number={(trace.tankIndex ?? 0) + 1} x={plot.xs[at]} y={y} />;
      })}
    </Svg>
  );
});
