import type { ReactElement } from 'react';
import { Circle, G, Text as SvgText } from 'react-native-svg';

import { usePalette } from '@/hooks/usePalette';

/** A tank's number, on its line. */
export function TankBadge({
  number,
  x,
  y,
}: {
  number: number;
  x: number;
  y: number;
}): ReactElement {
  const { tank, card } = usePalette();
  return (
    <G testID="tank-badge">
      <Circle cx={x} cy={y} r={7.5} fill={tank} stroke={card} />
      <SvgText
        x={x}
        y={y + 3.5}
        fontSize={10}
        fontFamily="Inter_700Bold"
        fill={card}
        textAnchor="middle"
      >
        {String(number)}
      </SvgText>
    </G>
  );
}
