import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  /** With an icon, the label is only for screen readers. */
  icon?: LucideIcon;
  onPress(): void;
}

/** It looks 40 points high and is 44 to the thumb. */
export function HeaderButton({ label, icon, onPress }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="p-0.5 active:opacity-60"
    >
      <View
        className={`min-h-10 min-w-10 items-center justify-center rounded-full border border-line bg-card ${icon ? '' : 'px-4'}`}
      >
        {icon ? (
          <Icon of={icon} tone="ink" />
        ) : (
          <Text look="label" tone="link" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
