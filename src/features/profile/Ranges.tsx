import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { usePalette } from '@/hooks/usePalette';

import { rangeOfOverlay, type Trace } from './traces';
import { useTraceText } from './useTraceText';

/** What each overlay spans from the foot of the plot to its top. The deco uses the depth's axis. */
export const Ranges = memo(function Ranges({ traces }: { traces: Trace[] }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const traceText = useTraceText();
  const overlays = new Set(traces.flatMap(({ overlay }) => (overlay === 'deco' ? [] : overlay)));
  return (
    <View testID="ranges" className="flex-row flex-wrap justify-end gap-x-3">
      {[...overlays].map((overlay) => (
        <Text key={overlay} look="tiny" style={{ color: palette[overlay] }}>
          {t(`chart.ranges.${overlay}`, {
            range: traceText(overlay, ...rangeOfOverlay(traces, overlay)),
          })}
        </Text>
      ))}
    </View>
  );
});
