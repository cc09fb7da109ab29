import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { usePalette } from '@/hooks/usePalette';
import type { Profile } from '@/models/profile';
import type { DiveMode } from '@/models/sample';

import { PLOT, ProfilePlot } from './ProfilePlot';
import { Scrubber } from './Scrubber';
import { nearestSample, tracesOf, type Overlay } from './traces';
import { useReadings } from './useReadings';
import { colourOf } from './useTraceText';

const SCREEN_READER_STEPS = 20;

/** The profile must have a sample. */
export function ProfileChart({
  profile,
  mode,
}: {
  profile: Profile;
  mode: DiveMode;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [sample, setSample] = useState<number | null>(null);
  const [overlays, setOverlays] = useState<Overlay[]>(['deco']);
  const traces = useMemo(() => tracesOf(profile, mode), [profile, mode]);
  const drawn = useMemo(
    () => overlays.flatMap((overlay) => traces.filter((trace) => trace.overlay === overlay)),
    [overlays, traces],
  );
  const readings = useReadings(profile, traces, sample);
  const last = profile.tSec.length - 1;
  const scrub = useCallback(
    (fraction: number) => setSample(nearestSample(profile.tSec, fraction * profile.tSec[last])),
    [profile, last],
  );

  const toggle = (overlay: Overlay): void =>
    setOverlays(
      overlays.includes(overlay) ? overlays.filter((on) => on !== overlay) : [...overlays, overlay],
    );
  const step = (direction: number): void =>
    setSample(
      Math.min(
        last,
        Math.max(0, (sample ?? 0) + direction * Math.ceil(last / SCREEN_READER_STEPS)),
      ),
    );
  const spoken = readings.flatMap(({ label, text }) => (text ? `${label} ${text}` : [])).join(', ');

  return (
    <Card>
      <View className="gap-2 py-4">
        <View
          accessible
          role="slider"
          aria-label={t('chart.label')}
          aria-valuetext={spoken}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            step(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={{ height: PLOT.height }}
        >
          {width > 0 && (
            <Scrubber width={width} onScrub={scrub}>
              <ProfilePlot profile={profile} traces={drawn} width={width} />
            </Scrubber>
          )}
        </View>
        {sample === null ? (
          <Text look="small" tone="muted" className="text-center">
            {t('chart.hint')}
          </Text>
        ) : (
          <View testID="readings" className="flex-row flex-wrap gap-y-2">
            {readings.map(({ label, colour, text }) => (
              <View key={label} className="w-1/3 min-w-[104px] pr-1">
                <Text look="small" style={{ color: palette[colour] }}>
                  {label}
                </Text>
                <Text look="control">{text ?? t('chart.noValue')}</Text>
              </View>
            ))}
          </View>
        )}
        <View className="flex-row flex-wrap gap-x-2">
          {[...new Set(traces.map(({ overlay }) => overlay))].map((overlay) => (
            <Chip
              key={overlay}
              role="checkbox"
              label={t(`chart.${overlay}`)}
              dot={palette[colourOf(overlay)]}
              isChosen={overlays.includes(overlay)}
              onPress={() => toggle(overlay)}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}
