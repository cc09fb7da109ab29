import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette, type Token } from '@/hooks/usePalette';

interface Props {
  of: LucideIcon;
  size?: number;
  tone?: Token;
}

export function Icon({ of: Shape, size = 20, tone = 'link' }: Props): ReactElement {
  return <Shape size={size} color={usePalette()[tone]} style={{ flexShrink: 0 }} aria-hidden />;
}

const TILES = {
  link: 'bg-tint',
  muted: 'bg-line',
  dangerInk: 'bg-dangerTint',
  goodInk: 'bg-goodTint',
};

export type TileTone = keyof typeof TILES;

interface TileProps {
  of: LucideIcon;
  tone?: TileTone;
  isLarge?: boolean;
}

export function IconTile({ of, tone = 'link', isLarge }: TileProps): ReactElement {
  const shape = isLarge ? 'h-[72px] w-[72px] rounded-card' : 'h-10 w-10 rounded-tile';
  return (
    <View className={`items-center justify-center ${shape} ${TILES[tone]}`}>
      <Icon of={of} tone={tone} size={isLarge ? 34 : 20} />
    </View>
  );
}
