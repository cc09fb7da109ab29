import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { usePalette } from '@/hooks/usePalette';
import type { DiveSummary } from '@/models/dive';
import type { Profile } from '@/models/profile';

import { toggleOverlay, useOverlays } from './overlays';
import { ProfilePlot } from './ProfilePlot';
import { Ranges } from './Ranges';
import { Readings } from './Readings';
import { Scrubber } from './Scrubber';
import { nearestSample, tracesOf } from './traces';
import { useReadings } from './useReadings';

// The plot gives way to the ranges above it, so that no chip moves from under the finger.
const HEIGHT = 264;
const SCREEN_READER_STEPS = 20;

interface Props {
  dive: DiveSummary;
  /** It must have a sample. */
  profile: Profile;
}

export function ProfileChart({ dive, profile }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [size, setSize] = useState<LayoutRectangle>();
  const [sample, setSample] = useState<number | null>(null);
  const { chosen } = useOverlays();
  const traces = useMemo(() => tracesOf(profile, dive.mode), [profile, dive.mode]);
  const drawn = useMemo(
    () => traces.filter(({ overlay }) => chosen.includes(overlay)),
    [chosen, traces],
  );
  const readings = useReadings(dive, profile, traces, sample);
  const last = profile.tSec.length - 1;
  const scrub = useCallback(
    (fraction: number) => setSample(nearestSample(profile.tSec, fraction * profile.tSec[last])),
    [profile, last],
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
        <View style={{ height: HEIGHT }}>
          <Ranges traces={drawn} />
          <View
            accessible
            role="slider"
            aria-label={t('chart.label')}
            aria-valuetext={spoken}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent }) =>
              step(nativeEvent.actionName === 'increment' ? 1 : -1)
            }
            onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
            className="flex-1"
          >
            {size && size.width > 0 && (
              <Scrubber width={size.width} onScrub={scrub}>
                <ProfilePlot
                  profile={profile}
                  traces={drawn}
                  width={size.width}
                  height={size.height}
                />
              </Scrubber>
            )}
          </View>
        </View>
        <Readings readings={readings} />
        <View className="flex-row flex-wrap gap-x-2">
          {[...new Set(traces.map(({ overlay }) => overlay))].map((overlay) => (
            <Chip
              key={overlay}
              role="checkbox"
              label={t(`chart.${overlay}`)}
              dot={palette[overlay]}
              isChosen={chosen.includes(overlay)}
              onPress={() => toggleOverlay(overlay)}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}
