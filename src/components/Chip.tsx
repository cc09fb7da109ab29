import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

// One of several is solid. One that toggles is only tinted, so that its dot can be seen.
const LOOKS = {
  idle: { frame: 'border-line bg-card', tone: 'muted' },
  radio: { frame: 'border-accent bg-accent', tone: 'onFill' },
  checkbox: { frame: 'border-link bg-tint', tone: 'link' },
} as const;

interface Props {
  label: string;
  role: 'radio' | 'checkbox';
  isChosen: boolean;
  /** The colour of a dot before the label. */
  dot?: string;
  onPress(): void;
}

export function Chip({ label, role, isChosen, dot, onPress }: Props): ReactElement {
  const { frame, tone } = LOOKS[isChosen ? role : 'idle'];
  return (
    <Pressable
      role={role}
      aria-checked={isChosen}
      onPress={onPress}
      className="py-1 active:opacity-60"
    >
      <View className={`min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5 ${frame}`}>
        {dot && <View className="h-2 w-2 rounded-full" style={{ backgroundColor: dot }} />}
        <Text look="label" tone={tone} numberOfLines={1} className="max-w-56">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
